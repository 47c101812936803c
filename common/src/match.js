import { foldedWords } from "./fold.js";

/** What each flaw in a match costs. In place search, 1 is as bad as lying ten times as far away. */
const COST = { leftOut: 1, unfinished: 0.5, inside: 0.5, scattered: 0.4, nearby: 0.5, typo: 2.5 };

/** With fewer letters, nearly everything is one typo from a whole word, or from a word's start. */
export const MIN_LETTERS_FOR_TYPO = { whole: 3, unfinished: 5 };

/** Where `typed` may end in `text`, if one letter is wrong, extra, missing or swapped. */
function endsAfterTypo(typed, text) {
  let at = 0;
  while (typed[at] === text[at]) at += 1;
  const rest = typed.slice(at + 1);
  const right = text.charAt(at);
  return [right + rest, rest, right + typed[at] + rest, rest.charAt(0) + typed[at] + rest.slice(1)]
    .filter((mended) => text.startsWith(mended, at))
    .map((mended) => at + mended.length);
}

function endsAWord(words, length) {
  let end = 0;
  return words.some((word) => (end += word.length) === length);
}

/** The cost of reading `typed` as the start of `words`, wherever their spaces are. */
function startCost(typed, words) {
  const text = words.join("");
  if (text.startsWith(typed)) return endsAWord(words, typed.length) ? 0 : COST.unfinished;
  if (typed.length < MIN_LETTERS_FOR_TYPO.whole) return Infinity;
  const ends = endsAfterTypo(typed, text);
  if (ends.some((end) => endsAWord(words, end))) return COST.typo;
  const mayBeUnfinished = ends.length > 0 && typed.length >= MIN_LETTERS_FOR_TYPO.unfinished;
  return mayBeUnfinished ? COST.typo + COST.unfinished : Infinity;
}

const cheapest = (items, costOf) =>
  items.reduce((least, item, index) => Math.min(least, costOf(item, index)), Infinity);

const phraseCost = (phrase, name) =>
  cheapest(name, (_, first) => {
    const reachable = name.slice(first, first + phrase.length + 1);
    return startCost(phrase, reachable) + (first > 0 ? COST.inside : 0);
  });

function scatteredCost(typed, name, nearby) {
  const costIn = (words) => typed.map((one) => cheapest(words, (word) => startCost(one, [word])));
  const [inName, inNearby] = [costIn(name), costIn(nearby)];
  if (!inName.some(Number.isFinite)) return Infinity;
  return inName.reduce(
    (sum, cost, index) => sum + Math.min(cost, inNearby[index] + COST.nearby),
    COST.scattered,
  );
}

/**
 * How badly the folded words `typed` match the folded words of a name: 0 when they are the whole
 * name, Infinity when they do not match. Some of them may match the words of a town `nearby`.
 */
export function matchCost(typed, name, nearby = []) {
  const phrase = typed.join("");
  const cost = Math.min(
    phraseCost(phrase, name),
    typed.length > 1 ? scatteredCost(typed, name, nearby) : Infinity,
  );
  return cost + COST.leftOut * Math.max(0, 1 - phrase.length / name.join("").length);
}

/**
 * The items that match what was typed, best first, or all of them when nothing was. `textsOf(item)`
 * gives the texts that an item can be found by.
 */
export function filterByText(items, typedText, textsOf) {
  const typed = foldedWords(typedText);
  if (typed.length === 0) return items;
  const costOf = (text) => (text ? matchCost(typed, foldedWords(text)) : Infinity);
  return items
    .map((item) => ({ item, cost: cheapest(textsOf(item), costOf) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost)
    .map(({ item }) => item);
}
