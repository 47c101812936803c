import { useTranslation } from "react-i18next";

import Page from "../components/layout/Page";
import BlankState from "../components/ui/BlankState";

export default function NotFoundScreen({ navigation }) {
  const { t } = useTranslation();
  const openMap = () => navigation.popTo("Tabs", { screen: "Explore" });
  return (
    <Page title={t("errors.noPage.heading")}>
      <BlankState
        icon="signs-post"
        title={t("errors.noPage.title")}
        text={t("errors.noPage.text")}
        action={{ label: t("errors.noPage.action"), onPress: openMap }}
      />
    </Page>
  );
}
