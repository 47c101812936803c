import { MIN_LETTERS_FOR_TYPO } from "@campfern/common/match";

import {
  endsOfNames,
  isTelling,
  nearTownsStartingWith,
  partsOfNames,
  startingWith,
  termOf,
  wholeNames,
  wordPattern,
} from "../places/terms.js";
import { findCorrections } from "./typos.js";

/** How far into a range of terms each kind of lookup reads. */
const DEPTH = { wholeName: 200, phrase: 80, words: 30, wordsThoroughly: 1500, allGuesses: 100 };
const MIN_DEPTH = 4;
const MAX_WORDS_LOOKED_UP = 3;

const within = ({ country }, { low, high }, otherWords = []) => ({
  low,
  high,
  patterns: otherWords.map(wordPattern),
  onlyIn: country,
});

const longestWords = ({ words }) =>
  words.length < 2
    ? []
    : [...new Set(words.filter(isTelling))]
        .sort((a, b) => b.length - a.length)
        .slice(0, MAX_WORDS_LOOKED_UP);

/** For names that hold the words in any order, or hold some and lie near a town with the rest. */
function byWords(reading, depth) {
  const ranges = longestWords(reading)
    .map((word) => termOf([word]))
    .flatMap((term) => [startingWith(term), nearTownsStartingWith(term)]);
  return { depth, ranges: ranges.map((range) => within(reading, range, reading.words)) };
}

const byPhrase = (readings, rangeOf, depth) => ({
  depth,
  ranges: readings.map((reading) => within(reading, rangeOf(termOf(reading.words)))),
});

export const asSpelt = (reading) => [
  byPhrase([reading], wholeNames, DEPTH.wholeName),
  byPhrase([reading], partsOfNames, DEPTH.phrase),
  byWords(reading, DEPTH.words),
];

export const nearestNamesakes = (readings) => ({
  ...byPhrase(readings, wholeNames, DEPTH.wholeName),
  ignoreSize: true,
});

/** For words that are all common, and seldom together. */
export const thoroughly = (reading) => byWords(reading, DEPTH.wordsThoroughly);

async function corrected(ctx, suspects) {
  const terms = suspects.map(({ term }) => term);
  const corrections = await findCorrections(ctx, terms);
  return suspects.flatMap(({ reading, term, otherWords }) => {
    const guesses = corrections.filter(({ typed }) => typed === term);
    const mayBeUnfinished = term.length >= MIN_LETTERS_FOR_TYPO.unfinished;
    return [wholeNames, mayBeUnfinished ? partsOfNames : endsOfNames].map((rangeOf) => ({
      depth: Math.max(Math.round(DEPTH.allGuesses / guesses.length), MIN_DEPTH),
      ranges: guesses.map(({ guess }) => within(reading, rangeOf(guess), otherWords)),
    }));
  });
}

/** Two lookups for each reading: for whole names, then for parts of names. */
export const withTypoInPhrase = (ctx, readings) =>
  corrected(
    ctx,
    readings.map((reading) => ({ reading, term: termOf(reading.words) })),
  );

/** Each word is mended by itself, and ranking then checks the others, typos and all. */
export const withTypoInWords = (ctx, reading) =>
  corrected(
    ctx,
    longestWords(reading).map((word) => ({
      reading,
      term: termOf([word]),
      otherWords: reading.words.filter((other) => other !== word).map(([initial]) => initial),
    })),
  );
