import { accountStore, isSignedIn, rememberAccount } from "../account/accountStore";

const cachedExpiry = () => accountStore.getState().user?.entitlement?.expiresAt;

export async function rememberEntitlement(entitlement) {
  const { token, user } = accountStore.getState();
  if (isSignedIn(entitlement.userId))
    await rememberAccount({ token, user: { ...user, entitlement } });
}

/** Resolves to the Entitlement that `billing` reports, and caches it. */
export async function checkEntitlement(billing) {
  const before = cachedExpiry();
  const entitlement = await billing.getEntitlement();
  // A store's sheet closes with a resume, and its purchase may overtake this answer.
  const isNews = entitlement.expiresAt !== before && cachedExpiry() === before;
  if (isNews) await rememberEntitlement(entitlement);
  return entitlement;
}
