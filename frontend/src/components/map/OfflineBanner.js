import { useTranslation } from "react-i18next";

import useOfflineAccess from "../../hooks/useOfflineAccess";
import useOnline from "../../hooks/useOnline";
import { shadow } from "../../theme/tokens";
import Notice from "../ui/Notice";

const WHY_GREY = { ended: "offline.ended", none: "map.cacheNeedsPlus" };

/** Says that the map is offline and, without Plus, why all of it is grey. */
export default function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const access = useOfflineAccess();
  if (useOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="link-slash"
      title={t("map.offline")}
      text={WHY_GREY[access] && t(WHY_GREY[access])}
      style={[shadow.raised, style]}
    />
  );
}
