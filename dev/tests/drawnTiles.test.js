import assert from "node:assert/strict";
import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";
import { writeOsmPbf } from "@campfern/backend/services/routing/graph/writeOsmPbf";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { range } from "es-toolkit";

import { createDrawnTiles } from "../tiles/drawnTiles.js";
import { LAND, NAMES, SHAPES, WATER } from "../tiles/style.js";
import { frameTile, TILE_PX } from "../tiles/tile.js";

/** Fetches the tile that holds `point`, and reads the colour there and all of the tile's colours. */
async function lookAt(tiles, point, z) {
  const [x, y] = frameTile({ z, x: 0, y: 0 })
    .pixelOf(point)
    .map((px) => px / TILE_PX);
  const { png } = await tiles.fetchTile({ z, x: Math.floor(x), y: Math.floor(y) });
  const image = await loadImage(png);
  const side = image.width;
  const pen = createCanvas(side, side).getContext("2d");
  pen.drawImage(image, 0, 0);
  const pixels = Buffer.from(pen.getImageData(0, 0, side, side).data.buffer);
  const at = 4 * (Math.floor((y % 1) * side) * side + Math.floor((x % 1) * side));
  return {
    colour: `#${pixels.toString("hex", at, at + 3)}`,
    shows: (colour) => pixels.includes(colour.slice(1), "hex"),
  };
}

describe("the demo's map", () => {
  const tiles = createDrawnTiles();
  after(() => tiles.close());

  test("a tile is a PNG that may be cached", async () => {
    const { png, maxAgeS } = await tiles.fetchTile({ z: 0, x: 0, y: 0 });

    assert.equal(png.toString("latin1", 0, 4), "\x89PNG");
    assert.ok(maxAgeS > 0);
  });

  test("land and sea differ at every zoom", async () => {
    for (const z of range(20)) {
      assert.equal((await lookAt(tiles, [-30, 50], z)).colour, WATER, `Atlantic at zoom ${z}`);
      assert.notEqual((await lookAt(tiles, [2.35, 48.85], z)).colour, WATER, `Paris at zoom ${z}`);
    }
  });

  test("land that crosses the date line stays whole, and leaves no band round the world", async () => {
    for (const z of [3, 7]) {
      const isSea = async (point) => (await lookAt(tiles, point, z)).colour === WATER;
      const [chukotka, antarctica, norwegianSea, caspian] = [
        [-177, 67.2],
        [20, -84],
        [0, 67],
        [51, 39],
      ];

      assert.deepEqual(await Promise.all([chukotka, antarctica].map(isSea)), [false, false]);
      assert.deepEqual(await Promise.all([norwegianSea, caspian].map(isSea)), [true, true]);
    }
  });
});

describe("an extract's map", () => {
  // An island in mid-Atlantic, laid out in the pixels of one tile.
  const { z, pointAt } = frameTile({ z: 15, x: 13000, y: 12000 });
  const node = (id, x, y, tags) => {
    const [lon, lat] = pointAt(x, y);
    return { type: "node", id, lon, lat, tags };
  };
  const square = (id, from, to) => [
    node(id, from, from),
    node(id + 1, from, to),
    node(id + 2, to, to),
    node(id + 3, to, from),
  ];
  const way = (id, refs, tags) => ({ type: "way", id, refs, tags });
  const member = (ref, role) => ({ type: "way", ref, role });
  const island = [
    ...square(1, 20, 400),
    ...square(5, 50, 170),
    ...square(9, 90, 130),
    node(13, 30, 220),
    node(14, 200, 220),
    node(15, TILE_PX, 100, { place: "town", name: "Halfway Harbour" }),
    way(1, [1, 2, 3], { natural: "coastline" }),
    way(2, [3, 4, 1], { natural: "coastline" }),
    way(3, [5, 6, 7]),
    way(4, [5, 8, 7]),
    way(5, [9, 10, 11, 12, 9]),
    way(6, [13, 14, 99], { highway: "primary", name: "Mill Hill" }),
    {
      type: "relation",
      id: 1,
      tags: { type: "multipolygon", landuse: "forest" },
      members: [member(3, "outer"), member(4, "outer"), member(5, "inner"), member(99, "outer")],
    },
  ];

  let folder;
  let tiles;
  before(async () => {
    folder = await mkdtemp(path.join(os.tmpdir(), "campfern-"));
    const osmFile = path.join(folder, "island.osm.pbf");
    await writeOsmPbf(osmFile, island);
    tiles = createDrawnTiles({ osmFile });
  });
  after(() => Promise.all([tiles.close(), rm(folder, { recursive: true })]));
  const look = (x, y) => lookAt(tiles, pointAt(x, y), z);

  test("it has the coast, a wood with a clearing, and a named road", async () => {
    assert.equal((await look(10, 10)).colour, WATER);
    assert.equal((await look(35, 35)).colour, LAND);
    assert.equal((await look(70, 70)).colour, SHAPES.wood.fill);
    assert.equal((await look(110, 110)).colour, LAND);

    const road = await look(50, 220);
    assert.equal(road.colour, SHAPES.primary.stroke);
    assert.ok(road.shows(NAMES.road.colour));
  });

  test("a name on the edge between two tiles is on both", async () => {
    assert.ok((await look(TILE_PX - 1, 100)).shows(NAMES.town.colour));
    assert.ok((await look(TILE_PX + 1, 100)).shows(NAMES.town.colour));
  });

  test("a missing file fails the tile, not the process", async (t) => {
    const missing = createDrawnTiles({ osmFile: path.join(folder, "missing.osm.pbf") });
    t.after(() => missing.close());

    await assert.rejects(missing.fetchTile({ z: 0, x: 0, y: 0 }), /missing\.osm\.pbf/);
  });
});
