import assert from "node:assert/strict";
import { test } from "node:test";

import { endOfPeriod, endsSoon, isEntitled } from "../src/entitlement.js";

test("Plus is active until, and not at, its expiry", () => {
  const entitlement = { expiresAt: "2030-01-01T00:00:00.000Z" };
  assert.equal(isEntitled(entitlement, new Date("2029-12-31T23:59:59.999Z")), true);
  assert.equal(isEntitled(entitlement, new Date(entitlement.expiresAt)), false);
  assert.equal(isEntitled({ expiresAt: null }), false);
  assert.equal(isEntitled(undefined), false);
});

test("the warning runs from three days before the expiry until the expiry", () => {
  const warns = (now) => endsSoon({ expiresAt: "2030-01-04T00:00:00Z" }, new Date(now));
  const moments = [
    "2029-12-31T23:59Z",
    "2030-01-01T00:00Z",
    "2030-01-03T23:59Z",
    "2030-01-04T00:00Z",
  ];
  assert.deepEqual(moments.map(warns), [false, true, true, false]);
  assert.equal(endsSoon(undefined), false);
});

test("a period that starts on a day its last month lacks ends with that month", () => {
  const end = (plan, day) => endOfPeriod(plan, new Date(day)).toISOString().slice(0, 10);
  assert.equal(end("monthly", "2027-12-15"), "2028-01-15");
  assert.equal(end("monthly", "2027-01-31"), "2027-02-28");
  assert.equal(end("yearly", "2028-02-29"), "2029-02-28");
});
