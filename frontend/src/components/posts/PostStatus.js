import PendingMark from "../outbox/PendingMark";
import HiddenTag from "./HiddenTag";

/** What only its author sees of a post: that it is hidden, or not sent yet. */
export default function PostStatus({ post, brief, style }) {
  return (
    <>
      <HiddenTag post={post} style={style} />
      <PendingMark row={post.row} brief={brief} style={style} />
    </>
  );
}
