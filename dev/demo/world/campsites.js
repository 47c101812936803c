import { range } from "es-toolkit";

import { campsiteTags, stopoverTags } from "./campsiteTags.js";
import { makeName } from "./names.js";
import { angleTo, walk } from "./plane.js";

const LONGEST_ACCESS_KM = 7;
const LONGEST_WALK_TO_SEA_KM = 9;
const SHORE_KM = 0.3;
const TRIES_EACH = 5;

// A site's fence and its drive, as [ahead, left] from its centre in units of its size.
const pairs = (text) => text.split(" ").map((pair) => pair.split(",").map(Number));
const FENCE = pairs("-1,-.55 -.6,-.8 .8,-.75 1,-.3 .95,.65 .1,.8 -1,.7 -1,-.55");
const LOOP = pairs("-.65,-.3 -.45,-.48 .55,-.45 .68,-.25 .65,.3 .5,.44 -.5,.46 -.65,.3");

function bySea(dice, ground, near) {
  const angle = dice.angle();
  if (ground.land.holds(walk(near.centre, angle, LONGEST_WALK_TO_SEA_KM))) return null;
  let km = 0;
  while (ground.land.holdsAround(walk(near.centre, angle, km + 0.1), SHORE_KM)) km += 0.1;
  return { setting: "seaside", centre: walk(near.centre, angle, km) };
}

function byLake(dice, { lakes }, near) {
  const outline = lakes.find((lake) => lake.near === near)?.outline;
  if (!outline || !dice.chance(0.6)) return null;
  const angle = angleTo(outline.centre, near.centre) + dice.between(-1.2, 1.2);
  return { setting: "lakeside", centre: outline.edge(angle, SHORE_KM) };
}

function inCountry(dice, near) {
  const centre = near.outline.edge(dice.angle(), dice.between(0.6, 1.9) ** 2);
  return { setting: "rural", centre };
}

/** Tries one spot `near` a town or village, and says whether a campsite now stands there. */
function addCampsite(dice, ground, near) {
  const { setting, centre } =
    bySea(dice, ground, near) ?? byLake(dice, ground, near) ?? inCountry(dice, near);
  const sizeKm = dice.between(0.08, 0.18);
  const radiusKm = sizeKm * 1.5;
  const name = makeName(dice, setting, near);
  if (ground.campsites.some((site) => site.tags.name === name)) return false;
  if (!ground.hasRoom(centre, radiusKm)) return false;
  const turning = ground.nearestTurning(centre, { withinKm: LONGEST_ACCESS_KM });
  if (!turning) return false;

  const heading = angleTo(turning, centre);
  const inSite = ([ahead, left]) => walk(centre, heading, ahead * sizeKm, left * sizeKm);
  const [entrance, fork] = [inSite([-1, 0]), inSite([-0.65, 0])];
  const access = { highway: "unclassified", name: makeName(dice, "street", near) };
  if (!ground.addRoad(turning, entrance, access)) return false;
  ground.roads.push(
    { tags: { highway: "service" }, nodes: () => [entrance, fork, centre] },
    { tags: { highway: "service" }, nodes: () => [fork, ...LOOP.map(inSite), fork] },
  );
  const tags = campsiteTags(dice, { name, setting, near });
  ground.campsites.push({ tags, centre, radiusKm, ring: () => FENCE.map(inSite) });
  return true;
}

/** A place for motorhomes, on a block beside the high street. */
function addStopover(dice, ground, town, i) {
  const centre = town.at(i + 0.5, 0.5);
  town.stopoverBlock = i;
  ground.roads.push({ tags: { highway: "service" }, nodes: () => [town.node(i + 0.5, 0), centre] });
  const tags = stopoverTags(dice, { name: makeName(dice, "stopover", town), near: town });
  ground.campsites.push({ tags, centre, radiusKm: 0.1, ring: () => town.plot(i, 0) });
}

/** Adds up to `count` campsites, and at least one: where nothing else fits, a stopover does. */
export function addCampsites(dice, ground, count) {
  const { campsites, settlements, land } = ground;
  const [town] = settlements;
  const outskirts = Math.max(1, town.spoke(0).blocks - 2);
  if (count > 1 && dice.chance(0.6) && town.plot(outskirts, 0).every(land.holds)) {
    addStopover(dice, ground, town, outskirts);
  }
  for (let i = 0; i < count && campsites.length < count; i++) {
    range(TRIES_EACH).some(() => addCampsite(dice, ground, settlements[i % settlements.length]));
  }
  if (!campsites.length) addStopover(dice, ground, town, 1);
}
