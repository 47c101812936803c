import assert from "node:assert/strict";
import { test } from "node:test";

import { LANGUAGES } from "../src/languages.js";
import { readTexts } from "./support/texts.js";

const english = readTexts("en");
const COUNTS = Array.from({ length: 200 }, (_, count) => count);

const placeholdersOf = (text) => [...new Set(text.match(/\{\{.*?\}\}|\$t\(.*?\)/g))].sort();
const outlineOf = (text) => text.split("\n").map((line) => line.match(/^(#+|-|\d+\.) /)?.[0] ?? "");
const usualForm = (forms) => forms.plain ?? forms.other;

function* faultsOf(forms, original, plurals) {
  const needed = original.plain ? ["plain"] : plurals.resolvedOptions().pluralCategories;
  if (`${Object.keys(forms).sort()}` !== `${needed.sort()}`) yield `needs the forms ${needed}`;
  const source = usualForm(original);
  for (const [form, text] of Object.entries(forms)) {
    // A form for one number alone, such as the Arabic dual, may say it in words.
    const mayOmitCount = COUNTS.filter((count) => plurals.select(count) === form).length === 1;
    const kept = (names) => names.filter((name) => !(mayOmitCount && name.startsWith("{{count")));
    const [expected, found] = [source, text].map((one) => kept(placeholdersOf(one)).join(" "));
    if (found !== expected) yield `${form} has [${found}] in place of [${expected}]`;
    if (!text.trim()) yield `${form} is blank`;
    if (`${outlineOf(text)}` !== `${outlineOf(source)}`) yield "has other lines, headings or lists";
    if (text === source && /([a-z]+ ){4}/.test(text)) yield "is still English";
  }
}

for (const language of LANGUAGES.filter((code) => code !== "en")) {
  test(`${language} has every text, plural form and placeholder, in its own words`, () => {
    const texts = readTexts(language);
    const plurals = new Intl.PluralRules(language);
    const faults = [...new Set([...english.keys(), ...texts.keys()])].flatMap((key) => {
      if (!texts.has(key)) return `${key} is missing`;
      if (!english.has(key)) return `${key} is not in English`;
      const found = faultsOf(texts.get(key), english.get(key), plurals);
      return [...found].map((fault) => `${key} ${fault}`);
    });
    assert.deepEqual(faults, []);

    const same = [...texts].filter(
      ([key, forms]) => usualForm(forms) === usualForm(english.get(key)),
    );
    assert.ok(same.length < texts.size / 10, `${same.length} texts are the same as in English`);
  });
}
