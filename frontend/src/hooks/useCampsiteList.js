import { boxContains, distanceM } from "@campfern/common/geo";
import { hashKey } from "@tanstack/react-query";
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

/**
 * The filtered campsites in a box, and a `listKey` that differs for each list. Without a position
 * they are sorted by rating. When the map or the user moves, the rows stay until the next have come.
 */
export default function useCampsiteList(box, wantedSort) {
  const { filterQuery } = useFilters();
  const { position } = useLocation();
  const sort = position ? wantedSort : "rating";
  const [what, where] = [
    { ...filterQuery, sort },
    { box, near: position },
  ];
  const query = usePagedQuery({
    queryKey: ["campsites", "list", what, where],
    fetchPage: ({ cursor, signal }) =>
      fetchCampsitePage({ ...what, ...where, cursor, limit: PAGE_SIZE }, signal),
    placeholderData(last, lastQuery) {
      const isSameSearch = hashKey([lastQuery?.queryKey[2]]) === hashKey([what]);
      return isSameSearch && last?.pages[0].items.length > 0 ? last : undefined;
    },
  });
  const saved = useSavedInstead(query);
  const data = useMemo(
    () => saved && listOf(saved, box, sort, position),
    [saved, box, sort, position],
  );
  const listKey = hashKey([what, where]);
  return { query: data ? { ...query, data, isError: false } : query, sort, listKey };
}
