import { once } from "es-toolkit";

import { addCampsites } from "./campsites.js";
import { DISTRICT_KM, surveyGround } from "./ground.js";
import { densityOf, placesNear } from "./places.js";
import { createBlob, walk } from "./plane.js";
import { radiusOf } from "./townPlan.js";
import { addVillage, connectGates } from "./villages.js";
import { wind } from "./winding.js";
import { fertilityAt } from "./woods.js";

const VILLAGE = { gapKm: 7, highway: "secondary" };
const HAMLET = { gapKm: 2.4, highway: "tertiary" };
const LARGEST_VILLAGE_KM = 2;
const LAKE_TRIES = 4;
const HAMLET_TRIES = 320;

function addLake(dice, ground) {
  const near = dice.pick(ground.settlements);
  const radiusKm = dice.between(0.7, 1.6) ** 2;
  const km = near.outline.radiusKm + radiusKm + dice.between(0.3, 5);
  const centre = walk(near.centre, dice.angle(), km);
  if (!dice.chance(fertilityAt(centre)) || !ground.hasRoom(centre, radiusKm + 0.2)) return;
  ground.lakes.push({ near, outline: createBlob(dice, centre, radiusKm) });
}

/** A brook into each end of a lake, where one can find a way. */
function brooksOf(dice, ground, { outline }) {
  const flow = dice.angle();
  return [flow, flow + Math.PI].flatMap((angle) => {
    const spring = outline.edge(angle, dice.between(4, 12));
    const isOpen = (point) => outline.holds(point, 0.4) || ground.isWild(point);
    return (
      (isOpen(spring) && wind(dice, outline.edge(angle, -0.1), spring, { bendKm: 0.2, isOpen })) ||
      []
    );
  });
}

/** What only the map shows, and only from close by: brooks, and nameless hamlets on their lanes. */
function makeScenery(dice, ground) {
  const [town] = ground.settlements;
  const built = { settlements: ground.settlements.length, roads: ground.roads.length };
  for (let i = 0; i < HAMLET_TRIES * fertilityAt(town.centre); i++) {
    const centre = walk(town.centre, dice.angle(), DISTRICT_KM * (i / HAMLET_TRIES) ** 0.7);
    const place = { id: `${town.id}.${i}`, country: town.country, centre };
    addVillage(dice, ground, place, { ...HAMLET, radiusKm: dice.between(0.25, 0.45) });
  }
  const settlements = ground.settlements.slice(built.settlements);
  const roads = ground.roads.slice(built.roads);
  connectGates(dice, settlements, roads);
  return {
    settlements,
    roads,
    brooks: ground.lakes.flatMap((lake) => brooksOf(dice, ground, lake)),
  };
}

/**
 * A town with the villages, lakes and campsites around it. With the highways and the settlements'
 * main streets, its `roads` join every campsite to the town's centre.
 */
export function makeDistrict(dice, town, land) {
  const density = densityOf(town.country);
  const ground = surveyGround(dice, town, land);

  for (const place of placesNear(town, DISTRICT_KM)) {
    if (ground.settlements.length > density.villages) break;
    const radiusKm = Math.min(radiusOf(place), LARGEST_VILLAGE_KM);
    addVillage(dice, ground, place, { ...VILLAGE, radiusKm });
  }
  for (let i = 0; i < LAKE_TRIES; i++) addLake(dice, ground);
  addCampsites(dice, ground, dice.integer(Math.ceil(density.campsites / 2), density.campsites));

  // Copies, since the scenery goes on building on the same ground.
  const [settlements, roads] = [[...ground.settlements], [...ground.roads]];
  connectGates(dice, settlements, [...ground.highways, ...roads]);
  const { lakes, campsites } = ground;
  return { settlements, roads, lakes, campsites, scenery: once(() => makeScenery(dice, ground)) };
}
