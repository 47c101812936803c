import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { ASKED_FACTS } from "@campfern/common/answers";

import { inTransaction } from "../../app/db/transaction.js";
import { saveImported } from "../../app/services/campsites/store.js";
import { decide as decideIn } from "../../app/services/moderation/queues.js";
import { allAnswer, answer } from "../support/answers.js";
import { addSite } from "../support/campsites.js";
import { addCorrection, addPeople, decide, itemsAt, makeOwner, ok } from "../support/community.js";
import { startServer } from "../support/server.js";

const server = await startServer();
after(() => server.stop());
const { ctx, guest } = server;
const moderator = await server.addPerson({ role: "moderator" });
const campers = await addPeople(server, 8);
const [ada, ben, cleo, dan] = campers;

const pathOf = (site) => `/campsites/${site.id}`;
const detail = (site, person = guest) => ok(person.get(pathOf(site)));
const reimport = (within, { id, lat, lon }, facts) =>
  saveImported(within, [{ id, facts: { lat, lon, ...facts } }]);

async function listedAbout(site, path) {
  return (await itemsAt(moderator, path)).filter(({ campsiteId }) => campsiteId === site.id);
}
const queued = (site) => listedAbout(site, "/moderation/corrections");
const disputes = async (site) =>
  (await queued(site)).map((item) => [item.field, item.proposed, item.campers]);

test("two campers fill a fact, the map and the filters follow, and either can take it back", async () => {
  const site = await addSite(server, { lat: 45, lon: 5 });
  const query = { bbox: "4.99,44.99,5.01,45.01", caravans: true };
  const found = async () => [
    (await detail(site)).caravans,
    (await ok(guest.get("/campsites", query))).items[0]?.caravans,
    (await ok(guest.get("/campsites/map", { ...query, zoom: 14 }))).sites[0]?.caravans,
  ];
  await allAnswer([ada, ada], site, "caravans", true);
  assert.deepEqual(await found(), [null, undefined, undefined]);

  const { sources } = await answer(ben, site, "caravans", true);
  assert.deepEqual([sources.caravans.by, sources.caravans.count], ["campers", 2]);
  assert.deepEqual(await found(), [true, true, true]);

  const withdrawn = await answer(ada, site, "caravans", null);
  assert.deepEqual(withdrawn.myAnswers, { caravans: null });
  assert.ok(!withdrawn.questions.includes("caravans"));
  assert.deepEqual(await found(), [null, undefined, undefined]);
});

test("no and free are filled in too", async () => {
  const site = await addSite(server);
  await allAnswer([ada, ben], site, "wifi", false);
  await allAnswer([ada, ben], site, "priceBand", 0);
  const { missingFacilities, priceBand, myAnswers } = await detail(site, ada);
  assert.deepEqual([missingFacilities, priceBand], [["wifi"], 0]);
  assert.deepEqual(myAnswers, { wifi: false, priceBand: 0 });
  assert.deepEqual((await detail(site, cleo)).myAnswers, {});
});

test("an answer must fit its question and a listed campsite", async () => {
  const [site, hidden] = [await addSite(server), await addSite(server, { status: "hidden" })];
  for (const [about, fact, body, status] of [
    [site, "showers", { value: 1 }, 400],
    [site, "showers", { value: "yes" }, 400],
    [site, "showers", {}, 400],
    [site, "priceBand", { value: true }, 400],
    [site, "priceBand", { value: 4 }, 400],
    [site, "name", { value: true }, 400],
    [hidden, "showers", { value: true }, 404],
    [{ id: randomUUID() }, "showers", { value: true }, 404],
  ]) {
    const reply = await ada.put(`${pathOf(about)}/answers/${fact}`, body);
    assert.equal(reply.status, status, `${fact} ${JSON.stringify(body)}`);
  }
});

test("each fact has its source, and questions run from not known to last checked", async () => {
  const site = await addSite(server, { tents: true, water: true, toilets: true });
  const { at } = (await detail(site)).sources.water;
  const owner = await makeOwner(server, await server.addPerson(), site);
  await ok(owner.patch(pathOf(site), { caravans: false }));
  await answer(ada, site, "tents", true);
  await ok(moderator.patch(pathOf(site), { motorhomes: true }));

  const { sources, questions } = await answer(ben, site, "toilets", null);
  assert.deepEqual(sources.water, { by: "osm", at });
  assert.deepEqual([sources.caravans.by, sources.motorhomes.by], ["owner", "moderator"]);
  assert.deepEqual([sources.tents.by, sources.tents.confirmed.count], ["osm", 1]);
  const notKnown = ASKED_FACTS.filter((fact) => !sources[fact]);
  assert.deepEqual(questions, [...notKnown, "water", "caravans", "tents", "motorhomes"]);
});

test("campers against a known fact open one correction, which goes when its ground does", async () => {
  const site = await addSite(server, { showers: true });
  await allAnswer(campers, site, "showers", false);
  assert.deepEqual((await detail(site)).facilities, ["showers"]);
  assert.deepEqual(await disputes(site), [["showers", false, 8]]);

  await allAnswer(campers.slice(1), site, "showers", null);
  assert.deepEqual(await disputes(site), []);
  await answer(ben, site, "showers", false);
  assert.deepEqual(await disputes(site), [["showers", false, 2]]);
  await reimport(ctx, site, { showers: false });
  assert.deepEqual(await disputes(site), []);
});

