import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { after, test } from "node:test";
import { HEARTBEAT_MS } from "@campfern/common/chat";
import fc from "fast-check";
import WebSocket from "ws";

import { MAX_FRAMES_PER_BEAT } from "../../app/api/chat/line.js";
import { MAX_FRAME_BYTES } from "../../app/api/sockets.js";
import { announce } from "../../app/db/announcements.js";
import { inTransaction } from "../../app/db/transaction.js";
import { openSession } from "../../app/services/accounts/sessions.js";
import { MAX_SOCKETS_PER_USER } from "../../app/services/chat/hub.js";
import { saveMessage } from "../../app/services/chat/posting.js";
import { MAX_REVISED } from "../../app/services/chat/revisions.js";
import {
  connect,
  fillRoom,
  joinRoom,
  newRoom,
  nextMessage,
  readRoom,
  say,
  socketAddress,
  until,
} from "../support/chat.js";
import { createClient } from "../support/client.js";
import { addPeople, decide, ok, reportThrice } from "../support/community.js";
import { startServer } from "../support/server.js";

const server = await startServer();
const { ctx } = server;
const moderator = await server.addPerson({ role: "moderator" });
after(server.stop);

/** A new room, and `count` new people who each have a socket in it. */
async function gather(count) {
  const room = newRoom();
  const withSocket = async (person) => ({ ...person, ...(await joinRoom(server, person, room)) });
  return [room, ...(await Promise.all((await addPeople(server, count)).map(withSocket)))];
}

test("a handshake needs a token, as a header or as a subprotocol that is never echoed", async () => {
  const { token } = await server.addPerson();
  await assert.rejects(connect(server, { token: "unknown" }), /401/);
  await assert.rejects(once(new WebSocket(socketAddress(server), [token]), "open"), /401/);
  for (const protocols of [`bearer ${token}`, `${token} bearer`]) {
    const socket = new WebSocket(socketAddress(server), protocols.split(" "));
    await once(socket, "open");
    assert.equal(socket.protocol, "bearer");
  }
});

test("a message reaches its room once, its sender again on a resend, and nobody who left", async () => {
  const [room, sender, reader, mover, leaver] = await gather(4);
  mover.send({ type: "join", country: newRoom() });
  leaver.send({ type: "leave" });
  leaver.send({ type: "message", text: "Into the void" });
  await mover.next("joined");
  assert.equal((await leaver.next("error")).code, "not_joined");

  const frame = { type: "message", id: randomUUID(), text: "Hello" };
  sender.send(frame);
  sender.send(frame);
  const heard = await nextMessage(reader);
  assert.deepEqual([await nextMessage(sender), await nextMessage(sender)], [heard, heard]);

  leaver.send({ type: "join", country: room });
  await leaver.next("joined");
  mover.send({ type: "join", country: room });
  mover.send({ type: "message", text: "Straight after a join" });
  for (const one of [reader, mover, leaver]) {
    assert.equal((await nextMessage(one)).text, "Straight after a join");
  }
});

test("a message that is rolled back is neither stored nor counted in its room", async () => {
  const [room, writer] = await gather(1);
  const undone = inTransaction(ctx, async (tx) => {
    await saveMessage(tx, writer, room, { text: "Undone" });
    throw new Error("Rolled back");
  });
  await assert.rejects(undone, /Rolled back/);

  await say(writer, room, "Kept");
  assert.equal((await nextMessage(writer)).text, "Kept");
  const { items, revision } = await readRoom(writer, room);
  assert.deepEqual([items.length, revision], [1, 1]);
});

test("the sixth message is refused with its id and the time to wait", async () => {
  const [, writer] = await gather(1);
  const ids = Array.from({ length: 6 }, () => randomUUID());
  for (const id of ids) writer.send({ type: "message", id, text: "Hello" });
  const { code, id, retryAfterMs } = await writer.next("error");
  assert.deepEqual([code, id], ["rate_limited", ids[5]]);
  assert.ok(retryAfterMs > 0 && retryAfterMs <= 30_000);
});

