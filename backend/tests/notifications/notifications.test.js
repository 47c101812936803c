import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { createFakePushSender } from "../../../dev/pushSender.fake.js";
import { textsIn } from "../../app/core/texts.js";
import { openSession } from "../../app/services/accounts/sessions.js";
import { MAX_DEVICES } from "../../app/services/notifications/devices.js";
import { newRoom, say, until } from "../support/chat.js";
import { createClient } from "../support/client.js";
import { itemsAt, ok, reportThrice } from "../support/community.js";
import { aPhone, pushesTo, registerPhone } from "../support/push.js";
import { startServer } from "../support/server.js";

const pushSender = createFakePushSender();
const server = await startServer({ parts: { pushSender } });
after(server.stop);

const PREFS = "/me/notification-prefs";

/** The reader has a phone, and has asked something that the writer can answer. */
async function aConversation() {
  const [reader, writer] = [await server.addPerson(), await server.addPerson()];
  const phone = await registerPhone(reader);
  const room = newRoom();
  const question = await say(reader, room, "Is the pass open?");
  const reply = { replyToId: question.id };
  const mention = { mentions: [reader.id] };
  const ways = { reply, mention, both: { ...reply, ...mention } };
  const answer = (way = "reply", { by = writer, text = "Since Monday", id } = {}) =>
    say(by, room, text, { ...ways[way], id });
  return { reader, writer, phone, room, answer };
}

const typesIn = async (person) =>
  (await itemsAt(person, "/me/notifications")).map(({ type }) => type);

const pushTokenOf = async (person) => (await ok(person.get(PREFS))).pushToken;

test("both toggles start on, and each changes alone", async () => {
  const person = await server.addPerson();
  const prefs = (replies, mentions) => ({ userId: person.id, replies, mentions, pushToken: null });
  assert.deepEqual(await ok(person.get(PREFS)), prefs(true, true));
  assert.deepEqual(await ok(person.patch(PREFS, { replies: false })), prefs(false, true));
  assert.deepEqual(await ok(person.patch(PREFS, { mentions: false })), prefs(false, false));
  assert.deepEqual(await ok(person.patch(PREFS, {})), prefs(false, false));
  assert.equal((await person.patch(PREFS, { replies: "no" })).status, 400);
});

test("a reply is an inbox entry and a push that both lead to the message, however often it is sent", async () => {
  const { reader, writer, phone, room, answer } = await aConversation();
  await reader.patch("/me", { language: "de" });
  const id = randomUUID();
  await Promise.all([answer("reply", { id }), answer("reply", { id })]);

  const [entry, ...more] = await itemsAt(reader, "/me/notifications");
  assert.deepEqual(
    [entry.messageId, entry.post.country, entry.actor.id, more],
    [id, room, writer.id, []],
  );
  assert.deepEqual(pushesTo(server, phone), [
    {
      ...phone,
      channel: null,
      title: textsIn("de")("push.reply", { name: writer.displayName }),
      body: "Since Monday",
      thread: room,
      data: { readerId: reader.id, country: room, messageId: id },
    },
  ]);
});

test("a push names the channel that its Android phone gave last", async () => {
  const { reader, answer } = await aConversation();
  const phone = aPhone("android");
  for (const channel of ["chat-1", undefined]) {
    await registerPhone(reader, { ...phone, channel });
    await answer();
  }
  const channels = pushesTo(server, phone).map(({ channel }) => channel);
  assert.deepEqual(channels, ["chat-1", null]);
});

for (const [way, prefs, expected] of [
  ["mention", {}, ["mention"]],
  ["both", {}, ["reply"]],
  ["reply", { replies: false }, []],
  ["mention", { mentions: false }, []],
  ["both", { replies: false }, ["mention"]],
  ["both", { mentions: false }, ["reply"]],
  ["both", { replies: false, mentions: false }, []],
]) {
  test(`${way}, with ${JSON.stringify(prefs)}, notifies of [${expected}]`, async () => {
    const { reader, phone, answer } = await aConversation();
    await reader.patch(PREFS, prefs);
    await answer(way);
    assert.deepEqual(await typesIn(reader), expected);
    assert.equal(pushesTo(server, phone).length, expected.length);
  });
}

