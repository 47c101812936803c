import assert from "node:assert/strict";
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";
import { migrate } from "drizzle-orm/node-postgres/migrator";

import { dropDatabase, ensureDatabase } from "../../../dev/database/localServer.js";
import { scratchName } from "../../../dev/database/scratchDatabase.js";
import { migrateDatabase, MIGRATIONS_FOLDER } from "../../app/db/migrate.js";
import { withDatabase } from "../../app/db/pool.js";
import { pushDevices } from "../../app/models/notifications.js";
import { createClient } from "../support/client.js";
import { ok } from "../support/community.js";
import { startServer } from "../support/server.js";

async function applyFirstMigration(db) {
  const migrationsFolder = await mkdtemp(path.join(os.tmpdir(), "campfern-"));
  await cp(MIGRATIONS_FOLDER, migrationsFolder, { recursive: true });
  const journal = path.join(migrationsFolder, "meta/_journal.json");
  const { entries } = JSON.parse(await readFile(journal));
  await writeFile(journal, JSON.stringify({ entries: entries.slice(0, 1) }));
  await migrate(db, { migrationsFolder });
  await rm(migrationsFolder, { recursive: true });
}

test("a database of the first format migrates, and serves what it held", async (t) => {
  const name = scratchName();
  const url = await ensureDatabase(name);
  await withDatabase(url, async (db) => {
    await applyFirstMigration(db);
    await db.execute(await readFile(new URL("firstRelease.sql", import.meta.url), "utf8"));
  });

  await migrateDatabase(url);
  const server = await startServer({ env: { DATABASE_URL: url } });
  t.after(() => server.stop().then(() => dropDatabase(name)));

  const camper = createClient(server.origin, "first-release");
  assert.equal((await ok(camper.get("/me"))).displayName, "Early Bird");
  const [review] = (await ok(camper.get("/me/reviews"))).items;
  assert.equal(review.text, "Level pitches and a quiet night.");
  const site = await ok(camper.get(`/campsites/${review.campsiteId}`));
  assert.deepEqual([site.name, site.facilities, site.ratingAvg], ["Alder Bank", ["showers"], 4]);
  const view = { bbox: [1.4, 42.4, 1.6, 42.6], zoom: 10, tents: true };
  const pinsRated = async (minRating) =>
    (await ok(camper.get("/campsites/map", { ...view, minRating }))).sites.map(({ id }) => id);
  assert.deepEqual([await pinsRated(4), await pinsRated(4.5)], [[site.id], []]);
  const [device] = await server.ctx.db.select().from(pushDevices);
  assert.deepEqual([device.token, device.channel], ["device-token", null]);
});
