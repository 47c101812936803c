import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:net";
import { test } from "node:test";
import { sql } from "drizzle-orm";

import {
  databaseUrl,
  dropDatabase,
  ensureDatabase,
  withServer,
} from "../../../dev/database/localServer.js";
import { scratchName } from "../../../dev/database/scratchDatabase.js";
import { OperatorError } from "../../app/core/errors.js";
import { explainingSetup } from "../../app/db/failures.js";
import { migrateDatabase } from "../../app/db/migrate.js";
import { withDatabase } from "../../app/db/pool.js";

const withOption = (url, option) =>
  `${url}${url.includes("?") ? "&" : "?"}${new URLSearchParams(option)}`;

const run = (url, query) =>
  explainingSetup(url, () => withDatabase(url, (db) => db.execute(query)));

const saysOnly = (attempt, sentence) =>
  assert.rejects(attempt, (error) => {
    assert.ok(error instanceof OperatorError, error);
    assert.match(error.message, sentence);
    assert.doesNotMatch(error.message, /\n|secret/);
    return true;
  });

test("a server that hangs up, or is not there, is named with the fix", async () => {
  const impostor = createServer((socket) => socket.resume().end());
  await once(impostor.listen(0, "127.0.0.1").unref(), "listening");
  const { port } = impostor.address();
  const url = `postgres://camper:secret@127.0.0.1:${port}/campfern`;

  await saysOnly(migrateDatabase(url), /cannot be used \(Connection terminated.*DATABASE_URL/);
  await once(impostor.close(), "close");
  await saysOnly(migrateDatabase(url), new RegExp(`does not answer at .* port ${port}: start it`));
});

test("an address that cannot be read is not shown, since it holds a password", async () => {
  await saysOnly(migrateDatabase("postgres://camper:secret#1@localhost/x"), /percent-encode/);
});

test("a missing role or database is named with the fix", async () => {
  const name = scratchName();
  // A server that checks who is calling does not let on whether the role exists.
  await saysOnly(
    migrateDatabase(withOption(databaseUrl(name), { user: name })),
    new RegExp(`createuser --superuser ${name}|does not let "${name}" in`),
  );
  await saysOnly(migrateDatabase(databaseUrl(name)), new RegExp(`createdb ${name}`));
});

test("a server without the extension's files is told to install PostGIS", async () => {
  const attempt = run(databaseUrl("postgres"), sql`create extension not_installed`);
  await saysOnly(attempt, /lacks PostGIS: install/);
});

test("a role without rights is told of each in turn, and the fixes work", async (t) => {
  const name = scratchName();
  const role = sql.identifier(name);
  await withServer((server) => server.execute(sql`create role ${role}`));
  t.after(async () => {
    await dropDatabase(name);
    await withServer((server) => server.execute(sql`drop role ${role}`));
  });
  const asAdmin = await ensureDatabase(name);
  const asRole = withOption(asAdmin, { options: `-c role=${name}` });

  await saysOnly(run(asRole, sql`create database ${role}`), /may not make databases/);

  await saysOnly(migrateDatabase(asRole), /may not enable PostGIS: .*create extension postgis/);
  await run(asAdmin, sql`create extension postgis`);

  await saysOnly(migrateDatabase(asRole), /may not change .* owner to/);
  await run(asAdmin, sql`alter database ${role} owner to ${role}`);

  await migrateDatabase(asRole);
});
