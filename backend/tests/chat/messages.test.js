import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { and, eq } from "drizzle-orm";

import { ago, DAY } from "../../app/core/time.js";
import { updateRow } from "../../app/db/rows.js";
import { inTransaction } from "../../app/db/transaction.js";
import { messages } from "../../app/models/chat.js";
import { saveMessage } from "../../app/services/chat/posting.js";
import { MAX_REVISED } from "../../app/services/chat/revisions.js";
import { setEntitlement } from "../../app/services/plus/entitlements.js";
import { isVisibleTo, visibleTo } from "../../app/services/posts/visibility.js";
import { fillRoom, letTimePass, newRoom, readRoom, say } from "../support/chat.js";
import { addPeople, decide, itemsAt, ok, reportThrice } from "../support/community.js";
import { untilWaiting } from "../support/locks.js";
import { startServer } from "../support/server.js";

const server = await startServer();
const { ctx } = server;
after(server.stop);

const texts = ({ items }) => items.map(({ text }) => text);
const numbers = ({ items }) => items.map(({ position }) => position);

test("a message is tidied, kept as text, and held to its limits", async () => {
  const [writer, room] = [await server.addPerson(), newRoom()];
  const posted = await say(writer, room.toLowerCase(), " <b>Où est\0 l’eau potable ?</b>\r\n");
  assert.equal(posted.text, "<b>Où est l’eau potable ?</b>");
  assert.deepEqual([posted.country, posted.language, posted.status], [room, "fr", "visible"]);
  assert.deepEqual(posted.author, { id: writer.id, displayName: writer.displayName });
  await say(writer, room, "🏕".repeat(1000));

  const elsewhere = await say(writer, newRoom(), "Another room");
  const refusals = [
    [{ text: " \u200b " }, "text"],
    [{ text: "a".repeat(1001) }, "text"],
    [{ text: "Hello", replyToId: elsewhere.id }, "replyToId"],
    [{ text: "Hello", mentions: Array.from({ length: 11 }, () => randomUUID()) }, "mentions"],
  ];
  for (const [message, field] of refusals) {
    const { status, body } = await writer.post(`/chat/${room}`, message);
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]]);
  }
  assert.equal((await writer.get("/chat/ZZ")).status, 400);
  assert.equal((await writer.get(`/chat/${room}`, { after: elsewhere.id })).status, 404);
});

test("five messages pass in any 30 seconds, in whatever room, and a resend is not one", async () => {
  const [writer, rooms] = [await server.addPerson(), [newRoom(), newRoom()]];
  const first = await say(writer, rooms[0], "First", { id: randomUUID() });
  await letTimePass(server, writer, 10);
  const burst = await Promise.all(
    Array.from({ length: 9 }, (_, n) => writer.post(`/chat/${rooms[n % 2]}`, { text: "More" })),
  );
  const refused = burst.filter(({ status }) => status === 429);
  assert.equal(refused.length, 5);
  assert.ok(refused.every(({ headers }) => headers.get("retry-after") <= 20));
  assert.equal((await say(writer, rooms[0], "Changed", { id: first.id })).text, "First");

  await updateRow(ctx, messages, first.id, { createdAt: ago(30_000) });
  await say(writer, rooms[0], "The first has left the window");
  assert.equal((await writer.post(`/chat/${rooms[0]}`, { text: "No other has" })).status, 429);
});

test("history pages in both directions, oldest first", async () => {
  const [reader, room] = [await server.addPerson(), newRoom()];
  const all = await fillRoom(server, room, [reader], 9);
  const read = (query) => readRoom(reader, room, { limit: 4, ...query });

  const newest = await read();
  assert.deepEqual(numbers(newest), [6, 7, 8, 9]);
  assert.deepEqual(numbers(await read({ cursor: newest.nextCursor })), [2, 3, 4, 5]);
  const oldest = await read({ before: all[2].id });
  assert.deepEqual([numbers(oldest), oldest.nextCursor], [[1, 2], null]);
  const missed = await read({ after: all[1].id });
  assert.deepEqual(numbers(missed), [3, 4, 5, 6]);
  assert.deepEqual(numbers(await read({ cursor: missed.nextCursor })), [7, 8, 9]);
  assert.deepEqual(numbers(await read({ around: all[4].id })), [4, 5, 6, 7]);
  assert.deepEqual(numbers(await read({ around: all[4].id, limit: 1 })), [5]);
});

