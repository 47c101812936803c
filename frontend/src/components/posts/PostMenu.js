import { useTranslation } from "react-i18next";

import { useDialogs } from "../../context/DialogContext";
import RoundButton from "../ui/RoundButton";

/** The button that offers a post's `actions`, each `{ label, icon, variant?, onPress }`. */
export default function PostMenu({ post, actions, ...props }) {
  const { t } = useTranslation();
  const { choose } = useDialogs();
  const name = post.author.displayName;
  if (actions.length === 0) return null;

  async function offer() {
    const options = actions.map(({ label, icon, variant }, value) => ({
      value,
      label,
      icon,
      variant,
    }));
    actions[await choose({ title: name, options })]?.onPress();
  }

  return (
    <RoundButton
      icon="ellipsis"
      variant="plain"
      label={t("reviews.options", { name })}
      onPress={offer}
      {...props}
    />
  );
}
