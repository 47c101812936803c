import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, test } from "node:test";
import { gzipSync } from "node:zlib";
import { distanceM } from "@campfern/common/geo";
import fc from "fast-check";

import { createProgress } from "../../app/commands/progress.js";
import { OperatorError } from "../../app/core/errors.js";
import { importFiles } from "../../app/services/import/importFiles.js";
import { camp, newPatch } from "../support/importing.js";
import { node, osmIdOf, relation, square, way, writeAnyFile } from "../support/osmFiles.js";
import { startServer } from "../support/server.js";

const server = await startServer();
const { ctx, guest } = server;
after(server.stop);

const fileOf = (content) => writeAnyFile(server.env.DATA_DIR, content);
const importJson = async (document) => importFiles(ctx, [await fileOf(JSON.stringify(document))]);

for (const format of ["pbf", "out body", "out geom", "overpass-turbo", "osmium", "no ids"]) {
  test(`points, outlines, multipolygons and what lies in them are read from ${format}`, async () => {
    const { at, load, shown } = newPatch(server);
    const { nodes } = square(at, [0, 2000], 200);
    const edge = [way(nodes.slice(0, 3)), way(nodes.slice(2).reverse())];
    const sites = [
      node(at(0, 0), camp("Pré d’Été")),
      square(at, [0, 1000], 100, camp("Square", { shower: "no" })),
      relation(
        [...edge.map((half) => ["outer", half]), ["inner", square(at, [0, 2000], 100)]],
        camp("Round the Pond", { type: "multipolygon" }),
      ),
    ];
    const objects = [
      ...sites,
      node(at(50, 1050), { amenity: "shower" }),
      square(at, [-50, 950], 5, { amenity: "toilets" }),
      node(at(0, 1110), { shop: "convenience" }),
      node(at(150, 2000), { amenity: "drinking_water" }),
      node(at(0, 2000), { amenity: "toilets" }),
      node(at(500, 0), { place: "village", name: "Fougères" }),
    ];
    assert.equal((await load(objects, format)).added, 3);

    const found = await shown();
    assert.deepEqual(
      found.map(({ name, facilities, nearTown }) => [name, facilities, nearTown]),
      [
        ["Pré d’Été", [], "Fougères"],
        ["Square", ["toilets"], "Fougères"],
        ["Round the Pond", ["water"], "Fougères"],
      ],
    );
    assert.deepEqual(
      found.map(({ osmId }) => osmId),
      sites.map((site) => (format === "no ids" ? null : osmIdOf(site))),
    );
    assert.ok(distanceM(found[2], at(0, 2000)) > 100, "the pin is not in the pond");
    assert.equal((await load(objects, format)).unchanged, 3);
    assert.equal((await load(objects, "no ids")).unchanged, 3);
  });
}

test("a file of centres places outlines, and takes nothing away from those already known", async () => {
  const { at, load, shown } = newPatch(server);
  const objects = [
    square(at, [0, 0], 300, camp("Wide")),
    node(at(250, 250), camp(null, { dog: "yes" })),
  ];
  assert.deepEqual(await load([objects[0]], "out center"), { added: 1 });
  await load([...objects, node(at(0, 9), { amenity: "toilets" })]);
  assert.deepEqual(await load(objects, "out center"), { unchanged: 1, joined: 1 });
  assert.deepEqual((await shown())[0].facilities, ["toilets", "dogs"]);
});

test("a site on a border is in two files, one of which may cut it", async () => {
  for (const order of ["slice", "reverse"]) {
    const { at, write, shown } = newPatch(server);
    const site = square(at, [0, 0], 100, camp("Border"));
    const whole = await write([site], "out body");
    const { elements } = JSON.parse(await readFile(whole));
    const cut = await fileOf(JSON.stringify({ elements: elements.slice(0, 3) }));
    const { campsites } = await importFiles(ctx, [whole, cut][order]());
    assert.deepEqual([campsites.added, campsites.skipped], [1, { repeated: 1 }]);
    assert.ok(distanceM((await shown())[0], at(0, 0)) < 5);
  }
});

