import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { after, test } from "node:test";

import { joinRoom, newRoom, nextMessage, readRoom, say } from "../support/chat.js";
import { createClient } from "../support/client.js";
import { addPeople, ok } from "../support/community.js";
import { startInstance } from "../support/instance.js";
import { startServer } from "../support/server.js";

const server = await startServer();
const [first, second] = await Promise.all([startInstance(server.env), startInstance(server.env)]);
after(async () => {
  for (const instance of [first, second]) instance.kill("SIGKILL");
  await Promise.all([first.exited, second.exited]);
  await server.stop();
});

const at = (instance, person) => createClient(instance.origin, person.token);
const idsOf = (messages) => messages.map(({ id }) => id);

test("a message, a block and a sign-out on one instance reach a socket on the other", async () => {
  const [[writer, pest, reader], room] = [await addPeople(server, 3), newRoom()];
  const reading = await joinRoom(second, reader, room);
  await ok(at(first, reader).put(`/me/blocks/${pest.id}`));
  await say(at(first, pest), room, "Jeer");
  (await joinRoom(first, writer, room)).send({ type: "message", text: "Across" });
  assert.equal((await nextMessage(reading)).text, "Across");

  await ok(at(first, reader).post("/auth/sign-out"));
  assert.equal(await reading.closed, 4401);
});

test("the instances share one rate limit", async () => {
  const writer = await server.addPerson();
  const sockets = await Promise.all(
    Array.from({ length: 12 }, (_, n) => joinRoom(n % 2 ? first : second, writer, newRoom())),
  );
  const outcomes = sockets.map(async ({ socket, send }) => {
    send({ type: "message", text: "All at once" });
    for (;;) {
      const { type, code } = JSON.parse((await once(socket, "message"))[0]);
      if (type !== "heartbeat") return code ?? "posted";
    }
  });
  const expected = [...Array(5).fill("posted"), ...Array(7).fill("rate_limited")];
  assert.deepEqual((await Promise.all(outcomes)).sort(), expected);
});

test("when an instance is killed in mid-flow, a catch-up loses and doubles nothing", async () => {
  const [[reader, ...writers], room] = [await addPeople(server, 17), newRoom()];
  const doomed = await joinRoom(first, reader, room);
  const witness = await joinRoom(second, reader, room);

  const written = [];
  const writing = writers.map(async (writer, index) => {
    for (let turn = 0; turn < 5; turn += 1) {
      const id = randomUUID();
      const sendTo = (instance) => say(at(instance, writer), room, "Hello", { id });
      await sendTo(index % 2 ? first : second).catch(() => sendTo(second));
      written.push(id);
    }
  });
  const seen = [];
  while (seen.length < 10) seen.push(await nextMessage(doomed));
  first.kill("SIGKILL");
  await doomed.closed;
  seen.push(...doomed.frames.flatMap(({ message }) => message ?? []));

  async function catchUp() {
    const page = await readRoom(at(second, reader), room, { after: seen.at(-1).id, limit: 3 });
    seen.push(...page.items);
    if (page.items.length > 0) await catchUp();
  }
  await Promise.all([catchUp(), ...writing]);
  await catchUp();

  assert.deepEqual(idsOf(seen).sort(), written.sort());
  for (const { id } of seen) assert.equal((await nextMessage(witness)).id, id);
});

test("a shutdown closes sockets cleanly, and does not wait for one that has gone deaf", async () => {
  const [person, room] = [await server.addPerson(), newRoom()];
  const [polite, deaf] = [
    await joinRoom(second, person, room),
    await joinRoom(second, person, room),
  ];
  deaf.socket.pause();
  second.kill("SIGTERM");
  assert.equal(await polite.closed, 1001);
  assert.deepEqual(await second.exited, [0, null]);
  deaf.socket.terminate();
});
