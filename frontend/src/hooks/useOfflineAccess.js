import useAccount from "./useAccount";

/** "open" with Plus, "ended" once it has run out, and "none" for someone who never had it. */
export default function useOfflineAccess() {
  const { user, isPlus } = useAccount();
  if (isPlus) return "open";
  return user?.entitlement?.expiresAt ? "ended" : "none";
}