test("places are found by each of their names, once", async () => {
  const { at, write, load, shown } = newPatch(server);
  await load([node(at(0, 0), camp())]);
  const objects = [
    node(at(900, 0), { place: "town", name: "Sant Quirze", "name:ru": "Сант-Кирзе" }),
    square(at, [900, 0], 500, { place: "town", name: "Sant Quirze" }),
    square(at, [5000, 0], 500, { place: "island", name: "Ronde" }),
    node(at(0, 900), { place: "hamlet" }),
    node(at(0, 900), { place: "square", name: "Market" }),
  ];
  const file = await write(objects);
  const { places } = await importFiles(ctx, [file]);
  assert.deepEqual([places.added, places.skipped], [2, { joined: 1, unnamed: 1 }]);
  assert.equal((await importFiles(ctx, [file])).places.unchanged, 2);
  assert.equal((await importFiles(ctx, [await write(objects, "no ids")])).places.unchanged, 2);
  const { body } = await guest.get("/geocode", { q: "Сант-Кирзе" });
  assert.deepEqual(
    body.items.map(({ name }) => name),
    ["Sant Quirze"],
  );
  assert.equal((await shown())[0].nearTown, "Sant Quirze");
});

test("GeoJSON is read as GIS tools and Windows save it", async () => {
  const { at, shown } = newPatch(server);
  const { lat, lon } = at(0, 0);
  const feature = (coordinates, properties) => ({
    type: "Feature",
    id: 1,
    geometry: { type: "Point", coordinates },
    properties,
  });
  const features = [
    feature(
      [lon, lat, 840],
      camp("Höhe", { osm_type: "way", osm_id: 987654, stars: 3, dog: false, phone: null }),
    ),
    feature([222638.98, 5780349.22], camp("In metres")),
    { type: "Feature", geometry: null, properties: camp("Nowhere") },
    feature([lon, lat], null),
  ];
  const text = `\ufeff${JSON.stringify({ features }, null, 2).replaceAll("\n", "\r\n")}`;
  const { campsites } = await importFiles(ctx, [await fileOf(text)]);
  assert.deepEqual(campsites.skipped, { unplaced: 2 });
  const [{ name, osmId, stars, missingFacilities }] = await shown();
  assert.deepEqual([name, osmId, stars, missingFacilities], ["Höhe", "way/987654", 3, ["dogs"]]);
});

test("a bad file is named with its cause, and nothing changes", async () => {
  const { at, write, shown } = newPatch(server);
  const site = node(at(0, 0), camp("Été"));
  const good = await write([site], "out center");
  const [json, pbf] = [await readFile(good, "utf8"), await readFile(await write([site]))];
  const remark = "runtime error: Query timed out";
  const problems = [
    [`${good}-not-there`, /no such file/],
    [server.env.DATA_DIR, /is a folder/],
    [await fileOf(""), /is empty/],
    [await fileOf(json.slice(0, -9)), /cut short/],
    [await fileOf(pbf.subarray(0, -9)), /cut short/],
    [await fileOf(Buffer.from(pbf).fill(7, pbf.length - 20)), /damaged/],
    [await fileOf('<?xml version="1.0"?>\n<!DOCTYPE html><html>Too busy</html>'), /HTML page/],
    [await fileOf(JSON.stringify({ ...JSON.parse(json), remark })), /Query timed out/],
    [await fileOf('<?xml version="1.0"?>\n<osm version="0.6"></osm>'), /OSM XML/],
    [await fileOf(gzipSync(json)), /compressed/],
    [await fileOf(Buffer.from(json, "latin1")), /save it as UTF-8/],
    [await fileOf(Buffer.from(`\ufeff${json}`, "utf16le")), /save it as UTF-8/],
    [await fileOf(json.replace(":", "")), /not valid JSON/],
    [await fileOf('{ "name": "campfern" }'), /neither/],
    [await fileOf("name,lat,lon"), /is not an .osm.pbf extract/],
  ];
  for (const [file, cause] of problems) {
    await assert.rejects(importFiles(ctx, [good, file]), (error) => {
      assert.match(error.message, cause);
      return error instanceof OperatorError && error.message.startsWith(file);
    });
  }
  assert.deepEqual(await shown(), []);
});

