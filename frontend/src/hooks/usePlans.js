import { useQuery } from "@tanstack/react-query";
import { use } from "react";

import { BillingContext } from "../context/BillingContext";

/** A query for what the store has on sale, which may be nothing. */
export default function usePlans() {
  const billing = use(BillingContext);
  return useQuery({ queryKey: ["plus", "plans"], queryFn: () => billing.getPlans() });
}
