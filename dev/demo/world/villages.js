import { once, range } from "es-toolkit";

import { makeName, streetNamer } from "./names.js";
import { angleTo, isWithin } from "./plane.js";
import { planTown } from "./townPlan.js";

const LONGEST_LANE_KM = 28;

/** Builds `place` facing the nearest road, with a lane to it and, if it can, one out at the back. */
export function addVillage(dice, ground, place, { radiusKm, gapKm, highway }) {
  const { centre } = place;
  const isCrowded = ground.settlements.some(({ outline }) =>
    isWithin(outline.radiusKm + gapKm, outline.centre, centre),
  );
  if (isCrowded || !ground.hasRoom(centre, radiusKm)) return;

  const front = ground.nearestTurning(centre, { withinKm: LONGEST_LANE_KM });
  if (!front) return;
  const facing = angleTo(centre, front);
  const back = ground.nearestTurning(centre, {
    withinKm: 3 * gapKm,
    accept: (node) => Math.cos(angleTo(centre, node) - facing) < -0.3,
  });
  const village = planTown(dice, place, { land: ground.land, radiusKm, facing });
  const addLane = (turning) =>
    ground.addRoad(turning, village.spokeTowards(turning).gate, {
      highway,
      name: makeName(dice, place.name ? "road" : "street", village),
    });

  if (!addLane(front)) return;
  ground.addSettlement(village);
  if (back) addLane(back);
}

function layMainStreets(dice, settlement, roads) {
  const nextName = streetNamer(dice, settlement);
  return range(8).flatMap((eighth) => {
    const spoke = settlement.spoke(eighth);
    const road = roads.find(({ stops }) => stops?.includes(spoke.gate));
    if (!road && eighth % 4) return [];
    const tags = {
      highway: road?.tags.highway ?? "tertiary",
      name: nextName(),
    };
    return { tags, nodes: () => settlement.street(spoke), spoke };
  });
}

/**
 * Gives each of `settlements` its `mainStreets()`: a high street, and one that carries each of
 * `roads` on from its gate to the centre.
 */
export function connectGates(dice, settlements, roads) {
  for (const settlement of settlements) {
    settlement.mainStreets = once(() =>
      layMainStreets(dice.fork(settlement.id), settlement, roads),
    );
  }
}
