import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";
import { MAX_SAVED_CAMPSITES } from "@campfern/common/collections";
import { OFFLINE_REVIEW_COUNT, partOfCampsite } from "@campfern/common/offline";
import { versionsOf, withKnown } from "@campfern/common/versions";
import { eq } from "drizzle-orm";

import { savedCampsites } from "../../app/models/collections.js";
import { editCampsite } from "../../app/services/campsites/store.js";
import { addSite, addSites } from "../support/campsites.js";
import {
  addCollection,
  addRouteTo,
  endPlus,
  fillCollection,
  save,
} from "../support/collections.js";
import {
  addPeople,
  addPhoto,
  addReply,
  addReview,
  itemsAt,
  makeOwner,
  ok,
  reportThrice,
} from "../support/community.js";
import { startServer } from "../support/server.js";

const server = await startServer();
after(server.stop);

const someSites = (length) =>
  addSites(
    server,
    Array.from({ length }, () => ({})),
  );
const idsOf = (records) => records.map(({ id }) => id);
const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();
const edit = (site, changes) => editCampsite(server.ctx, site.id, changes, { by: "moderator" });

describe("collections", () => {
  test("one is made, filled, renamed, emptied and deleted, and each step is safe twice", async () => {
    const [camper, sites] = await Promise.all([server.addPerson(), someSites(4)]);
    const made = await addCollection(camper, sites, "  Summer\n26/27 ");
    const path = `/collections/${made.id}`;
    assert.deepEqual([made.name, made.userId], ["Summer 26/27", camper.id]);
    assert.deepEqual(made.campsiteIds, idsOf(sites));
    assert.deepEqual(made.preview, [sites[3], sites[2], sites[1]]);
    assert.deepEqual(await ok(save(camper, made, sites[0])), made);

    const first = await ok(camper.get(`${path}/campsites`, { limit: 3 }));
    const rest = await ok(camper.get(`${path}/campsites`, { cursor: first.nextCursor }));
    assert.deepEqual([...first.items, ...rest.items], sites.toReversed());

    assert.equal((await ok(camper.patch(path, { name: "⛺".repeat(40) }))).name.length, 40);
    const emptier = await ok(camper.delete(`${path}/campsites/${sites[3].id}`));
    assert.deepEqual(emptier.campsiteIds, idsOf(sites.slice(0, 3)));
    assert.ok(emptier.updatedAt > made.updatedAt);
    assert.deepEqual(await ok(camper.delete(`${path}/campsites/${sites[3].id}`)), emptier);

    await ok(camper.delete(path));
    assert.deepEqual(await itemsAt(camper, "/collections"), []);
    assert.equal((await save(camper, made, sites[0])).status, 404);
    await addCollection(camper);
  });

  test("a blank or long name, and a campsite that does not exist, are refused", async () => {
    const camper = await server.addPerson();
    for (const name of [" \u200b", "x".repeat(41), 7, undefined]) {
      const { body } = await camper.post("/collections", { name });
      assert.deepEqual(body.error.fields, { name: "favourites.nameRule" });
    }
    const { status } = await save(camper, await addCollection(camper), { id: randomUUID() });
    assert.equal(status, 404);
  });

  test("a free user gets one, also in a race, and can still send that one again", async () => {
    const camper = await server.addPerson();
    const race = ["A", "B", "C", "D"].map((name) => camper.post("/collections", { name }));
    assert.deepEqual(await statusesOf(race), [201, 402, 402, 402]);
    const [only, ...others] = await itemsAt(camper, "/collections");
    assert.deepEqual(others, []);
    assert.deepEqual(await ok(camper.post("/collections", { id: only.id, name: "E" })), only);
  });

  test("when Plus ends, its collections stay in use and new ones are blocked", async () => {
    const [camper, site] = await Promise.all([server.addPerson({ plus: true }), addSite(server)]);
    await addCollection(camper);
    const second = await addCollection(camper);
    await endPlus(server, camper);
    const { body } = await camper.post("/collections", { name: "Third" });
    assert.equal(body.error.code, "paid_required");
    assert.deepEqual((await ok(save(camper, second, site))).campsiteIds, [site.id]);
    assert.equal((await itemsAt(camper, "/collections")).length, 2);
    assert.equal((await camper.get("/me/offline")).status, 402);
  });

  test("a hidden campsite leaves a collection until it is restored", async () => {
    const [camper, [kept, closed]] = await Promise.all([server.addPerson(), someSites(2)]);
    const { id } = await addCollection(camper, [kept, closed]);
    const savedIds = async () => (await itemsAt(camper, "/collections"))[0].campsiteIds;
    await edit(closed, { status: "hidden" });
    assert.deepEqual(await savedIds(), [kept.id]);
    assert.deepEqual(await itemsAt(camper, `/collections/${id}/campsites`), [kept]);
    await edit(closed, { status: "active" });
    assert.deepEqual(await savedIds(), [kept.id, closed.id]);
  });

  test("the limit on saved campsites holds in a race, and they go with the account", async () => {
    const camper = await server.addPerson({ plus: true });
    const [last, ...sites] = await someSites(MAX_SAVED_CAMPSITES / 4 + 1);
    const made = await Promise.all([1, 2, 3, 4].map(() => addCollection(camper)));
    for (const each of made)
      await fillCollection(server, each, sites.slice(each === made[0] ? 1 : 0));
    const race = made.map((collection) => save(camper, collection, last));
    assert.deepEqual(await statusesOf(race), [200, 409, 409, 409]);

    await ok(camper.delete("/me"));
    const inFirst = eq(savedCampsites.collectionId, made[0].id);
    assert.equal(await server.ctx.db.$count(savedCampsites, inFirst), 0);
  });

  test("a collection that the device has is not sent again", async () => {
    const camper = await server.addPerson({ plus: true });
    const known = [await addCollection(camper), await addCollection(camper)];
    const renamed = await ok(camper.patch(`/collections/${known[1].id}`, { name: "Winter" }));
    const { items } = await ok(camper.get("/collections", { have: versionsOf(known) }));
    assert.deepEqual(items, [{ version: known[0].version }, renamed]);
    assert.deepEqual(withKnown(items, known), [known[0], renamed]);
  });
});

