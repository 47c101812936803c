import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import { after, test } from "node:test";
import { MAX_ROUTE_BYTES } from "@campfern/common/route";
import { eq, sql } from "drizzle-orm";

import { BYTES_UNDER_WAY } from "../../app/api/bodies.js";
import { COSTLY_CALLS } from "../../app/api/networks.js";
import { MAX_UPLOAD_BYTES } from "../../app/api/upload.js";
import { API_PREFIX } from "../../app/core/apiPrefix.js";
import { ago, DAY } from "../../app/core/time.js";
import forgetExpired from "../../app/jobs/forgetExpired.js";
import { sessions, signInCodes } from "../../app/models/accounts.js";
import { allowances } from "../../app/models/allowances.js";
import { notifications } from "../../app/models/inbox.js";
import { looseFiles } from "../../app/models/posts.js";
import { buildServer } from "../../app/server.js";
import { ENTRIES_PER_DELETE } from "../../app/services/inbox/expiry.js";
import { cacheFolder } from "../../app/services/tiles/tileFiles.js";
import { until } from "../support/chat.js";
import { beginPost } from "../support/client.js";
import { addEvidence, addPeople, itemsAt, ok } from "../support/community.js";
import { startServer } from "../support/server.js";

// Using up the real limit would take seconds.
COSTLY_CALLS.max = 50;
const server = await startServer();
after(server.stop);

const AN_UPLOAD = { bytes: MAX_UPLOAD_BYTES, type: "multipart/form-data; boundary=x" };

/** Each caller announces a body and sends none. Resolves once the first has been refused. */
async function stall(t, callers, path, body) {
  const posts = await Promise.all(callers.map((caller) => beginPost(server, caller, path, body)));
  const hangUp = () => posts.forEach(({ request }) => request.destroy());
  t.after(hangUp);
  return { hangUp, refusal: await Promise.race(posts.map(({ status }) => status)) };
}

const oneTooMany = (room, bytes) => Math.floor(room / bytes) + 1;

test("an instance holds only so many uploads, and a lost one gives its room back", async (t) => {
  const people = await addPeople(server, oneTooMany(BYTES_UNDER_WAY.users.all, MAX_UPLOAD_BYTES));
  const { refusal, hangUp } = await stall(t, people, "/photos", AN_UPLOAD);
  assert.equal(refusal, 503);
  await assert.rejects(addEvidence(people[0]), /busy/);
  hangUp();
  await until(() => addEvidence(people[0]).catch(() => null));
});

test("neither one user nor the guests can take everyone's room", async (t) => {
  const [greedy, other] = await addPeople(server, 2);
  const uploads = Array(oneTooMany(BYTES_UNDER_WAY.users.each, MAX_UPLOAD_BYTES)).fill(greedy);
  assert.equal((await stall(t, uploads, "/photos", AN_UPLOAD)).refusal, 429);
  const guests = Array(oneTooMany(BYTES_UNDER_WAY.guests.each, MAX_ROUTE_BYTES)).fill(server.guest);
  assert.equal(
    (await stall(t, guests, "/campsites/along", { bytes: MAX_ROUTE_BYTES })).refusal,
    429,
  );
  await addEvidence(other);
});

test("a network's routes and searches along them share a limit, which spares all else", async () => {
  const post = (path, remoteAddress) =>
    server.app.inject({ method: "POST", url: `${API_PREFIX}${path}`, remoteAddress });
  for (let call = 0; call < COSTLY_CALLS.max; call += 1) {
    assert.equal((await post("/routes", "2001:db8::1")).statusCode, 400);
  }
  for (const path of ["/routes", "/campsites/along", "/campsites/along/map"]) {
    const refused = await post(path, "2001:db8::2");
    assert.equal(refused.json().error.code, "rate_limited");
    assert.ok(refused.headers["retry-after"] > 0);
  }
  assert.equal((await post("/routes", "2001:db8:1::1")).statusCode, 400);
  assert.equal((await post("/auth/code", "2001:db8::1")).statusCode, 400);
});

test("expired codes, tokens and rate counts are deleted, and live ones are kept", async () => {
  const { db } = server.ctx;
  const [away, active] = await addPeople(server, 2);
  const [longAgo, ofAway] = [new Date(0), eq(sessions.userId, away.id)];
  await ok(server.guest.post("/auth/code", { email: away.email }));
  await db.update(signInCodes).set({ expiresAt: longAgo });
  await db.update(allowances).set({ refilledAt: longAgo });
  await db.update(sessions).set({ lastUsedAt: longAgo }).where(ofAway);
  await ok(server.guest.post("/auth/code", { email: active.email }));

  await forgetExpired.run(server.ctx);
  assert.equal(await db.$count(signInCodes), 1);
  assert.equal(await db.$count(allowances, eq(allowances.refilledAt, longAgo)), 0);
  assert.equal(await db.$count(sessions, ofAway), 0);
  await ok(active.get("/me"));
});

test("inbox entries go 90 days after they were read, however many, and unread ones stay", async () => {
  const { db } = server.ctx;
  const reader = await server.addPerson();
  await db.insert(notifications).values([
    { userId: reader.id, type: "unread", createdAt: ago(400 * DAY) },
    { userId: reader.id, type: "read lately", createdAt: ago(401 * DAY), readAt: ago(89 * DAY) },
  ]);
  await db.execute(sql`
    insert into ${notifications} (user_id, type, read_at)
    select ${reader.id}, 'read long ago', ${ago(91 * DAY)}
    from generate_series(0, ${ENTRIES_PER_DELETE})`);

  await forgetExpired.run(server.ctx);
  const types = (await itemsAt(reader, "/me/notifications")).map(({ type }) => type);
  assert.deepEqual(types, ["unread", "read lately"]);
});

test("a server clears away old codes, loose uploads and surplus tiles by itself", async (t) => {
  const { db, settings } = server.ctx;
  const [longAgo, tile] = [new Date(0), `${cacheFolder(settings)}/surplus.png`];
  await ok(server.guest.post("/auth/code", { email: "late@example.org" }));
  await db.update(signInCodes).set({ expiresAt: longAgo });
  await db.insert(looseFiles).values({ storageKey: randomUUID(), createdAt: longAgo });
  await mkdir(cacheFolder(settings), { recursive: true });
  await writeFile(tile, Buffer.alloc(2_000_000));

  const restarted = await buildServer({ settings: { ...settings, tileCacheMb: 1 } });
  t.after(() => restarted.close());
  await restarted.ready();
  await until(async () => (await db.$count(signInCodes)) + (await db.$count(looseFiles)) === 0);
  await until(() => !existsSync(tile));
});
