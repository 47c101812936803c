import { useMemo } from "react";

import { fetchReviews } from "../services/api/reviews";
import { useKept, withFallback } from "./useOfflineCopy";
import usePagedQuery from "./usePagedQuery";

export default function useReviewPages(campsiteId) {
  const query = usePagedQuery({
    queryKey: ["reviews", campsiteId],
    fetchPage: (page) => fetchReviews(campsiteId, page),
  });
  const page = useKept((copy) => copy.entries.get(campsiteId)?.reviews);
  const kept = useMemo(() => page && { pages: [page], pageParams: [null] }, [page]);
  return withFallback(query, kept);
}
