import { useTranslation } from "react-i18next";

import useOnline from "../../hooks/useOnline";
import { shadow } from "../../theme/tokens";
import Notice from "../ui/Notice";

export default function OfflineBanner({ style }) {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="link-slash"
      text={t("map.offline")}
      style={[shadow.raised, style]}
    />
  );
}
