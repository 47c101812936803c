import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";
import { sql } from "drizzle-orm";
import WebSocket from "ws";

import { readSettings } from "../../app/core/settings.js";
import { isDatabaseOutage } from "../../app/db/failures.js";
import { closeDatabase, openDatabase } from "../../app/db/pool.js";
import { inTransaction } from "../../app/db/transaction.js";
import { buildServer } from "../../app/server.js";
import { createSmtpMailer } from "../../app/services/mail/smtpMailer.js";
import { holdCreatesOf } from "../../app/services/records/createOnce.js";
import { createRouter } from "../../app/services/routing/router.js";
import { createUpstreamTiles } from "../../app/services/tiles/upstreamTiles.js";
import { createTranslator } from "../../app/services/translation/translator.js";
import { addSite } from "../support/campsites.js";
import { joinRoom, newRoom, nextMessage, say, until } from "../support/chat.js";
import { createClient } from "../support/client.js";
import { addReview, itemsAt, ok } from "../support/community.js";
import { startServer } from "../support/server.js";
import { startDatabaseRelay, startRelay } from "./relay.js";

const TEXT = "Meet me behind the shower block";
const POSITION = { lat: 42.51234, lon: 1.54321 };

// `steady` reaches the database directly. `frail` shares it, and reaches everything through relays.
const steady = await startServer();
const database = await startDatabaseRelay(steady.env.DATABASE_URL);
const outside = await startRelay({ host: "127.0.0.1", port: new URL(steady.mailbox.url).port });
const settings = readSettings({
  ...steady.env,
  DATABASE_URL: database.url,
  SMTP_URL: `smtp://${outside.host}`,
  TILE_URL: `http://${outside.host}/{z}/{x}/{y}.png`,
  VALHALLA_URL: `http://${outside.host}`,
  TRANSLATE_URL: `http://${outside.host}`,
  LOG_LEVEL: "debug",
});
const impatient = { timeLimitMs: 300 };
const logLines = [];
const app = await buildServer({
  settings,
  logStream: { write: (line) => logLines.push(line) },
  parts: {
    mailer: createSmtpMailer(settings, impatient),
    tileSource: createUpstreamTiles(settings, impatient),
    router: createRouter(settings, impatient),
    translator: createTranslator(settings, impatient),
  },
});
const frail = { origin: await app.listen({ host: "127.0.0.1", port: 0 }) };
after(async () => {
  await app.close();
  for (const relay of [database, outside]) relay.stop();
  await steady.stop();
});

const person = await steady.addPerson();
const client = createClient(frail.origin, person.token);
const outcomeOf = ({ status, body }) => [status, body.error?.code];

function assertLogIsDiscreet() {
  const log = logLines.join("");
  for (const secret of [person.email, person.token, "Meet", "shower", ...Object.values(POSITION)]) {
    assert.ok(
      !log.includes(secret),
      logLines.find((line) => line.includes(secret)),
    );
  }
}

for (const state of ["down", "silent"]) {
  test(`mail, tiles, routes and translation that are ${state} harm only themselves`, async () => {
    outside.set(state);
    const failing = Promise.all([
      client.post("/auth/code", { email: person.email }),
      client.get("/tiles/3/4/2.png"),
      client.post("/routes", { from: POSITION, to: { lat: 42.6, lon: 1.6 } }),
      client.post("/translate", { text: TEXT, target: "fr" }),
    ]);
    await addReview(client, await addSite(steady), { text: TEXT });
    await say(client, newRoom(), TEXT);
    await ok(client.get("/geocode", { q: TEXT, near: Object.values(POSITION) }));

    assert.deepEqual((await failing).map(outcomeOf), [
      [503, "mail_unavailable"],
      [503, undefined],
      [503, "routing_down"],
      [503, "translation_unavailable"],
    ]);
    assertLogIsDiscreet();
  });
}

test("a write that is cut off from the database is undone, and all recovers by itself", async () => {
  const room = newRoom();
  const reader = await joinRoom(frail, person, room);
  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
  const cutOff = await inTransaction(steady.ctx, async (tx) => {
    await holdCreatesOf(tx, person);
    const writing = client.post("/collections", { name: TEXT });
    await until(async () => (await steady.ctx.db.execute(waiting)).rowCount);
    database.set("down");
    return writing;
  });
  const guest = createClient(frail.origin);
  const later = [await guest.get("/health"), await guest.get("/geocode", { q: TEXT })];
  for (const answer of [cutOff, ...later]) {
    assert.deepEqual(outcomeOf(answer), [503, "database_unavailable"]);
  }
  assert.equal(await reader.closed, 1013);

  database.set("up");
  assert.deepEqual(await itemsAt(client, "/collections"), []);
  const back = await until(() => joinRoom(frail, person, room).catch(() => null));
  await say(person, room, "Back again");
  assert.equal((await nextMessage(back)).text, "Back again");
  assertLogIsDiscreet();
});

test("a database connection that falls silent is given up, and not used again", async (t) => {
  const relay = await startDatabaseRelay(steady.env.DATABASE_URL);
  const db = openDatabase(relay.url, { statementTimeoutMs: 200 });
  t.after(() => Promise.all([closeDatabase(db), relay.stop()]));
  (await db.$client.connect()).release();

  relay.set("silent");
  await assert.rejects(inTransaction({ db }, assert.fail), isDatabaseOutage);
  assert.equal(db.$client.totalCount, 0);
});

test("errors that quote an address, a position or a user's text are logged without it", async (t) => {
  const faults = [
    () => app.ctx.db.execute(sql`select ${`${TEXT}\n    at the shower`}::uuid`),
    () => JSON.parse(TEXT),
    () => assert.fail(`<${person.email}> is unknown at ${POSITION.lat},${POSITION.lon}`),
  ];
  const translate = t.mock.method(app.ctx.translator, "translate");
  for (const fault of faults) {
    translate.mock.mockImplementation(fault);
    const linesBefore = logLines.length;
    const answer = await client.post("/translate", { text: TEXT, target: "fr" });
    assert.deepEqual(outcomeOf(answer), [500, "internal"]);
    assert.match(logLines.slice(linesBefore).join(""), /"route":"\/api\/v1\/translate"/);
  }
  const astray = new WebSocket(`${frail.origin}/api/v1/geocode?q=${TEXT}`);
  await once(astray, "close");
  assertLogIsDiscreet();
});
