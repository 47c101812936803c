import { FACT_RULES } from "@campfern/common/schemas/campsiteChanges";
import { newSuggestion } from "@campfern/common/schemas/proposals";
import { factOfField } from "@campfern/common/campsite";

import { factIcon, factLabel, valueText } from "../../components/proposals/factWords";
import i18n from "../../i18n";
import { daysOf, movedToMonth } from "../../utils/dayOfYear";
import { changesByFact, factValue, typedFacts, withChanges } from "../../utils/editableFacts";
import { createFormats } from "../../utils/format";
import {
  correctionForm,
  correctionValues,
  editForm,
  suggestionForm,
  suggestionValues,
} from "../../utils/proposalForms";
import { aSite } from "../campsite/aSite";

const { t } = i18n;
const format = createFormats({ t, language: "de", region: "DE" });

const SITE = aSite({
  facilities: ["water"],
  missingFacilities: ["wifi"],
  phone: "+44 1632 960123",
  maxHeightM: 3.2,
  maxLengthM: 99,
});

const problems = ({ error }) => error.issues.map(({ path, message }) => `${path} ${message}`);

test("every fact that the server takes can be edited, named and put in words", () => {
  const { facilities, missingFacilities, ...rules } = FACT_RULES;
  const facts = [...new Set(Object.keys(rules).map(factOfField))];
  expect(Object.keys(typedFacts(SITE, format)).sort()).toEqual([...facts, "coverPhotoId"].sort());
  for (const fact of facts) {
    expect(factIcon(fact)).toBeDefined();
    expect(factLabel(t, fact)).not.toContain("facts.");
    expect(valueText(fact, factValue(SITE, fact), { t, format })).not.toMatch(/null|undefined/);
  }
});

describe("an edit", () => {
  const before = typedFacts(SITE, format);
  const edit = (typed) => editForm(before).safeParse({ ...before, ...typed });

  test("sends only what changed, though the campsite has no name and an odd limit", () => {
    expect(before.maxHeightM).toBe("3,2");
    expect(edit({}).data).toEqual({});
    expect(edit({ water: null, phone: " ", maxWidthM: "2,5", priceBand: 0 }).data).toEqual({
      water: null,
      phone: null,
      maxWidthM: 2.5,
      priceBand: 0,
    });
    expect(edit({ position: { lat: 46.5, lon: 8.1 } }).data).toEqual({ lat: 46.5, lon: 8.1 });
  });

  test("is refused beside the field that is wrong", () => {
    expect(problems(edit({ maxHeightM: "320" }))).toEqual(["maxHeightM rules.maxHeightM"]);
  });

  test("shows on the campsite before it is sent", () => {
    expect(withChanges(SITE, { water: null, wifi: true, dogs: false })).toMatchObject({
      facilities: ["wifi"],
      missingFacilities: ["dogs"],
    });
  });
});

describe("a correction", () => {
  const blank = correctionValues(SITE, undefined, format);
  const correct = (typed) => correctionForm(SITE).safeParse({ ...blank, ...typed });

  test.each([
    [{ about: "maxHeightM", maxHeightM: "3.20" }, "maxHeightM rules.unchanged"],
    [{ about: "position" }, "position rules.unchanged"],
    [{ about: "website", website: "not one" }, "website rules.website"],
    [{ about: "other", note: " " }, "note validation.required"],
  ])("%j is refused", (typed, problem) => {
    expect(problems(correct(typed))).toEqual([problem]);
  });

  test.each([
    { field: "wifi", proposed: null },
    { field: "maxHeightM", proposed: 2.75 },
    { field: "position", proposed: { lat: 46.6, lon: 8 } },
    { field: "season", proposed: { seasonStart: "11-01", seasonEnd: "02-29" } },
    { field: "closed", proposed: true },
    { field: null },
  ])("%j comes back whole from its editor", (change) => {
    const sent = { campsiteId: SITE.id, note: "I was there.", ...change };
    expect(correct(correctionValues(SITE, sent, format)).data).toEqual(sent);
  });
});

test("a suggestion is what the server takes, and comes back whole from its editor", () => {
  const position = { lat: 0, lon: 0 };
  const typed = { ...suggestionValues(), position, name: "Alder", water: true, dogs: false };
  const sent = suggestionForm.parse(typed);
  expect(sent).toMatchObject({ tents: null, facilities: ["water"], missingFacilities: ["dogs"] });
  expect(newSuggestion.parse(sent)).toEqual(sent);
  expect(suggestionValues(sent)).toEqual(typed);
});

test("the two fields of a pair show as one change", () => {
  const changes = [
    { field: "lat", from: 1, to: 2 },
    { field: "wifi", to: true },
    { field: "lon", from: 3, to: 3 },
  ];
  expect(changesByFact(changes)).toEqual([
    { fact: "position", from: { lat: 1, lon: 3 }, to: { lat: 2, lon: 3 } },
    { fact: "wifi", to: true },
  ]);
});

test.each([
  ["04-15", "02", "02-15"],
  ["01-30", "02", "02-29"],
  ["09-30", "10", "10-31"],
  ["10-31", "09", "09-30"],
])("%s moved to month %s is %s", (day, month, moved) => {
  expect(movedToMonth(day, month)).toBe(moved);
  expect(daysOf(month)).toContain(moved);
});
