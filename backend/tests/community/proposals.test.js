import assert from "node:assert/strict";
import { after, test } from "node:test";

import { addSite } from "../support/campsites.js";
import {
  addClaim,
  addCorrection,
  addSuggestion,
  claimOf,
  decide,
  itemsAt,
  makeOwner,
  ok,
} from "../support/community.js";
import { startServer } from "../support/server.js";

const server = await startServer();
const { guest } = server;
const moderator = await server.addPerson({ role: "moderator" });
after(server.stop);

const pathOf = (site) => `/campsites/${site.id}`;
const current = (site) => ok(guest.get(pathOf(site)));
const roleOf = async (person) => (await ok(person.get("/me"))).role;
const undo = ({ id }) => moderator.post(`/audit-log/${id}/undo`);

const inQueue = async (queue, { id }) =>
  (await itemsAt(moderator, `/moderation/${queue}`)).find((item) => item.id === id);

async function ownedSite(facts) {
  const site = await addSite(server, facts);
  return { site, owner: await makeOwner(server, await server.addPerson(), site) };
}

test("a suggestion waits beside its likely duplicates, and approving puts it on the map", async () => {
  const camper = await server.addPerson();
  const neighbour = await addSite(server, { lat: 50.001, lon: 8 });
  await addSite(server, { lat: 50.1, lon: 8 });
  const suggestion = await addSuggestion(camper, { lat: 50, lon: 8, facilities: ["water"] });
  assert.equal((await itemsAt(camper, "/me/suggestions"))[0].status, "pending");
  const { nearby } = await inQueue("suggestions", suggestion);
  assert.deepEqual(
    nearby.map(({ id, distanceM }) => [id, distanceM]),
    [[neighbour.id, 111]],
  );

  const { campsiteId } = await ok(decide(moderator, "suggestions", suggestion, "approve"));
  const { tents, caravans, facilities, country } = await current({ id: campsiteId });
  assert.deepEqual([tents, caravans, facilities, country], [true, null, ["water"], "DE"]);
  assert.equal((await decide(moderator, "suggestions", suggestion, "reject")).status, 409);
  const [told] = await itemsAt(camper, "/me/notifications");
  assert.deepEqual([told.type, told.campsite.name], ["suggestion_approved", suggestion.name]);
});

test("a correction is checked by its field's rule when it is sent", async () => {
  const [camper, { id: campsiteId }] = [await server.addPerson(), await addSite(server)];
  for (const [correction, fields] of [
    [{ field: "website", proposed: "javascript:alert(1)" }, { proposed: "rules.website" }],
    [{ field: "seasonStart", proposed: "02-30" }, { proposed: "rules.day" }],
    [
      { field: "season", proposed: { seasonStart: "04-01", seasonEnd: null } },
      { proposed: "rules.day" },
    ],
    [{ field: "priceBand", proposed: 4 }, { proposed: "validation.invalid" }],
    [{ field: "tents" }, { proposed: "validation.required" }],
    [{ field: "ownerUserIds", proposed: [] }, { field: "validation.invalid" }],
    [{ note: " " }, { note: "validation.required" }],
  ]) {
    const { body } = await camper.post("/corrections", { campsiteId, ...correction });
    assert.deepEqual(body.error.fields, fields);
  }
});

test("approving a correction applies it, and rejecting one tells its author why", async () => {
  const [camper, site] = [await server.addPerson(), await addSite(server, { showers: true })];
  const approve = async (field, proposed) =>
    ok(
      decide(
        moderator,
        "corrections",
        await addCorrection(camper, site, { field, proposed }),
        "approve",
      ),
    );

  const wrong = await addCorrection(camper, site, { field: "showers", proposed: false });
  const { changes } = await inQueue("corrections", wrong);
  assert.deepEqual(changes, [{ field: "showers", from: true, to: false }]);
  await ok(decide(moderator, "corrections", wrong, "reject", "They are behind the barn."));
  assert.equal((await itemsAt(camper, "/me/notifications"))[0].note, "They are behind the barn.");

  assert.equal((await approve("phone", "123456")).status, "applied");
  await approve("website", " www.example.org ");
  await approve("position", { lat: 43, lon: 2 });
  const { facilities, phone, website, lat, country } = await current(site);
  assert.deepEqual(
    [facilities, phone, website, lat, country],
    [["showers"], "123456", "https://www.example.org", 43, "FR"],
  );

  await approve("closed", true);
  assert.equal((await guest.get(pathOf(site))).status, 404);
  await ok(undo((await itemsAt(moderator, `${pathOf(site)}/edits`))[0]));
  assert.equal((await current(site)).status, "active");
});

