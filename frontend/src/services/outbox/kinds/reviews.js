import { POST_WRITES } from "../../../utils/postWrites";
import { deletePhoto, uploadPhoto } from "../../api/photos";
import { deleteReply, deleteReview, saveReply, saveReview } from "../../api/reviews";
import { queryClient } from "../../queryClient";

/** A sent write goes into the cached `list` at once, since on one bar its refresh may well fail. */
function writingTo(list, kinds) {
  const caching = (name) => ({
    invalidates: () => [[list], ["campsites"], ["contributions", list]],
    onSent(answer, payload) {
      const write = (pages) => POST_WRITES[list][name](pages, answer || payload);
      const queryKey = [list, payload.campsiteId];
      queryClient.setQueryData(queryKey, (data) => data && { ...data, pages: write(data.pages) });
    },
  });
  return Object.fromEntries(
    Object.entries(kinds).map(([name, kind]) => [name, { ...kind, ...caching(name) }]),
  );
}

const deletion = (title, send) => ({ title, icon: "trash", send, deletes: true });

export default {
  ...writingTo("reviews", {
    saveReview: {
      title: "reviews.yours",
      icon: "star",
      send: saveReview,
      editor: ({ campsiteId }) => ["ReviewEditor", { campsiteId }],
    },
    deleteReview: deletion("reviews.delete", deleteReview),
    saveReply: {
      title: "reviews.reply.yours",
      icon: "reply",
      send: saveReply,
      editor: ({ campsiteId, reviewId }) => ["ReplyEditor", { campsiteId, reviewId }],
    },
    deleteReply: deletion("reviews.reply.delete", deleteReply),
  }),

  ...writingTo("photos", {
    addPhoto: {
      title: "photos.photo",
      icon: "camera",
      send: ({ campsiteId, ...photo }, request) => uploadPhoto({ photo, campsiteId }, request),
    },
    deletePhoto: deletion("photos.delete", deletePhoto),
  }),
};
