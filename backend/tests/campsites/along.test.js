import assert from "node:assert/strict";
import { after, mock, test } from "node:test";
import { distanceM } from "@campfern/common/geo";
import { passesFilters } from "@campfern/common/passesFilters";
import { MAX_ROUTE_POINTS, positionAt } from "@campfern/common/route";
import { sql } from "drizzle-orm";
import fc from "fast-check";

import { byId } from "../../app/db/rows.js";
import { listings } from "../../app/models/listings.js";
import { addSites } from "../support/campsites.js";
import { around } from "../support/osmFiles.js";
import { startServer } from "../support/server.js";
import * as madeUp from "./madeUp.js";

/** The SRID of a sphere within 2 m of the one that the server measures on. */
const SPHERE = 4047;

const server = await startServer();
const [free, plus] = await Promise.all([server.addPerson(), server.addPerson({ plus: true })]);
after(server.stop);

mock.timers.enable({ apis: ["Date"], now: madeUp.NOW });
const world = byId(
  await addSites(server, fc.sample(fc.noBias(madeUp.site), { numRuns: 2000, seed: 1 })),
);

const idsOf = (sites) => sites.map(({ id }) => id);
const pointsOf = (...positions) => positions.map(({ lat, lon }) => [lat, lon]);
const along = (body, person = free) => person.post("/campsites/along", body);
const refusalOf = ({ status, body }) => [status, body.error?.code];

/** Each as its name, then `alongM` and `offM` to the nearest 100 m, in km. */
const placesOf = ({ body }) =>
  body.items.map(({ name, alongM, offM }) => [
    name,
    ...[alongM, offM].map((m) => Math.round(m / 100) / 10),
  ]);

async function plainSearch(points, radiusKm) {
  const line = `LINESTRING(${points.map(([lat, lon]) => `${lon} ${lat}`)})`;
  const { rows } = await server.ctx.db.execute(sql`
    select id, st_distance(st_point(lon, lat)::geography, ${line}::geography, false) as "offM"
    from ${listings}
    where st_dwithin(st_point(lon, lat)::geography, ${line}::geography, ${radiusKm * 1000}, false)`);
  return rows;
}

/** Where PostGIS gets to after `alongM` of the way. */
async function travel([from, to, ...rest], alongM) {
  const legM = distanceM(positionAt(from), positionAt(to));
  if (alongM > legM && rest.length > 0) return travel([to, ...rest], alongM - legM);
  const [start, end] = [from, to].map(
    ([lat, lon]) => sql`st_point(${lon}, ${lat}, ${SPHERE}::integer)::geography`,
  );
  const { rows } = await server.ctx.db.execute(sql`
    select st_y(spot::geometry) as lat, st_x(spot::geometry) as lon
    from st_project(${start}, ${alongM}::float, coalesce(st_azimuth(${start}, ${end}), 0)) as spot`);
  return rows[0];
}

test("any line, filters and radius find what a plain ST_DWithin does", async () => {
  let compared = 0;
  const property = fc.asyncProperty(
    fc.array(fc.noBias(madeUp.position), { minLength: 2, maxLength: 5 }),
    madeUp.query,
    fc.constantFrom(0.02, 1, 5, 17.5, 50),
    async (stops, { radiusKm: _, ...filters }, radiusKm) => {
      const lengthM = stops
        .slice(1)
        .reduce((sum, stop, index) => sum + distanceM(stops[index], stop), 0);
      fc.pre(lengthM < 20_000_000);
      const points = pointsOf(...stops);
      const { sites } = (await plus.post("/campsites/along/map", { ...filters, points, radiusKm }))
        .body;
      const near = await plainSearch(points, radiusKm);
      const expected = byId(near.filter(({ id }) => passesFilters(world.get(id), filters)));

      assert.deepEqual(idsOf(sites).sort(), [...expected.keys()].sort());
      assert.ok(sites.every(({ id, offM }) => Math.abs(offM - expected.get(id).offM) <= 1));
      assert.ok(sites.slice(1).every(({ alongM }, index) => alongM >= sites[index].alongM));
      const middle = sites[sites.length >> 1];
      if (middle) {
        const abeam = await travel(points, middle.alongM);
        assert.ok(Math.abs(distanceM(abeam, middle) - middle.offM) < 10);
      }
      compared += sites.length;
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 60 });
  assert.ok(compared > 500);
});

test("pages hold every match once, even where many share a spot", async () => {
  const points = pointsOf({ lat: 45, lon: 0 }, { lat: 46, lon: 2 });
  const { sites } = (await free.post("/campsites/along/map", { points })).body;
  const listed = [];
  let cursor = null;
  do {
    const { body } = await along({ points, limit: 70, cursor });
    const byQuery = await free.post(`/campsites/along?limit=70&cursor=${cursor ?? ""}`, { points });
    assert.deepEqual(byQuery.body, body);
    assert.equal(body.total, sites.length);
    listed.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);

  assert.ok(sites.length > 210);
  assert.deepEqual(
    listed,
    sites.map(({ id, alongM, offM }) => ({ ...world.get(id), alongM, offM })),
  );
});

