import { endsSoon } from "@campfern/common/entitlement";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import useFormat from "../../hooks/useFormat";
import usePreferences from "../../hooks/usePreferences";
import { accountStore } from "../../services/account/accountStore";
import { setPreferences } from "../../services/preferences";
import { shadow } from "../../theme/tokens";
import Notice from "../ui/Notice";

// A selector, so that it reads the clock again whenever the account is checked, as on resume.
const nearExpiry = ({ user }) => endsSoon(user?.entitlement) && user.entitlement.expiresAt;

/** Warns in a plan's last days, until it is closed. */
export default function EndingNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const expiresAt = useStore(accountStore, nearExpiry);
  const { warnedOfExpiry } = usePreferences();

  if (!expiresAt || expiresAt === warnedOfExpiry) return null;
  return (
    <Notice
      tone="warning"
      text={t("plus.endsSoon", { date: format.date(expiresAt) })}
      action={{
        label: t("ui.close"),
        onPress: () => setPreferences({ warnedOfExpiry: expiresAt }),
      }}
      style={shadow.raised}
    />
  );
}
