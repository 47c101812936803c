import { MANOEUVRES, sketchOf } from "@campfern/common/route";
import { routeRequest } from "@campfern/common/schemas/routes";
import fc from "fast-check";
import i18next from "i18next";

import { createFormats } from "../../utils/format";
import { sketchPixels } from "../../utils/routes/sketchPixels";
import { inOtherUnit, vehicleForm, vehicleFormValues } from "../../utils/routes/vehicleForm";
import { vehicleText } from "../../utils/routes/vehicleUnits";
import { durationText, stepText } from "../../utils/routeText";

const { t } = i18next;
const format = createFormats({ t, language: "en" });
const METRIC = { size: "m", weight: "t" };
const IMPERIAL = { size: "ft", weight: "lb" };

function submit(units, typed) {
  const { data, error } = vehicleForm.safeParse({ ...vehicleFormValues(null, units), ...typed });
  return error ? error.issues[0].message : data.vehicle;
}

test.each([
  [METRIC, {}, null],
  [METRIC, { heightM: { m: "3,2" } }, { heightM: 3.2 }],
  [METRIC, { heightM: { m: " 3.20 m " } }, { heightM: 3.2 }],
  [METRIC, { heightM: { m: "٣٫٢" } }, { heightM: 3.2 }],
  [METRIC, { heightM: { m: "320" } }, "vehicle.check.m"],
  [METRIC, { heightM: { m: "3 ft" } }, "vehicle.check.m"],
  [METRIC, { heightM: { m: "0" } }, "vehicle.check.m"],
  [METRIC, { weightT: { t: "3500" } }, "vehicle.check.t"],
  [IMPERIAL, { heightM: { ft: "10", in: "6" } }, { heightM: 3.2 }],
  [IMPERIAL, { heightM: { ft: "10.5" } }, { heightM: 3.2 }],
  [IMPERIAL, { heightM: { in: "126" } }, { heightM: 3.2 }],
  [IMPERIAL, { heightM: { ft: "10", in: "six" } }, "vehicle.check.ft"],
  [IMPERIAL, { weightT: { lb: "7,700 lbs" } }, { weightT: 3.4927 }],
  [IMPERIAL, { weightT: { lb: "3.5" } }, "vehicle.check.lb"],
])("in %j, typing %j gives %j", (units, typed, expected) => {
  expect(submit(units, typed)).toEqual(expected);
});

test("a vehicle comes back as it was typed in any language, and the server takes it", () => {
  const [feet, inches, pounds] = [
    [4, 18],
    [0, 11],
    [300, 130_000],
  ].map(([min, max]) => fc.integer({ min, max }));
  const locales = [["en"], ["de"], ["fr"], ["ar"], ["de", "CH"]];
  const formats = fc.constantFrom(
    ...locales.map(([language, region]) => createFormats({ t, language, region })),
  );
  const survives = (ft, inch, lb, local) => {
    const heightM = { ft: String(ft), in: String(inch) };
    const vehicle = submit(IMPERIAL, { heightM, weightT: { lb: String(lb) } });
    const reopened = vehicleFormValues(vehicle, IMPERIAL, local);
    expect(reopened).toMatchObject({ heightM, weightT: { lb: local.number(lb) } });
    expect(submit(IMPERIAL, reopened)).toEqual(vehicle);
    const here = { lat: 0, lon: 0 };
    expect(routeRequest.parse({ from: here, to: here, vehicle }).vehicle).toEqual(vehicle);
  };
  fc.assert(fc.property(feet, inches, pounds, formats, survives), { seed: 4 });
});

test("switching units converts, does not drift, and keeps a figure meant in the other unit", () => {
  const change = (typed, from, to) => inOtherUnit("heightM", typed, { from, to }, format);
  const inFeet = change({ m: "2" }, "m", "ft");
  expect(inFeet).toMatchObject({ ft: "6", in: "7" });
  expect(change(inFeet, "ft", "m").m).toBe("2");
  expect(change({ ...inFeet, ft: "7" }, "ft", "m").m).toBe("2.31");
  expect(change({ ...inFeet, ft: "", in: "" }, "ft", "m").m).toBe("");
  expect(change({ m: "11" }, "m", "ft")).toMatchObject({ ft: "11", in: "" });
});

test("vehicles, times and every manoeuvre are put into words", () => {
  const words = (units) =>
    vehicleText({ heightM: 3.2, lengthM: 7.01, weightT: 3.5 }, units, { t, format }).replace(
      /\s/g,
      " ",
    );
  expect(words(METRIC)).toBe("3.2 m high · 7.01 m long · 3.5 t");
  expect(words(IMPERIAL)).toBe("10 ft 6 in high · 23 ft long · 7,716 lb");

  const times = [null, 5, 3569, 3571, 5400].map((seconds) => durationText(t, seconds));
  expect(times).toEqual([null, "1\u00a0min", "59\u00a0min", "1\u00a0h", "1\u00a0h 30\u00a0min"]);

  for (const type of MANOEUVRES) expect(stepText(t, { type })).toMatch(/^[A-Z][\w -]+\w$/);
});

test("a sketch keeps both ends and stays in its square, on the date line and on one spot", () => {
  const overTheLine = Array.from({ length: 500 }, (_, step) => [
    -17,
    ((step / 250 + 359) % 360) - 180,
  ]);
  const sketch = sketchOf(overTheLine);
  expect([sketch[0], sketch.at(-1)]).toEqual([overTheLine[0], overTheLine.at(-1)]);
  const across = sketchPixels(sketch, 40).map(([x]) => x);
  expect([across[0], across.at(-1)]).toEqual([expect.closeTo(0), expect.closeTo(40)]);
  expect(sketchPixels([sketch[0], sketch[0]], 40).flat()).toEqual([20, 20, 20, 20]);
});
