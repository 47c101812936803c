import { randomUUID } from "node:crypto";
import { endOfPeriod } from "@campfern/common/entitlement";

import { signedIn } from "../statuses.js";

const verify = async () => ({
  subscriptionId: randomUUID(),
  plan: "monthly",
  expiresAt: endOfPeriod("monthly"),
});

export const parts = { purchaseVerifier: { verify } };

export default {
  "POST /me/purchases": [signedIn(), () => ({ body: { receipt: "A receipt" } })],
};
