import assert from "node:assert/strict";
import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";
import { createRouter } from "@campfern/backend/services/routing/router";
import { distanceM } from "@campfern/common/geo";
import { positionAt } from "@campfern/common/route";

import { buildRoads } from "../demo/roads.js";
import { createWorld } from "../demo/world/createWorld.js";

const positionOf = ({ centre: [lon, lat] }) => ({ lat, lon });

test("a car reaches every campsite of a made-up country, and a tall vehicle makes detours", async (t) => {
  const dataDir = await mkdtemp(path.join(os.tmpdir(), "campfern-"));
  t.after(() => rm(dataDir, { recursive: true }));
  const towns = createWorld().towns.filter(({ country }) => country === "HU");
  await buildRoads({ dataDir }, [...new Set(towns.flatMap((town) => town.neighbours))]);
  const router = createRouter({ dataDir });

  let detours = 0;
  for (const site of towns.flatMap((town) => town.district().campsites)) {
    const trip = { from: positionOf(towns[0]), to: positionOf(site), mode: "car" };
    const byCar = await router.route(trip);
    assert.ok(distanceM(positionAt(byCar.points.at(-1)), trip.to) < 10, site.tags.name);
    const tall = await router.route({ ...trip, vehicle: { heightM: 3.2 } });
    if (tall.distanceM > byCar.distanceM) detours += 1;
  }
  assert.ok(detours > 0);
});
