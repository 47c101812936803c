import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { firstProfile } from "../src/schemas/account.js";
import { prose } from "../src/schemas/fields.js";
import { asciiDigits, displayNameKey, tidyLine, tidyText } from "../src/text.js";

const anyText = fc.string({
  unit: fc.oneof(
    fc.integer({ min: 0, max: 0xffff }).map((unit) => String.fromCharCode(unit)),
    fc.constantFrom(" ", "\n", "\r", "\0", "\u202e", "🏕"),
  ),
});

test("tidy text is well formed, holds no NUL, and stays as it is when tidied again", () => {
  for (const tidy of [tidyText, tidyLine]) {
    const holds = (text) => text.isWellFormed() && !text.includes("\0") && tidy(text) === text;
    fc.assert(fc.property(anyText.map(tidy), holds), { seed: 7 });
  }
});

test("digits of other keyboards become ASCII", () => {
  assert.equal(asciiDigits("٠١٩ ۴۵ ９"), "019 45 9");
});

test("names that differ in case, width, composition or invisible marks are the same name", () => {
  for (const [one, other] of [
    ["Zoë Ann", "ZOE\u0308  ANN"],
    ["Straße", "STRASSE"],
    ["ΟΔΥΣΣΕΥΣ", "οδυσσευς"],
    ["Ｆｅｒｎ", "fe\u200brn"],
  ]) {
    assert.equal(displayNameKey(one), displayNameKey(other));
  }
  assert.notEqual(displayNameKey("Zoë"), displayNameKey("Zoe"));
});

test("lengths count characters after trimming", () => {
  const accepts = (name) => firstProfile.shape.displayName.safeParse(name).success;
  assert.ok(accepts(` ${"🏕".repeat(30)} `));
  assert.ok(!accepts("🏕".repeat(31)));
  assert.ok(!accepts(" 🏕 "));
  assert.ok(!accepts("\u200b\u3164\u200b"));
});

test("a Windows line break counts as one character", () => {
  assert.equal(prose({ max: 3 }).parse("a\r\nb"), "a\nb");
});
