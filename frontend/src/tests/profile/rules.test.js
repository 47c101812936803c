import { LANGUAGES } from "@campfern/common/languages";

import i18next, { applyLanguage } from "../../i18n";
import { dateLocaleOf } from "../../i18n/dateLocales";
import { withUnsent } from "../../utils/contributions";
import { createFormats } from "../../utils/format";
import { describeEntry } from "../../utils/inboxEntries";

const minutesAgo = (minutes, language = "en") =>
  createFormats({ t: i18next.t, language, dateLocale: dateLocaleOf(language) }).ago(
    new Date(Date.now() - minutes * 60_000).toISOString(),
  );

test("a recent moment is told by its age, and an old one by its date", () => {
  expect([-3, 0.5, 5, 119].map((minutes) => minutesAgo(minutes))).toEqual([
    "Just now",
    "Just now",
    "5 minutes ago",
    "1 hour ago",
  ]);
  expect(minutesAgo(8 * 24 * 60)).toMatch(/\d{4}$/);
});

test("every language brings its own words for an age", async () => {
  for (const language of LANGUAGES.filter((code) => code !== "en")) {
    await applyLanguage(language);
    expect(dateLocaleOf(language).code).toMatch(new RegExp(`^${language}`));
    expect(minutesAgo(5, language)).not.toMatch(/ago/);
  }
  expect(minutesAgo(5, "de")).toBe("vor 5 Minuten");
});

test("an entry never leads to a hidden campsite, and one of an unknown type still has words", () => {
  const about = (type, status) => describeEntry({ type, campsite: { id: "site", status } });
  expect(about("correction_applied", "active").screen).toEqual(["Campsite", { id: "site" }]);
  expect(about("correction_applied", "hidden").screen).toEqual([
    "Contributions",
    { list: "corrections" },
  ]);
  expect(about("owner_removed", "hidden").screen).toBeNull();
  expect(i18next.exists(about("from_a_newer_server").title)).toBe(true);
});

test("unsent rows add, change and remove contributions, unless a deletion was refused", () => {
  const listed = ["edited", "deleted", "kept"].map((id) => ({ id, rating: 3, createdAt: "May" }));
  const rows = [
    { kind: "saveReview", payload: { id: "new", rating: 5 }, queuedAt: 1 },
    { kind: "saveReview", payload: { id: "edited", rating: 1 }, queuedAt: 2 },
    { kind: "deleteReview", payload: { id: "deleted" } },
    { kind: "deleteReview", payload: { id: "kept" }, refusal: { status: 403 } },
  ];
  expect(rows.reduce(withUnsent, listed)).toEqual([
    { id: "new", rating: 5, createdAt: 1, row: rows[0] },
    { id: "edited", rating: 1, createdAt: "May", row: rows[1] },
    listed[2],
  ]);
});
