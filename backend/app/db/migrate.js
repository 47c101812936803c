import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/node-postgres/migrator";

import { explainingSetup } from "./failures.js";
import { withConnection, withDatabase } from "./pool.js";

export const MIGRATIONS_FOLDER = fileURLToPath(new URL("../../migrations", import.meta.url));

async function applyMigrations(connection) {
  // Instances that start together take turns. Closing the connection frees the lock.
  await connection.execute(sql`select pg_advisory_lock(hashtextextended('migrations', 0))`);
  await connection.execute(sql`create extension if not exists postgis`);
  await migrate(connection, { migrationsFolder: MIGRATIONS_FOLDER });
}

export const migrateDatabase = (url) =>
  explainingSetup(url, () => withDatabase(url, (db) => withConnection(db, applyMigrations)));
