import { hashKey, skipToken, useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { useFilters } from "../context/FiltersContext";
import { fetchMapMarkers } from "../services/api/campsiteResults";
import { markersOf } from "../utils/map/clusters";
import useSavedInstead from "./useSavedInstead";

/**
 * The filtered `{ sites, clusters }` around a view. Each area is a query of its own, so a late
 * answer cannot replace a newer one, and the last answer stays until the next has come.
 */
export default function useMapMarkers(view) {
  const { filterQuery } = useFilters();
  const asked = { ...view?.area, ...filterQuery };
  const query = useQuery({
    queryKey: ["campsites", "map", asked],
    queryFn: view ? ({ signal }) => fetchMapMarkers(asked, signal) : skipToken,
  });

  const filterKey = hashKey([filterQuery]);
  const [last, setLast] = useState(null);
  if (query.data && query.data !== last?.markers) setLast({ markers: query.data, filterKey });

  const saved = useSavedInstead(query);
  const savedMarkers = useMemo(() => saved && view && markersOf(saved, view.area), [saved, view]);
  if (savedMarkers) return { query: { ...query, savedOnly: true }, markers: savedMarkers };

  // Pins from before a filter was changed would be a wrong answer, not just an old one.
  const misleading = query.isError && !query.data && last?.filterKey !== filterKey;
  return { query, markers: misleading ? undefined : last?.markers };
}
