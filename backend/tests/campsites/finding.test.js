import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { inTransaction } from "../../app/db/transaction.js";
import { mapCampsites } from "../../app/services/listings/map.js";
import { setEntitlement } from "../../app/services/plus/entitlements.js";
import { geocode } from "../../app/services/search/geocode.js";
import { addSite, addSites } from "../support/campsites.js";
import { startServer } from "../support/server.js";

const server = await startServer();
const plus = await server.addPerson({ plus: true });
after(server.stop);

const namesOf = (sites) => sites.map(({ name }) => name);
const list = async (query) => (await plus.get("/campsites", query)).body;
const map = async (query) => (await plus.get("/campsites/map", query)).body;

/** The names that the list and the map both show, in alphabetical order. */
async function found(query) {
  const listed = namesOf((await list(query)).items).sort();
  assert.deepEqual(namesOf((await map({ ...query, zoom: 16 })).sites).sort(), listed);
  return listed.join(" ");
}

describe("filters", () => {
  before(() =>
    addSites(server, [
      { name: "Ash", tents: true, caravans: true, water: true, dogs: true, ratings: [5, 4] },
      { name: "Birch", tents: true, water: true, dogs: false, priceBand: 0, ratings: [3] },
      { name: "Cedar", tents: true, caravans: false, priceBand: 2, lat: 42.6 },
      { name: "Damson", tents: false, motorhomes: true, priceBand: 3, lat: 42.9 },
    ]),
  );

  const CASES = [
    [{}, "Ash Birch Cedar Damson"],
    [{ tents: true }, "Ash Birch Cedar"],
    [{ tents: false }, "Ash Birch Cedar Damson"],
    [{ caravans: true }, "Ash"],
    [{ motorhomes: true }, "Damson"],
    [{ caravans: true, includeUnknown: true }, "Ash Birch Damson"],
    [{ tents: true, caravans: true, includeUnknown: true }, "Ash Birch"],
    [{ minRating: 1 }, "Ash Birch"],
    [{ minRating: 4.5 }, "Ash"],
    [{ minRating: 5 }, ""],
    [{ facilities: "water" }, "Ash Birch"],
    [{ facilities: "water, dogs", includeUnknown: true }, "Ash"],
    [{ priceBands: "0" }, "Birch"],
    [{ priceBands: "2,3" }, "Cedar Damson"],
    [{ radiusKm: 5.5, near: "42.55,1.58" }, "Ash Birch"],
    [{ radiusKm: 5.6, near: "42.55, 1.58" }, "Ash Birch Cedar"],
  ];
  for (const [filters, names] of CASES) {
    test(`${JSON.stringify(filters)} finds ${names || "nothing"}`, async () => {
      assert.equal(await found({ bbox: "1,42,2,43", ...filters }), names);
    });
  }

  test("a box holds its edges, even when it is a single point", async () => {
    assert.equal(await found({ bbox: "1.58,42.6,2,42.9" }), "Cedar Damson");
    assert.equal(await found({ bbox: "1.58,42.6000001,2,42.8999999" }), "");
    assert.equal(await found({ bbox: "1.58,42.6,1.58,42.6" }), "Cedar");
  });

  test("a radius that misses the box finds nothing", async () => {
    assert.equal(await found({ bbox: "1,42,2,43", near: "0,0", radiusKm: 10 }), "");
  });
});

test("paid filters need Plus that has not run out", async () => {
  const [free, lapsed] = [await server.addPerson(), await server.addPerson()];
  await setEntitlement(server.ctx, lapsed.id, { plan: "monthly", expiresAt: new Date(0) });
  const view = { bbox: "1,42,2,43", zoom: 8, near: "42.5,1.5", sort: "distance" };
  const paid = [{ facilities: "water" }, { priceBands: "0" }, { openNow: true }, { radiusKm: 5 }];
  for (const caller of [server.guest, free, lapsed]) {
    for (const path of ["/campsites", "/campsites/map"]) {
      for (const filter of paid) {
        const { status, body } = await caller.get(path, { ...view, ...filter });
        assert.deepEqual([status, body.error.code], [402, "paid_required"]);
      }
      const freeOnly = { tents: true, minRating: 3, facilities: "", openNow: false };
      assert.equal((await caller.get(path, { ...view, ...freeOnly })).status, 200);
    }
  }
});

test("a bad query is refused with the field at fault", async () => {
  const { nextCursor } = await list({ limit: 1 });
  const CASES = {
    "/campsites?bbox=0,0,1,91": "bbox",
    "/campsites?bbox=0,2,1,1": "bbox",
    "/campsites?bbox=,,,": "bbox",
    "/campsites?bbox=0,0,1e999,1": "bbox",
    "/campsites?near=0,0&near=1,1": "near",
    "/campsites?sort=distance": "near",
    "/campsites?radiusKm=5": "near",
    "/campsites?radiusKm=0&near=0,0": "radiusKm",
    "/campsites?minRating=3.2": "minRating",
    "/campsites?facilities=water,pool": "facilities.1",
    "/campsites?priceBands=4": "priceBands.0",
    "/campsites?tents=perhaps": "tents",
    "/campsites?limit=101": "limit",
    "/campsites?cursor=nonsense": "cursor",
    [`/campsites?sort=distance&near=0,0&cursor=${nextCursor}`]: "cursor",
    "/campsites/map?zoom=3": "bbox",
    "/campsites/map?bbox=0,0,1,1&zoom=": "zoom",
    "/campsites/map?bbox=0,0,1,1&zoom=25": "zoom",
    "/campsites/7": "id",
  };
  for (const [path, field] of Object.entries(CASES)) {
    const { status, body } = await plus.get(path);
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]], path);
  }
});