test("delivery takes one query, however many read", async (t) => {
  const [room, writer] = await gather(1);
  const { id } = await say(writer, room, "Hello");
  await nextMessage(writer);
  const readers = await Promise.all(
    (await addPeople(server, 30)).map((person) => joinRoom(server, person, room)),
  );
  const query = t.mock.method(ctx.db.$client, "query");
  await announce(ctx, { type: "posted", country: room, id });
  await Promise.all(readers.map(nextMessage));
  const aboutChat = ({ arguments: [{ text }] }) => /"(messages|blocks)"/.test(text);
  assert.equal(query.mock.calls.filter(aboutChat).length, 1);
});

test("a block and an unblock take effect on an open socket, in quotes too", async () => {
  const [room, blocker, pest, third] = await gather(3);
  await ok(blocker.put(`/me/blocks/${pest.id}`));
  const lateComer = await joinRoom(server, blocker, room);
  const jeer = await say(pest, room, "Jeer");
  await say(third, room, "Reply", { replyToId: jeer.id });

  assert.equal((await blocker.next("blocked")).userId, pest.id);
  for (const one of [blocker, lateComer]) {
    const { text, replyTo } = await nextMessage(one);
    assert.deepEqual([text, replyTo], ["Reply", null]);
  }
  await nextMessage(third);
  assert.equal((await nextMessage(third)).replyTo.text, "Jeer");

  await ok(blocker.delete(`/me/blocks/${pest.id}`));
  await say(pest, room, "Sorry");
  await blocker.next("stale");
  assert.equal((await nextMessage(blocker)).text, "Sorry");
});

test("a hidden message leaves open rooms, stays for its author, and comes back", async () => {
  const [room, author, reader] = await gather(2);
  const message = await say(author, room, "Disputed");
  const { report } = await reportThrice(server, "message", message);
  assert.deepEqual(await reader.next("hidden"), { type: "hidden", id: message.id, revision: 2 });
  assert.equal((await author.next("updated")).message.hiddenAs, "under_review");

  await ok(decide(moderator, "reports", report, "reject"));
  for (const one of [author, reader])
    assert.deepEqual((await one.next("updated")).message, message);
});

test("a suspended user goes on reading, and cannot write", async () => {
  const [room, suspended, other] = await gather(2);
  await ok(moderator.put(`/suspensions/${suspended.id}`));
  suspended.send({ type: "message", text: "Let me speak" });
  assert.equal((await suspended.next("error")).fields.reason, "rules.suspended");
  await say(other, room, "Still readable");
  assert.equal((await nextMessage(suspended)).text, "Still readable");
});

test("signing out closes that device's socket, and deleting the account closes all", async () => {
  const [room, leaver, reader] = await gather(2);
  const tablet = createClient(server.origin, await openSession(ctx, leaver.id));
  const onTablet = await joinRoom(server, tablet, room);
  await ok(leaver.post("/auth/sign-out"));
  assert.equal(await leaver.closed, 4401);
  const { id } = await say(tablet, room, "Farewell");
  await nextMessage(onTablet);

  await ok(tablet.delete("/me"));
  assert.equal(await onTablet.closed, 4401);
  assert.equal((await reader.next("hidden")).id, id);
});

test("a room that loses very many messages is told to load again", async () => {
  const [room, leaver, reader] = await gather(2);
  await fillRoom(server, room, [leaver], MAX_REVISED * 3);
  await ok(leaver.delete("/me"));
  await reader.next("stale");
});

