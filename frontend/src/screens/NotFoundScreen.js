import { useTranslation } from "react-i18next";

import Page from "../components/layout/Page";
import BlankState from "../components/ui/BlankState";
import useMapAction from "../hooks/useMapAction";

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const toMap = useMapAction();
  return (
    <Page title={t("errors.noPage.heading")}>
      <BlankState
        icon="signs-post"
        title={t("errors.noPage.title")}
        text={t("errors.noPage.text")}
        action={toMap}
      />
    </Page>
  );
}
