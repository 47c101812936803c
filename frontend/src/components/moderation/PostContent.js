import { useTranslation } from "react-i18next";

import TranslatableText from "../translation/TranslatableText";
import Stars from "../ui/Stars";
import PhotoToCheck from "./PhotoToCheck";

/** The whole of a review, reply, message or photo, hidden or not. */
export default function PostContent({ post }) {
  const { t } = useTranslation();
  if (post.url) return <PhotoToCheck photo={post} label={t("photos.photo")} />;
  return (
    <>
      {post.rating && <Stars value={post.rating} size={12} />}
      <TranslatableText selectable post={post} />
    </>
  );
}
