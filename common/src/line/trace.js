import { groundBetweenM, spotBetween, toSpot } from "./space.js";

/** Just short of halfway round the world, where no one way between two points is the shortest. */
export const MAX_LINE_KM = 20_000;

/** A straight of this length lies at most 2 cm under the ground. */
export const MAX_LEG_M = 1000;

/**
 * A route's points as a line: `spots` that are at most a leg apart, and the `alongM` of each. It
 * ends early, and `isCut`, at a point that would make it too long.
 */
export function traceLine(points) {
  const spots = [toSpot(...points[0])];
  const alongM = [0];
  for (const point of points) {
    const from = spots.at(-1);
    const to = toSpot(point[0], point[1]);
    const startM = alongM.at(-1);
    const lengthM = groundBetweenM(from, to);
    if (startM + lengthM > MAX_LINE_KM * 1000) return { spots, alongM, isCut: true };

    const legs = Math.max(1, Math.ceil(lengthM / MAX_LEG_M));
    for (let leg = 1; leg <= legs; leg++) {
      spots.push(leg === legs ? to : spotBetween(from, to, leg / legs));
      alongM.push(startM + (lengthM * leg) / legs);
    }
  }
  return { spots, alongM, isCut: false };
}
