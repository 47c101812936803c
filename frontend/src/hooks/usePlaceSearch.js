import { skipToken, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";

import { fetchPlaces } from "../services/api/geocode";

const TYPING_PAUSE_MS = 200;

/** Places for what is typed. Earlier ones stay while it is `waiting`, so the list does not flicker. */
export default function usePlaceSearch(typed, near) {
  const { language } = useTranslation().i18n;
  const [q] = useDebounce(typed, TYPING_PAUSE_MS);
  const asked = { q, near, language };
  const query = useQuery({
    queryKey: ["places", asked],
    queryFn: q && typed ? ({ signal }) => fetchPlaces(asked, signal) : skipToken,
    // Only while the same word grows or shrinks: the last search has nothing to do with a new one.
    placeholderData: (data, earlier) =>
      q && q[0] === earlier?.queryKey[1].q[0] ? data : undefined,
  });
  return { query, waiting: Boolean(typed) && (q !== typed || query.isFetching) };
}
