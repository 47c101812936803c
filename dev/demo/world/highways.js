import Delaunator from "delaunator";

import { makeName } from "./names.js";
import { angleTo, isWithin } from "./plane.js";
import { wind } from "./winding.js";

const LONGEST_KM = 650;
const BEND_KM = 0.8;
const TRUNK_POPULATION = 60_000;
// A town that sees two others further apart than this angle is on the way between them.
const ON_THE_WAY = (80 * Math.PI) / 180;

/** For each of `places`, the indexes of those around it. */
export function findNeighbours(places) {
  const { triangles } = Delaunator.from(
    places,
    ({ centre }) => (centre[0] * Math.PI) / 180,
    ({ centre }) => Math.asinh(Math.tan((centre[1] * Math.PI) / 180)),
  );
  const around = places.map(() => new Set());
  triangles.forEach((corner, index) => {
    const next = triangles[index % 3 === 2 ? index - 2 : index + 1];
    around[corner].add(next);
    around[next].add(corner);
  });
  return around.map((indexes) => [...indexes]);
}

/** Whether two neighbouring towns want a road of their own. */
export const wantHighway = (from, to) =>
  isWithin(LONGEST_KM, from.centre, to.centre) &&
  !from.neighbours.some(
    (other) =>
      to.neighbours.includes(other) &&
      Math.cos(angleTo(other.centre, from.centre) - angleTo(other.centre, to.centre)) <
        Math.cos(ON_THE_WAY),
  );

/** The way from a gate of one town to a gate of another, or null when the sea is between them. */
export function layHighway(dice, from, to, land) {
  const gates = [from.spokeTowards(to.centre).gate, to.spokeTowards(from.centre).gate];
  const line = wind(dice, ...gates, { bendKm: BEND_KM, isOpen: land.holds });
  const highway = Math.min(from.population, to.population) < TRUNK_POPULATION ? "primary" : "trunk";
  return line && { tags: { highway, name: makeName(dice, "road", to) }, ...line };
}