test("a route that doubles back lists a site once, where it first passes nearest", async () => {
  const at = around(-50, 60);
  await addSites(server, [
    { name: "Side road", ...at(4000, -6000) },
    { name: "Beyond the turn", ...at(23_000, 0) },
    { name: "Passed twice", ...at(12_000, 1800) },
    { name: "Behind the start", ...at(-4900, 0) },
    { name: "Too far", ...at(12_000, 5100) },
  ]);
  const points = pointsOf(at(0, 0), at(20_000, 0), at(4500, 0), at(4500, -8000));
  assert.deepEqual(placesOf(await along({ points })), [
    ["Behind the start", 0, 4.9],
    ["Passed twice", 12, 1.8],
    ["Beyond the turn", 20, 3],
    ["Side road", 41.5, 0.5],
  ]);
});

test("a thinned line's tolerance widens the search by that much, without Plus", async () => {
  const at = around(-52, 70);
  await addSites(
    server,
    [4990, 5090, 5110].map((offM) => ({ name: `${offM} m`, ...at(1000, offM) })),
  );
  const points = pointsOf(at(0, 0), at(2000, 0));
  const namesWith = async (toleranceM) =>
    (await along({ points, toleranceM })).body.items.map(({ name }) => name).sort();
  assert.deepEqual(await namesWith(undefined), ["4990 m"]);
  assert.deepEqual(await namesWith(100), ["4990 m", "5090 m"]);
});

test("a route takes the short way across the date line, and over a pole", async () => {
  await addSites(server, [
    { name: "East", lat: 0.01, lon: -179.95 },
    { name: "West", lat: -0.01, lon: 179.95 },
    { name: "Other side of the world", lat: 0, lon: 0 },
    { name: "Pole", lat: -89.98, lon: 90 },
  ]);
  const acrossDateLine = pointsOf({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 });
  assert.deepEqual(placesOf(await along({ points: acrossDateLine })), [
    ["West", 5.6, 1.1],
    ["East", 16.7, 1.1],
  ]);
  const overPole = pointsOf({ lat: -89, lon: 0 }, { lat: -89, lon: 180 });
  const pole = placesOf(await along({ points: overPole })).find(([name]) => name === "Pole");
  assert.deepEqual(pole, ["Pole", 111.2, 2.2]);
});

test("the paid filters and another distance need Plus", async () => {
  const points = pointsOf({ lat: 45, lon: 0 }, { lat: 45.1, lon: 0 });
  assert.equal(
    (await along({ points, radiusKm: 5, tents: true, minRating: 4, facilities: [] })).status,
    200,
  );
  for (const paid of [
    { radiusKm: 2 },
    { radiusKm: 10 },
    { openNow: true },
    { facilities: ["wifi"] },
    { priceBands: [0] },
  ]) {
    assert.deepEqual(refusalOf(await along({ points, ...paid })), [402, "paid_required"]);
    assert.equal((await free.post("/campsites/along/map", { points, ...paid })).status, 402);
    assert.equal((await along({ points, ...paid }, plus)).status, 200);
  }
});

test("bad input, and more work than the limits allow, are refused", async () => {
  const toAndFro = (length, ...ends) => Array.from({ length }, (_, index) => ends[index % 2]);
  const points = toAndFro(2, [46, 2], [46.001, 2]);
  const cases = [
    [{}, 400, "invalid"],
    [{ points: [[46, 2]] }, 400, "invalid"],
    [{ points: toAndFro(2, [91, 0], [0, 0]) }, 400, "invalid"],
    [{ points: toAndFro(MAX_ROUTE_POINTS + 1, ...points) }, 400, "invalid"],
    [{ points, radiusKm: 51 }, 400, "invalid"],
    [{ points, toleranceM: 101 }, 400, "invalid"],
    [{ points, cursor: "nonsense" }, 400, "invalid"],
    [{ points: toAndFro(2, [10, 20], [-10, -160]) }, 422, "too_far"],
    [{ points: toAndFro(MAX_ROUTE_POINTS, [0, 0], [0, 90]) }, 422, "too_far"],
    [{ points: toAndFro(MAX_ROUTE_POINTS, ...points) }, 422, "too_much_to_search"],
    [{ points: toAndFro(2, [46, 2], [46, 2]) }, 200, undefined],
  ];
  for (const [body, ...expected] of cases) {
    assert.deepEqual(refusalOf(await along(body, plus)), expected);
  }
});

test("a batch gives whole campsites in the order asked, without hidden ones", async () => {
  const asked = [...world.values()].slice(0, 100).reverse();
  const shown = asked.filter(({ status }) => status === "active");
  assert.ok(shown.length < asked.length);
  assert.deepEqual((await free.get("/campsites/batch", { ids: idsOf(asked) })).body.items, shown);
  assert.equal(
    (await free.get("/campsites/batch", { ids: idsOf([...asked, shown[0]]) })).status,
    400,
  );
});
