import { useQuery } from "@tanstack/react-query";

import { fetchRouteSummaries, fetchSavedRoute } from "../services/api/routes";
import { ROUTE_SUMMARIES, wholeRouteKey } from "../services/outbox/kinds/routes";
import useAccount from "./useAccount";
import useOfflineCopy from "./useOfflineCopy";
import useOfflineRoute from "./useOfflineRoute";

export function useRouteSummaries() {
  const query = useQuery({
    queryKey: ROUTE_SUMMARIES,
    queryFn: async ({ signal }) => (await fetchRouteSummaries(signal)).items,
    enabled: Boolean(useAccount().user),
  });
  return useOfflineCopy(query, (copy) => copy.routes);
}

export function useWholeRoute(id, { enabled }) {
  const query = useQuery({
    queryKey: wholeRouteKey(id),
    queryFn: ({ signal }) => fetchSavedRoute(id, signal),
    // A saved route never changes.
    staleTime: Infinity,
    enabled,
  });
  return useOfflineRoute(query, id);
}
