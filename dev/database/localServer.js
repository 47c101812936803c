import { existsSync } from "node:fs";
import { explainingSetup } from "@campfern/backend/db/failures";
import { withConnection, withDatabase } from "@campfern/backend/db/pool";
import { sql } from "drizzle-orm";

// Debian's server knows local users by its socket, and asks for a password over TCP.
const DEBIAN_SOCKETS = "/var/run/postgresql";

function localServerUrl() {
  const { PGHOST, PGPORT = 5432 } = process.env;
  const bySocket = !PGHOST && existsSync(`${DEBIAN_SOCKETS}/.s.PGSQL.${PGPORT}`);
  return `postgres:///postgres${bySocket ? `?host=${DEBIAN_SOCKETS}` : ""}`;
}

/** The address of the database `name`, on DATABASE_URL's server or else the local one. */
export function databaseUrl(name) {
  const url = new URL(process.env.DATABASE_URL || localServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

/** Lends `work` a connection from which databases can be made and dropped. */
export function withServer(work) {
  const url = databaseUrl("postgres");
  return explainingSetup(url, () => withDatabase(url, (db) => withConnection(db, work)));
}

/** Makes the database `name` if it is missing, and resolves to its address. */
export async function ensureDatabase(name, { template = "template0" } = {}) {
  await withServer(async (server) => {
    const { rowCount } = await server.execute(sql`select from pg_database where datname = ${name}`);
    if (rowCount) return;
    await server.execute(
      sql`create database ${sql.identifier(name)} template ${sql.identifier(template)} encoding 'UTF8'`,
    );
  });
  return databaseUrl(name);
}

export const dropDatabase = (name) =>
  withServer((server) =>
    server.execute(sql`drop database if exists ${sql.identifier(name)} with (force)`),
  );
