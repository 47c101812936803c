import { messages } from "../../models/chat.js";
import { photos, replies, reviews } from "../../models/posts.js";
import { noteRevised } from "../chat/revisions.js";
import { releaseFiles } from "../photos/files.js";
import { isCampsitePhoto, presentPhoto } from "../photos/present.js";
import { recountRatings } from "../reviews/ratings.js";
import { presentPost } from "./visibility.js";

/**
 * The kinds of post, by the name that reports and the inbox know them by.
 *
 * - `published`: which of the table's rows are posts at all, where not all are.
 * - `children`: the posts that are deleted along with one of these.
 * - `onHiddenOrShown(tx, rows)`, `onDeleted(tx, rows)`: what else must follow.
 */
export const POST_KINDS = {
  review: {
    table: reviews,
    present: presentPost,
    children: { type: "reply", parentColumn: replies.reviewId },
    onHiddenOrShown: recountRatings,
    onDeleted: recountRatings,
  },
  reply: { table: replies, present: presentPost },
  photo: {
    table: photos,
    published: isCampsitePhoto,
    present: presentPhoto,
    onDeleted: releaseFiles,
  },
  message: {
    table: messages,
    present: presentPost,
    onHiddenOrShown: noteRevised,
    onDeleted: noteRevised,
  },
};
