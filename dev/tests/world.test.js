import assert from "node:assert/strict";
import { createRequire } from "node:module";
import { test } from "node:test";
import { countryAt } from "@campfern/backend/services/places/countries";
import { COUNTRIES } from "@campfern/common/countries";
import { boxContains } from "@campfern/common/geo";
import { difference } from "es-toolkit";

import { createWorld } from "../demo/world/createWorld.js";
import { isWithin } from "../demo/world/plane.js";
import { layStreets } from "../demo/world/streets.js";

const HOME_BOXES = createRequire(import.meta.url)(
  "@campfern/frontend/src/utils/map/homeBoxes.json",
);

const world = createWorld();
const campsites = world.towns.flatMap((town) => town.district().campsites);

const waysOf = (town) => [
  ...town.highways.flatMap((highway) => highway.way() ?? []),
  ...town.district().roads,
  ...town.district().settlements.flatMap((settlement) => settlement.mainStreets()),
];

/** Every node that can be reached from `start`, changing ways only at a node that they share. */
function reachableFrom(start, ways) {
  const reached = new Set([start]);
  const unreached = new Set(ways.map((way) => way.nodes()));
  for (let before = 0; before < reached.size;) {
    before = reached.size;
    for (const nodes of unreached) {
      if (!nodes.some((node) => reached.has(node))) continue;
      for (const node of nodes) reached.add(node);
      unreached.delete(nodes);
    }
  }
  return reached;
}

const townNamed = (name) => world.towns.find((town) => town.name === name);

test("a seed gives the same world, in whatever order its parts are made", () => {
  const sample = ({ towns }) => towns.filter((_, index) => index % 40 === 0);
  const contents = (town) => ({
    campsites: town.district().campsites.map(({ centre, tags }) => ({ centre, tags })),
    ways: waysOf(town).map(({ tags, nodes }) => ({ tags, nodes: nodes() })),
  });
  const expected = sample(world).map(contents);

  assert.deepEqual(sample(createWorld()).reverse().map(contents).reverse(), expected);
  assert.notDeepEqual(contents(createWorld("another seed").towns[0]), expected[0]);
});

test("every home country has a campsite, and opens with one in view", () => {
  const positions = campsites.map(({ centre: [lon, lat] }) => ({ lat, lon }));
  const opensEmpty = (code) =>
    !positions.some((position) => boxContains(HOME_BOXES[code], position));

  assert.deepEqual(difference(COUNTRIES, positions.map(countryAt)), []);
  assert.deepEqual(COUNTRIES.filter(opensEmpty), []);
});

test("most campsites are in Europe", () => {
  const inEurope = campsites.filter(({ centre: [lon, lat] }) => lon > -25 && lon < 32 && lat > 35);

  assert.ok(inEurope.length > campsites.length / 2);
});

test("nearly every town has a campsite close by", () => {
  const hasOne = (town) =>
    town.district().campsites.some(({ centre }) => isWithin(10, town.centre, centre));

  assert.ok(world.towns.filter(hasOne).length > 0.98 * world.towns.length);
});

test("campsites are on land", () => {
  const [paris, chukotka, biscay, caspian] = [
    [2.35, 48.85],
    [-176, 67],
    [-4, 45],
    [51, 41],
  ];

  assert.deepEqual([paris, chukotka, biscay, caspian].map(world.land.holds), [
    true,
    true,
    false,
    false,
  ]);
  assert.deepEqual(
    campsites.filter(({ centre }) => !world.land.holds(centre)),
    [],
  );
});

test("roads join each campsite and village to the centre of its town", () => {
  for (const town of world.towns) {
    const reached = reachableFrom(town.node(0, 0), waysOf(town));
    const district = town.district();
    const goals = [
      ...district.campsites.map((site) => site.centre),
      ...district.settlements.map((settlement) => settlement.node(0, 0)),
    ];
    assert.ok(
      goals.every((node) => reached.has(node)),
      `Something near ${town.name} is cut off`,
    );
  }
});

test("highways join the towns of a country", () => {
  const ways = world.towns.filter(({ country }) => country === "DE").flatMap(waysOf);
  const reached = reachableFrom(townNamed("Hamburg").node(0, 0), ways);

  for (const name of ["Berlin", "Munich", "Köln"])
    assert.ok(reached.has(townNamed(name).node(0, 0)), name);
});

test("a town's streets are named, and all lead to its centre", () => {
  const town = townNamed("Salzburg");
  const { ways } = layStreets(world.dice.fork("test"), town);
  const reached = reachableFrom(town.node(0, 0), [...town.mainStreets(), ...ways]);

  assert.ok(ways.length > 50);
  assert.ok(ways.every(({ tags, nodes }) => tags.highway && tags.name && reached.has(nodes()[0])));
});

test("nothing that a campsite says could be taken for a real one's", () => {
  const fictional =
    /^\+(44 1632 960\d{3}|1 \d{3} 555 01\d\d|61 2 5550 \d{4}|49 (30 23125|69 90009|89 99998)\d{3}|33 (2 61 91|3 53 01|4 65 71|5 36 49) \d\d \d\d)$/;
  const stated = (key) => campsites.flatMap(({ tags }) => tags[key] ?? []);

  for (const phone of stated("phone")) assert.match(phone, fictional);
  for (const website of stated("website")) assert.equal(new URL(website).host, "example.org");
  for (const description of stated("description")) assert.match(description, /^A made-up /);
  for (const name of stated("name")) assert.doesNotMatch(name, /[{|}#%]|undefined/);
});
