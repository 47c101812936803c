export const PLANS = ["monthly", "yearly"];

/** The one rule for Plus. The app applies it to the cached `expiresAt` while offline. */
export function isEntitled(entitlement, now = new Date()) {
  return Boolean(entitlement?.expiresAt) && new Date(entitlement.expiresAt) > now;
}

const WARNING_MS = 3 * 24 * 60 * 60 * 1000;

/** Whether a plan is in its last three days. */
export const endsSoon = (entitlement, now = new Date()) =>
  isEntitled(entitlement, now) && new Date(entitlement.expiresAt) - now <= WARNING_MS;

/** When a plan bought at `start` runs out. A month after 31 January is the end of February. */
export function endOfPeriod(plan, start = new Date()) {
  const end = new Date(start);
  end.setUTCMonth(end.getUTCMonth() + (plan === "yearly" ? 12 : 1));
  if (end.getUTCDate() !== start.getUTCDate()) end.setUTCDate(0);
  return end;
}
