import { existsSync } from "node:fs";
import { readCommandSettings } from "@campfern/backend/core/settings";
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

/** The parts of DATABASE_URL, or else of the local server's address. */
export function givenAddress() {
  const DATABASE_URL = process.env.DATABASE_URL || localServerUrl();
  // URL cannot read postgres://user@/name?host=/socket, which PostgreSQL can.
  const parts = /^(?<server>\w+:\/\/[^/?]*)\/?(?<database>[^?]*)(?<options>.*)/;
  return readCommandSettings({ DATABASE_URL }).databaseUrl.match(parts).groups;
}

/** The address of the database `name` on that server. */
export function databaseUrl(name) {
  const { server, options } = givenAddress();
  return `${server}/${encodeURI(name)}${options}`;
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
