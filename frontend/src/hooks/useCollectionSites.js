import { useMemo } from "react";

import { fetchSavedPage } from "../services/api/collections";
import { sitesOf } from "../utils/collectionSites";
import { itemsOf } from "../utils/pages";
import useKnownSites from "./useKnownSites";
import usePagedQuery from "./usePagedQuery";

/**
 * A collection's `sites`, and whether they are `complete`. `query` loads the rest by pages, and asks
 * for nothing when the device has them all.
 */
export default function useCollectionSites(collection) {
  const { id, campsiteIds, unconfirmed } = collection;
  const findSite = useKnownSites();
  const onDevice = useMemo(() => sitesOf(collection, findSite), [collection, findSite]);
  const needsServer = onDevice.length < campsiteIds.length && !unconfirmed;
  const query = usePagedQuery({
    queryKey: ["campsites", "list", "saved", id],
    fetchPage: (page) => fetchSavedPage(id, page),
    enabled: needsServer,
  });
  const sites = useMemo(
    () => (needsServer ? sitesOf(collection, findSite, itemsOf(query.data)) : onDevice),
    [needsServer, collection, findSite, query.data, onDevice],
  );
  return { query, sites, complete: sites.length === campsiteIds.length };
}
