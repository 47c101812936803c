import { useTranslation } from "react-i18next";

import Notice from "../ui/Notice";

/** Warns whoever edits a `post` that was refused because they have one there already. */
export default function ReplacementNotice({ post }) {
  const { t } = useTranslation();
  if (!post?.row?.refusal?.existingId) return null;
  return <Notice tone="warning" text={t("reviews.replacesOwn")} />;
}