test("a box may cross the date line", async () => {
  await addSites(server, [
    { name: "East", lat: -17, lon: 179.5 },
    { name: "West", lat: -17, lon: -179.5 },
    { name: "Greenwich", lat: -17, lon: 0 },
  ]);
  assert.equal(await found({ bbox: "179,-18,-179,-16" }), "East West");
  assert.equal(await found({ bbox: "179,-18,181,-16" }), "East West");
  assert.equal(
    await found({ bbox: "-180,-90,180,90", near: "-17,180", radiusKm: 60 }),
    "East West",
  );
  const { clusters } = await map({ bbox: "179,-18,-179,-16", zoom: 3 });
  assert.deepEqual(clusters, [{ lat: -17, lon: -180, count: 2, bbox: [179.5, -17, -179.5, -17] }]);
});

describe("open now", () => {
  const AUCKLAND = { lat: -36.85, lon: 174.76 };
  const HONOLULU = { lat: 21.31, lon: -157.86 };
  const CASES = [
    [AUCKLAND, "11-01", "04-30", "2026-01-15T12:00Z", true],
    [AUCKLAND, "11-01", "04-30", "2026-07-15T12:00Z", false],
    [AUCKLAND, "04-01", "10-31", "2026-03-31T13:00Z", true],
    [AUCKLAND, "04-01", "10-31", "2026-03-31T10:00Z", false],
    [AUCKLAND, "11-01", "02-29", "2026-02-28T13:00Z", false],
    [HONOLULU, "04-01", "12-31", "2026-01-01T05:00Z", true],
    [HONOLULU, "01-01", "12-31", "2026-01-01T05:00Z", true],
    [HONOLULU, undefined, undefined, "2026-01-15T12:00Z", null],
  ];
  for (const [place, seasonStart, seasonEnd, time, open] of CASES) {
    test(`${seasonStart} to ${seasonEnd}, at ${place.lon}° and ${time}, is ${open}`, async (t) => {
      const { id } = await addSite(server, { ...place, seasonStart, seasonEnd });
      t.mock.timers.enable({ apis: ["Date"], now: new Date(time) });
      assert.equal((await plus.get(`/campsites/${id}`)).body.openNow, open);
      const { items } = await list({ openNow: true, limit: 100 });
      const isShown = items.some((site) => site.id === id);
      assert.equal(isShown, open !== false);
    });
  }
});

describe("the list", () => {
  const bbox = "10,50,11,51";
  const at = (steps) => ({ lat: 50 + steps / 100, lon: 10 });
  before(() =>
    addSites(server, [
      { name: "Bare", ...at(3) },
      { name: "Good", ratings: [4, 4, 4], ...at(1) },
      { name: "Loved", ratings: [5, 5], ...at(4) },
      { name: "Equipped", showers: true, ...at(5) },
      { name: "Liked", ratings: [5], ...at(2) },
      { showers: true, ...at(6) },
    ]),
  );

  test("by rating breaks ties by the number of ratings, then by what is known", async () => {
    const { items } = await list({ bbox, sort: "rating" });
    assert.deepEqual(namesOf(items), ["Loved", "Liked", "Good", "Equipped", "Bare", null]);
  });

  test("by distance says how far each site is", async () => {
    const { items } = await list({ bbox, sort: "distance", near: "50,10", limit: 3 });
    const seen = items.map(({ name, distanceM }) => `${name} ${distanceM}`);
    assert.deepEqual(seen, ["Good 1112", "Liked 2224", "Bare 3336"]);
  });

  test("goes on where it left off when a site is added ahead of the cursor", async () => {
    const first = await list({ bbox, limit: 3 });
    await addSite(server, { name: "Newcomer", ratings: [5, 5, 5], ...at(7) });
    const second = await list({ bbox, limit: 3, cursor: first.nextCursor });
    assert.deepEqual(namesOf(second.items), ["Equipped", "Bare", null]);
    assert.equal(second.nextCursor, null);
  });
});

test("close sites are a cluster at their mean until there is room for their pins", async () => {
  const [first] = await addSites(server, [
    { name: "Fell", lat: 60, lon: 20, tents: true, caravans: false, ratings: [4, 5] },
    { lat: 60.01, lon: 20 },
    { lat: 60.05, lon: 20.03 },
  ]);
  const bbox = "19.9,59.9,20.1,60.1";
  const { clusters } = await map({ bbox, zoom: 6 });
  assert.deepEqual(clusters, [{ lat: 60.02, lon: 20.01, count: 3, bbox: [20, 60, 20.03, 60.05] }]);
  const { sites } = await map({ bbox, zoom: 12.5 });
  assert.equal(sites.length, 3);
  assert.deepEqual(sites[0], {
    ...{ id: first.id, name: "Fell", lat: 60, lon: 20 },
    ...{ tents: true, caravans: false, motorhomes: null, ratingAvg: 4.5 },
  });
});

test("plans that are made for a few campsites read no whole table, since it may grow", async () => {
  await addSite(server, { name: "Lone Larch", lat: -30, lon: 25 });
  await server.ctx.db.execute("analyze");
  await inTransaction(server.ctx, async (tx) => {
    const countScans = async () =>
      (await tx.db.execute("select sum(seq_scan) from pg_stat_xact_user_tables")).rows[0].sum;
    const before = await countScans();
    const { sites } = await mapCampsites(tx, null, { bbox: [24.9, -30.1, 25.1, -29.9], zoom: 12 });
    const { items } = await geocode(tx, { q: "lone lerch", language: "en", limit: 10 });
    assert.deepEqual(namesOf([...sites, ...items]), ["Lone Larch", "Lone Larch"]);
    assert.equal(await countScans(), before);
  });
});
