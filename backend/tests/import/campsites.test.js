import assert from "node:assert/strict";
import { after, test } from "node:test";

import { addCampsite, editCampsite } from "../../app/services/campsites/store.js";
import { importFiles } from "../../app/services/import/importFiles.js";
import { answer } from "../support/answers.js";
import { rateSites } from "../support/campsites.js";
import { addCollection, addRouteTo } from "../support/collections.js";
import { addClaim, addPhoto, addReview, reportThrice } from "../support/community.js";
import { camp, newPatch } from "../support/importing.js";
import { node, osmIdOf, relation, square } from "../support/osmFiles.js";
import { startServer } from "../support/server.js";

const server = await startServer();
const { ctx } = server;
after(server.stop);

const each = (sites, key) => sites.map((site) => site[key]);
const retagged = (object, tags) => ({ ...object, tags });

test("the caravan filter finds only the site that says yes", async () => {
  const { at, load, shown } = newPatch(server);
  const tagged = [{ caravans: "yes" }, {}, { caravans: "no" }];
  await load(tagged.map((tags, place) => node(at(0, 500 * place), camp(null, tags))));
  assert.deepEqual(each(await shown(), "caravans"), [true, null, false]);
  assert.deepEqual(each(await shown({ caravans: true }), "caravans"), [true]);
});

test("a point joins an outline that it is in, or whose name it has within 100 m", async () => {
  const { at, load, shown } = newPatch(server);
  const outline = square(at, [0, 0], 300, camp("Càmping Riu", { dog: "no" }));
  const counts = await load([
    outline,
    node(at(0, 307), camp("Camping Riu", { dog: "yes", shower: "yes" })),
    node(at(200, 0), camp(null, { toilets: "yes", scout: "yes" })),
    node(at(-200, 0), { tourism: "caravan_site", tents: "no", fee: "no" }),
    node(at(0, 200), camp("Another")),
    node(at(0, 310), camp()),
    node(at(0, 410), camp("Camping Riu")),
  ]);
  assert.deepEqual(counts, { added: 4, joined: 3 });
  const sites = await shown();
  assert.deepEqual(each(sites, "name"), ["Càmping Riu", "Another", null, "Camping Riu"]);
  const { osmId, facilities, tents, motorhomes, priceBand, restrictions } = sites[0];
  assert.deepEqual(
    { osmId, facilities, tents, motorhomes, priceBand, restrictions },
    {
      osmId: osmIdOf(outline),
      facilities: ["toilets", "showers"],
      tents: true,
      motorhomes: true,
      priceBand: null,
      restrictions: [],
    },
  );
});

test("an outline with no name takes one name, and a multipolygon is not doubled by its way", async () => {
  const { at, load, shown } = newPatch(server);
  const edge = square(at, [0, 2000], 100, camp("Twice"));
  const objects = [
    square(at, [0, 0], 300, camp()),
    node(at(0, 50), camp("Near")),
    node(at(0, 200), camp("Far")),
    edge,
    relation([["outer", edge]], camp("Twice")),
  ];
  await load(objects);
  assert.deepEqual(each(await shown(), "name"), ["Near", "Far", "Twice"]);
  assert.deepEqual(await load(objects.toReversed(), "out geom"), { unchanged: 3, joined: 2 });
});

test("a site is private if its outline or its own point says so, but not for one private corner", async () => {
  const { at, load, shown } = newPatch(server);
  const isPrivate = { access: "private" };
  const pair = (east, outline, point) => [
    square(at, [0, east], 100, outline),
    node(at(0, east), point),
  ];
  await load([
    ...pair(0, camp("A", isPrivate), camp("A")),
    ...pair(1000, camp(), camp("B", isPrivate)),
    ...pair(2000, camp("C"), camp(null, isPrivate)),
  ]);
  assert.deepEqual(each(await shown(), "name"), ["C"]);
});

