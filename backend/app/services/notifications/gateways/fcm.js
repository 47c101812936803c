import { createPrivateKey } from "node:crypto";
import { CHAT_CHANNEL } from "@campfern/common/notifications";
import { JWT } from "google-auth-library";
import * as z from "zod";

import { ANSWER_WITHIN_MS, KEEP_FOR_S } from "./limits.js";
import { readKeyFile } from "./readKeyFile.js";

const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().refine((key) => createPrivateKey(key).asymmetricKeyType === "rsa"),
});

export function createFcm(settings, connection) {
  const account = readKeyFile(
    settings.fcmKeyFile,
    (text) => serviceAccount.parse(JSON.parse(text)),
    "Set FCM_KEY_FILE to the path of a Firebase service account's JSON key",
  );
  const google = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: "https://www.googleapis.com/auth/firebase.messaging",
    transporterOptions: { timeout: ANSWER_WITHIN_MS, ...connection },
  });
  const url = `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`;

  async function send({ token, channel, title, body, data }) {
    const message = {
      token,
      notification: { title, body },
      // Where expo-notifications looks for a push's data.
      data: { body: JSON.stringify(data) },
      android: {
        priority: "HIGH",
        ttl: `${KEEP_FOR_S}s`,
        notification: { channel_id: channel ?? CHAT_CHANNEL },
      },
    };
    try {
      await google.request({ method: "POST", url, data: { message } });
      return { isDead: false };
    } catch (error) {
      const details = error.response?.data?.error?.details ?? [];
      if (details.some(({ errorCode }) => errorCode === "UNREGISTERED")) return { isDead: true };
      throw error;
    }
  }

  return { send };
}