test("a slow commit cannot fall behind a message that a reader has already seen", async () => {
  const [[slow, quick], room] = [await addPeople(server, 2), newRoom()];
  const seen = await say(quick, room, "Seen");
  let overtaking;
  await inTransaction(ctx, async (tx) => {
    await saveMessage(tx, slow, room, { text: "Slow" });
    overtaking = say(quick, room, "Quick");
    await untilWaiting(server, 1);
    assert.deepEqual(texts(await readRoom(quick, room, { after: seen.id })), []);
  });
  await overtaking;
  assert.deepEqual(texts(await readRoom(quick, room, { after: seen.id })), ["Slow", "Quick"]);
});

test("a block hides messages and quotes one way, and mentions and suggestions both ways", async () => {
  const [[blocker, pest, third], room] = [await addPeople(server, 3), newRoom()];
  const opening = await say(blocker, room, "Opening");
  await ok(blocker.put(`/me/blocks/${pest.id}`));
  const everyone = [third.id, pest.id, blocker.id, randomUUID()];

  const jeer = await say(pest, room, "Jeer", { mentions: everyone, replyToId: opening.id });
  const retort = await say(blocker, room, "Retort", { mentions: everyone });
  const reply = await say(third, room, "Reply", { replyToId: jeer.id });

  assert.deepEqual([jeer.mentions, retort.mentions], [[third.id], [third.id]]);
  assert.deepEqual(await itemsAt(blocker, "/me/notifications"), []);
  assert.equal(reply.replyTo.text, "Jeer");
  const caughtUp = await readRoom(blocker, room, { after: opening.id });
  assert.deepEqual([texts(caughtUp), caughtUp.blockedIds], [["Retort", "Reply"], [pest.id]]);
  assert.doesNotMatch(JSON.stringify(await readRoom(blocker, room)), /Jeer/);
  assert.equal((await readRoom(pest, room)).items.length, 4);
  for (const person of [blocker, pest]) {
    assert.deepEqual(await itemsAt(person, `/chat/${room}/writers`), [reply.author]);
  }
});

test("@ finds a room's writers by any part of a name, in any script", async () => {
  const [reader, room] = [await server.addPerson(), newRoom()];
  const mentions = [];
  for (const name of ["Zoë Ann", "ليلى", "山田 太郎"]) {
    mentions.unshift((await say(await server.addPerson({ name }), room, "Hello")).userId);
  }
  await say(await server.addPerson({ name: "Zoe Elsewhere" }), newRoom(), "Hello");
  const found = async (q) =>
    (await ok(reader.get(`/chat/${room}/writers`, { q }))).items.map((one) => one.displayName);

  assert.deepEqual(await found(""), ["山田 太郎", "ليلى", "Zoë Ann"]);
  for (const q of ["zoe", "ZOË A", "ann"]) assert.deepEqual(await found(q), ["Zoë Ann"]);
  assert.deepEqual([await found("ليلي"), await found("太郎")], [["ليلى"], ["山田 太郎"]]);
  assert.deepEqual(await found("z%n"), []);
  const twice = { mentions: [...mentions, ...mentions] };
  assert.deepEqual((await say(reader, room, "All of you", twice)).mentions, mentions);
});

