import { fetchReviews } from "../services/api/reviews";
import usePagedQuery from "./usePagedQuery";

export default function useReviewPages(campsiteId) {
  return usePagedQuery({
    queryKey: ["reviews", campsiteId],
    fetchPage: (page) => fetchReviews(campsiteId, page),
  });
}
