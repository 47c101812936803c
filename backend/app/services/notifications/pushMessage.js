import { characterCount } from "@campfern/common/text";

import { textsIn } from "../../core/texts.js";
import { findUser } from "../accounts/users.js";
import { devicesOf, dropDevice } from "./devices.js";

// Both gateways refuse a push of more than 4 kB, which a whole message can reach.
const LONGEST_BODY = 300;

const shortened = (text) =>
  characterCount(text) > LONGEST_BODY ? `${[...text].slice(0, LONGEST_BODY - 1).join("")}…` : text;

async function deliver(ctx, device, push) {
  const { platform, token, channel } = device;
  try {
    const { isDead } = await ctx.pushSender.send({ platform, token, channel, ...push });
    if (isDead) await dropDevice(ctx, device);
  } catch (err) {
    ctx.log.warn({ err, platform }, "A push was not sent");
  }
}

/** Pushes a message's inbox `entries` to their readers' phones. It does not wait for a gateway. */
export async function pushMessage(ctx, message, entries) {
  const types = new Map(entries.map(({ userId, type }) => [userId, type]));
  const devices = await devicesOf(ctx, [...types.keys()]);
  if (devices.length === 0) return;
  const { displayName: name } = await findUser(ctx, message.userId);
  for (const device of devices) {
    const t = textsIn(device.language);
    deliver(ctx, device, {
      title: t(`push.${types.get(device.userId)}`, { name }),
      body: shortened(message.text),
      thread: message.country,
      data: { readerId: device.userId, country: message.country, messageId: message.id },
    });
  }
}
