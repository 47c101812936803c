import assert from "node:assert/strict";
import { after, mock, test } from "node:test";
import { SORTS } from "@campfern/common/campsite";
import { boxContains, distanceM, WORLD } from "@campfern/common/geo";
import { passesFilters } from "@campfern/common/passesFilters";
import { sql } from "drizzle-orm";
import fc from "fast-check";

import { listingCounts } from "../../app/models/listings.js";
import { readCampsites } from "../../app/services/campsites/read.js";
import { editCampsite, saveImported } from "../../app/services/campsites/store.js";
import { CELL_PIXELS, gridPoint, shiftAt } from "../../app/services/listings/grid.js";
import { FEW_MATCHES } from "../../app/services/listings/list.js";
import { addSites, rateSites } from "../support/campsites.js";
import { startServer } from "../support/server.js";
import * as madeUp from "./madeUp.js";

const sample = (arbitrary, numRuns, seed) => fc.sample(fc.noBias(arbitrary), { numRuns, seed });
const idsOf = (some) => some.map(({ id }) => id);

const server = await startServer();
const plus = await server.addPerson({ plus: true });
after(server.stop);

mock.timers.enable({ apis: ["Date"], now: madeUp.NOW });
const ids = idsOf(await addSites(server, sample(madeUp.site, 2.5 * FEW_MATCHES, 1)));
let sites = await readCampsites(server.ctx, null, ids);

const metresAway = (site, { near: [lat, lon] }) => distanceM({ lat, lon }, site);

// The plain filter is the one that the app uses offline, so the two cannot drift apart.
const passes = (site, { near: [lat, lon] = [], ...filters }) =>
  passesFilters(site, { ...filters, near: { lat, lon } });

const matches = (query, boxes = [query.bbox]) =>
  sites.filter((site) => passes(site, query) && boxes.some((box) => boxContains(box, site)));

async function readAllPages(query) {
  const { status, body } = await plus.get("/campsites", { ...query, limit: 100 });
  assert.equal(status, 200);
  if (!body.nextCursor) return body.items;
  return [...body.items, ...(await readAllPages({ ...query, cursor: body.nextCursor }))];
}

async function checkList(query) {
  const listed = await readAllPages(query);
  assert.deepEqual(idsOf(listed).sort(), idsOf(matches(query)).sort());
  const measure = (site) => (query.sort === "rating" ? -site.ratingAvg : metresAway(site, query));
  assert.ok(listed.slice(1).every((site, index) => measure(site) > measure(listed[index]) - 0.01));
}

async function checkMap(query) {
  const { clusters, sites: pins } = (await plus.get("/campsites/map", query)).body;
  const expected = matches(query);
  const pinned = new Set(idsOf(pins));
  const clustered = expected.filter(({ id }) => !pinned.has(id));
  assert.equal(expected.length - clustered.length, pins.length, "each pin is a match, once");

  const boxes = clusters.map(({ bbox }) => bbox);
  assert.ok(clustered.every((site) => boxes.some((box) => boxContains(box, site))));
  // A cluster at the edge may also count sites outside the query's box, but none outside its own.
  const counted = clusters.reduce((sum, { count }) => sum + count, 0);
  const inReach = matches(query, boxes).filter(({ id }) => !pinned.has(id));
  assert.ok(counted >= clustered.length && counted <= inReach.length);
}

function checkAgainstPlainFilter(seed) {
  const options = { seed, endOnFailure: true };
  const query = fc.noBias(madeUp.query);
  return Promise.all([
    fc.assert(fc.asyncProperty(query, checkList), { ...options, numRuns: 30 }),
    fc.assert(fc.asyncProperty(query, checkMap), { ...options, numRuns: 100 }),
  ]);
}

test("the map and the list agree with a plain filter", () => checkAgainstPlainFilter(2));

test("so do lists of more matches than are simply sorted", async () => {
  const queries = [
    { bbox: WORLD, near: [45, 0], facilities: ["water"] },
    { bbox: [-10, 40, 11, 50], near: [-40, 170] },
    { bbox: [-8, -20, -176, 48], near: [-17, -179], openNow: true, radiusKm: 17_000 },
  ];
  for (const query of queries) {
    assert.ok(matches(query).length > FEW_MATCHES);
    for (const sort of SORTS) await checkList({ ...query, sort });
  }
});

test("a phone's map is small at every zoom, and no marker covers another", async () => {
  for (let zoom = 0; zoom < 16; zoom += 1) {
    const [across, up] = [274 / 2 ** zoom, Math.min(420 / 2 ** zoom, 45)];
    const bbox = [-across, 45 - up, across, 45 + up];
    const { body } = await server.guest.get("/campsites/map", { bbox, zoom });
    assert.ok(JSON.stringify(body).length < 30_000);
    const points = [...body.clusters, ...body.sites].map(gridPoint);
    const gaps = points.flatMap((a, index) =>
      points.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
    );
    assert.ok((Math.min(...gaps) * CELL_PIXELS) / 2 ** shiftAt(zoom) > 39, `at zoom ${zoom}`);
  }
});

test("the whole world at the deepest zoom is answered as from further out", async () => {
  const { body } = await server.guest.get("/campsites/map", { bbox: WORLD, zoom: 24 });
  assert.ok(body.clusters.length + body.sites.length <= 1024);
  await checkMap({ bbox: WORLD, zoom: 24 });
});

test("they still agree after edits, ratings and an import all at once", async () => {
  const { ctx } = server;
  const forSites = (arbitrary, count, change) =>
    sample(arbitrary, count, count).map((made, index) => change(ids[index], made));
  const entries = forSites(madeUp.facts, 1500, (id, facts) => ({ id, facts }));
  await Promise.all([
    saveImported(ctx, entries),
    ...forSites(madeUp.facts, 15, (id, facts) => editCampsite(ctx, id, facts, { by: "owner" })),
    ...forSites(madeUp.ratings, 20, (id, ratings) => rateSites(server, [{ id, ratings }])),
  ]);
  const rerated = forSites(madeUp.ratings, 500, (id, ratings) => ({ id, ratings })).slice(20);
  await rateSites(server, rerated);

  sites = await readCampsites(ctx, null, ids);
  await checkAgainstPlainFilter(3);
  assert.equal(await ctx.db.$count(listingCounts, sql`count <= 0`), 0);
});
