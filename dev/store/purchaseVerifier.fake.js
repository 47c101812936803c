import { PLANS } from "@campfern/common/entitlement";
import { attempt } from "es-toolkit";
import * as z from "zod";

const subscription = z.object({
  subscriptionId: z.guid(),
  plan: z.enum(PLANS),
  expiresAt: z.iso.datetime().pipe(z.coerce.date()),
});

/** Believes the receipts of billing.fake.js, which are plain JSON. */
export const fakePurchaseVerifier = {
  async verify(receipt) {
    const [, verified] = attempt(() => subscription.parse(JSON.parse(receipt)));
    return verified;
  },
};
