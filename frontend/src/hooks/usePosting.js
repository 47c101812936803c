import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import { enqueue } from "../services/outbox/outbox";
import { campsiteName } from "../utils/campsiteName";
import { errorText } from "../utils/errorText";
import { newId } from "../utils/newId";

const DELETIONS = {
  review: { kind: "deleteReview", question: "reviews.deleteQuestion", label: "reviews.delete" },
  reply: {
    kind: "deleteReply",
    question: "reviews.reply.deleteQuestion",
    label: "reviews.reply.delete",
  },
  photo: { kind: "deletePhoto", question: "photos.deleteQuestion", label: "photos.delete" },
};

/** A second post, written where the first could not be seen, goes again as an edit of the first. */
const idFor = (mine) => mine?.row?.refusal?.existingId ?? mine?.id ?? newId();

/** Queues writes about `site`. Each takes the place of the unsent `row` of the same post, if any. */
export default function usePosting(site) {
  const { t } = useTranslation();
  const { confirm, toast } = useDialogs();

  const queue = (type, kind, post, row) =>
    enqueue({
      kind,
      // One upload at a time gets the whole of a weak signal, and no review waits behind it.
      lane: type === "photo" ? "photos" : `reviews.${site.id}`,
      label: row?.label ?? campsiteName(t, site),
      payload: { ...post, campsiteId: site.id },
      replaces: row?.id,
    });

  /** The action that deletes one's own post after asking, and then calls `onDeleted`. */
  function deletion(type, { id, reviewId, row }, onDeleted) {
    const { kind, question, label } = DELETIONS[type];
    async function onPress() {
      if (!(await confirm({ title: t(question), confirmLabel: t(label), danger: true }))) return;
      const queued = queue(type, kind, { id, reviewId }, row);
      await queued.then(onDeleted, (error) => toast(errorText(t, error)));
    }
    return { label: t(label), icon: "trash", variant: "danger", onPress };
  }

  return {
    deletion,
    saveReview: (review, mine) =>
      queue("review", "saveReview", { ...review, id: idFor(mine) }, mine?.row),
    saveReply: (reply, mine) =>
      queue("reply", "saveReply", { ...reply, id: idFor(mine) }, mine?.row),
    async addPhotos(photos) {
      for (const photo of photos) await queue("photo", "addPhoto", photo);
    },
  };
}
