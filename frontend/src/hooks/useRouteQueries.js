import { useQuery } from "@tanstack/react-query";

import { fetchRouteSummaries, fetchSavedRoute } from "../services/api/routes";
import { ROUTE_SUMMARIES, wholeRouteKey } from "../services/outbox/kinds/routes";
import useAccount from "./useAccount";

export function useRouteSummaries() {
  return useQuery({
    queryKey: ROUTE_SUMMARIES,
    queryFn: async ({ signal }) => (await fetchRouteSummaries(signal)).items,
    enabled: Boolean(useAccount().user),
  });
}

export function useWholeRoute(id, { enabled }) {
  return useQuery({
    queryKey: wholeRouteKey(id),
    queryFn: ({ signal }) => fetchSavedRoute(id, signal),
    // A saved route never changes.
    staleTime: Infinity,
    enabled,
  });
}