describe("the offline store's parts", () => {
  const versionsFor = async (camper) => (await ok(camper.get("/me/offline"))).parts;

  async function entryOf(camper, site, have = []) {
    const { items } = await ok(camper.get(`/me/offline/${partOfCampsite(site.id)}`, { have }));
    return items.find(({ id }) => id === site.id);
  }

  test("they hold the collections, the routes and the campsites that either names", async () => {
    const camper = await server.addPerson({ plus: true });
    assert.deepEqual(await versionsFor(camper), {});
    const [saved, destination, neither] = await someSites(3);
    const collection = await addCollection(camper, [saved]);
    const route = await addRouteTo(camper, destination);
    await addCollection(await server.addPerson(), [neither]);

    const held = [];
    for (const [name, version] of Object.entries(await versionsFor(camper))) {
      const part = await ok(camper.get(`/me/offline/${name}`));
      assert.equal(part.version, version);
      held.push(...idsOf(part.items));
    }
    assert.deepEqual(held.sort(), idsOf([collection, route, saved, destination]).sort());
  });

  test("a campsite and its first reviews are as their own calls give them", async () => {
    const [camper, site] = await Promise.all([server.addPerson({ plus: true }), addSite(server)]);
    const people = await addPeople(server, OFFLINE_REVIEW_COUNT + 3);
    const written = [];
    for (const [index, person] of [camper, ...people].entries()) {
      written.push(await addReview(person, site, { rating: (index % 5) + 1 }));
    }
    await addReply(await makeOwner(server, people.at(-1), site), written.at(-4));
    await ok(camper.put(`/me/blocks/${people.at(-2).id}`));
    await reportThrice(server, "review", written.at(-3));
    await addCollection(camper, [site]);

    const { campsite, reviews } = await entryOf(camper, site);
    const path = `/campsites/${site.id}`;
    const page = await ok(camper.get(`${path}/reviews`, { limit: OFFLINE_REVIEW_COUNT }));
    assert.deepEqual(
      [campsite],
      (await ok(camper.get("/campsites/batch", { ids: site.id }))).items,
    );
    assert.deepEqual(reviews, { ...page, nextCursor: null });
  });

  test("a campsite is sent again after any change to it, and only then", async () => {
    const [camper, site] = await Promise.all([server.addPerson({ plus: true }), addSite(server)]);
    const author = await server.addPerson();
    const review = await addReview(author, site);
    await addCollection(camper, [site]);
    const changes = [
      () => edit(site, { showers: true }),
      () => ok(author.patch(`/reviews/${review.id}`, { text: "Better than I remembered." })),
      () => ok(author.patch("/me", { displayName: "Someone Else" })),
      () => addPhoto(author, site),
      () => ok(camper.put(`/me/blocks/${author.id}`)),
    ];
    for (const change of changes) {
      const [before, { version }] = [await versionsFor(camper), await entryOf(camper, site)];
      assert.deepEqual(await versionsFor(camper), before);
      assert.equal(await entryOf(camper, site, [version]), undefined);
      await change();
      const part = partOfCampsite(site.id);
      assert.notEqual((await versionsFor(camper))[part], before[part]);
      assert.ok(await entryOf(camper, site, [version]));
    }
  });
});
