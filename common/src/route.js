// A route's line is a list of points, each `[lat, lon]`.

export const TRAVEL_MODES = ["car", "bike", "foot"];

export const MANOEUVRES = [
  "depart",
  "straight",
  "slightLeft",
  "left",
  "sharpLeft",
  "slightRight",
  "right",
  "sharpRight",
  "uTurnLeft",
  "uTurnRight",
  "keepLeft",
  "keepRight",
  "exitLeft",
  "exitRight",
  "merge",
  "roundabout",
  "ferry",
  "stairs",
  "arrive",
];

/** Enough for the longest drive that is planned, at 15 points a kilometre. */
export const MAX_ROUTE_POINTS = 100_000;
export const MAX_ROUTE_STEPS = 3000;
export const MAX_ROUTE_BYTES = 4 * 2 ** 20;
export const MAX_SAVED_ROUTES = 200;

const SKETCH_POINTS = 32;

export const positionAt = ([lat, lon]) => ({ lat, lon });

/** Enough of a line, with both its ends, to draw it as a thumbnail. */
export function sketchOf(points) {
  if (points.length <= SKETCH_POINTS) return points;
  const stride = (points.length - 1) / (SKETCH_POINTS - 1);
  return Array.from({ length: SKETCH_POINTS }, (_, index) => points[Math.round(index * stride)]);
}
