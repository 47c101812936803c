import { toRadians } from "@campfern/common/geo";
import Delaunator from "delaunator";

import { makeName } from "./names.js";
import { angleTo, isWithin } from "./plane.js";
import { wind } from "./winding.js";

const LONGEST_KM = 650;
const BEND_KM = 0.8;
const TRUNK_POPULATION = 60_000;
// A town that sees two others further apart than this angle is on the way between them.
const ON_THE_WAY = toRadians(80);

/** For each of `places`, the indexes of those around it. */
export function findNeighbours(places) {
  const { triangles } = Delaunator.from(
    places,
    ({ centre }) => toRadians(centre[0]),
    ({ centre }) => Math.asinh(Math.tan(toRadians(centre[1]))),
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
  ![...from.neighbours, ...to.neighbours].some(
    (other) =>
      other !== from &&
      other !== to &&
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
