import { distanceM } from "@campfern/common/geo";
import { matchCost } from "@campfern/common/match";

import { CITY_WEIGHT } from "../places/kinds.js";
import { readWording, wordsOf } from "../places/terms.js";

/** A city has names in scores of languages, and the start of one of them means little. */
export const UNSEEN_NAME_COST = { exact: 0.7, partial: 2.5 };

/** For each campsite above it, so that those named after a town do not push the town off the list. */
const FURTHER_CAMPSITE_COST = 0.25;

function judge(place, readings) {
  const possible = readings.filter(({ country }) => !country || country === place.country);
  const costOf = (spellings) =>
    Math.min(
      ...possible.flatMap(({ words, cost }) =>
        spellings.map(([name, town]) => cost + matchCost(words, name, town)),
      ),
    );
  const matched = [...new Set(place.wordings)].map(readWording);
  const [[, town]] = matched;
  const seen = [...new Set([place.name, place.localName])].map((name) => [wordsOf(name), town]);
  const [seenCost, matchedCost] = [costOf(seen), costOf(matched)];
  const isExact = matchedCost === 0;
  const cost = Math.min(seenCost, matchedCost + UNSEEN_NAME_COST[isExact ? "exact" : "partial"]);
  return { isExact, isVisibleMatch: seenCost === cost, score: place.prominence - cost, ...place };
}

/** Of the places with exactly the typed name: a city, or else the nearest. */
function likeliest(ranked, near) {
  // Fields, islets and lone houses have no weight, and are seldom what was meant.
  const namesakes = ranked.filter(({ isExact, weight }) => isExact && weight > 0);
  const [best] = namesakes;
  if (!near || !best || best.weight >= CITY_WEIGHT) return best;
  return namesakes.reduce((a, b) => (distanceM(near, b) < distanceM(near, a) ? b : a));
}

/** The candidates that match one of the readings, with a `score` each. */
export const scoreCandidates = (candidates, readings) =>
  candidates.map((place) => judge(place, readings)).filter(({ score }) => score > -Infinity);

const bestFirst = (a, b) => b.score - a.score || (a.id < b.id ? -1 : 1);

function thinOutCampsites(ranked) {
  let above = 0;
  const costOf = ({ kind }) => (kind === "campsite" ? FURTHER_CAMPSITE_COST * above++ : 0);
  return ranked
    .map((place) => ({ place, score: place.score - costOf(place) }))
    .sort((a, b) => b.score - a.score)
    .map(({ place }) => place);
}

/** Each scored place once, best first. */
export function rank(scored, near) {
  const seen = new Set();
  const distinct = scored.toSorted(bestFirst).filter(({ id }) => !seen.has(id) && seen.add(id));
  const ranked = thinOutCampsites(distinct);
  const first = likeliest(ranked, near);
  return first ? [first, ...ranked.filter((place) => place !== first)] : ranked;
}
