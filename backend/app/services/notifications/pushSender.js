import pLimit from "p-limit";

import { createApns } from "./gateways/apns.js";
import { createFcm } from "./gateways/fcm.js";

const AT_ONCE = 20;

/** Behind a gateway that is down, later pushes are dropped. Their inbox entries remain. */
export const MAX_UNDER_WAY = 1000;

function withQueue(gateway) {
  const queue = pLimit(AT_ONCE);
  return {
    async send(push) {
      const isFull = queue.activeCount + queue.pendingCount >= MAX_UNDER_WAY;
      if (isFull) throw new Error("Too many pushes are waiting for the gateway");
      return queue(gateway.send, push);
    },
    close() {
      queue.clearQueue();
      gateway.close?.();
    },
  };
}

/**
 * Sends straight to Apple and Google, as far as the settings hold their credentials.
 * `send({ platform, token, channel, title, body, thread, data })` resolves to `{ isDead }`, which says
 * that the token will never work again. `apns` and `fcm` are options for how each gateway is reached.
 */
export function createPushSender(settings, { apns, fcm } = {}) {
  const gateways = {
    ...(settings.apnsKeyFile && { ios: withQueue(createApns(settings, apns)) }),
    ...(settings.fcmKeyFile && { android: withQueue(createFcm(settings, fcm)) }),
  };
  return {
    send: async (push) => gateways[push.platform]?.send(push) ?? { isDead: false },
    close: async () => Object.values(gateways).forEach((gateway) => gateway.close()),
  };
}
