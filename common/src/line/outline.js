import { gapToStraightM, toPosition } from "./space.js";

export const OUTLINE_TOLERANCE_M = 100;

/** Four decimals move a point by less than this. */
const ROUNDING_M = 8;

function toPoint(spot) {
  const { lat, lon } = toPosition(spot);
  return [lat, lon].map((degrees) => Number(degrees.toFixed(4)));
}

/** The index of the spot between two that strays furthest, if any strays too far. */
function furthestAstray(spots, first, last) {
  let [furthest, mostM] = [null, OUTLINE_TOLERANCE_M - ROUNDING_M];
  for (let index = first + 1; index < last; index++) {
    const gapM = gapToStraightM(spots[index], spots[first], spots[last]);
    if (gapM > mostM) [furthest, mostM] = [index, gapM];
  }
  return furthest;
}

/** The few points that follow a line within the tolerance: Douglas–Peucker, on the globe. */
export function outlineOf({ spots }) {
  const kept = [0];
  const ahead = [spots.length - 1];
  while (ahead.length > 0) {
    const astray = furthestAstray(spots, kept.at(-1), ahead.at(-1));
    if (astray) ahead.push(astray);
    else kept.push(ahead.pop());
  }
  return kept.map((index) => toPoint(spots[index]));
}
