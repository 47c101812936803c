import { useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchCampsite } from "../services/api/campsites";
import { isWholeCampsite } from "../utils/collectionWrites";
import useKnownSites from "./useKnownSites";
import { withFallback } from "./useOfflineCopy";

function alreadyListed(queryClient, id) {
  const listed = queryClient
    .getQueriesData({ queryKey: ["campsites", "list"] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((site) => site.id === id);
  // Its distance was measured for that list.
  return listed && { ...listed, distanceM: undefined };
}

/** A campsite that a list has loaded shows at once, and is refreshed behind the scenes. */
export const campsiteQuery = (queryClient, id) => ({
  queryKey: ["campsites", "detail", id],
  queryFn: ({ signal }) => fetchCampsite(id, signal),
  enabled: Boolean(id),
  initialData: () => alreadyListed(queryClient, id),
  initialDataUpdatedAt: 0,
});

/** The server has no such campsite, or the id in a link is not one at all. Retrying cannot help. */
export const isUnlisted = (query) => [400, 404].includes(query.error?.status);

/** Gives the function that backs a campsite's query with the device's copy of it, if it is saved. */
export function useSavedFallback() {
  const findSite = useKnownSites();
  return (query, id) => withFallback(query, isWholeCampsite(findSite(id)) && findSite(id));
}

export default function useCampsite(id) {
  const orSaved = useSavedFallback();
  return orSaved(useQuery(campsiteQuery(useQueryClient(), id)), id);
}
