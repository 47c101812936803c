import useAccount from "./useAccount";
import useMorePages from "./useMorePages";
import useOutboxRows from "./useOutboxRows";
import useReviews from "./useReviews";

/** A `review` and the user's reply to it. An unsent reply is `mine` even if the review has gone. */
export default function useReviewToAnswer(campsiteId, reviewId) {
  const { user } = useAccount();
  const { query, reviews } = useReviews(campsiteId);
  const review = reviews.find(({ id }) => id === reviewId);
  const loading = useMorePages(query, !review);
  const [row] = useOutboxRows(
    ({ kind, payload }) => kind === "saveReply" && payload.reviewId === reviewId,
  );
  const sent = review?.reply?.userId === user.id ? review.reply : null;
  return { review, loading, mine: row ? { ...row.payload, row } : sent };
}
