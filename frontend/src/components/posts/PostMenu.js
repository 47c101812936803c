import { useTranslation } from "react-i18next";

import { useDialogs } from "../../context/DialogContext";
import RoundButton from "../ui/RoundButton";

/** The button that offers a post's `actions`, each `{ label, icon, variant?, onPress }`. */
export default function PostMenu({ post, actions, ...props }) {
  const { t } = useTranslation();
  const { offer } = useDialogs();
  const name = post.author.displayName;
  return (
    <RoundButton
      icon="ellipsis"
      variant="plain"
      label={t("reviews.options", { name })}
      onPress={() => offer({ title: name, actions })}
      {...props}
    />
  );
}
