import { useQuery } from "@tanstack/react-query";

import { redeemKeptPurchases } from "../services/plus/receipts";
import useAccount from "./useAccount";

const RETRY_MS = 30_000;

/**
 * Sends the purchases that have not reached the server: at launch, on resume, when the signal
 * returns, and now and then. The query's data is `{ waiting?, refusal? }`.
 */
export default function useKeptPurchases() {
  const { user } = useAccount();
  return useQuery({
    queryKey: keptPurchasesKey(user),
    queryFn: () => redeemKeptPurchases(user.id),
    enabled: Boolean(user),
    staleTime: 0,
    refetchInterval: ({ state }) => Boolean(state.data?.waiting) && RETRY_MS,
  });
}

export const keptPurchasesKey = (user) => ["plus", "purchases", user?.id];