test("no frame, however malformed, harms the socket or the server", async () => {
  const [room, person] = await gather(1);
  const anyValue = fc.oneof(fc.jsonValue(), fc.uuid(), fc.string({ unit: "binary" }));
  const nearMiss = fc.record(
    {
      type: fc.constantFrom("join", "message", "message", "constructor", "__proto__"),
      country: anyValue,
      id: anyValue,
      text: anyValue,
      replyToId: anyValue,
      mentions: fc.oneof(anyValue, fc.array(anyValue, { maxLength: 3 })),
    },
    { requiredKeys: ["type"] },
  );
  const anyFrame = fc.oneof(fc.string(), fc.json(), fc.uint8Array(), {
    arbitrary: nearMiss.map((frame) => JSON.stringify(frame)),
    weight: 4,
  });
  const property = fc.asyncProperty(fc.array(anyFrame, { minLength: 20 }), async (frames) => {
    const client = await joinRoom(server, person, room);
    for (const frame of frames) client.socket.send(frame);
    const last = { type: "message", id: randomUUID() };
    client.send(last);
    for (let error; error?.id !== last.id;) {
      error = await client.next("error");
      assert.match(error.code, /^(invalid|rate_limited)$/);
    }
    client.socket.close();
  });
  await fc.assert(property, { seed: 5, numRuns: 40 });
});

test("a socket is closed for too large a frame, and for too many", async () => {
  const [, wordy, hasty] = await gather(2);
  wordy.socket.send(`{"type":"message","text":"${"\\ud83c\\udfd5".repeat(1000)}"}`);
  await nextMessage(wordy);
  wordy.socket.send("x".repeat(MAX_FRAME_BYTES + 1));
  for (let sent = 0; sent <= 2 * MAX_FRAMES_PER_BEAT; sent += 1) hasty.send({ type: "leave" });
  assert.deepEqual([await wordy.closed, await hasty.closed], [1009, 1008]);
});

test("too many sockets close their user's oldest, and no other", async () => {
  const [room, bystander, person] = await gather(2);
  const secondOldest = await joinRoom(server, person, room);
  const kept = [bystander];
  for (let opened = 0; opened < MAX_SOCKETS_PER_USER; opened += 1) {
    kept.push(await joinRoom(server, person, room));
  }
  assert.deepEqual([await person.closed, await secondOldest.closed], [1008, 1008]);

  await say(bystander, room, "Still there?");
  for (const one of kept) assert.equal((await nextMessage(one)).text, "Still there?");
});

test("heartbeats can be seen, and a socket that does not answer is dropped", async (t) => {
  const [person, room] = [await server.addPerson(), newRoom()];
  const intervals = t.mock.method(globalThis, "setInterval");
  const alive = await joinRoom(server, person, room);
  const dead = await joinRoom(server, person, room, { autoPong: false });
  function tick() {
    for (const {
      arguments: [beat, ms],
    } of intervals.mock.calls)
      if (ms === HEARTBEAT_MS) beat();
  }

  tick();
  await alive.next("heartbeat");
  // Its answer to the ping has arrived once a later frame has been answered.
  alive.send({ type: "join", country: room });
  await alive.next("joined");
  tick();
  await alive.next("heartbeat");
  assert.equal(await dead.closed, 1006);
});

test("a reader who falls behind is dropped, and the others read on", async () => {
  const [room, quick] = await gather(1);
  const accepted = once(server.app.websocketServer, "connection");
  const slow = await joinRoom(server, quick, room);
  const [serverSide] = await accepted;
  const { id } = await say(quick, room, "🏕".repeat(1000));
  const longest = await say(quick, room, "🏕".repeat(1000), { replyToId: id });

  slow.socket.pause();
  const ids = Array(10).fill(longest.id);
  while (serverSide.readyState === WebSocket.OPEN) {
    await announce(ctx, { type: "revised", country: room, ids });
    for (let heard = 0; heard < ids.length; heard += 1) await quick.next("updated");
  }
  slow.socket.resume();
  assert.equal(await slow.closed, 1006);
  assert.equal(quick.socket.readyState, WebSocket.OPEN);
});

test("losing the LISTEN connection closes sockets, and chat recovers by itself", async () => {
  const [room, reader] = await gather(1);
  await ctx.db.execute(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'campfern listener'`);
  assert.equal(await reader.closed, 1013);

  const back = await until(() => joinRoom(server, reader, room).catch(() => null));
  await say(reader, room, "Back again");
  assert.equal((await nextMessage(back)).text, "Back again");
});
