import { boxContains, distanceM } from "@campfern/common/geo";
import { useMemo } from "react";

import { useFilters } from "../context/FiltersContext";
import { fetchCampsitePage } from "../services/api/campsiteResults";
import useLocation from "./useLocation";
import usePagedQuery from "./usePagedQuery";
import useSavedInstead from "./useSavedInstead";

const PAGE_SIZE = 25;

const ORDERS = {
  rating: (one, other) => other.ratingAvg - one.ratingAvg || other.ratingCount - one.ratingCount,
  distance: (one, other) => one.distanceM - other.distanceM,
};

function listOf(sites, box, sort, near) {
  const items = sites
    .filter((site) => boxContains(box, site))
    .map((site) => ({ ...site, distanceM: near && distanceM(near, site) }));
  return { pages: [{ items: items.sort(ORDERS[sort]) }] };
}

/** The filtered campsites in a box. Without a position they are sorted by rating. */
export default function useCampsiteList(box, wantedSort) {
  const { filterQuery } = useFilters();
  const { position } = useLocation();
  const sort = position ? wantedSort : "rating";
  const asked = { ...filterQuery, box, sort, near: position };
  const query = usePagedQuery({
    queryKey: ["campsites", "list", asked],
    fetchPage: ({ cursor, signal }) =>
      fetchCampsitePage({ ...asked, cursor, limit: PAGE_SIZE }, signal),
  });
  const saved = useSavedInstead(query);
  const data = useMemo(
    () => saved && listOf(saved, box, sort, position),
    [saved, box, sort, position],
  );
  return { query: data ? { ...query, data, isError: false } : query, sort };
}