test("a stopover on the grounds of a former campsite is open", async () => {
  const { at, load } = newPatch(server);
  const former = square(at, [0, 0], 100, { "disused:tourism": "camp_site" });
  assert.deepEqual(await load([former, node(at(0, 0), { tourism: "caravan_site" })]), {
    added: 1,
    disused: 1,
  });
});

for (const [name, pointEastM, format] of [
  ["Le Pré", 307, "pbf"],
  [null, 250, "pbf"],
  [null, 10, "out center"],
]) {
  test(`a site keeps its id when a point ${pointEastM} m from its centre becomes an outline, and back`, async () => {
    for (const order of ["slice", "reverse"]) {
      const { at, load, shown } = newPatch(server);
      const [first, second] = [
        node(at(0, pointEastM), camp(name)),
        square(at, [0, 0], 300, camp(name)),
      ][order]();
      await load([first], format);
      const [{ id }] = await shown();
      await rateSites(server, [{ id, ratings: [4, 5] }]);
      for (const object of [second, first]) {
        assert.deepEqual(await load([object], format), { updated: 1 });
        const kept = (await shown()).map((site) => [site.id, site.osmId, site.ratingCount]);
        assert.deepEqual(kept, [[id, osmIdOf(object), 2]]);
      }
    }
  });
}

test("a new neighbour takes nothing over, and a site missing from a file stays", async () => {
  const { at, load, shown } = newPatch(server);
  const named = node(at(0, 1000), camp("Twin"));
  await load([node(at(0, 0), camp()), named, node(at(0, 2000), camp("Old"))]);
  const later = [
    node(at(0, 10), camp()),
    named,
    node(at(0, 1010), camp("Twin")),
    square(at, [0, 2000], 50, camp("New")),
  ];
  assert.deepEqual(await load(later), { added: 3, unchanged: 1 });
  assert.equal((await shown()).length, 6);
});

test("of two stored sites that turn out to be one, the one with reviews stays", async () => {
  const { at, load, shown } = newPatch(server);
  const objects = [square(at, [0, 0], 300, camp("Wide")), node(at(0, 250), camp("Wide"))];
  await load(objects, "out center");
  const [, { id }] = await shown();
  await addReview(await server.addPerson(), { id });
  assert.deepEqual(await load(objects), { updated: 1, hidden: 1, joined: 1 });
  assert.deepEqual(await load(objects), { unchanged: 1, joined: 1 });
  assert.deepEqual(await load(objects, "out center"), { unchanged: 1, joined: 1 });
  assert.deepEqual(await load([objects[0]]), { unchanged: 1 });
  assert.deepEqual(await load([objects[1]]), { updated: 1 });
  assert.deepEqual(each(await shown(), "id"), [id]);
});

for (const [used, use] of Object.entries({
  "in a collection": (person, site) => addCollection(person, [site]),
  "with answers": (person, site) => answer(person, site, "showers", true),
  "with a photo": addPhoto,
  "with a claim": addClaim,
  "that a saved route leads to": addRouteTo,
  "with a review that waits for a moderator": async (person, site) =>
    reportThrice(server, "review", await addReview(person, site)),
})) {
  test(`of two stored sites that turn out to be one, the one ${used} stays`, async () => {
    const { at, load, shown } = newPatch(server);
    const objects = [square(at, [0, 0], 300, camp("Wide")), node(at(0, 250), camp("Wide"))];
    await load(objects, "out center");
    const [, saved] = await shown();
    await use(await server.addPerson(), saved);
    await load(objects);
    assert.deepEqual(each(await shown(), "id"), [saved.id]);
  });
}

test("a site that turns private or disused is hidden, and comes back when that ends", async () => {
  const { at, load, shown } = newPatch(server);
  const site = node(at(0, 0), camp("On and Off"));
  await load([site]);
  const ids = each(await shown(), "id");
  const closings = {
    private: camp("On and Off", { access: "private" }),
    disused: { "disused:tourism": "camp_site", amenity: "parking" },
  };
  for (const [reason, tags] of Object.entries(closings)) {
    assert.deepEqual(await load([retagged(site, tags)]), { hidden: 1 });
    assert.deepEqual(await load([retagged(site, tags)]), { [reason]: 1 });
    assert.deepEqual(await shown(), []);
    assert.deepEqual(await load([site]), { updated: 1 });
    assert.deepEqual(each(await shown(), "id"), ids);
  }
});

