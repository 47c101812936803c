export const PLANS = ["monthly", "yearly"];

/** The one rule for Plus. The app applies it to the cached `expiresAt` while offline. */
export function isEntitled(entitlement, now = new Date()) {
  return Boolean(entitlement?.expiresAt) && new Date(entitlement.expiresAt) > now;
}

/** When a plan bought at `start` runs out. A month after 31 January is the end of February. */
export function endOfPeriod(plan, start = new Date()) {
  const end = new Date(start);
  end.setUTCMonth(end.getUTCMonth() + (plan === "yearly" ? 12 : 1));
  if (end.getUTCDate() !== start.getUTCDate()) end.setUTCDate(0);
  return end;
}
