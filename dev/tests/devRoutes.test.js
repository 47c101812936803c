import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createClient } from "@campfern/backend/testing/client";
import { startServer } from "@campfern/backend/testing/server";

import { REFERENCE_PATH, serveApiReference } from "../launch/apiReference.js";
import { serveTestLogins } from "../logins/serveTestLogins.js";
import { TEST_ACCOUNTS } from "../logins/testAccounts.js";

const server = await startServer({ plugins: [serveApiReference, serveTestLogins] });
after(() => server.stop());

test("each test login opens the same finished account every time", async () => {
  for (const [name, { displayName, plan }] of Object.entries(TEST_ACCOUNTS)) {
    const logIn = async () => (await server.guest.post(`/dev/logins/${name}`)).body;
    const [first, second] = await Promise.all([logIn(), logIn()]);
    const { body: me } = await createClient(server.origin, first.token).get("/me");
    assert.equal(me.id, second.user.id);
    assert.equal(me.displayName, displayName);
    assert.equal(me.entitlement.active, Boolean(plan));
    assert.ok(me.termsAcceptedAt);
  }
  assert.equal((await server.guest.post("/dev/logins/constructor")).status, 400);
});

test("the API reference describes routes by their schemas", async () => {
  const { paths } = await (await fetch(`${server.origin}${REFERENCE_PATH}/json`)).json();
  const { requestBody } = paths["/api/v1/auth/verify"].post;
  assert.deepEqual(requestBody.content["application/json"].schema.required, ["email", "code"]);
  assert.deepEqual(paths["/api/v1/me"].get.security, [{ token: [] }]);
});

test("a server that is handed neither has no test logins and no reference", async (t) => {
  const plain = await startServer();
  t.after(() => plain.stop());
  assert.equal((await plain.guest.post("/dev/logins/free")).status, 404);
  assert.equal((await fetch(`${plain.origin}${REFERENCE_PATH}/json`)).status, 404);
});
