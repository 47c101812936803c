import { accountShelf } from "../../database/accountData";
import { isSignedIn } from "../account/accountStore";
import { postReceipt } from "../api/plus";
import { rememberEntitlement } from "./entitlement";

/** The server's verdicts on a receipt. After any other failure it is sent again. */
const REFUSALS = [400, 409, 413, 422];

const shelfOf = (userId) => accountShelf(userId, "receipts");

async function deliver(userId, { id, receipt }) {
  if (!isSignedIn(userId)) return { waiting: true };
  let refusal;
  try {
    await rememberEntitlement(await postReceipt(receipt));
  } catch (error) {
    if (!REFUSALS.includes(error.status)) return { waiting: true };
    refusal = error;
  }
  await shelfOf(userId).remove(id).catch(console.warn);
  return refusal ? { refusal } : {};
}

/**
 * Takes a purchase to the server, and resolves to `{ waiting?, refusal? }`. It has been paid for, so
 * it stays on the device until the server has ruled on it.
 */
export async function redeemPurchase(userId, purchase) {
  // A full disk must not keep it from the server as well.
  await shelfOf(userId).set(purchase.id, purchase).catch(console.warn);
  return deliver(userId, purchase);
}

/** The same for all that are still on the device. */
export async function redeemKeptPurchases(userId) {
  const kept = await shelfOf(userId).values();
  const outcome = {};
  for (const purchase of kept) Object.assign(outcome, await deliver(userId, purchase));
  return outcome;
}
