// A line is a list of [lon, lat]. An outline is a list of closed lines (rings), and holds whatever
// lies within an odd number of them, so that holes and separate parts need no telling apart.
import { distanceM, toRadians } from "@campfern/common/geo";
import polylabel from "polylabel";

/** Joins lines of node ids, or of positions, end to end. Those that close no ring are dropped. */
export function joinRings(lines) {
  const isClosed = (line) => String(line[0]) === String(line.at(-1));
  const rings = lines.filter(isClosed);
  const loose = new Set(lines.filter((line) => !isClosed(line)));
  const byEnd = new Map();
  for (const line of loose) {
    for (const end of [line[0], line.at(-1)].map(String)) {
      byEnd.set(end, [...(byEnd.get(end) ?? []), line]);
    }
  }
  const looseAt = (end) => byEnd.get(String(end)).find((line) => loose.has(line));
  for (const first of loose) {
    const ring = [first[0]];
    for (let line = first; line; line = !isClosed(ring) && looseAt(ring.at(-1))) {
      loose.delete(line);
      const onward = String(line[0]) === String(ring.at(-1)) ? line : line.toReversed();
      for (const point of onward.slice(1)) ring.push(point);
    }
    if (isClosed(ring)) rings.push(ring);
  }
  return rings.filter((ring) => ring.length >= 4);
}

export function boundsOf(lines) {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of lines) {
    for (const [lon, lat] of line) {
      west = Math.min(west, lon);
      south = Math.min(south, lat);
      east = Math.max(east, lon);
      north = Math.max(north, lat);
    }
  }
  return [west, south, east, north];
}

function* edgesOf(outline) {
  for (const ring of outline) {
    for (let index = 1; index < ring.length; index++) yield [ring[index - 1], ring[index]];
  }
}

export function holds(outline, { lat, lon }) {
  let isInside = false;
  for (const [[x1, y1], [x2, y2]] of edgesOf(outline)) {
    const passesLatitude = y1 > lat !== y2 > lat;
    if (passesLatitude && lon < x1 + ((x2 - x1) * (lat - y1)) / (y2 - y1)) isInside = !isInside;
  }
  return isInside;
}

/** How far a position lies outside an outline: 0 for one inside. */
export function distanceOutsideM(outline, position) {
  if (holds(outline, position)) return 0;
  const { lat, lon } = position;
  const narrowing = Math.cos(toRadians(lat)) ** 2;
  let least = Infinity;
  for (const [[x1, y1], [x2, y2]] of edgesOf(outline)) {
    const [dx, dy] = [x2 - x1, y2 - y1];
    const share = ((lon - x1) * dx * narrowing + (lat - y1) * dy) / (dx * dx * narrowing + dy * dy);
    const along = Math.min(Math.max(share || 0, 0), 1);
    least = Math.min(least, distanceM(position, { lat: y1 + along * dy, lon: x1 + along * dx }));
  }
  return least;
}

function areaOf(ring) {
  let doubled = 0;
  for (const [[x1, y1], [x2, y2]] of edgesOf([ring])) doubled += x1 * y2 - x2 * y1;
  return Math.abs(doubled) / 2;
}

/** OpenStreetMap counts in ten-millionths of a degree. */
const STEPS_PER_DEGREE = 1e7;

/** Never gives -0, which the database would store as 0 and the next import take for a change. */
export const roundDegrees = (degrees) =>
  Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE || 0;

/** The position deepest inside the outline's largest part. */
export function pinInside(outline) {
  // Whole steps from a corner add up exactly, so the pin is the same wherever a ring starts.
  const [west, south] = boundsOf(outline);
  const stepsEast = STEPS_PER_DEGREE * Math.cos(toRadians(south));
  const rings = outline
    .map((ring) =>
      ring.map(([lon, lat]) => [
        Math.round((lon - west) * stepsEast),
        Math.round((lat - south) * STEPS_PER_DEGREE),
      ]),
    )
    .sort((a, b) => areaOf(b) - areaOf(a));
  const [left, bottom, right, top] = boundsOf([rings[0]]);
  const usualWidth = areaOf(rings[0]) / Math.max(right - left, top - bottom, 1);
  // The second term keeps a long sliver from taking millions of tries.
  const precision = Math.max(usualWidth / 50, (right - left + top - bottom) / 10_000, 1);
  const [x, y] = polylabel(rings, precision);
  return { lat: south + y / STEPS_PER_DEGREE, lon: west + x / stepsEast };
}
