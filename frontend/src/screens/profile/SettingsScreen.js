import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import ClearOfflineRow from "../../components/offline/ClearOfflineRow";
import HomeCountryRow from "../../components/profile/HomeCountryRow";
import LanguageRow from "../../components/profile/LanguageRow";
import MenuSection from "../../components/profile/MenuSection";
import SignOutRow from "../../components/profile/SignOutRow";
import ConsentRow from "../../components/translation/ConsentRow";
import VehicleRow from "../../components/vehicle/VehicleRow";
import { DOCUMENTS } from "../legal/documents";
import { HELP_ROW, signedIn } from "./menu";

const SECTIONS = [
  {
    title: "settings.preferences",
    rows: [
      { Row: LanguageRow },
      { Row: HomeCountryRow },
      { Row: VehicleRow },
      { icon: "bell", title: "notifications.title", screen: "Notifications", shownTo: signedIn },
    ],
  },
  {
    title: "settings.privacy",
    rows: [
      { Row: ConsentRow, shownTo: signedIn },
      {
        icon: "user-slash",
        title: "report.blockedUsers",
        screen: "BlockedUsers",
        shownTo: signedIn,
      },
      { Row: ClearOfflineRow },
    ],
  },
  {
    title: "settings.about",
    rows: [
      HELP_ROW,
      ...DOCUMENTS,
      { icon: "circle-info", title: "legal.about.title", screen: "About" },
    ],
  },
  {
    title: "settings.account",
    rows: [
      { Row: SignOutRow, shownTo: signedIn },
      {
        icon: "trash",
        title: "settings.delete.title",
        screen: "DeleteAccount",
        danger: true,
        shownTo: signedIn,
      },
    ],
  },
];

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("settings.title")}>
      {SECTIONS.map((section) => (
        <MenuSection key={section.title} {...section} />
      ))}
    </Page>
  );
}
