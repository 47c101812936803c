import { useTranslation } from "react-i18next";

import Tag from "../ui/Tag";

const LOOKS = {
  under_review: { tone: "warning", icon: "eye-slash" },
  removed: { tone: "danger", icon: "ban" },
};

/** Says that others cannot see `post`. It shows nothing on one that they can. */
export default function HiddenTag({ post: { hiddenAs }, style }) {
  const { t } = useTranslation();
  if (!hiddenAs) return null;
  return <Tag {...LOOKS[hiddenAs]} label={t(`reviews.hidden.${hiddenAs}`)} style={style} />;
}
