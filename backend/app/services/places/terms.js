import { foldedWords } from "@campfern/common/fold";
import anyAscii from "any-ascii";

// A term is a name from one of its words onwards, without spaces. "Pont de Mar", near Ordino, has
// "pontdemar", "mar " and "#ordino". Both marks sort before every letter and digit.
const INSIDE_NAME = " ";
const OF_NEAR_TOWN = "#";
const LAST_CHARACTER = "\u{10ffff}";

// These keep a row well within what a PostgreSQL index can hold.
const MAX_NAME_LETTERS = 100;
const MAX_TERM_LETTERS = 32;

const cut = (text, letters) =>
  text.length > letters ? [...text].slice(0, letters).join("") : text;

export const wordsOf = (text) =>
  cut(foldedWords(text).join(" "), MAX_NAME_LETTERS).match(/[^ ]+/g) ?? [];

/** The text in Latin letters, so that any keyboard can find it. Emoji would be spelt out. */
export const romanise = (text) => anyAscii(text.replace(/\p{S}/gu, " "));

export const termOf = (words) => cut(words.join(""), MAX_TERM_LETTERS);

/** "de" and "la" are too common to look up. Counting bytes lets a single Han character through. */
export const isTelling = (word) => Buffer.byteLength(word) >= 3;

const termsFromEachWord = (words) =>
  words
    .map((_, index) => termOf(words.slice(index)))
    .filter((_, index) => index === 0 || isTelling(words[index]));

/** Each folded name of a place, with the languages that show it; null for its own name. */
function spellingsOf({ name, names = {}, otherNames }) {
  const spell = (text) => wordsOf(text).join(" ");
  const spellings = new Map(otherNames.map((other) => [spell(other), ""]));
  for (const [language, translation] of Object.entries(names)) {
    const spelling = spell(translation);
    spellings.set(spelling, `${spellings.get(spelling) ?? ""} ${language}`);
  }
  for (const own of new Set([name, romanise(name)])) spellings.set(spell(own), null);
  spellings.delete("");
  return [...spellings];
}

/** Each `[term, wording, shownIn]` that finds a place. A wording is one name and the near town. */
export function termsOfPlace(place) {
  const town = place.nearTown ? wordsOf(place.nearTown) : [];
  const townTerms = termsFromEachWord(town).map((term) => OF_NEAR_TOWN + term);
  return spellingsOf(place).flatMap(([spelling, shownIn]) => {
    const wording = ` ${spelling}, ${town.join(" ")}`;
    return termsFromEachWord(spelling.split(" "))
      .map((term, index) => (index === 0 ? term : term + INSIDE_NAME))
      .concat(townTerms)
      .map((term) => [term, wording, shownIn]);
  });
}

/** The words of a wording, as `[name, nearTown]`. */
export const readWording = (wording) => wording.split(",").map((part) => part.trim().split(" "));

/** A LIKE pattern for wordings in which a word starts so. Folding has removed every wildcard. */
export const wordPattern = (start) => `% ${start}%`;

// Ranges of terms, from `low` up to but not including `high`.
export const wholeNames = (term) => ({ low: term, high: term + INSIDE_NAME });
export const endsOfNames = (term) => ({ low: term + INSIDE_NAME, high: term + OF_NEAR_TOWN });
export const partsOfNames = (term) => ({ low: term + INSIDE_NAME, high: term + LAST_CHARACTER });
export const startingWith = (term) => ({ low: term, high: term + LAST_CHARACTER });
export const nearTownsStartingWith = (term) => startingWith(OF_NEAR_TOWN + term);
