import { boundsOf } from "@campfern/backend/services/import/outlines";
import { once } from "es-toolkit";

import { createWorld } from "../../demo/world/createWorld.js";
import { DISTRICT_KM } from "../../demo/world/ground.js";
import { placeTags } from "../../demo/world/places.js";
import { boxAround, boxesMeet, kmBetween, midpoint } from "../../demo/world/plane.js";
import { layStreets } from "../../demo/world/streets.js";
import { BLOCK_KM } from "../../demo/world/townPlan.js";
import { placeNames, roadNames, shapeKind } from "../kinds.js";
import { minZoomOf, OVERHANG_PX, SHAPES } from "../style.js";
import { countryNames, createBackdrop } from "./backdrop.js";
import { indexByBox } from "./boxIndex.js";
import { createLandCover } from "./landCover.js";
import { createShore } from "./shore.js";

// The world is held as a tree. A leaf is a shape; a branch is opened, and what is in it is made,
// only when a tile of its zoom reaches into its box.
const leaf = (kind, points, name) => ({
  box: boundsOf([points]),
  minZoom: minZoomOf(kind),
  kind,
  points,
  names: name ? roadNames(points, kind, name) : [],
});
const branch = (box, minZoom, open) => ({ box, minZoom, open: once(open) });
const boxOfBlob = ({ centre, radiusKm }) => boxAround(centre, radiusKm);
const boxOfDistrict = (town) => boxAround(town.centre, DISTRICT_KM);
const blobBranch = (kind, blob) =>
  branch(boxOfBlob(blob), minZoomOf(kind), () => [leaf(kind, blob.ring())]);

const wayLeaf = ({ tags, nodes }) => leaf(shapeKind(tags), nodes(), tags.name);

const leavesIn = (items, box, z) =>
  items
    .filter((item) => z >= item.minZoom && boxesMeet(item.box, box))
    .flatMap((item) => (item.open ? leavesIn(item.open(), box, z) : item));

function streetItems({ dice, land }, settlement) {
  const { ways, parks, blocks } = layStreets(dice.fork(`streets ${settlement.id}`), settlement);
  const houseLeaves = (block) =>
    block
      .houses()
      .filter((ring) => ring.every(land.holds))
      .map((ring) => leaf("building", ring));
  return [
    ...ways.map(wayLeaf),
    ...parks.map((ring) => leaf("park", ring)),
    ...blocks.map((block) =>
      branch(boxAround(block.centre, BLOCK_KM), SHAPES.building.minZoom, () => houseLeaves(block)),
    ),
  ];
}

const namesOf = (place) => placeNames(place.centre, placeTags(place));

const builtItems = (world, { settlements, roads }) => [
  ...roads.map(wayLeaf),
  ...settlements.flatMap((settlement) => [
    blobBranch("builtUp", settlement.outline),
    ...settlement.mainStreets().map(wayLeaf),
    branch(boxOfBlob(settlement.outline), SHAPES.street.minZoom, () =>
      streetItems(world, settlement),
    ),
  ]),
];

const sceneryItems = (world, scenery) => [
  ...builtItems(world, scenery),
  ...scenery.brooks.map((brook) => leaf("stream", brook.nodes())),
];

function districtBranch(world, town) {
  const box = boxOfDistrict(town);
  return branch(box, SHAPES.builtUp.minZoom, () => {
    const district = town.district();
    return [
      ...builtItems(world, district),
      ...district.lakes.map(({ outline }) => blobBranch("water", outline)),
      ...district.campsites.map((site) => blobBranch("campsite", site)),
      branch(box, SHAPES.lane.minZoom, () => sceneryItems(world, district.scenery())),
    ];
  });
}

function highwayBranch({ from, to, way }) {
  const box = boxAround(midpoint(from.centre, to.centre), 0.7 * kmBetween(from.centre, to.centre));
  return branch(box, SHAPES.trunk.minZoom, () => (way() ? [wayLeaf(way())] : []));
}

export function openDemoMap() {
  const world = createWorld();
  const backdrop = createBackdrop();
  const shore = createShore(world.dice.fork("shore"), backdrop);
  const cover = createLandCover(world.dice.fork("cover"));
  const rootsIn = indexByBox(
    [
      ...world.land.islets.map((islet) => blobBranch("land", islet)),
      ...world.highways.map(highwayBranch),
      ...world.towns.map((town) => districtBranch(world, town)),
    ],
    (item) => item.box,
  );
  const townsIn = indexByBox(world.towns, boxOfDistrict);
  const find = (box, z) => leavesIn(rootsIn(box), box, z);

  return {
    shapesIn(tile) {
      const built = find(tile.boxWith(OVERHANG_PX), tile.z).map(({ kind, points }) => {
        return { kind, parts: [points.map(tile.pixelOf)], isCover: kind === "builtUp" };
      });
      const shapes = [...backdrop(tile), ...shore(tile), ...built];
      return shapes.some(({ kind }) => kind === "land") ? [...cover(tile), ...shapes] : shapes;
    },
    namesIn: (box, z) => [
      ...countryNames(z),
      ...townsIn(box)
        .flatMap((town) => (z < SHAPES.secondary.minZoom ? town : town.district().settlements))
        .flatMap(namesOf),
      ...(z < SHAPES.trunk.nameZoom ? [] : find(box, z).flatMap(({ names }) => names)),
    ],
  };
}
