import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import OfflineQueryState from "../../components/offline/OfflineQueryState";
import SavedRouteCard from "../../components/routes/SavedRouteCard";
import BlankState from "../../components/ui/BlankState";
import PagedList from "../../components/ui/PagedList";
import useMapAction from "../../hooks/useMapAction";
import useOfflineLock from "../../hooks/useOfflineLock";
import useSavedRoutes from "../../hooks/useSavedRoutes";

export default function SavedRoutesScreen() {
  const { t } = useTranslation();
  const toMap = useMapAction();
  const { query, routes } = useSavedRoutes();
  const locked = useOfflineLock(query);

  const empty = (
    <BlankState
      icon="route"
      title={t("route.saved.none")}
      text={t("route.saved.howTo")}
      action={toMap}
    />
  );
  return (
    <Page title={t("route.saved.title")} scroll={false}>
      <PagedList
        // The list comes whole, so a failed refresh leaves nothing out.
        query={{ ...query, isError: query.isError && !query.data }}
        data={locked ? [] : routes}
        renderItem={({ item }) => <SavedRouteCard route={item} />}
        ListEmptyComponent={<OfflineQueryState query={query}>{() => empty}</OfflineQueryState>}
      />
    </Page>
  );
}
