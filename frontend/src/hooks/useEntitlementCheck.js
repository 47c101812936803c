import { useQuery } from "@tanstack/react-query";
import { use } from "react";

import { BillingContext } from "../context/BillingContext";
import { checkEntitlement } from "../services/plus/entitlement";
import useAccount from "./useAccount";

/** Asks Billing at launch and on resume. When it cannot say, the cached expiry stands. */
export default function useEntitlementCheck() {
  const billing = use(BillingContext);
  const { user } = useAccount();
  useQuery({
    queryKey: ["plus", "entitlement", user?.id],
    queryFn: () => checkEntitlement(billing),
    enabled: Boolean(user),
    staleTime: 0,
    notifyOnChangeProps: [],
  });
}
