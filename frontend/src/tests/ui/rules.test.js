import { CHAT_COLOURS } from "@campfern/common/chat";
import { LANGUAGES } from "@campfern/common/languages";

import i18n from "../../i18n";
import { bubbleTone } from "../../theme/bubbleTone";
import { palettes, tones } from "../../theme/tokens";
import { createFormats } from "../../utils/format";

const formats = (language, region) => createFormats({ t: i18n.t, language, region });

describe("formats", () => {
  test.each([
    [new Date(2026, 6, 3, 23), "today"],
    [new Date(2026, 6, 3, 0), "today"],
    [new Date(2026, 5, 30), "3 days ago"],
    [new Date(2026, 5, 10), "last month"],
    [new Date(2026, 2, 20), "3 months ago"],
  ])("on 3 July, a fact checked at %p is from %s", (checked, expected) => {
    jest.useFakeTimers({ now: new Date(2026, 6, 3, 12) });
    const when = formats("en", "GB").roughlyAgo(checked.toISOString());
    jest.useRealTimers();
    expect(when).toBe(expected);
  });

  test.each([
    ["IE", 0, "0\u00a0m"],
    ["IE", 444, "440\u00a0m"],
    ["IE", 996, "1\u00a0km"],
    ["IE", 3240, "3.2\u00a0km"],
    ["IE", 9960, "10\u00a0km"],
    ["IE", 1_234_000, "1,234\u00a0km"],
    [null, 3240, "3.2\u00a0km"],
    ["GB", 400, "440\u00a0yd"],
    ["GB", 5150, "3.2\u00a0mi"],
    ["US", 100, "330\u00a0ft"],
    ["US", 500, "0.3\u00a0mi"],
  ])("in region %s, %d m is %s", (region, metres, expected) => {
    expect(formats("en", region).distance(metres)).toBe(expected);
  });

  test("the language writes the figure, and the region picks the unit", () => {
    expect(formats("de", "US").distance(5150)).toBe("3,2\u00a0mi");
    expect(formats("de", "DE").rating(4)).toBe("4,0");
  });

  test.each([
    ["04-01", "10-31", "1\u00a0Apr – 31\u00a0Oct"],
    ["11-01", "02-29", "1\u00a0Nov – 29\u00a0Feb"],
    ["01-01", "12-31", "All year"],
  ])("the season %s to %s is %s", (start, end, expected) => {
    expect(formats("en", "GB").season(start, end)).toBe(expected);
  });

  test.each(["SA", "TH", "419", null])(
    "dates in region %s are Gregorian in every language",
    (region) => {
      for (const language of LANGUAGES) {
        expect(formats(language, region).date("2026-07-14T12:00:00Z")).toContain("2026");
      }
    },
  );
});

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

describe.each(Object.entries(palettes))("the %s palette", (_, colors) => {
  const weakerThan = (least, candidates) =>
    candidates.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < least);

  test("has every token", () => {
    expect(Object.keys(colors)).toEqual(Object.keys(palettes.light));
  });

  test("gives text a contrast of 4.5", () => {
    const text = [
      ...pairs(
        ["text", "textSoft", "primary", "success", "warning", "danger"],
        [
          "background",
          "backgroundSunken",
          "surface",
          ...Object.values(tones).map(({ ground }) => ground),
        ],
      ),
      ...pairs(["onBrand", "onBrandSoft", "accent"], ["brand", "brandRaised"]),
      ...pairs(["onPin"], ["pinTent", "pinCaravan", "pinMotorhome", "pinUnknown"]),
      ["onPrimary", "primary"],
      ["onAccent", "accent"],
    ];
    expect(weakerThan(4.5, text)).toEqual([]);
  });

  test("keeps every chat bubble readable", () => {
    const bubbles = [null, ...CHAT_COLOURS].flatMap((colour) => [
      bubbleTone(colour, true),
      bubbleTone(colour, false),
    ]);
    const text = bubbles.flatMap(({ ground, inset, ...inks }) =>
      pairs(Object.values(inks), [ground, inset]),
    );
    const names = pairs(
      CHAT_COLOURS.map((colour) => bubbleTone(colour).ink),
      ["background", "surface"],
    );
    expect(weakerThan(4.5, [...text, ...names])).toEqual([]);
  });

  test("gives stars and the edges of controls a contrast of 3", () => {
    expect(weakerThan(3, pairs(["outline", "star"], ["background", "surface"]))).toEqual([]);
  });
});
