import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { after, test } from "node:test";
import { execa } from "execa";
import pg from "pg";
import sharp from "sharp";

import { dropDatabase, ensureDatabase } from "../../../dev/database/localServer.js";
import { scratchName } from "../../../dev/database/scratchDatabase.js";
import { migrateDatabase } from "../../app/db/migrate.js";
import { withDatabase } from "../../app/db/pool.js";
import { looseFiles } from "../../app/models/posts.js";
import { sweepLooseFiles } from "../../app/services/photos/files.js";
import { addSite } from "../support/campsites.js";
import { joinRoom, newRoom } from "../support/chat.js";
import { beginPost, createClient } from "../support/client.js";
import {
  A_REVIEW,
  addPeople,
  addPhoto,
  itemsAt,
  ok,
  photoForm,
  plainImage,
} from "../support/community.js";
import { startInstance } from "../support/instance.js";
import { startServer } from "../support/server.js";

const server = await startServer();
after(server.stop);

async function startFor(t, env, options) {
  const instance = await startInstance({ ...server.env, ...env }, undefined, options);
  t.after(() => instance.kill("SIGKILL") && instance.exited);
  return { ...instance, as: (person) => createClient(instance.origin, person.token) };
}

const photoFilesIn = async (folder) =>
  (await readdir(folder, { recursive: true })).filter((name) => name.endsWith(".jpg"));

/** On a small disk that only it sees or, where mounting is not allowed, under a file-size limit. */
async function startWithLittleRoom(t) {
  const mount = 'mount -t tmpfs -o size=128k tmpfs "$DATA_DIR"';
  const [unshare, ...shell] = ["unshare", "--map-root-user", "--mount", "sh", "-c"];
  const { failed } = await execa(unshare, [...shell, mount], { env: server.env, reject: false });
  const launcher = failed
    ? ["sh", "-c", 'ulimit -f 128 && exec "$0" "$@"']
    : [unshare, ...shell, `${mount} && exec "$0" "$@"`];
  const PGUSER = new pg.Client(server.env.DATABASE_URL).user;
  const instance = await startFor(t, { PGUSER }, { launcher });
  const root = failed ? "" : `/proc/${instance.pid}/root`;
  return { ...instance, dataDir: `${root}${server.env.DATA_DIR}` };
}

test("a full disk refuses the upload, leaves nothing behind, and harms nothing else", async (t) => {
  const [instance, site] = await Promise.all([startWithLittleRoom(t), addSite(server)]);
  const elsewhere = await server.addPerson();
  const person = instance.as(elsewhere);
  const filesBefore = await photoFilesIn(instance.dataDir);
  const raw = { width: 800, height: 800, channels: 3 };
  const images = [plainImage(), sharp(randomBytes(800 * 800 * 3), { raw })];
  const files = await Promise.all(images.map((image) => image.jpeg().toBuffer()));

  const { status, body } = await person.post("/photos", photoForm({ campsiteId: site.id }, files));
  assert.deepEqual([status, body.error.code], [503, "storage_full"]);
  assert.deepEqual(await photoFilesIn(instance.dataDir), filesBefore);
  assert.deepEqual(await itemsAt(person, "/me/photos"), []);
  assert.equal(await server.ctx.db.$count(looseFiles), 0);

  await ok(person.delete(`/photos/${(await addPhoto(person, site)).id}`));

  const sentTwice = photoForm({ id: randomUUID(), campsiteId: site.id }, files.slice(1));
  const stored = await ok(elsewhere.post("/photos", sentTwice));
  assert.deepEqual(await ok(person.post("/photos", sentTwice)), stored, "a resend needs no room");
  await ok(elsewhere.delete(`/photos/${stored.items[0].id}`));
});

test("a server killed amid writes loses none that it confirmed, and doubles none", async (t) => {
  const [instance, people, site] = await Promise.all([
    startFor(t),
    addPeople(server, 12),
    addSite(server),
  ]);
  const image = await plainImage().jpeg().toBuffer();
  const [reviews, photos] = [`/campsites/${site.id}/reviews`, `/campsites/${site.id}/photos`];
  const writes = people.flatMap((person) => [
    {
      person,
      path: "/photos",
      body: photoForm({ id: randomUUID(), campsiteId: site.id }, [image]),
    },
    { person, path: reviews, body: { id: randomUUID(), ...A_REVIEW } },
  ]);
  const storedIds = async () =>
    [...(await itemsAt(server.guest, reviews)), ...(await itemsAt(server.guest, photos))].map(
      ({ id }) => id,
    );

  const confirmed = [];
  await Promise.allSettled(
    writes.map(async ({ person, path, body }) => {
      const made = await ok(instance.as(person).post(path, body));
      if (confirmed.push(made.id ?? made.items[0].id) === 8) instance.kill("SIGKILL");
    }),
  );
  assert.ok(confirmed.length >= 8);
  await instance.exited;
  const survivors = await storedIds();
  assert.deepEqual(
    confirmed.filter((id) => !survivors.includes(id)),
    [],
  );

  for (const { person, path, body } of writes) await ok(person.post(path, body));
  assert.equal((await storedIds()).length, writes.length);
  assert.equal((await ok(server.guest.get(`/campsites/${site.id}`))).ratingCount, people.length);

  await server.ctx.db.update(looseFiles).set({ createdAt: new Date(0) });
  await sweepLooseFiles(server.ctx);
  assert.equal((await photoFilesIn(server.env.DATA_DIR)).length, 2 * people.length);
});

test("SIGTERM closes sockets, finishes the requests under way, and then exits", async (t) => {
  const [instance, person] = await Promise.all([startFor(t), server.addPerson()]);
  const reader = await joinRoom(instance, person, newRoom());
  const body = JSON.stringify({ name: "Just in time" });
  const slow = await beginPost(instance, person, "/collections", { bytes: body.length });

  instance.kill("SIGTERM");
  assert.equal(await reader.closed, 1001);
  slow.request.end(body);
  assert.equal(await slow.status, 201);
  assert.deepEqual(await instance.exited, [0, null]);
});

test("instances that migrate at the same time apply each migration once", async (t) => {
  const name = scratchName();
  const url = await ensureDatabase(name);
  t.after(() => dropDatabase(name));
  await Promise.all([url, url, url].map(migrateDatabase));
  const { rows } = await withDatabase(url, (db) =>
    db.execute("select distinct count(*)::int from drizzle.__drizzle_migrations group by hash"),
  );
  assert.deepEqual(rows, [{ count: 1 }]);
});
