import { foldText } from "@campfern/common/fold";
import { distanceM } from "@campfern/common/geo";

import { distanceOutsideM } from "./outlines.js";

export const SAME_NAME_REACH_M = 100;

const goesBy = ({ name, otherNames = [] }, otherName) =>
  [name, ...otherNames].map(foldText).includes(foldText(otherName));

/**
 * Compares two sites, each `{ facts, lat, lon, outline? }`. `gapM` is how far one's pin lies outside
 * the other, and `isOne` whether that and their names make them one campsite.
 */
export function likeness(a, b) {
  const [first, second] = [a.facts, b.facts];
  const bothNamed = Boolean(first.name && second.name);
  const sameName = bothNamed && (goesBy(first, second.name) || goesBy(second, first.name));
  const pinsApartM = distanceM(a, b);
  const outside = ({ outline }, pin) => (outline ? distanceOutsideM(outline, pin) : Infinity);
  const outsideM = Math.min(outside(a, b), outside(b, a));
  const gapM = Math.min(outsideM, pinsApartM);
  const isOne = sameName ? gapM <= SAME_NAME_REACH_M : !bothNamed && outsideM === 0;
  return { bothNamed, sameName, pinsApartM, gapM, isOne };
}

export const mostAlikeFirst = (a, b) =>
  b.sameName - a.sameName || a.gapM - b.gapM || a.pinsApartM - b.pinsApartM;