test("after a rejection it takes two other campers, and no inbox hears of it", async () => {
  const site = await addSite(server, { dogs: false });
  await allAnswer([ada, ben], site, "dogs", true);
  await answer(cleo, site, "dogs", null);
  const [dispute] = await queued(site);
  assert.equal(dispute.author, null);
  await ok(decide(moderator, "corrections", dispute, "reject"));
  const [entry] = await listedAbout(site, "/audit-log");
  assert.deepEqual([entry.action, entry.user, entry.campers], ["correction_rejected", null, 2]);
  assert.deepEqual(await itemsAt(ada, "/me/notifications"), []);

  await allAnswer([ada, ben], site, "dogs", null);
  await allAnswer([ada, ben, cleo], site, "dogs", true);
  assert.deepEqual(await disputes(site), []);
  await answer(dan, site, "dogs", true);
  assert.deepEqual(await disputes(site), [["dogs", true, 2]]);
});

test("a moderator applies only the value that they saw, and its opposite does not open", async () => {
  const site = await addSite(server, { priceBand: 1 });
  await allAnswer([cleo, dan], site, "priceBand", 1);
  await allAnswer([ada, ben], site, "priceBand", 2);
  const [seen] = await queued(site);
  await allAnswer([ada, ben], site, "priceBand", 3);
  assert.equal((await decide(moderator, "corrections", seen, "approve")).status, 404);

  await ok(decide(moderator, "corrections", (await queued(site))[0], "approve"));
  const { priceBand, sources } = await detail(site);
  assert.deepEqual([priceBand, sources.priceBand.confirmed.count], [3, 2]);
  assert.deepEqual(await disputes(site), []);
});

test("an owner can change or clear what campers filled in, but a contradiction is queued", async () => {
  const site = await addSite(server);
  const owner = await makeOwner(server, await server.addPerson(), site);
  await allAnswer([ada, ben], site, "tents", false);
  await allAnswer([ada, ben], site, "caravans", false);
  const edited = await ok(owner.patch(pathOf(site), { tents: true, caravans: null }));
  assert.deepEqual([edited.tents, edited.caravans], [true, null]);
  assert.deepEqual(await disputes(site), [["tents", false, 2]]);

  await allAnswer([cleo, dan], site, "caravans", true);
  await addCorrection(ada, site, { field: "caravans", proposed: false });
  const { changes } = (await queued(site)).at(-1);
  assert.deepEqual(changes, [{ field: "caravans", from: true, to: false }]);
});

test("answers do not count while their camper is suspended, or once they have left", async () => {
  const site = await addSite(server, { tents: true });
  const leaver = await server.addPerson();
  await allAnswer([ada, leaver], site, "caravans", true);
  await allAnswer([ada, leaver], site, "tents", false);
  const effects = async () => [(await detail(site)).caravans, (await queued(site)).length];

  await ok(moderator.put(`/suspensions/${leaver.id}`, {}));
  assert.deepEqual(await effects(), [null, 0]);
  await ok(moderator.delete(`/suspensions/${leaver.id}`));
  assert.deepEqual(await effects(), [true, 1]);
  await ok(leaver.delete("/me"));
  assert.deepEqual(await effects(), [null, 0]);
});

test("an answer that races its camper's suspension or deletion does not count", async () => {
  const racers = await addPeople(server, 8);
  const race = async (racer, index) => {
    const site = await addSite(server);
    await answer(ada, site, "tents", true);
    const [{ status }] = await Promise.all([
      racer.put(`${pathOf(site)}/answers/tents`, { value: true }),
      ok(index % 2 ? racer.delete("/me") : moderator.put(`/suspensions/${racer.id}`, {})),
    ]);
    assert.ok([200, 401, 403].includes(status), String(status));
    assert.equal((await detail(site)).tents, null);
  };
  await Promise.all(racers.map(race));
});

test("an answer does not wait for an import, and no import erases it", async () => {
  const site = await addSite(server);
  const shown = async () => [(await detail(site)).caravans, await disputes(site)];
  await inTransaction(ctx, async (tx) => {
    await reimport(tx, site, { caravans: false });
    await allAnswer([ada, ben], site, "caravans", true);
    assert.deepEqual(await shown(), [true, []]);
  });
  assert.deepEqual(await shown(), [false, [["caravans", true, 2]]]);
  await reimport(ctx, site, { name: "Renamed" });
  assert.deepEqual(await shown(), [true, []]);
});

test("an answer does not wait for a moderator who is deciding its dispute", async () => {
  const site = await addSite(server, { tents: true });
  await allAnswer([ada, ben], site, "tents", false);
  const [{ id }] = await queued(site);
  await inTransaction(ctx, async (tx) => {
    await decideIn(tx, moderator, { queue: "corrections", id }, { action: "reject" });
    await answer(cleo, site, "tents", false);
    assert.equal((await answer(dan, site, "tents", true)).sources.tents.confirmed.count, 1);
  });
  assert.deepEqual(await disputes(site), []);
});
