import assert from "node:assert/strict";
import { test } from "node:test";

import { ALL_YEAR, isInSeason } from "../src/season.js";

const DAYS = ["01-01", "02-29", "03-31", "04-01", "10-31", "11-01", "12-31"];

const openDays = (season) => DAYS.filter((day) => isInSeason(season, day));

test("a season holds its first and last day", () => {
  assert.deepEqual(openDays({ seasonStart: "04-01", seasonEnd: "10-31" }), ["04-01", "10-31"]);
  assert.deepEqual(openDays({ seasonStart: "04-01", seasonEnd: "04-01" }), ["04-01"]);
  assert.deepEqual(openDays(ALL_YEAR), DAYS);
});

test("a season may wrap New Year", () => {
  const winter = { seasonStart: "11-01", seasonEnd: "03-31" };
  assert.deepEqual(openDays(winter), ["01-01", "02-29", "03-31", "11-01", "12-31"]);
});

test("without both ends, a season is not known", () => {
  assert.equal(isInSeason({}, "07-15"), null);
  assert.equal(isInSeason({ seasonStart: "04-01", seasonEnd: null }, "07-15"), null);
});
