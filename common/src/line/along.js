import { gapToStraightM, nearestShare, overGroundM, toSpot } from "./space.js";

/** How far from a route campsites are found, unless someone with Plus says otherwise. */
export const FREE_ALONG_KM = 5;
export const MAX_ALONG_KM = 50;

/** Two passes over one road differ by less than this. */
const SAME_GAP_M = 0.02;

// A stretch runs from one of a line's spots to a later one, and is halved down to single legs. No
// part of it strays from the straight between its ends by more than a known distance, so one
// measurement can rule out a whole stretch.

const middleOf = (first, last) => (first + last) >> 1;

/** How far each stretch strays at most, by the index of its middle. */
function measureStraying(spots) {
  const strayingM = new Float64Array(spots.length);
  function measure(first, last) {
    const middle = middleOf(first, last);
    if (middle === first) return 0;
    const ofHalves = Math.max(measure(first, middle), measure(middle, last));
    strayingM[middle] = ofHalves + gapToStraightM(spots[middle], spots[first], spots[last]);
    return strayingM[middle];
  }
  measure(0, spots.length - 1);
  return strayingM;
}

function createLocator({ spots, alongM }) {
  const strayingM = measureStraying(spots);
  const end = spots.length - 1;
  let measurements = 0;

  /** No part of the stretch is nearer than this. For a single leg it is exact. */
  function floorM(spot, first, last) {
    measurements += 1;
    const gapM = gapToStraightM(spot, spots[first], spots[last]);
    return last - first === 1 ? gapM : gapM - strayingM[middleOf(first, last)];
  }

  /** The gap to a stretch that is at least `leastM` away, or `bestM` if that is less. */
  function leastGapM(spot, first, last, leastM, bestM) {
    if (leastM >= bestM) return bestM;
    const middle = middleOf(first, last);
    if (middle === first) return leastM;
    const earlyM = floorM(spot, first, middle);
    const lateM = floorM(spot, middle, last);
    return earlyM <= lateM
      ? leastGapM(spot, middle, last, lateM, leastGapM(spot, first, middle, earlyM, bestM))
      : leastGapM(spot, first, middle, earlyM, leastGapM(spot, middle, last, lateM, bestM));
  }

  function firstLegWithin(reachM, spot, first, last) {
    if (floorM(spot, first, last) > reachM) return null;
    const middle = middleOf(first, last);
    if (middle === first) return first;
    return (
      firstLegWithin(reachM, spot, first, middle) ?? firstLegWithin(reachM, spot, middle, last)
    );
  }

  function locate({ lat, lon }, radiusM) {
    const spot = toSpot(lat, lon);
    const gapM = leastGapM(spot, 0, end, floorM(spot, 0, end), radiusM + 1);
    const offM = overGroundM(gapM);
    if (offM > radiusM) return null;
    const leg = firstLegWithin(gapM + SAME_GAP_M, spot, 0, end);
    const intoLegM =
      nearestShare(spot, spots[leg], spots[leg + 1]) * (alongM[leg + 1] - alongM[leg]);
    return { alongM: Math.round(alongM[leg] + intoLegM), offM: Math.round(offM) };
  }

  return { locate, measurements: () => measurements };
}

export const inRouteOrder = (a, b) => a.alongM - b.alongM || a.offM - b.offM;

/**
 * Those of `sites` within `radiusKm` of a line, in the order they come. Each gains `offM`, and the
 * `alongM` at which the line first comes that near. Gives null after `maxMeasurements`.
 */
export function sitesAlong(line, sites, { radiusKm, maxMeasurements = Infinity }) {
  const { locate, measurements } = createLocator(line);
  const found = [];
  for (const site of sites) {
    const place = locate(site, radiusKm * 1000);
    if (place) found.push({ ...site, ...place });
    if (measurements() > maxMeasurements) return null;
  }
  return found.sort(inRouteOrder);
}
