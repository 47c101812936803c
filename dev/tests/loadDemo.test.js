import assert from "node:assert/strict";
import { test } from "node:test";
import { campsites } from "@campfern/backend/models/campsites";
import { reviews } from "@campfern/backend/models/posts";
import { addSite } from "@campfern/backend/testing/campsites";
import { createClient } from "@campfern/backend/testing/client";
import { itemsAt, ok } from "@campfern/backend/testing/community";
import { startServer } from "@campfern/backend/testing/server";
import { QUEUES } from "@campfern/common/community";
import { COUNTRIES } from "@campfern/common/countries";
import { eq } from "drizzle-orm";

import { loadDemo } from "../demo/loadDemo.js";
import { loadCommunity } from "../demo/steps/loadCommunity.js";
import { serveTestLogins } from "../logins/serveTestLogins.js";

const OF_EVERYONE = ["/me/reviews", "/me/photos", "/me/blocks", "/me/notifications"];
const OF_A_CAMPER = [...OF_EVERYONE, "/me/suggestions", "/me/corrections", "/me/claims"];
const LISTS = {
  free: OF_A_CAMPER,
  plus: OF_A_CAMPER,
  owner: [...OF_EVERYONE, "/me/campsites"],
  moderator: [
    ...OF_EVERYONE,
    "/audit-log",
    "/suspensions",
    ...QUEUES.map((queue) => `/moderation/${queue}`),
  ],
};

async function checkTestLogins({ guest, origin }) {
  for (const [name, paths] of Object.entries(LISTS)) {
    const person = createClient(origin, (await ok(guest.post(`/dev/logins/${name}`))).token);
    for (const path of paths) assert.ok((await itemsAt(person, path))[0], `${name}: ${path}`);
  }
}

const reviewedSites = ({ ctx }) =>
  ctx.db
    .select({ id: campsites.id, country: campsites.country })
    .from(reviews)
    .innerJoin(campsites, eq(campsites.id, reviews.campsiteId));

test("the importer takes the whole demo, and the API shows a lifelike mix", async (t) => {
  const server = await startServer({ plugins: [serveTestLogins] });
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

  await checkTestLogins(server);
  const alive = (await reviewedSites(server)).map(({ country }) => country);
  assert.deepEqual(
    COUNTRIES.filter((country) => !alive.includes(country)),
    [],
  );
  const [best] = (await ok(server.guest.get("/campsites?bbox=6,47,15,55"))).items;
  assert.ok(best.cover && best.ratingCount >= 4 && best.ownerUserIds.length > 0);

  const reviewCount = await server.ctx.db.$count(reviews);
  await loadCommunity(server.ctx, { world: {} });
  assert.equal(await server.ctx.db.$count(reviews), reviewCount);
});

test("a real region gets no made-up campsite or review", async (t) => {
  const server = await startServer();
  t.after(server.stop);
  const { ctx } = server;
  await addSite(server, { osmId: "way/1", name: "Real Meadow" });
  await loadCommunity(ctx, { world: null });
  assert.deepEqual([await ctx.db.$count(campsites), await ctx.db.$count(reviews)], [1, 0]);
});
