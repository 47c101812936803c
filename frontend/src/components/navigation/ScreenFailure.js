import { useTranslation } from "react-i18next";

import Page from "../layout/Page";
import LoadFailure from "../ui/LoadFailure";

/** Stands in for a screen that could not be fetched or drawn. */
export default function ScreenFailure({ error, resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Page title={t("tabs.appName")}>
      <LoadFailure error={error} onRetry={resetErrorBoundary} />
    </Page>
  );
}
