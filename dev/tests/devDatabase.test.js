import assert from "node:assert/strict";
import { test } from "node:test";
import { withDatabase } from "@campfern/backend/db/pool";
import { ensureUser, findUserByEmail } from "@campfern/backend/services/accounts/users";

import { devDatabaseName, loadOnce, prepareDevDatabase } from "../database/devDatabase.js";
import { databaseUrl } from "../database/localServer.js";
import { createScratchDatabase } from "../database/scratchDatabase.js";

const email = "camper@example.org";

async function scratchDatabase(t) {
  const { name, url, drop } = await createScratchDatabase();
  t.after(drop);
  return { name, inside: (work) => withDatabase(url, work) };
}

function setAddress(t, DATABASE_URL) {
  const { env } = process;
  process.env = { ...env, DATABASE_URL };
  t.after(() => (process.env = env));
}

for (const [address, name, sibling] of [
  ["postgres://me:pw@db:5433", "campfern_dev", "postgres://me:pw@db:5433/other"],
  ["postgresql://db/postgres", "campfern_dev", "postgresql://db/other"],
  ["postgres://me@/my%20camp?host=/tmp", "my camp", "postgres://me@/other?host=/tmp"],
]) {
  test(`${address} means the database ${name}`, (t) => {
    setAddress(t, address);
    assert.equal(devDatabaseName(), name);
    assert.equal(databaseUrl("other"), sibling);
  });
}

test("each extract has a database of its own, within PostgreSQL's length for a name", (t) => {
  setAddress(t, `postgres:///${"x".repeat(63)}`);
  const names = [undefined, "/a/region.osm.pbf", "/b/region.osm.pbf"].map(devDatabaseName);
  assert.equal(new Set(names.map((name) => name.slice(0, 63))).size, 3);
});

test("the demo is loaded until a load finishes, and again after a reset", async (t) => {
  const { name, inside } = await scratchDatabase(t);
  const load = t.mock.fn();

  await inside(async (db) => {
    const loadHalf = async () => {
      await ensureUser({ db }, { email });
      throw new Error("Cut short");
    };
    await assert.rejects(loadOnce(db, "first", loadHalf), /Cut short/);
    await loadOnce(db, "first", load);
    await loadOnce(db, "first", load);
    assert.equal(load.mock.callCount(), 1);
    await loadOnce(db, "newer", load);
    assert.equal(load.mock.callCount(), 2);
  });

  await prepareDevDatabase(name, { reset: true });
  assert.equal(await inside((db) => findUserByEmail({ db }, email)), undefined);
  await inside((db) => loadOnce(db, "first", load));
  assert.equal(load.mock.callCount(), 3);
});

test("a database with someone's own data gets no demo and is not reset", async (t) => {
  const { name, inside } = await scratchDatabase(t);
  await inside((db) => ensureUser({ db }, { email }));

  await inside((db) => loadOnce(db, "first", assert.fail));
  await assert.rejects(prepareDevDatabase(name, { reset: true }), /not a demo database/);
  assert.ok(await inside((db) => findUserByEmail({ db }, email)));
});
