import { useFocusEffect } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import AccountSummary from "../../components/profile/AccountSummary";
import GuestInvitation from "../../components/profile/GuestInvitation";
import MenuSection from "../../components/profile/MenuSection";
import Notice from "../../components/ui/Notice";
import useAccount from "../../hooks/useAccount";
import { refreshAccount } from "../../services/account/session";
import { refreshUnread } from "../../services/inbox";
import { PROFILE_MENU } from "./menu";

/** A moderator may have made the user an owner, or suspended them, while the app was open. */
function catchUp() {
  refreshAccount();
  refreshUnread();
}

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, isPlus } = useAccount();
  const readRules = {
    label: t("legal.rules.title"),
    onPress: () => navigation.navigate("CommunityRules"),
  };
  useFocusEffect(catchUp);

  return (
    <Page title={t("tabs.profile")} header={user && <AccountSummary user={user} isPlus={isPlus} />}>
      {!user && <GuestInvitation />}
      {user?.suspended && (
        <Notice tone="warning" icon="ban" text={t("rules.suspended")} action={readRules} />
      )}
      {PROFILE_MENU.map((section, index) => (
        <MenuSection key={index} {...section} />
      ))}
    </Page>
  );
}
