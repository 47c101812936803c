import { useTranslation } from "react-i18next";

import { campsiteName } from "../../utils/campsiteName";
import RoundButton from "../ui/RoundButton";

export default function Heart({ site, saved, ...props }) {
  const { t } = useTranslation();
  return (
    <RoundButton
      role="checkbox"
      aria-checked={saved}
      label={t("favourites.save", { name: campsiteName(t, site) })}
      icon="heart"
      outline={!saved}
      color={saved ? "danger" : undefined}
      {...props}
    />
  );
}
