import assert from "node:assert/strict";
import { test } from "node:test";

import { endOfPeriod, isEntitled } from "../src/entitlement.js";

test("Plus is active until, and not at, its expiry", () => {
  const entitlement = { expiresAt: "2030-01-01T00:00:00.000Z" };
  assert.equal(isEntitled(entitlement, new Date("2029-12-31T23:59:59.999Z")), true);
  assert.equal(isEntitled(entitlement, new Date(entitlement.expiresAt)), false);
  assert.equal(isEntitled({ expiresAt: null }), false);
  assert.equal(isEntitled(undefined), false);
});

test("a period that starts on a day its last month lacks ends with that month", () => {
  const end = (plan, day) => endOfPeriod(plan, new Date(day)).toISOString().slice(0, 10);
  assert.equal(end("monthly", "2027-12-15"), "2028-01-15");
  assert.equal(end("monthly", "2027-01-31"), "2027-02-28");
  assert.equal(end("yearly", "2028-02-29"), "2029-02-28");
});
