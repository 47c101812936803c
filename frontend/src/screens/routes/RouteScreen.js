import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import RoutePlanner from "../../components/routes/RoutePlanner";
import BlankState from "../../components/ui/BlankState";
import QueryState from "../../components/ui/QueryState";
import useCampsite, { isUnlisted } from "../../hooks/useCampsite";
import { linkedTarget } from "../../utils/map/targets";
import NotFoundScreen from "../NotFoundScreen";

export default function RouteScreen({ route }) {
  const { t } = useTranslation();
  const { campsiteId, name, ...linked } = route.params ?? {};
  const query = useCampsite(campsiteId);
  const campsite = query.data;
  const end = campsiteId ? campsite : linkedTarget(linked);

  if (campsiteId ? isUnlisted(query) : !end) return <NotFoundScreen />;
  if (end) return <RoutePlanner destination={{ lat: end.lat, lon: end.lon, campsite, name }} />;
  return (
    <Page title={t("route.title")}>
      {query.error?.code === "offline" ? (
        <BlankState
          icon="link-slash"
          title={t("route.problems.offline.title")}
          action={{ label: t("ui.retry"), onPress: () => query.refetch() }}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Page>
  );
}
