import { fetchEntitlement } from "../api/plus";

/**
 * The Billing of a build that is wired to no store. Every Billing has these four:
 * - `getPlans()` resolves to what is on sale, each `{ plan, price, amount }`. The `price` is in the
 *   store's own words, and `amount` is the same as a number.
 * - `purchase(plan)` resolves to `{ id, receipt }`, or null if the user cancels. It rejects if the
 *   payment fails.
 * - `restore()` resolves to the customer's latest purchase, or null.
 * - `getEntitlement()` resolves to the Entitlement. The server decides it, never the device. It is
 *   called at launch, on resume and after a restore.
 */
export const billingWithoutStore = {
  getPlans: async () => [],
  purchase: () => Promise.reject(new Error("Campfern Plus is not on sale.")),
  restore: async () => null,
  getEntitlement: fetchEntitlement,
};
