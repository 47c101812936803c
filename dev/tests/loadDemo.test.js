import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "@campfern/backend/testing/server";

import { loadDemo } from "../demo/loadDemo.js";

test("the importer takes the whole demo, and the API shows a lifelike mix", async (t) => {
  const server = await startServer();
  t.after(() => server.stop());
  const onProgress = t.mock.fn();

  const { map, routes } = await loadDemo(server.ctx, { onProgress });

  assert.ok(map.campsites.added > 10_000);
  assert.deepEqual([map.campsites.skipped, map.places.skipped], [{}, {}]);
  assert.ok(onProgress.mock.callCount() > 0);

  assert.ok(routes.campsite.name && routes.fromName && routes.steps.length > 2, "No saved route");

  const found = await server.guest.get("/geocode?q=salzburg");
  const [{ name, lat, lon }] = found.body.items;
  assert.equal(name, "Salzburg");

  const around = `bbox=5,43,20,53&sort=distance&near=${lat},${lon}&limit=100`;
  const { items } = (await server.guest.get(`/campsites?${around}`)).body;
  const kinds = {
    rich: (site) => site.facilities.length >= 7 && site.phone && site.website,
    bare: (site) => site.facilities.length + site.missingFacilities.length === 0,
    nameless: (site) => site.name === null && site.nearTown,
    seasonal: (site) => site.seasonStart === "04-01",
    free: (site) => site.priceBand === 0,
    dear: (site) => site.priceBand === 3,
    restricted: (site) => site.restrictions.length > 0,
    stopover: (site) => site.motorhomes && site.tents === false && site.maxStay,
  };
  for (const [kind, fits] of Object.entries(kinds)) assert.ok(items.some(fits), `No ${kind} site`);
});
