import { useTranslation } from "react-i18next";

import useIsModerator from "../../hooks/useIsModerator";
import Page from "../layout/Page";
import BlankState from "../ui/BlankState";

/** Anyone else who follows a link to `Screen` is told so, and it asks the server for nothing. */
export default function forModerators(Screen) {
  return function ForModerators(props) {
    const { t } = useTranslation();
    if (useIsModerator()) return <Screen {...props} />;
    const openMap = () => props.navigation.popTo("Tabs", { screen: "Explore" });
    return (
      <Page title={t("moderation.title")}>
        <BlankState
          icon="lock"
          title={t("moderation.only")}
          action={{ label: t("errors.noPage.action"), onPress: openMap }}
        />
      </Page>
    );
  };
}
