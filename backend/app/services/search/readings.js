import { foldedWords } from "@campfern/common/fold";
import { LANGUAGES } from "@campfern/common/languages";
import countries from "i18n-iso-countries";

import { romanise, wordsOf } from "../places/terms.js";

// A reading is one way to take what was typed: `{ words, country?, cost }`. Its cost adds to that
// of every match found through it.

const MAX_WORDS = 16;
const COST = { inLatinLetters: 0.3, withoutCountry: 0.1, withoutCampingWord: 2 };

const WRITTEN_IN_FULL = new Map([
  ["st", ["saint", "sankt", "sant", "sint"]],
  ["ste", ["sainte"]],
  ["mt", ["mount", "mont"]],
]);

const OTHER_FORMS = new Map(
  [...WRITTEN_IN_FULL].flatMap(([short, forms]) => [
    [short, forms],
    ...forms.map((form) => [form, [short]]),
  ]),
);

/** What people add to a campsite's name or town, whether or not the name holds it. */
const CAMPING_WORDS = new Set(
  foldedWords(`
    camp camping campsite campground campingplatz stellplatz campeggio campismo campingplads
    campingplass kamp kemp kemping kempings kempingas leirintäalue кемпинг кемпінг къмпинг κάμπινγκ
    مخيم 캠핑장`),
);

const COUNTRY_BY_NAME = new Map(
  LANGUAGES.flatMap((language) =>
    Object.entries(countries.getNames(language, { select: "all" })).flatMap(([code, names]) =>
      names.map((name) => [foldedWords(name).join(""), code]),
    ),
  ),
);

/** "st ives" is also "saint ives". The last word may be unfinished, so it is left as it is. */
function withAbbreviations({ words, ...reading }) {
  const at = words.slice(0, -1).findIndex((word) => OTHER_FORMS.has(word));
  const others = OTHER_FORMS.get(words[at])?.map((form) => words.with(at, form)) ?? [];
  return [words, ...others].map((form) => ({ ...reading, words: form.slice(0, MAX_WORDS) }));
}

function withoutCountry(words) {
  const countryFrom = (index) => COUNTRY_BY_NAME.get(words.slice(index).join(""));
  const at = words.findIndex((_, index) => index > 0 && countryFrom(index));
  return at < 0 ? { words } : { words: words.slice(0, at), country: countryFrom(at) };
}

/** What was typed, word for word. */
export function plainReadings(text) {
  const words = wordsOf(text);
  return words.length > 0 ? withAbbreviations({ words, cost: 0 }) : [];
}

/** What may have been meant: the name in another script, or with words around it. */
export function looseReadings(text) {
  const words = wordsOf(text);
  const inCountry = withoutCountry(words);
  const bare = inCountry.words.filter((word) => !CAMPING_WORDS.has(word));
  const seen = new Set(["", words.join()]);
  return [
    { words: wordsOf(romanise(text)), cost: COST.inLatinLetters },
    { ...inCountry, cost: COST.withoutCountry },
    { ...inCountry, words: bare, cost: COST.withoutCampingWord },
  ]
    .filter((reading) => !seen.has(reading.words.join()) && seen.add(reading.words.join()))
    .flatMap(withAbbreviations);
}
