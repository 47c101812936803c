import { useQuery, useQueryClient } from "@tanstack/react-query";

import { RECENT_PLACES as KEY, settings } from "../database/settings";
import useAccount from "./useAccount";

const KEPT = 8;

/** The places last picked on this device. A guest's pass to an account, but an account's to no one. */
export default function useRecentPlaces() {
  const queryClient = useQueryClient();
  const userId = useAccount().user?.id;
  const { data: saved } = useQuery({ queryKey: [KEY], queryFn: () => settings.get(KEY) });
  const places = saved && (!saved.userId || saved.userId === userId) ? saved.places : [];

  function save(next) {
    queryClient.setQueryData([KEY], { userId, places: next });
    settings.set(KEY, { userId, places: next });
  }

  return {
    places,
    // The distance is dropped: it was measured from wherever the user was then.
    remember: ({ distanceM, ...place }) =>
      save([place, ...places.filter(({ id }) => id !== place.id)].slice(0, KEPT)),
    forgetAll: () => save([]),
  };
}