test("what an owner or a moderator changed outlives an import", async () => {
  const { at, load, shown } = newPatch(server);
  const sites = [node(at(0, 0), camp("Old")), node(at(0, 900), camp("Spam"))];
  await load(sites);
  const [owned, spam] = await shown();
  await editCampsite(ctx, owned.id, { name: "Ours", dogs: false, ...at(50, 50) }, { by: "owner" });
  await editCampsite(ctx, spam.id, { status: "hidden" }, { by: "moderator" });
  await load(sites.map((site) => retagged(site, camp("New", { dog: "yes", shower: "yes" }))));
  assert.deepEqual(
    (await shown()).map(({ name, lat, facilities }) => [name, lat, facilities]),
    [["Ours", at(50, 50).lat, ["showers"]]],
  );
});

test("an approved suggestion that appears on the map is matched, not doubled", async () => {
  const { at, load, shown } = newPatch(server);
  const suggest = (name, east) => addCampsite(ctx, { name, ...at(0, east), dogs: true });
  const ids = [
    await suggest("chez leon", 0),
    await suggest("Sunny Meadow", 1000),
    await suggest("Far Corner", 2250),
    await suggest("Ours", 3000),
  ];
  const mapped = [
    node(at(0, 60), camp("Chez Léon")),
    node(at(0, 1040), camp("Sunny Meadow Campsite")),
    square(at, [0, 2000], 300, camp()),
  ];
  const nextDoor = [
    node(at(0, 3010), camp(null, { access: "private" })),
    node(at(0, 3050), camp("Theirs")),
  ];
  assert.deepEqual(await load([...mapped, ...nextDoor]), { added: 1, updated: 3, private: 1 });
  const sites = (await shown()).slice(0, 4);
  assert.deepEqual(each(sites, "id"), ids);
  assert.deepEqual(each(sites, "osmId"), [...mapped.map(osmIdOf), null]);
  assert.deepEqual([sites[2].name, sites[2].facilities], ["Far Corner", ["dogs"]]);
});

test("a feature with no id is known again when it is renamed, moved or given its id", async () => {
  const { at, load, write } = newPatch(server);
  await load([node(at(0, 0), camp("First"))], "no ids");
  assert.deepEqual(await load([node(at(0, 0), camp("Second"))], "no ids"), { updated: 1 });
  const moved = node(at(0, 80), camp("Second"));
  assert.deepEqual(await load([moved], "no ids"), { updated: 1 });
  const { campsites } = await importFiles(ctx, [
    await write([moved], "no ids"),
    await write([moved]),
  ]);
  assert.deepEqual([campsites.added, campsites.updated], [0, 1]);
});

test("two imports at once take turns", async () => {
  const { at, write, shown } = newPatch(server);
  const objects = Array.from({ length: 20 }, (_, place) => node(at(0, 200 * place), camp()));
  const files = [await write(objects), await write(objects, "no ids"), await write(objects)];
  const results = await Promise.all(files.map((file) => importFiles(ctx, [file])));
  assert.deepEqual(results.map(({ campsites }) => campsites.added).sort(), [0, 0, 20]);
  assert.equal((await shown()).length, 20);
});

test("an import that fails after it has written changes nothing", async () => {
  const { at, write, shown } = newPatch(server);
  const file = await write([
    node(at(0, 0), camp("Late")),
    node(at(0, 9), { place: "town", name: "Zzyzx" }),
  ]);
  const onProgress = ({ step }) => assert.notEqual(step, "Saving campsites");
  await assert.rejects(importFiles(ctx, [file], { onProgress }), assert.AssertionError);
  assert.deepEqual(await shown(), []);
  const { campsites, places } = await importFiles(ctx, [file]);
  assert.deepEqual([campsites.added, places.added], [1, 1]);
});
