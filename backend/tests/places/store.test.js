import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { after, before, test } from "node:test";

import { inTransaction } from "../../app/db/transaction.js";
import { addCampsite, editCampsite } from "../../app/services/campsites/store.js";
import { indexNames } from "../../app/services/places/nameIndex.js";
import { savePlaces } from "../../app/services/places/savePlaces.js";
import { nearestTowns } from "../../app/services/places/towns.js";
import { addSite } from "../support/campsites.js";
import { startServer } from "../support/server.js";
import { place } from "./gazetteer.js";

let server;
before(async () => {
  server = await startServer();
});
after(() => server.stop());

const names = async (q, more) =>
  (await server.guest.get("/geocode", { q, ...more })).body.items.map(({ name }) => name);
const edit = (id, changes) => editCampsite(server.ctx, id, changes, { by: "moderator" });

test("saving places again changes only those that differ", async () => {
  const [kept, renamed] = [
    place("Ordino", "town", 42.55, 1.53),
    place("Llorts", "hamlet", 42.6, 1.5),
  ];
  const save = (...places) => savePlaces(server.ctx, places);
  assert.deepEqual(await save(kept, renamed, kept), { added: 2, updated: 0, unchanged: 0 });
  const counts = await save(kept, { ...renamed, name: "Arans" });
  assert.deepEqual(counts, { added: 0, updated: 1, unchanged: 1 });
  assert.deepEqual([await names("llorts"), await names("arans")], [[], ["Arans"]]);
});

test("a campsite is found by its present name, and never while it is hidden", async () => {
  const { id } = await addSite(server, { name: "Heron Meadow" });
  await edit(id, { name: "Otter Bank" });
  assert.deepEqual([await names("heron"), await names("otter")], [[], ["Otter Bank"]]);

  await edit(id, { status: "hidden" });
  for (const q of ["otter bank", "oter bank", "otter ordino"]) assert.deepEqual(await names(q), []);
  await edit(id, { status: "active" });
  assert.deepEqual(await names("otter ordino"), ["Otter Bank"]);
});

test("a user's write does not wait for an import that holds the same words", async () => {
  const { id } = await addSite(server, { name: "Badger Field" });
  await inTransaction(server.ctx, async (tx) => {
    await savePlaces(tx, [place("Badger Hill", "village", 42.55, 1.58)]);
    await indexNames(tx, [{ id: randomUUID(), name: "Badger Hill", lat: 42.55, lon: 1.58 }]);

    await edit(id, { name: "Badger Hill" });
    await addCampsite(server.ctx, { name: "Badger Hill", lat: 42.55, lon: 1.58 });
    assert.equal((await names("badger hill")).length, 2);
  });
  assert.equal((await names("badger hill")).length, 4);
});

test("odd names and positions can be stored and searched", async () => {
  const endless = `Wren ${randomBytes(4000).toString("hex")}`;
  await savePlaces(server.ctx, [
    place(endless, "village", 90, 180, { population: 1e30 }),
    place("???", "town", -90, -180, { population: NaN }),
    place("Null Island", "islet", 1e-300, 0),
  ]);
  assert.deepEqual(await names("wren"), [endless]);
  assert.deepEqual(await names("null island", { near: "1e-200,1e-200" }), ["Null Island"]);
});

test("the nearest town is the nearest on the ground, within 30 km, and no hamlet", async () => {
  await savePlaces(server.ctx, [
    place("Nordvik", "town", 70.1, 25),
    place("Austvik", "village", 70, 25.2),
    place("Litlevik", "hamlet", 70, 25),
  ]);
  const positions = [70, 70.35, 70.4].map((lat) => ({ lat, lon: 25 }));
  assert.deepEqual(await nearestTowns(server.ctx, positions), ["Austvik", "Nordvik", null]);
});
