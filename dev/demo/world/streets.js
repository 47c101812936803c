import { range } from "es-toolkit";

import { streetNamer } from "./names.js";
import { angleTo, kmBetween, walk } from "./plane.js";

const EAST = { di: 1, dj: 0 };
const NORTH = { di: 0, dj: 1 };
const PARK_SHARE = 0.06;

/** Spreads from the main streets, so that every stretch of one block is joined to them. */
function growStretches(dice, town, onMainStreet) {
  const corners = new Map();
  const stretches = new Map();
  const arriveAt = (i, j) => corners.set(town.node(i, j), { i, j });
  for (const { spoke } of town.mainStreets()) {
    for (const k of range(spoke.blocks + 1)) arriveAt(spoke.di * k, spoke.dj * k);
  }
  const settled = new Set(onMainStreet);

  for (const { i, j } of corners.values()) {
    for (const { di, dj } of [EAST, NORTH]) {
      for (const sign of [1, -1]) {
        const [toI, toJ] = [i + sign * di, j + sign * dj];
        const middle = town.node((i + toI) / 2, (j + toJ) / 2);
        if (settled.has(middle)) continue;
        settled.add(middle);
        const outwards = kmBetween(town.centre, middle) / town.outline.radiusKm;
        if (dice.chance(0.12 + 0.28 * outwards) || !town.holds(town.node(toI, toJ))) continue;
        stretches.set(middle, { i: Math.min(i, toI), j: Math.min(j, toJ), di, dj });
        arriveAt(toI, toJ);
      }
    }
  }
  return { corners: [...corners.values()], stretches };
}

/** Stretches that follow one another make one street. */
function joinStretches(dice, town, stretches) {
  const taken = town.mainStreets().map((way) => way.tags.name);
  const nextName = streetNamer(dice, town, taken);
  return [...stretches.values()].flatMap(({ i, j, di, dj }) => {
    const goesOn = (k) => stretches.has(town.node(i + (k + 0.5) * di, j + (k + 0.5) * dj));
    if (goesOn(-1)) return [];
    let blocks = 1;
    while (goesOn(blocks)) blocks++;
    const highway = blocks > 11 ? "tertiary" : "residential";
    const tags = { highway, name: nextName() };
    return { tags, nodes: () => town.street({ i, j, di, dj, blocks }) };
  });
}

/** The outlines of the houses along those sides of a block that have a street. */
function buildHouses(dice, town, { i, j }, isStreet) {
  const sides = [
    (along, back) => [i + along, j + back],
    (along, back) => [i + 1 - back, j + along],
    (along, back) => [i + 1 - along, j + 1 - back],
    (along, back) => [i + back, j + 1 - along],
  ];
  function house(side, along) {
    const back = dice.between(0.17, 0.21);
    const centre = town.at(...side(along, back));
    const heading = angleTo(centre, town.at(...side(along + 0.1, back)));
    const [wide, deep] = [dice.between(0.006, 0.0105), dice.between(0.005, 0.009)];
    const corner = (ahead, left) => walk(centre, heading, ahead * wide, left * deep);
    return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1), corner(-1, -1)];
  }
  return sides
    .filter((side) => isStreet(town.node(...side(0.5, 0))))
    .flatMap((side) =>
      [0.2, 0.4, 0.6].filter(() => dice.chance(0.88)).map((along) => house(side, along)),
    );
}

/** The side streets of a town or village, and the blocks between them: `{ ways, parks, blocks }`. */
export function layStreets(dice, town) {
  const onMainStreet = new Set(town.mainStreets().flatMap((way) => way.nodes()));
  const { corners, stretches } = growStretches(dice, town, onMainStreet);
  const isStreet = (node) => stretches.has(node) || onMainStreet.has(node);

  const parks = [];
  const blocks = [];
  for (const { i, j } of corners) {
    const centre = town.node(i + 0.5, j + 0.5);
    const isTaken = onMainStreet.has(centre) || (i === town.stopoverBlock && j === 0);
    if (isTaken || !town.holds(centre)) continue;
    const houses = () => buildHouses(dice.fork(`${i} ${j}`), town, { i, j }, isStreet);
    if (dice.chance(PARK_SHARE)) parks.push(town.plot(i, j));
    else blocks.push({ centre, houses });
  }
  return { ways: joinStretches(dice, town, stretches), parks, blocks };
}
