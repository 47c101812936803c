import { useMemo } from "react";

import { itemsOf } from "../utils/pages";
import usePendingPosts from "./usePendingPosts";
import useReviewPages from "./useReviewPages";

/** A campsite's reviews, with `mine` first. A review or reply that is unsent has its outbox `row`. */
export default function useReviews(campsiteId) {
  const query = useReviewPages(campsiteId);
  const { pages } = usePendingPosts("reviews", campsiteId, query.data);
  const [{ mine, spread }] = pages;
  const reviews = useMemo(
    () => itemsOf({ pages: mine ? [{ items: [mine] }, ...pages] : pages }),
    [mine, pages],
  );
  return { query, reviews, mine, spread };
}
