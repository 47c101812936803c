import { useTranslation } from "react-i18next";

import useLocation from "../../hooks/useLocation";
import Notice from "../ui/Notice";

/** Says why distances are disabled, for as long as there is no position. */
export default function LocationPrompt() {
  const { t } = useTranslation();
  const { position, locating, request } = useLocation();
  if (position) return null;
  return (
    <Notice
      icon="location-crosshairs"
      text={t("filters.needsLocation")}
      action={{ label: t("filters.enableLocation"), busy: locating, onPress: () => request() }}
    />
  );
}