test("an approved claim makes an owner of that one campsite, until a moderator removes them", async () => {
  const [claimant, site, other] = [
    await server.addPerson(),
    await addSite(server),
    await addSite(server),
  ];
  const rename = async (which) => (await claimant.patch(pathOf(which), { name: "Ours" })).status;
  const claim = await addClaim(claimant, site);
  assert.equal((await claimant.post("/claims", await claimOf(claimant, site))).status, 409);
  assert.equal(await rename(site), 403);

  await ok(decide(moderator, "claims", claim, "approve"));
  assert.deepEqual(
    [await roleOf(claimant), await rename(site), await rename(other)],
    ["owner", 200, 403],
  );
  assert.deepEqual((await itemsAt(claimant, "/me/campsites"))[0].ownerUserIds, [claimant.id]);
  assert.equal((await claimant.patch(pathOf(site), { status: "hidden" })).status, 403);

  await ok(moderator.delete(`${pathOf(site)}/owners/${claimant.id}`));
  assert.deepEqual([await roleOf(claimant), await rename(site)], ["user", 403]);
  await ok(undo((await itemsAt(moderator, "/audit-log"))[0]));
  assert.equal(await roleOf(claimant), "owner");
});

test("a claim never demotes a moderator, and only the operator does", async () => {
  const person = await server.addPerson();
  await server.cli("grant-moderator", person.email);
  await ok(decide(moderator, "claims", await addClaim(person, await addSite(server)), "approve"));
  assert.equal(await roleOf(person), "moderator");
  await server.cli("grant-moderator", person.email, "--revoke");
  assert.equal(await roleOf(person), "owner");
});

test("an edit logs who changed what, once, and outlasts an import", async () => {
  const imported = { osmId: "way/1", name: "Old", water: true, dogs: false };
  const { site, owner } = await ownedSite(imported);
  const changes = { name: "New", facilities: ["wifi"], maxHeightM: "3,2" };
  await ok(owner.patch(pathOf(site), changes));
  await ok(owner.patch(pathOf(site), changes));
  const [entry, ...older] = await itemsAt(owner, `${pathOf(site)}/edits`);
  assert.deepEqual([entry.actor.id, older], [owner.id, []]);
  assert.deepEqual(entry.changes, [
    { field: "water", from: true, to: null },
    { field: "wifi", from: null, to: true },
    { field: "name", from: "Old", to: "New" },
    { field: "maxHeightM", from: null, to: 3.2 },
  ]);

  const later = await addSite(server, { ...imported, name: "Newer in OSM", dogs: true });
  assert.deepEqual([later.name, later.facilities], ["New", ["wifi", "dogs"]]);
  await ok(undo(entry));
  assert.equal((await current(site)).name, "Newer in OSM");
});

test("edits of one field are reverted from the last to the first", async () => {
  const { site, owner } = await ownedSite({ name: "First" });
  for (const name of ["Second", "Third"]) await ok(owner.patch(pathOf(site), { name }));
  const [last, earlier] = await itemsAt(owner, `${pathOf(site)}/edits`);
  assert.equal((await undo(earlier)).body.error.code, "changed_since");
  for (const entry of [last, earlier]) await ok(undo(entry));
  assert.equal((await current(site)).name, "First");
});

test("an owner's removal is not undone once they own the campsite again", async () => {
  const { site, owner } = await ownedSite();
  await ok(moderator.delete(`${pathOf(site)}/owners/${owner.id}`));
  const [removal] = await itemsAt(moderator, "/audit-log");
  await makeOwner(server, owner, site);
  assert.equal((await undo(removal)).status, 409);
});

test("a claim names its evidence by the key that fetches it", async () => {
  const claimant = await server.addPerson();
  const { evidencePhotoKey } = await addClaim(claimant, await addSite(server));
  await ok(claimant.get(`/photos/${evidencePhotoKey}/full.jpg`));
});
