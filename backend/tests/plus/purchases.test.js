import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { fakePurchaseVerifier } from "../../../dev/store/purchaseVerifier.fake.js";
import { createClient } from "../support/client.js";
import { addPeople, ok } from "../support/community.js";
import { startInstance } from "../support/instance.js";
import { startServer } from "../support/server.js";

const server = await startServer({ parts: { purchaseVerifier: fakePurchaseVerifier } });
after(server.stop);

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
const aReceipt = (changes) =>
  JSON.stringify({
    subscriptionId: randomUUID(),
    plan: "monthly",
    expiresAt: inDays(30),
    ...changes,
  });
const redeem = (person, receipt) => person.post("/me/purchases", { receipt });
const entitlementOf = async (person) => (await ok(person.get("/me"))).entitlement;
const outcome = ({ status, body }) => [status, body.error?.code];
const PAID_SEARCH = "/campsites?bbox=1,42,2,43&openNow=true";

test("a receipt gives Plus at once, can be sent twice, and a renewal extends it", async () => {
  const camper = await server.addPerson();
  assert.equal((await camper.get(PAID_SEARCH)).status, 402);
  const subscriptionId = randomUUID();
  const first = inDays(30);
  for (const expiresAt of [first, first, inDays(60)]) {
    const entitlement = await ok(redeem(camper, aReceipt({ subscriptionId, expiresAt })));
    assert.deepEqual([entitlement.active, entitlement.expiresAt], [true, expiresAt]);
    assert.deepEqual(await entitlementOf(camper), entitlement);
  }
  await ok(camper.get(PAID_SEARCH));
});

test("an old receipt gives no Plus, and never shortens a plan", async () => {
  const camper = await server.addPerson();
  const expired = aReceipt({ expiresAt: inDays(-1) });
  assert.equal((await ok(redeem(camper, expired))).active, false);

  const longest = { plan: "yearly", expiresAt: inDays(365) };
  const receipts = [aReceipt(longest), expired, ...Array.from({ length: 6 }, () => aReceipt())];
  await Promise.all(receipts.map((receipt) => ok(redeem(camper, receipt))));
  const { plan, expiresAt } = await ok(redeem(camper, expired));
  assert.deepEqual({ plan, expiresAt }, longest);
});

test("a subscription serves one account, also in a race, until that account is deleted", async () => {
  const people = await addPeople(server, 5);
  const subscriptionId = randomUUID();
  const send = (person) => redeem(person, aReceipt({ subscriptionId }));
  const statuses = (await Promise.all(people.map(send))).map(({ status }) => status);
  assert.deepEqual([...statuses].sort(), [200, 409, 409, 409, 409]);

  const [holder, other] = [200, 409].map((status) => people[statuses.indexOf(status)]);
  assert.equal((await entitlementOf(other)).active, false);
  await ok(holder.delete("/me"));
  assert.equal((await ok(send(other))).active, true);
});

test("a bad receipt is refused for good, and a store that is down is told apart", async (t) => {
  const camper = await server.addPerson();
  for (const receipt of ["paid, honest", "\0", "null", aReceipt({ plan: "for ever" })]) {
    assert.deepEqual(outcome(await redeem(camper, receipt)), [422, "bad_receipt"]);
  }
  for (const receipt of [undefined, "", { plan: "yearly" }]) {
    assert.deepEqual(outcome(await redeem(camper, receipt)), [400, "invalid"]);
  }
  t.mock.method(fakePurchaseVerifier, "verify", () => Promise.reject(new Error("Down")));
  assert.deepEqual(outcome(await redeem(camper, aReceipt())), [503, "store_unavailable"]);
  assert.equal((await entitlementOf(camper)).expiresAt, null);
});

test("the production server has no call that makes a client paid", async (t) => {
  const production = await startInstance(server.env);
  t.after(() => production.kill("SIGKILL") && production.exited);
  const { id, token } = await server.addPerson();
  const camper = createClient(production.origin, token);

  assert.deepEqual(outcome(await redeem(camper, aReceipt())), [503, "not_on_sale"]);
  const wish = { plan: "yearly", expiresAt: inDays(365), active: true };
  await camper.patch("/me", { ...wish, entitlement: wish });
  const devCalls = [
    camper.post("/dev/logins/plus"),
    camper.get(`/dev/store/${id}`),
    camper.put(`/dev/store/${id}`, { id, receipt: aReceipt() }),
  ];
  for (const { status } of await Promise.all(devCalls)) assert.equal(status, 404);

  assert.equal((await entitlementOf(camper)).expiresAt, null);
  assert.equal((await camper.get(PAID_SEARCH)).status, 402);
});
