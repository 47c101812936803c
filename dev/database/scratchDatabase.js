import { hash, randomBytes } from "node:crypto";
import { migrateDatabase, MIGRATIONS_FOLDER } from "@campfern/backend/db/migrate";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";

import { dropDatabase, ensureDatabase, withServer } from "./localServer.js";

export const scratchName = () => `campfern_scratch_${randomBytes(6).toString("hex")}`;

/** Changes whenever the tables do. */
function migrationsKey() {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });
  return hash("sha1", JSON.stringify(migrations)).slice(0, 12);
}

/**
 * An empty, migrated database for one test file or benchmark: `{ name, url, drop }`. It is copied
 * from a template, which is several times quicker than enabling PostGIS each time.
 */
export function createScratchDatabase() {
  const template = `campfern_template_${migrationsKey()}`;
  const name = scratchName();
  return withServer(async (server) => {
    // A template cannot be copied while another process is connected to it.
    await server.execute(sql`select pg_advisory_lock(hashtextextended(${template}, 0))`);
    await migrateDatabase(await ensureDatabase(template));
    return { name, url: await ensureDatabase(name, { template }), drop: () => dropDatabase(name) };
  });
}
