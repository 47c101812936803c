import { itemsOf } from "../utils/pages";
import useAccount from "./useAccount";
import useMorePages from "./useMorePages";
import useOutboxRows from "./useOutboxRows";
import useReviews from "./useReviews";

/** A `review` and the user's reply to it. An unsent reply is `mine` even if the review has gone. */
export default function useReviewToAnswer(campsiteId, reviewId) {
  const { user } = useAccount();
  const { query, reviews } = useReviews(campsiteId);
  const isWanted = ({ id }) => id === reviewId;
  const review = reviews.find(isWanted);
  const loading = useMorePages(query, !review);
  const [row] = useOutboxRows(
    ({ kind, payload }) => kind === "saveReply" && payload.reviewId === reviewId,
  );
  const ownReplyTo = (one) => (one?.reply?.userId === user.id ? one.reply : null);
  if (!row) return { review, loading, mine: ownReplyTo(review) };
  // A second reply, written where the first could not be seen, goes again as an edit of the first.
  const first = row.refusal && ownReplyTo(itemsOf(query.data).find(isWanted));
  return { review, loading, mine: { ...row.payload, id: (first ?? row.payload).id, row } };
}
