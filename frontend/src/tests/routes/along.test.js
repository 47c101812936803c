import i18next from "i18next";

import { createFormats } from "../../utils/format";
import { pixelsBetween } from "../../utils/map/camera";
import { markersOf } from "../../utils/map/clusters";
import { milestonesOf, milestoneText } from "../../utils/routes/milestones";

const { t } = i18next;
const everyKm = (from, to) =>
  Array.from({ length: to - from }, (_, index) => ({ alongM: 1000 * (from + index) }));

test.each([
  ["IE", everyKm(0, 20), []],
  ["IE", everyKm(3, 24), ["km\u00a00", "km\u00a05", "km\u00a010", "km\u00a015", "km\u00a020"]],
  [
    "IE",
    [...everyKm(120, 150), ...everyKm(1390, 1410)],
    ["km\u00a0100", "km\u00a01,300", "km\u00a01,400"],
  ],
  ["IE", [...everyKm(0, 30), ...everyKm(20_000, 20_001)], ["km\u00a00", "km\u00a020,000"]],
  ["GB", everyKm(0, 21), ["mile\u00a00", "mile\u00a05", "mile\u00a010"]],
])(
  "a long list can skip to the round distances that have campsites (%s, %#)",
  (region, sites, expected) => {
    const format = createFormats({ t, language: "en", region });
    const milestones = milestonesOf(sites, format.longUnitM);
    expect(milestones.map((alongM) => milestoneText(t, format, alongM))).toEqual(expected);
  },
);

test("the markers of thousands of campsites along a road do not overlap", () => {
  const sites = Array.from({ length: 5000 }, (_, id) => ({
    id,
    lat: 47 + Math.sin(id / 700),
    lon: id / 250,
  }));
  const markers = Object.values(markersOf(sites, { box: [-1, 40, 21, 55], zoom: 5 })).flat();
  const gaps = markers.flatMap((one, index) =>
    markers.slice(0, index).map((other) => pixelsBetween(one, other, 5)),
  );
  expect(Math.min(...gaps)).toBeGreaterThan(44);
  expect(markers.reduce((sum, { count = 1 }) => sum + count, 0)).toBe(5000);
});
