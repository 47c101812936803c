import { boxAround, distanceM } from "@campfern/common/geo";
import { keepPreviousData, useQueryClient } from "@tanstack/react-query";

import { fetchCampsitePage } from "../services/api/campsiteResults";
import { itemsOf } from "../utils/pages";
import usePagedQuery from "./usePagedQuery";

const REACH_M = 3000;

/** To about a kilometre, so that a nudge of the map asks for nothing new. */
const roughly = ({ lat, lon }) => ({ lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) });

function pinsSeenOnTheMap(queryClient) {
  const answers = queryClient.getQueriesData({ queryKey: ["campsites", "map"] });
  return { pages: answers.map(([, markers]) => ({ items: markers?.sites ?? [] })) };
}

/** The campsites around `position`, which may be null, nearest first and whatever the filters. */
export default function useNearbyCampsites(position) {
  const queryClient = useQueryClient();
  const near = position && roughly(position);
  const { data } = usePagedQuery({
    queryKey: ["campsites", "list", { around: near }],
    fetchPage: ({ signal }) =>
      fetchCampsitePage({ box: boxAround(near, REACH_M), near, sort: "distance" }, signal),
    enabled: Boolean(near),
    placeholderData: keepPreviousData,
  });

  if (!position) return [];
  return itemsOf(data ?? pinsSeenOnTheMap(queryClient))
    .map((site) => ({ ...site, distanceM: distanceM(position, site) }))
    .filter((site) => site.distanceM <= REACH_M)
    .sort((one, other) => one.distanceM - other.distanceM);
}
