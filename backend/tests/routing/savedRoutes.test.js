import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { MAX_ROUTE_POINTS, MAX_ROUTE_STEPS, MAX_SAVED_ROUTES } from "@campfern/common/route";
import { eq } from "drizzle-orm";

import { routeCourses, routes } from "../../app/models/routes.js";
import { savePlaces } from "../../app/services/places/savePlaces.js";
import { place } from "../places/gazetteer.js";
import { addSite } from "../support/campsites.js";
import { routeTo } from "../support/roads.js";
import { startServer } from "../support/server.js";

const server = await startServer();
after(server.stop);
const site = await addSite(server, { name: "Alder Bank" });

const save = (person, more) => person.post("/me/routes", routeTo(site, more));
const lineOf = (length) =>
  Array.from({ length }, (_, index) => [
    (-42_000_001 + 9 * index) / 1e6,
    (-170_000_003 + 7 * index) / 1e6,
  ]);

test("a route is saved once, listed, read and deleted", async () => {
  const [person, stranger] = await Promise.all([server.addPerson(), server.addPerson()]);
  const sent = { id: randomUUID(), vehicle: { heightM: 3.2 } };
  const [first, again] = await Promise.all([save(person, sent), save(person, sent)]);

  const { body: route } = first;
  assert.deepEqual(again.body, route);
  assert.deepEqual(route, { ...route, ...routeTo(site, sent), userId: person.id, mode: "car" });
  assert.equal(route.campsite.name, "Alder Bank");
  assert.equal((await save(stranger, sent)).status, 409);

  const { points, steps, ...summary } = route;
  assert.deepEqual((await person.get(`/me/routes/${route.id}`)).body, route);
  assert.deepEqual((await person.get("/me/routes")).body, { items: [route], nextCursor: null });
  assert.deepEqual((await person.get("/me/routes/summaries")).body.items, [summary]);
  for (const list of ["/me/routes", "/me/routes/summaries"]) {
    assert.deepEqual((await stranger.get(list)).body.items, []);
  }

  assert.equal((await person.delete(`/me/routes/${route.id}`)).status, 204);
  assert.deepEqual((await person.get("/me/routes")).body.items, []);
});

test("a bare line is named after the towns at its ends, and goes with its account", async () => {
  await savePlaces(server.ctx, [
    place("Ashby", "town", 47, 2),
    place("Birchley", "village", 48, 2),
  ]);
  const person = await server.addPerson();
  const points = [47.01, 47.99].map((lat) => [lat, 2]);
  const { body } = await person.post("/me/routes", { points, distanceM: 109_000.4 });
  assert.deepEqual(
    [body.fromName, body.toName, body.campsite, body.distanceM, body.durationS, body.steps],
    ["Ashby", "Birchley", null, 109_000, null, []],
  );

  await person.delete("/me");
  assert.equal(await server.ctx.db.$count(routeCourses, eq(routeCourses.id, body.id)), 0);
});

test("long routes come back whole, in pages of a bounded size", async () => {
  const person = await server.addPerson();
  for (const length of [MAX_ROUTE_POINTS, 15_000, 15_000]) {
    assert.equal((await save(person, { points: lineOf(length) })).status, 201);
  }
  const { body: first } = await person.get("/me/routes", { limit: 100 });
  const { body: second } = await person.get("/me/routes", { cursor: first.nextCursor });
  assert.deepEqual([first.items.length, second.items.length, second.nextCursor], [2, 1, null]);
  assert.deepEqual(first.items[0].points, lineOf(15_000));

  const { body: summaries } = await person.get("/me/routes/summaries");
  assert.ok(JSON.stringify(summaries).length < 5000);
});

test("what is not a route is refused, naming the field", async () => {
  const person = await server.addPerson();
  const [step] = routeTo(site).steps;
  const cases = [
    ...[lineOf(1), lineOf(MAX_ROUTE_POINTS + 1), "a line", null].map((points) => ({ points })),
    ...[[91, 0], [0, 181], ["1", "2"], [1], [1, 2, 3], null].map((bad) => ({
      points: [...lineOf(3), bad],
    })),
    { distanceM: -1 },
    { distanceM: 1e12 },
    { steps: [{ ...step, pointIndex: 3 }] },
    { steps: Array(MAX_ROUTE_STEPS + 1).fill(step) },
    { steps: null },
  ];
  for (const change of cases) {
    const { status, body } = await save(person, change);
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, Object.keys(change)]);
  }
  assert.equal((await save(person, { campsiteId: randomUUID() })).status, 404);
  const odd = await save(person, { steps: [{ ...step, street: "Mill\0 Street\ud800" }] });
  assert.equal(odd.body.steps[0].street, "Mill Street");
});

test("the limit on saved routes holds in a race, and lets a resend through", async () => {
  const person = await server.addPerson();
  const { id } = (await save(person)).body;
  const [row] = await server.ctx.db.select().from(routes).where(eq(routes.id, id));
  const copies = Array.from({ length: MAX_SAVED_ROUTES - 2 }, () => ({ ...row, id: randomUUID() }));
  await server.ctx.db.insert(routes).values(copies);

  const answers = await Promise.all([save(person), save(person), save(person)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);
  assert.equal((await save(person, { id })).status, 201);
  const { items, nextCursor } = (await person.get("/me/routes/summaries")).body;
  assert.deepEqual([items.length, nextCursor], [MAX_SAVED_ROUTES, null]);
});
