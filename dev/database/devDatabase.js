import { hash } from "node:crypto";
import { OperatorError } from "@campfern/backend/core/errors";
import { migrateDatabase } from "@campfern/backend/db/migrate";
import { withDatabase } from "@campfern/backend/db/pool";
import { sql } from "drizzle-orm";

import { dropDatabase, ensureDatabase, givenAddress } from "./localServer.js";

const DEFAULT_NAME = "campfern_dev";

/** The database that DATABASE_URL names, or the default. An extract gets its own beside that. */
export function devDatabaseName(osmFile) {
  const given = decodeURI(givenAddress().database);
  const name = ["", "postgres"].includes(given) ? DEFAULT_NAME : given;
  // PostgreSQL would cut a longer name short, and so drop what tells the two apart.
  return osmFile ? `${name.slice(0, 50)}_osm_${hash("sha1", osmFile).slice(0, 8)}` : name;
}

const hasRows = async (db, query) => (await db.execute(query)).rowCount > 0;

/** Whether it holds data that `npm run dev` did not put there, and so must leave alone. */
async function holdsOtherData(db) {
  if (await hasRows(db, sql`select from pg_namespace where nspname = 'demo'`)) return false;
  const { rows: tables } = await db.execute(sql`
    select tablename from pg_tables where schemaname = 'public' and tablename <> 'spatial_ref_sys'
  `);
  for (const { tablename } of tables) {
    if (await hasRows(db, sql`select from ${sql.identifier(tablename)} limit 1`)) return true;
  }
  return false;
}

/** Makes and migrates the database, afresh with `reset`, and resolves to its address. */
export async function prepareDevDatabase(name, { reset } = {}) {
  if (reset) {
    if (await withDatabase(await ensureDatabase(name), holdsOtherData)) {
      throw new OperatorError(`"${name}" is not a demo database, so it was not reset.`);
    }
    await dropDatabase(name);
  }
  const url = await ensureDatabase(name);
  await migrateDatabase(url);
  return url;
}

/** Calls `load`, unless a load of this `version` has run to its end or the data is someone's own. */
export async function loadOnce(db, version, load) {
  if (await holdsOtherData(db)) return;
  await db.execute(sql`create schema if not exists demo`);
  await db.execute(sql`create table if not exists demo.finished_loads (version text not null)`);
  if (await hasRows(db, sql`select from demo.finished_loads where version = ${version}`)) return;
  await load();
  await db.execute(sql`insert into demo.finished_loads values (${version})`);
}
