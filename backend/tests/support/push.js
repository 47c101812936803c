import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";

export const aPhone = (platform = "ios") => ({ platform, token: randomBytes(32).toString("hex") });

export async function registerPhone(person, phone = aPhone()) {
  assert.equal((await person.put("/me/push-token", phone)).status, 204);
  return phone;
}

/** What the server's fake push sender was given for one phone. */
export const pushesTo = ({ ctx }, phone) =>
  ctx.pushSender.sent.filter(({ token }) => token === phone.token);
