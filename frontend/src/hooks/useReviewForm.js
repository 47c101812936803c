import { reviewWithPhotos } from "@campfern/common/schemas/posts";

import useDraftForm from "./useDraftForm";
import usePosting from "./usePosting";
import useReviews from "./useReviews";

/** The form that writes the user's review of `site`, or edits it. `onSent` learns if it `isNew`. */
export default function useReviewForm(site, onSent) {
  const { mine } = useReviews(site.id);
  const { saveReview, addPhotos, deletion } = usePosting(site);

  const form = useDraftForm(reviewWithPhotos, {
    draftName: `review.${site.id}`,
    // The form does not wait for a weak signal, so the user's review may load while they type.
    values: { rating: mine?.rating ?? 0, text: mine?.text ?? "", photos: [] },
    resetOptions: { keepDirtyValues: true },
    async onSubmit({ photos, ...written }) {
      await saveReview(written, mine);
      await addPhotos(photos);
      return { isNew: !mine };
    },
    onSent,
  });

  return { form, mine, deletion: mine && deletion("review", mine, form.abandon) };
}
