import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { inTransaction } from "../../app/db/transaction.js";
import refreshJob from "../../app/jobs/refreshListings.js";
import { campsiteOwners } from "../../app/models/campsites.js";
import {
  addCampsite,
  editCampsite,
  refreshNearTowns,
  replaceEdits,
  saveImported,
} from "../../app/services/campsites/store.js";
import { savePlaces } from "../../app/services/places/savePlaces.js";
import { addSite, addSites, rateSites } from "../support/campsites.js";
import { startServer } from "../support/server.js";

const server = await startServer();
const { ctx } = server;
after(server.stop);

const CANILLO = { lat: 42.567, lon: 1.598 };

const detail = async (id) => (await server.guest.get(`/campsites/${id}`)).body;
const importOne = (entry) => saveImported(ctx, [entry]);

async function isListed(id, filters) {
  const { body } = await server.guest.get("/campsites", { limit: 100, ...filters });
  return body.items.some((site) => site.id === id);
}

test("a campsite tells yes, no and not known apart", async () => {
  const owner = await server.addPerson();
  const facts = { tents: true, caravans: false, water: true, dogs: false, maxHeightM: 3.2 };
  const { id, updatedAt } = await addSite(server, { osmId: "way/1", ...CANILLO, ...facts });
  await ctx.db.insert(campsiteOwners).values({ campsiteId: id, userId: owner.id });
  const { sources, myAnswers, questions, ...site } = await detail(id);
  const stated = Object.fromEntries(Object.entries(site).filter(([, value]) => value !== null));
  assert.deepEqual(stated, {
    ...{ id, osmId: "way/1", ...CANILLO, country: "AD", status: "active", updatedAt },
    ...{ tents: true, caravans: false, maxHeightM: 3.2 },
    ...{ facilities: ["water"], missingFacilities: ["dogs"], restrictions: [] },
    ...{ ratingAvg: 0, ratingCount: 0, ownerUserIds: [owner.id] },
  });
  assert.deepEqual([site.name, site.motorhomes, site.priceBand], [null, null, null]);
});

test("an average's half rounds up, and the filter goes by the rounded figure", async () => {
  const twenty = (fives, threes) =>
    Array(20)
      .fill(4)
      .fill(5, 0, fives)
      .fill(3, fives, fives + threes);
  const sites = await addSites(server, [{ ratings: twenty(7, 0) }, { ratings: twenty(0, 1) }]);
  assert.deepEqual([sites[0].ratingAvg, sites[1].ratingAvg], [4.4, 4]);
  assert.ok(await isListed(sites[1].id, { minRating: 4 }));
});

test("a hidden campsite is there for moderators alone", async () => {
  const { id } = await addSite(server);
  await editCampsite(ctx, id, { status: "hidden" }, { by: "moderator" });
  const [camper, moderator] = [
    await server.addPerson(),
    await server.addPerson({ role: "moderator" }),
  ];
  assert.equal((await server.guest.get(`/campsites/${id}`)).status, 404);
  assert.equal((await camper.get(`/campsites/${id}`)).status, 404);
  assert.equal((await moderator.get(`/campsites/${id}`)).body.status, "hidden");
  assert.equal((await moderator.get(`/campsites/${randomUUID()}`)).status, 404);
  assert.equal(await isListed(id), false);
});

test("importing again keeps the id, and counts what changed", async () => {
  const entry = { osmId: "node/2", facts: { ...CANILLO, name: "Pla", phone: undefined } };
  const { ids } = await saveImported(ctx, [entry, entry]);
  const counts = (changes) => ({ ids: [ids[0]], added: 0, updated: 0, unchanged: 0, ...changes });
  assert.equal(ids[1], ids[0]);
  assert.deepEqual(await importOne(entry), counts({ unchanged: 1 }));
  assert.deepEqual(await importOne({ ...entry, facts: CANILLO }), counts({ updated: 1 }));
  const asOutline = { id: ids[0], osmId: "way/2", facts: CANILLO };
  assert.deepEqual(await importOne(asOutline), counts({ updated: 1 }));
  const { name, osmId } = await detail(ids[0]);
  assert.deepEqual([name, osmId], [null, "way/2"]);
});

test("an owner's edit outlasts imports until it is reverted", async () => {
  const facts = { ...CANILLO, name: "Old", phone: "+376 1" };
  const { id } = await addSite(server, { osmId: "way/3", ...facts });
  const edit = await editCampsite(ctx, id, { name: "Ours", phone: null }, { by: "owner" });
  assert.deepEqual([edit.factsBefore.name, edit.after.name.value], ["Old", "Ours"]);
  await importOne({ osmId: "way/3", facts: { ...facts, name: "New", shop: true } });
  const shown = ({ name, phone, facilities }) => [name, phone, facilities];
  assert.deepEqual(shown(await detail(id)), ["Ours", null, ["shop"]]);
  await replaceEdits(ctx, id, edit.before);
  assert.deepEqual(shown(await detail(id)), ["New", "+376 1", ["shop"]]);
});

test("a suggestion's facts fill in what OpenStreetMap later leaves out", async () => {
  const id = await addCampsite(ctx, { ...CANILLO, name: "by the river", showers: true });
  assert.ok(await isListed(id));
  await importOne({ id, osmId: "node/4", facts: { ...CANILLO, name: "Riverside" } });
  const { name, facilities } = await detail(id);
  assert.deepEqual([name, facilities], ["Riverside", ["showers"]]);
});

test("the country and the town follow the pin, and new places", async () => {
  const { id } = await addSite(server, CANILLO);
  const whereabouts = ({ country, nearTown }) => [country, nearTown];
  await savePlaces(ctx, [
    { osmId: "node/5", name: "Canillo", kind: "town", ...CANILLO },
    { osmId: "node/6", name: "Foix", kind: "town", lat: 42.96, lon: 1.6 },
  ]);
  await refreshNearTowns(ctx);
  assert.deepEqual(whereabouts(await detail(id)), ["AD", "Canillo"]);
  await editCampsite(ctx, id, { lat: 42.95, lon: 1.61 }, { by: "moderator" });
  assert.deepEqual(whereabouts(await detail(id)), ["FR", "Foix"]);
});

test("a rating, and an edit of another site, do not wait for an import", async () => {
  const [changing, steady] = await addSites(server, [{}, { osmId: "node/7", ...CANILLO }]);
  await inTransaction(ctx, async (tx) => {
    await saveImported(tx, [
      { id: changing.id, osmId: "way/8", facts: { ...CANILLO, name: "Moved", tents: true } },
      { osmId: "node/7", facts: CANILLO },
    ]);
    await rateSites(server, [{ id: changing.id, ratings: [5] }]);
    await editCampsite(ctx, steady.id, { tents: true }, { by: "owner" });
    assert.ok(await isListed(changing.id, { minRating: 5 }));
    assert.ok(await isListed(steady.id, { tents: true }));
  });
  assert.ok(await isListed(changing.id, { minRating: 5, tents: true }));
});

test("the job lists what a writer committed just before it stopped", async () => {
  const id = await ctx.db.transaction((db) => addCampsite({ ...ctx, db, followUps: [] }, CANILLO));
  await refreshJob.run(ctx);
  assert.ok(await isListed(id));
});
