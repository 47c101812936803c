import apn from "@parse/node-apn";

import { SECOND } from "../../../core/time.js";
import { ANSWER_WITHIN_MS, KEEP_FOR_S } from "./limits.js";
import { readKeyFile } from "./readKeyFile.js";

const GONE = 410;

export function createApns(settings, connection) {
  const signingWith = (key) =>
    new apn.Provider({
      // Text that is not a key would be taken for a file's name.
      token: { key: Buffer.from(key), keyId: settings.apnsKeyId, teamId: settings.apnsTeamId },
      production: settings.apnsEnvironment === "production",
      requestTimeout: ANSWER_WITHIN_MS,
      connectionRetryLimit: 1,
      ...connection,
    });
  const advice = "Set APNS_KEY_FILE to the path of a .p8 key from Apple";
  const provider = readKeyFile(settings.apnsKeyFile, signingWith, advice);

  async function send({ token, title, body, thread, data }) {
    const notification = new apn.Notification({
      topic: settings.apnsTopic,
      pushType: "alert",
      expiry: Math.floor(Date.now() / SECOND) + KEEP_FOR_S,
      alert: { title, body },
      sound: "default",
      threadId: thread,
      // Where expo-notifications looks for a push's data.
      payload: { body: data },
    });
    const [failure] = (await provider.send(notification, token)).failed;
    if (!failure || failure.status === GONE) return { isDead: Boolean(failure) };
    throw failure.error ?? new Error(`APNs said ${failure.status} ${failure.response?.reason}`);
  }

  return { send, close: () => provider.shutdown() };
}
