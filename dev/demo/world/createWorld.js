import { clamp, once } from "es-toolkit";

import { createDice } from "./dice.js";
import { makeDistrict } from "./district.js";
import { findNeighbours, layHighway, wantHighway } from "./highways.js";
import { createLand } from "./land.js";
import { chooseTowns } from "./places.js";
import { kmBetween } from "./plane.js";
import { planTown, radiusOf } from "./townPlan.js";

/**
 * The demo's world: `{ dice, land, towns, highways }`. A town's `district()` and a highway's
 * `way()` are made when first asked for, so that a map tile pays only for what it shows.
 *
 * A node is `[lon, lat]` and a way is `{ tags, nodes() }`, with OpenStreetMap's tags. Ways that meet
 * hold the same node object.
 */
export function createWorld(seed = "campfern") {
  const dice = createDice(seed);
  const chosen = chooseTowns();
  const land = createLand(dice.fork("land"), chosen);
  const around = findNeighbours(chosen);

  const towns = chosen.map((place, index) => {
    const gaps = around[index].map((other) => kmBetween(place.centre, chosen[other].centre));
    const radiusKm = clamp(Math.min(...gaps) * 0.45, 0.3, radiusOf(place));
    return planTown(dice.fork(`plan ${place.id}`), place, { land, radiusKm });
  });
  towns.forEach((town, index) => {
    town.neighbours = around[index].map((other) => towns[other]);
    town.highways = [];
    town.district = once(() => makeDistrict(dice.fork(`district ${town.id}`), town, land));
  });

  function join(from, to) {
    const way = once(() => layHighway(dice.fork(`highway ${from.id} ${to.id}`), from, to, land));
    const highway = { from, to, way };
    from.highways.push(highway);
    to.highways.push(highway);
    return highway;
  }
  const highways = towns.flatMap((from) =>
    from.neighbours
      .filter((to) => from.id < to.id && wantHighway(from, to))
      .map((to) => join(from, to)),
  );
  return { dice, land, towns, highways };
}
