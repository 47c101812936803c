import { useFilters } from "../context/FiltersContext";
import { fetchCampsitePage } from "../services/api/campsiteResults";
import useLocation from "./useLocation";
import usePagedQuery from "./usePagedQuery";

const PAGE_SIZE = 25;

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
  return { query, sort };
}
