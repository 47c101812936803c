import { eq } from "drizzle-orm";

import { conflict, impossible, unavailable } from "../../core/errors.js";
import { inTransaction, takeLock } from "../../db/transaction.js";
import { entitlements } from "../../models/accounts.js";
import { subscriptions } from "../../models/subscriptions.js";
import { presentEntitlement, setEntitlement } from "./entitlements.js";

/**
 * The verifier's `verify(receipt)` resolves to `{ subscriptionId, plan, expiresAt }`, or to null for
 * a receipt that the store disowns. A subscription keeps its id through its renewals.
 */
async function askStore({ purchaseVerifier }, receipt) {
  if (!purchaseVerifier) throw unavailable("not_on_sale", "Campfern Plus is not on sale.");
  const verified = await purchaseVerifier.verify(receipt).catch((cause) => {
    throw unavailable("store_unavailable", "The store cannot check the receipt now.", cause);
  });
  if (!verified) throw impossible("bad_receipt", "The store does not know this receipt.");
  return verified;
}

async function claimSubscription(ctx, user, id) {
  const [holder] = await ctx.db
    .insert(subscriptions)
    .values({ id, userId: user.id })
    .onConflictDoUpdate({ target: subscriptions.id, set: { id } })
    .returning();
  if (holder.userId === user.id) return;
  throw conflict("receipt_taken", "This subscription serves another account.", {
    reason: "plus.taken",
  });
}

export async function redeemReceipt(ctx, user, { receipt }) {
  const bought = await askStore(ctx, receipt);
  return inTransaction(ctx, async (tx) => {
    await takeLock(tx, `entitlement:${user.id}`);
    await claimSubscription(tx, user, bought.subscriptionId);
    const [held] = await tx.db.select().from(entitlements).where(eq(entitlements.userId, user.id));
    // An old receipt can arrive late, from a restore or from a phone that had no signal.
    if (held?.expiresAt > bought.expiresAt) return presentEntitlement(user.id, held);
    return setEntitlement(tx, user.id, bought);
  });
}
