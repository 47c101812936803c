import { useTranslation } from "react-i18next";

import useCompareToggle from "../../hooks/useCompareToggle";
import { campsiteName } from "../../utils/campsiteName";
import Button from "../ui/Button";
import RoundButton from "../ui/RoundButton";

/** Adds a campsite to the comparison or takes it out. It is a round icon, unless `worded`. */
export default function CompareToggle({ site, worded, ...props }) {
  const { t } = useTranslation();
  const { compared, toggle } = useCompareToggle(site);
  const [Control, restingVariant] = worded ? [Button, "secondary"] : [RoundButton, "sunken"];
  return (
    <Control
      role="checkbox"
      aria-checked={compared}
      icon={compared ? "check" : "scale-balanced"}
      label={worded ? t("compare.title") : t("compare.toggle", { name: campsiteName(t, site) })}
      variant={compared ? "accent" : restingVariant}
      onPress={toggle}
      {...props}
    />
  );
}
