import { useTranslation } from "react-i18next";

import useIsModerator from "../../hooks/useIsModerator";
import useMapAction from "../../hooks/useMapAction";
import Page from "../layout/Page";
import BlankState from "../ui/BlankState";

/** Anyone else who follows a link to `Screen` is told so, and it asks the server for nothing. */
export default function forModerators(Screen) {
  return function ForModerators(props) {
    const { t } = useTranslation();
    const toMap = useMapAction();
    if (useIsModerator()) return <Screen {...props} />;
    return (
      <Page title={t("moderation.title")}>
        <BlankState icon="lock" title={t("moderation.only")} action={toMap} />
      </Page>
    );
  };
}
