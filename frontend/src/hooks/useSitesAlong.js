import { FREE_ALONG_KM, sitesAlong } from "@campfern/common/line/along";
import { traceLine } from "@campfern/common/line/trace";
import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { useMemo } from "react";

import { useFilters } from "../context/FiltersContext";
import { fetchPinsAlong } from "../services/api/along";
import useSavedInstead from "./useSavedInstead";

/**
 * The filtered campsites along a `route`, if one is given, as pins in the order they come. The server
 * is sent only the route's outline, so each is placed on the whole line here, as saved ones are.
 */
export default function useSitesAlong(route) {
  const { filters, filterQuery } = useFilters();
  const { radiusKm = FREE_ALONG_KM } = filters;
  const points = route?.points;
  const line = useMemo(() => points && traceLine(points), [points]);

  const asked = { ...filterQuery, radiusKm };
  const search = ({ signal }) => fetchPinsAlong(line, asked, signal);
  const query = useQuery({
    queryKey: ["campsites", "along", route?.id, asked],
    queryFn: line ? search : skipToken,
    placeholderData: keepPreviousData,
    staleTime: 10 * millisecondsInMinute,
  });

  const saved = useSavedInstead(query, { enabled: Boolean(line) });
  const known = saved ?? query.data?.sites;
  const sites = useMemo(
    () => line && known && sitesAlong(line, known, { radiusKm }),
    [line, known, radiusKm],
  );
  // The last search's answer stays on show, but only this one's can say that there are none.
  const isUnsure = query.isPlaceholderData && sites?.length === 0;
  return {
    query,
    sites: isUnsure ? undefined : sites,
    savedOnly: Boolean(saved),
    radiusM: radiusKm * 1000,
  };
}
