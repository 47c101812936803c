import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";

import { API_PREFIX } from "../../app/core/apiPrefix.js";
import { allowances } from "../../app/models/allowances.js";
import { deleteAccount } from "../../app/services/accounts/deleteAccount.js";
import { addressOf, goodRequest, listingRoutes, PARTS, send } from "../access/routeTable.js";
import { startServer } from "../support/server.js";
import { damaged, spoilersOf } from "./spoiling.js";

const SEED = Number(process.env.FUZZ_SEED ?? 7);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 8);

const routes = new Map();
const doomed = new Set();

/** Deletes a doomed caller's account at the worst moment: after the guard, before the handler. */
const deletingDoomed = (app) =>
  app.addHook("preHandler", async ({ user }) => {
    if (doomed.delete(user?.id)) await deleteAccount(app.ctx, user);
  });

const server = await startServer({
  parts: PARTS,
  plugins: [listingRoutes(routes), deletingDoomed],
});
after(server.stop);

/** Someone whom no guard stops. */
const addAuthor = () => server.addPerson({ role: "moderator", plus: true });

async function statusOf({ token }, request) {
  const { method, body, type = "application/json", payload = JSON.stringify(body) } = request;
  const headers = { Authorization: `Bearer ${token}`, "Content-Type": type };
  const url = `${API_PREFIX}${addressOf(request)}`;
  return (await server.app.inject({ method, url, headers, payload })).statusCode;
}

for (const [route, { schema }] of routes) {
  test(`${route} gives no 500 for malformed input, or as its account is deleted`, async () => {
    let author = await addAuthor();
    let good = await goodRequest(server, route, author);
    const spoilt = spoilersOf(good, schema).flatMap((spoiler, index) =>
      fc.sample(spoiler, { seed: SEED + index + route.length, numRuns: RUNS_PER_FIELD }),
    );
    for (const changes of spoilt) {
      const status = await statusOf(author, { ...good, ...changes });
      assert.ok(status < 500, `${status} for ${JSON.stringify(changes).slice(0, 300)}`);
      // What was accepted must not shield the route from the rest.
      if (status === 429) await server.ctx.db.delete(allowances);
      if (status === 201 || status === 401) {
        author = await addAuthor();
        good = await goodRequest(server, route, author);
      }
    }

    const leaver = await addAuthor();
    const request = await goodRequest(server, route, leaver);
    doomed.add(leaver.id);
    const { status } = await send(leaver, request);
    assert.ok(status < 500, `${status} for a deleted account`);
    assert.notEqual(status, 201, "A deleted account made a record");
  });
}

test("a damaged multipart form gives no 500", async () => {
  const author = await addAuthor();
  const good = await goodRequest(server, "POST /photos", author);
  const form = new Response(good.body);
  const type = form.headers.get("content-type");
  const isAnswered = async (payload) => (await statusOf(author, { ...good, type, payload })) < 500;
  const forms = damaged(Buffer.from(await form.arrayBuffer()));
  const runs = { seed: SEED, numRuns: 10 * RUNS_PER_FIELD, timeout: 30_000, endOnFailure: true };
  await fc.assert(fc.asyncProperty(forms, isAnswered), runs);
});

test("an empty body of any type is fine where none is needed, and refused where one is", async () => {
  const author = await addAuthor();
  const expected = { "PUT /me/blocks/:id": 204, "DELETE /reviews/:id": 204, "PATCH /me": 400 };
  for (const [route, status] of Object.entries(expected)) {
    for (const type of ["application/json", "application/x-www-form-urlencoded"]) {
      const good = await goodRequest(server, route, author);
      assert.equal(await statusOf(author, { ...good, type, payload: "" }), status, route);
    }
  }
});

test("a client that still sends its expired token can sign in again", async () => {
  for (const route of ["POST /auth/code", "POST /auth/verify"]) {
    const good = await goodRequest(server, route, await addAuthor());
    assert.ok((await statusOf({ token: "expired" }, good)) < 300, route);
  }
});

test("a write that loses the race with its account's deletion is told to sign in", async () => {
  const leaver = await addAuthor();
  doomed.add(leaver.id);
  assert.equal((await leaver.post("/collections", { name: "Too late" })).status, 401);
});