test("items of any shape are read or skipped, and never break the import", async () => {
  const anything = fc.oneof(
    fc.jsonValue({ maxDepth: 3 }),
    fc.array(fc.array(fc.integer({ min: -3, max: 3 }))),
  );
  const objectOf = (fields) =>
    fc.record(
      Object.fromEntries(
        Object.entries(fields).map(([key, usual]) => [key, fc.oneof(usual, usual, anything)]),
      ),
      { requiredKeys: [] },
    );
  const [id, type] = [
    fc.integer({ min: 1e9, max: 1e9 + 50 }),
    fc.constantFrom("node", "way", "relation"),
  ];
  const tags = fc.constantFrom(camp("Any"), { place: "town", name: "Any" }, { amenity: "toilets" });
  const point = objectOf({ lat: fc.nat(3), lon: fc.nat(3) });
  const member = objectOf({ type, ref: id, role: fc.constant("outer"), geometry: fc.array(point) });
  const element = objectOf({
    type,
    id,
    tags,
    center: point,
    bounds: anything,
    nodes: fc.array(id),
    geometry: fc.array(point),
    members: fc.array(member),
  });
  const shapes = fc.constantFrom("Point", "LineString", "Polygon", "MultiPolygon");
  const feature = objectOf({
    id,
    properties: tags,
    geometry: objectOf({ type: shapes, coordinates: anything }),
  });
  const many = (item) => fc.sample(item, { seed: 7, numRuns: 2000 });
  assert.ok((await importJson({ elements: many(element) })).campsites.added > 0);
  assert.ok((await importJson({ features: many(feature) })).campsites.added > 0);
});

test("the command shows its progress and its counts, or what went wrong", async () => {
  const { at, write } = newPatch(server);
  const file = await write([
    node(at(0, 0), camp()),
    node(at(0, 500), camp(null, { access: "private" })),
  ]);
  const empty = await fileOf('{ "elements": [] }');
  const done = await server.cli("import", file, empty);
  assert.equal(done.code, 0);
  assert.ok(done.stdout.startsWith(`Reading ${file}`));
  assert.match(
    done.stdout,
    /^Campsites: 1 added, 0 updated, 0 unchanged, 1 skipped\n {2}1 private$/m,
  );
  assert.ok(done.stderr.startsWith(`${empty} holds nothing tagged`));

  const failed = await server.cli("import", "one.json", file, "two.json");
  assert.equal(failed.code, 1);
  assert.match(
    failed.stderr,
    /^one.json is missing.*\ntwo.json is missing.*\nNothing was imported.\n$/,
  );
});

test("a terminal gets one line of progress that fits it, and a log gets whole lines", (t) => {
  t.mock.timers.enable({ apis: ["setInterval", "Date"] });
  function written(terminal) {
    const texts = new Set();
    const { show, clear } = createProgress({ write: (text) => texts.add(text), ...terminal });
    show({ step: "Reading a/long/path.json", done: 1, total: 4 });
    t.mock.timers.tick(5000);
    show({ step: "Saving" });
    t.mock.timers.tick(5000);
    clear();
    t.mock.timers.tick(5000);
    return [...texts];
  }
  assert.equal(
    written().join(""),
    "Reading a/long/path.json\nReading a/long/path.json: 25%\nSaving\nSaving: 5 s\n",
  );
  const inTerminal = written({ isTTY: true, columns: 15, cursorTo() {}, clearLine() {} });
  assert.deepEqual([inTerminal[1], ...inTerminal.slice(-2)], ["path.json: 25%", "Saving: 5 s", ""]);
});
