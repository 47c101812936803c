import { FACILITIES } from "@campfern/common/campsite";
import fc from "fast-check";

import { drawLandscape } from "@campfern/common/landscape/drawLandscape";
import { MOODS } from "@campfern/common/landscape/moods";
import i18n from "../../i18n";
import { campsiteName } from "../../utils/campsiteName";
import { compareRows } from "../../utils/compareRows";
import { createFormats } from "../../utils/format";
import { openingHoursText } from "../../utils/openingHours";
import { seasonSpans } from "../../utils/seasonSpans";
import { aSite } from "./aSite";

const { t } = i18n;

test.each([
  [{ name: "Valira", nearTown: "Encamp" }, "Valira"],
  [{ nearTown: "L'Aldosa" }, "Campsite near L'Aldosa"],
  [{}, "Campsite"],
])("%j is called %s", (facts, name) => {
  expect(campsiteName(t, aSite(facts))).toBe(name);
});

test.each([
  ["04-01", "09-30", [[0.25, 0.75]]],
  [
    "10-01",
    "03-31",
    [
      [0, 0.25],
      [0.75, 1],
    ],
  ],
])("the season %s to %s covers %j of the year", (seasonStart, seasonEnd, spans) => {
  expect(seasonSpans({ seasonStart, seasonEnd })).toEqual(spans);
});

test.each([
  ["Mo-Su 08:00-22:00", "Mo-So 08:00-22:00"],
  ["May-Oct Tu,Th 09:00-12:00; PH off", "Mai-Okt Di,Do 09:00-12:00; PH off"],
  ["24/7", "24/7"],
  ["Mar-Dom 9-14", "Mar-Dom 9-14"],
  ["We open in May", "We open in May"],
])("the opening hours %s read %s in German", (hours, text) => {
  expect(openingHoursText(hours, createFormats({ t, language: "de" }))).toBe(text);
});

describe("the rows of a comparison", () => {
  const format = createFormats({ t, language: "en", region: "IE" });
  function valuesByFact(sites, differencesOnly) {
    const rows = compareRows(sites.map(aSite), { t, format, differencesOnly }).flatMap(
      (group) => group.rows,
    );
    return Object.fromEntries(rows.map(({ fact, values }) => [fact, values]));
  }
  const differences = (...sites) => valuesByFact(sites, true);

  test("hold every facility, but a rare fact only when a site states it", () => {
    const facts = Object.keys(valuesByFact([{ maxHeightM: 3.2 }, {}]));
    expect(facts).toEqual(expect.arrayContaining([...FACILITIES, "maxHeightM"]));
    expect(facts).not.toContain("maxWeightT");
    expect(facts).not.toContain("restrictions");
  });

  test("tell yes, no and not known apart", () => {
    expect(differences({ facilities: ["dogs"] }, { missingFacilities: ["dogs"] }, {})).toEqual({
      dogs: [true, false, null],
    });
    expect(differences({ caravans: false }, {})).toEqual({ caravans: [false, null] });
  });

  test("do not take a free site for one whose price is not known", () => {
    expect(differences({ priceBand: 0 }, { priceBand: null })).toEqual({
      priceBand: ["Free", null],
    });
  });

  test("do not differ by the order of a list or the number of reviews", () => {
    expect(
      differences(
        { restrictions: ["scouts", "groups"], ratingAvg: 4, ratingCount: 1 },
        { restrictions: ["groups", "scouts"], ratingAvg: 4, ratingCount: 9 },
      ),
    ).toEqual({});
  });
});

describe("a drawn landscape", () => {
  const fact = fc.constantFrom(true, false, null);
  const sites = fc.sample(
    fc.record({
      id: fc.uuid(),
      lat: fc.integer({ min: -90, max: 90 }),
      tents: fact,
      caravans: fact,
      motorhomes: fact,
    }),
    { seed: 7, numRuns: 100 },
  );
  const thumbnailOf = (site) => drawLandscape(site, { thumbnail: true });
  const essence = ({ sky, shapes }) => ({ sky, camp: shapes.filter((shape) => shape.transform) });

  test("is well formed, and the same place in a list and on the campsite's screen", () => {
    for (const site of sites) {
      const whole = drawLandscape(site, { thumbnail: false });
      expect(JSON.stringify(whole)).not.toMatch(/NaN|undefined|Infinity/);
      expect(essence(thumbnailOf(site))).toEqual(essence(whole));
    }
  });

  test("differs from site to site, and stays small enough for a long list", () => {
    const pictures = sites.map(thumbnailOf);
    expect(new Set(pictures.map((picture) => JSON.stringify(picture))).size).toBe(sites.length);
    expect(new Set(pictures.map(({ sky }) => sky)).size).toBe(Object.keys(MOODS).length);
    expect(Math.max(...pictures.map(({ shapes }) => shapes.length))).toBeLessThanOrEqual(40);
  });
});