test("nobody is notified of their own message, nor across a block in either direction", async () => {
  const { reader, writer, phone, answer } = await aConversation();
  await answer("both", { by: reader });
  for (const [blocker, blocked] of [
    [reader, writer],
    [writer, reader],
  ]) {
    await ok(blocker.put(`/me/blocks/${blocked.id}`));
    await answer("both");
    await ok(blocker.delete(`/me/blocks/${blocked.id}`));
  }
  assert.deepEqual([await typesIn(reader), pushesTo(server, phone)], [[], []]);
});

test("a message that is hidden leaves the inbox and its count", async () => {
  const { reader, answer } = await aConversation();
  await reportThrice(server, "message", await answer());
  assert.deepEqual(await typesIn(reader), []);
  assert.deepEqual(await ok(reader.get("/me/notifications/unread")), { unread: 0 });
});

test("the longest message still fits a push, cut between characters", async () => {
  const { phone, answer } = await aConversation();
  await answer("reply", { text: "🌲".repeat(1000) });
  const [push] = pushesTo(server, phone);
  assert.match(push.body, /^(🌲)+…$/u);
  assert.ok(Buffer.byteLength(JSON.stringify(push)) < 2048);
});

test("a gateway that hangs or fails holds up no message, and only a dead token is dropped", async (t) => {
  const { reader, phone, answer } = await aConversation();
  const { mock } = t.mock.method(pushSender, "send", () => new Promise(() => {}));
  await answer();
  mock.mockImplementation(() => Promise.reject(new Error("The gateway is down")));
  await answer();
  assert.deepEqual(await typesIn(reader), ["reply", "reply"]);
  assert.equal(await pushTokenOf(reader), phone.token);

  mock.mockImplementation(async () => ({ isDead: true }));
  await answer();
  await until(async () => (await pushTokenOf(reader)) === null);
});

test("a token goes at sign-out, gives way to a newer one, and moves to the phone's next user", async () => {
  const { reader, phone, answer } = await aConversation();
  const renewed = await registerPhone(reader);
  await answer();
  assert.deepEqual([pushesTo(server, phone).length, pushesTo(server, renewed).length], [0, 1]);

  const nextUser = await server.addPerson();
  await registerPhone(nextUser, renewed);
  await answer();
  assert.deepEqual([await pushTokenOf(reader), await pushTokenOf(nextUser)], [null, renewed.token]);

  await registerPhone(reader, renewed);
  await ok(reader.post("/auth/sign-out"));
  await answer();
  assert.equal(pushesTo(server, renewed).length, 1);
});

test("a phone that signed out with no signal can withdraw its token later", async () => {
  const { phone, answer } = await aConversation();
  await ok(server.guest.post("/push-token/withdraw", phone));
  await answer();
  assert.deepEqual(pushesTo(server, phone), []);
});

test("each of a user's latest phones gets the push", async () => {
  const { reader, phone: oldest, answer } = await aConversation();
  const phones = Array.from({ length: MAX_DEVICES }, () => aPhone("android"));
  for (const phone of phones) {
    const token = await openSession(server.ctx, reader.id);
    await registerPhone(createClient(server.origin, token), phone);
  }
  await answer();
  assert.ok(phones.every((phone) => pushesTo(server, phone).length === 1));
  assert.deepEqual(pushesTo(server, oldest), []);
});

test("what cannot be a device's token is refused", async () => {
  const person = await server.addPerson();
  for (const device of [
    { platform: "ios", token: "not/a?token" },
    { platform: "android", token: "a\0b" },
    { platform: "android", token: "a".repeat(5000) },
    aPhone("web"),
    {},
  ]) {
    assert.equal((await person.put("/me/push-token", device)).status, 400);
  }
});
