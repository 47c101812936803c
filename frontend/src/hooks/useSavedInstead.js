import { passesFilters } from "@campfern/common/passesFilters";
import { useEffect, useMemo, useState } from "react";

import { useFilters } from "../context/FiltersContext";
import useAccount from "./useAccount";
import useCollections from "./useCollections";
import useKnownSites from "./useKnownSites";
import useOnline from "./useOnline";

const PATIENCE_MS = 3000;

function useIsOverdue(waiting) {
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setOverdue, waiting ? PATIENCE_MS : 0, waiting);
    return () => clearTimeout(timer);
  }, [waiting]);
  return overdue;
}

/**
 * With Plus, the saved campsites that pass the filters stand in for a search that the server does
 * not answer. This is null while they do not.
 */
export default function useSavedInstead(query, { enabled = true } = {}) {
  const { isPlus } = useAccount();
  const { collections } = useCollections();
  const { filterQuery } = useFilters();
  const findSite = useKnownSites();
  const online = useOnline();
  const waiting = enabled && isPlus && (query.data === undefined || query.isPlaceholderData);
  const overdue = useIsOverdue(waiting);
  const standsIn = waiting && (!online || overdue || query.isError);

  return useMemo(() => {
    const ids = standsIn ? [...new Set(collections.flatMap((each) => each.campsiteIds))] : [];
    if (ids.length === 0) return null;
    return ids.map(findSite).filter((site) => site && passesFilters(site, filterQuery));
  }, [standsIn, collections, findSite, filterQuery]);
}
