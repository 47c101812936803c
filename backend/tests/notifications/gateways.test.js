import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, beforeEach, test } from "node:test";

import { OperatorError } from "../../app/core/errors.js";
import { readCommandSettings } from "../../app/core/settings.js";
import { createPushSender, MAX_UNDER_WAY } from "../../app/services/notifications/pushSender.js";
import { aPhone } from "../support/push.js";
import { ACCESS_TOKEN, startLocalGateways } from "./localGateways.js";

const { apns, fcm, oauth, env, connections, reset, stop } = await startLocalGateways();
beforeEach(reset);
after(stop);

const WORDS = { title: "Zoë replied to you", body: "À demain ⛺" };
const data = { country: "FR", messageId: "a-message" };
const pushTo = (platform) => ({ ...aPhone(platform), ...WORDS, thread: "FR", data });

function senderFor(t, changes, { timeLimitMs = 60_000 } = {}) {
  const settings = readCommandSettings({ DATABASE_URL: "postgres:///unused", ...env, ...changes });
  const sender = createPushSender(settings, {
    apns: { ...connections.apns, requestTimeout: timeLimitMs },
    fcm: { ...connections.fcm, timeout: timeLimitMs },
  });
  t.after(sender.close);
  return sender;
}

/** The gateway answers nothing until the test has ended. */
function stall(t, gateway) {
  const ended = new Promise((resolve) => t.after(() => resolve([200, {}])));
  gateway.answer = () => ended;
}

test("APNs is sent an alert that is signed with the operator's key", async (t) => {
  const push = pushTo("ios");
  assert.deepEqual(await senderFor(t).send(push), { isDead: false });

  const [{ url, headers, body, signer }] = apns.calls;
  assert.equal(url, `/3/device/${push.token}`);
  assert.deepEqual([signer.kid, signer.iss], [env.APNS_KEY_ID, env.APNS_TEAM_ID]);
  assert.equal(headers["apns-topic"], "app.campfern.mobile");
  assert.equal(headers["apns-push-type"], "alert");
  const aps = { alert: WORDS, sound: "default", "thread-id": "FR" };
  assert.deepEqual(body, { aps, body: data });
});

test("FCM is sent messages with one access token, which the service account earned", async (t) => {
  const sender = senderFor(t);
  const push = pushTo("android");
  assert.deepEqual(await sender.send(push), { isDead: false });
  await sender.send({ ...push, channel: "chat-1" });

  assert.deepEqual(
    oauth.calls.map(({ iss, scope }) => [iss, scope]),
    [["push@made-up.example", "https://www.googleapis.com/auth/firebase.messaging"]],
  );
  const [{ url, headers, body }] = fcm.calls;
  assert.equal(url, "/v1/projects/made-up/messages:send");
  assert.equal(headers.authorization, `Bearer ${ACCESS_TOKEN}`);
  assert.deepEqual(body.message, {
    token: push.token,
    notification: WORDS,
    data: { body: JSON.stringify(data) },
    android: { priority: "HIGH", ttl: "259200s", notification: { channel_id: "chat" } },
  });
  assert.deepEqual(fcm.calls[1].body.message.android.notification, { channel_id: "chat-1" });
});

test("a token is dead only when its gateway says just that", async (t) => {
  const sender = senderFor(t);
  const fcmError = (code, errorCode) => [
    code,
    { error: { code, message: errorCode, details: [{ errorCode }] } },
  ];
  apns.answer = () => [410, { reason: "Unregistered" }];
  fcm.answer = () => fcmError(404, "UNREGISTERED");
  assert.deepEqual(await sender.send(pushTo("ios")), { isDead: true });
  assert.deepEqual(await sender.send(pushTo("android")), { isDead: true });

  apns.answer = () => [403, { reason: "InvalidProviderToken" }];
  fcm.answer = () => fcmError(403, "SENDER_ID_MISMATCH");
  await assert.rejects(sender.send(pushTo("ios")), /403 InvalidProviderToken/);
  await assert.rejects(sender.send(pushTo("android")), /SENDER_ID_MISMATCH/);
});

test("a refused service account fails the push, and the next one asks again", async (t) => {
  const sender = senderFor(t);
  oauth.answer = () => [400, { error: "invalid_grant", error_description: "Revoked" }];
  await assert.rejects(sender.send(pushTo("android")), /invalid_grant/);
  oauth.reset();
  assert.deepEqual(await sender.send(pushTo("android")), { isDead: false });
});

test("a gateway that never answers is given up on", async (t) => {
  const sender = senderFor(t, {}, { timeLimitMs: 300 });
  stall(t, apns);
  stall(t, fcm);
  await assert.rejects(sender.send(pushTo("ios")), /timeout/);
  await assert.rejects(sender.send(pushTo("android")), /timeout|abort/);
});

test("a stalled gateway holds a bounded queue, and does not hold up the other", async (t) => {
  const sender = senderFor(t);
  stall(t, apns);
  for (let count = 0; count < MAX_UNDER_WAY; count++) sender.send(pushTo("ios")).catch(() => {});
  await assert.rejects(sender.send(pushTo("ios")), /Too many/);
  assert.deepEqual(await sender.send(pushTo("android")), { isDead: false });
});

test("a platform without credentials is left alone", async (t) => {
  const sender = senderFor(t, { FCM_KEY_FILE: "" });
  assert.deepEqual(await sender.send(pushTo("android")), { isDead: false });
  assert.deepEqual([...oauth.calls, ...fcm.calls], []);
});

test("credentials that cannot work are refused at the start, with the setting to mend", async (t) => {
  const mistakes = [
    [{ APNS_TEAM_ID: "" }, /^Set APNS_TEAM_ID as well as APNS_KEY_FILE and APNS_KEY_ID\.$/],
    [{ APNS_KEY_ID: "short" }, /^Set APNS_KEY_ID to the 10 characters/],
    [{ APNS_KEY_FILE: `${env.APNS_KEY_FILE}.old` }, /^Set APNS_KEY_FILE .* \(ENOENT\)\.$/],
    [{ APNS_KEY_FILE: env.FCM_KEY_FILE }, /^Set APNS_KEY_FILE .* holds something else\.$/],
    [{ FCM_KEY_FILE: env.APNS_KEY_FILE }, /^Set FCM_KEY_FILE .* holds something else\.$/],
    [{ FCM_KEY_FILE: await readFile(env.FCM_KEY_FILE, "utf8") }, /^[^{]*not the key itself\.$/],
  ];
  for (const [changes, advice] of mistakes) {
    assert.throws(
      () => senderFor(t, changes),
      (error) => error instanceof OperatorError && advice.test(error.message),
    );
  }
});