test("the visibility rule says the same in SQL and in memory", async () => {
  const [people, room] = [await addPeople(server, 3), newRoom()];
  await ok(people[0].put(`/me/blocks/${people[1].id}`));
  const rows = await Promise.all(
    (await fillRoom(server, room, people, 9)).map(({ id }, index) => {
      const hiddenAs = [null, "under_review", "removed"][Math.floor(index / 3)];
      return updateRow(ctx, messages, id, { hiddenAs });
    }),
  );
  for (const person of people) {
    const reader = {
      id: person.id,
      blockedIds: new Set((await readRoom(person, room)).blockedIds),
    };
    for (const row of rows) {
      const inSql = and(eq(messages.id, row.id), visibleTo(person, messages));
      assert.equal(isVisibleTo(reader, row), (await ctx.db.$count(messages, inSql)) === 1);
    }
  }
});

test("three reports hide a message, and a catch-up tells of that and of its return", async () => {
  const [[author, reader], room] = [await addPeople(server, 2), newRoom()];
  const moderator = await server.addPerson({ role: "moderator" });
  const spam = await say(author, room, "Spam");
  const last = await say(reader, room, "Quoting", { replyToId: spam.id });
  const catchUp = (person, query) => readRoom(person, room, { after: last.id, ...query });

  const { report } = await reportThrice(server, "message", spam);
  assert.doesNotMatch(JSON.stringify(await readRoom(reader, room)), /Spam/);
  const { revised, revision } = await catchUp(reader);
  assert.deepEqual(revised, [{ type: "hidden", id: spam.id }]);
  assert.deepEqual((await catchUp(reader, { revision })).revised, []);
  assert.equal((await catchUp(author)).revised[0].message.hiddenAs, "under_review");
  assert.equal((await itemsAt(moderator, "/moderation/reports"))[0].post.text, "Spam");

  await ok(decide(moderator, "reports", report, "reject"));
  const restored = await catchUp(reader, { revision });
  assert.deepEqual(restored.revised, [{ type: "updated", message: spam }]);
});

test("a deleted account's message still marks a place, and can still be replied to", async () => {
  const [[leaver, stayer], room] = [await addPeople(server, 2), newRoom()];
  const gone = await say(leaver, room, "Farewell");
  await say(stayer, room, "Bye", { replyToId: gone.id, mentions: [leaver.id] });
  await ok(leaver.delete("/me"));
  await say(stayer, room, "From an outbox", { replyToId: gone.id, mentions: [leaver.id] });

  const page = await readRoom(stayer, room, { after: gone.id });
  assert.deepEqual(texts(page), ["Bye", "From an outbox"]);
  assert.deepEqual(page.revised, [{ type: "hidden", id: gone.id }]);
  for (const { replyToId, replyTo, mentions } of page.items) {
    assert.deepEqual([replyToId, replyTo, mentions], [gone.id, null, []]);
  }
  assert.equal((await stayer.post(`/chat/${room}`, { id: gone.id, text: "Forged" })).status, 409);
});

test("a catch-up says when too much has changed to list", async () => {
  const [[leaver, stayer], room] = [await addPeople(server, 2), newRoom()];
  const all = await fillRoom(server, room, [leaver], MAX_REVISED + 1);
  await ok(leaver.delete("/me"));
  assert.equal((await readRoom(stayer, room, { after: all.at(-1).id })).revised, null);
});

test("a chat colour needs Plus, and shows only while Plus lasts", async () => {
  const [free, paid] = [await server.addPerson(), await server.addPerson({ plus: true })];
  const room = newRoom();
  assert.equal((await free.patch("/me", { chatColour: "plum" })).status, 402);
  assert.equal((await paid.patch("/me", { chatColour: "#ffffff" })).status, 400);
  assert.equal((await ok(paid.patch("/me", { chatColour: "plum" }))).chatColour, "plum");
  assert.equal((await say(free, room, "Plain", { colour: "plum" })).colour, null);
  assert.equal((await say(paid, room, "In colour")).colour, "plum");

  await setEntitlement(ctx, paid.id, { plan: "monthly", expiresAt: ago(DAY) });
  assert.equal((await say(paid, room, "Plain again")).colour, null);
  assert.equal((await ok(paid.patch("/me", { chatColour: null }))).chatColour, null);
});
