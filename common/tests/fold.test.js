import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { foldedWords, foldText } from "../src/fold.js";
import { filterByText, matchCost } from "../src/match.js";

const holds = (...property) => fc.assert(fc.property(...property), { seed: 2, numRuns: 2000 });

/** Their capitals are other letters: Ancient Greek's iota subscript, and old Cyrillic variants. */
const ARCHAIC_LETTERS = /\u0345|[\u1c80-\u1c88]/;

const anyText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: "grapheme" }),
  fc.string({ unit: fc.constantFrom(..."aZ9 '’-ßẞİıΣςǅŉÆøйЁأةـカ東한\u0301\u200d\0\ud800") }),
);
const letter = fc.constantFrom(..."abcdefghijklmnopqrstuvwxyz");
const word = fc.string({ unit: letter, minLength: 4, maxLength: 12 });
const name = fc.array(word, { minLength: 1, maxLength: 4 });

test("folding removes what a keyboard or a hurry would leave out", () => {
  const folded = {
    " SANT JULIÀ  DE LÒRIA ": "sant julia de loria",
    "Bordes d’Envalira": "bordes d envalira",
    "Baħar iċ-Ċagħaq": "bahar ic caghaq",
    "Ærø, Łódź, Großœuf": "aero lodz grossoeuf",
    "Þingvellir Ísafjörður Đakovo": "thingvellir isafjordur dakovo",
    "İzmir Çıralı": "izmir cirali",
    Hawaiʻi: "hawai i",
    "Ρόδος Орёл": "ροδοσ орел",
    "الإِسْكَنْدَرِيَّة مـــصر": "الاسكندريه مصر",
    "ｷｬﾝﾌﾟ Ｎｏ．５ ٣": "きゃんふ no 5 3",
    "Cam\u00adping\u200f ⛺": "camping",
    "%_'\\\0": "",
  };
  for (const [text, expected] of Object.entries(folded)) assert.equal(foldText(text), expected);
});

test("each Han character is a word, and text with no letters has none", () => {
  assert.deepEqual(foldedWords("富士山 Camp"), ["富", "士", "山", "camp"]);
  assert.deepEqual(foldedWords(" – "), []);
});

test("folded text is words between single spaces, and folds no further", () => {
  holds(anyText, (text) => {
    const folded = foldText(text);
    assert.match(folded, /^([\p{L}\p{N}]+( [\p{L}\p{N}]+)*)?$/u);
    assert.equal(foldText(folded), folded);
  });
});

test("case, Unicode form, accents and spaces around make no difference", () => {
  holds(anyText, (text) => {
    fc.pre(!ARCHAIC_LETTERS.test(text.normalize("NFKD")));
    const forms = ["NFC", "NFD", "NFKC"].map((form) => text.normalize(form));
    for (const same of [...forms, text.toLowerCase(), text.toUpperCase(), ` ${text}\u0301\n`]) {
      assert.equal(foldText(same), foldText(text));
    }
  });
});

test("a name matches itself best, and also its start and its words in any order", () => {
  holds(name, fc.nat(), (words, number) => {
    const text = words.join(" ");
    const start = foldedWords(text.slice(0, 1 + (number % (text.length - 1))));
    assert.equal(matchCost(words, words), 0);
    assert.ok(matchCost(start, words) > 0 && matchCost(start, words) < Infinity);
    assert.ok(matchCost(words.toReversed(), words) < Infinity);
  });
});

test("one wrong, missing, extra or swapped letter is forgiven anywhere", () => {
  holds(name, fc.nat(), letter, (words, number, stray) => {
    const text = words.join(" ");
    const at = number % text.length;
    const [before, here, after] = [text.slice(0, at), text[at], text.slice(at + 1)];
    const swapped = after.charAt(0) + here + after.slice(1);
    for (const rest of [stray + after, after, stray + here + after, swapped]) {
      assert.ok(matchCost(foldedWords(before + rest), words) < Infinity, before + rest);
    }
  });
});

test("a list is filtered best first, by any of an item's texts", () => {
  const countries = [
    ["Nigeria"],
    ["Niger"],
    ["Papua New Guinea"],
    ["Guinea"],
    ["Côte d'Ivoire", "Ivory Coast"],
    ["Germany", undefined, "Deutschland"],
  ];
  const find = (typed) => filterByText(countries, typed, (texts) => texts).map(([first]) => first);
  assert.deepEqual(find("niger"), ["Niger", "Nigeria"]);
  assert.deepEqual(find("gui"), ["Guinea", "Papua New Guinea"]);
  assert.deepEqual(find("cote divoire"), ["Côte d'Ivoire"]);
  assert.deepEqual(find("duetsch"), ["Germany"]);
  assert.deepEqual(find("many"), []);
  assert.equal(find("  ").length, countries.length);
});
