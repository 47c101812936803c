import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import AccountSummary from "../../components/profile/AccountSummary";
import GuestInvitation from "../../components/profile/GuestInvitation";
import MenuSection from "../../components/profile/MenuSection";
import useAccount from "../../hooks/useAccount";
import { PROFILE_MENU } from "./menu";

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { user, isPlus } = useAccount();
  return (
    <Page title={t("tabs.profile")} header={user && <AccountSummary user={user} isPlus={isPlus} />}>
      {!user && <GuestInvitation />}
      {PROFILE_MENU.map((section) => (
        <MenuSection key={section.title} {...section} />
      ))}
    </Page>
  );
}
