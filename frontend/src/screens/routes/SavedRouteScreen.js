import { positionAt } from "@campfern/common/route";
import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import OfflineQueryState from "../../components/offline/OfflineQueryState";
import PendingMark from "../../components/outbox/PendingMark";
import NavigateButton from "../../components/routes/NavigateButton";
import RouteLayout from "../../components/routes/RouteLayout";
import RouteNotes from "../../components/routes/RouteNotes";
import RouteSummary, { summaryButton } from "../../components/routes/RouteSummary";
import StartAndVehicle from "../../components/routes/StartAndVehicle";
import BlankState from "../../components/ui/BlankState";
import Button from "../../components/ui/Button";
import useFormat from "../../hooks/useFormat";
import useRouteActions from "../../hooks/useRouteActions";
import useSavedRoute from "../../hooks/useSavedRoute";
import { coordinates, dotted, leftToRight } from "../../utils/format";
import { destinationOf } from "../../utils/routeText";

export default function SavedRouteScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { query, route, unsent, gone } = useSavedRoute(params.id);
  const { remove } = useRouteActions();

  if (!route) {
    const toList = {
      label: t("route.saved.title"),
      onPress: () => navigation.popTo("SavedRoutes"),
    };
    return (
      <Page title={t("route.title")}>
        {gone ? (
          <BlankState icon="route" title={t("route.saved.gone")} action={toList} />
        ) : (
          <OfflineQueryState query={query} />
        )}
      </Page>
    );
  }

  const destination = destinationOf(route);
  const { campsite, ...place } = destination;
  const planAgain = () =>
    navigation.navigate("Route", campsite ? { campsiteId: campsite.id } : place);
  const deleteAndLeave = async () => (await remove({ ...route, unsent })) && navigation.goBack();

  return (
    <RouteLayout
      destination={destination}
      route={route}
      subtitle={dotted(t(`route.modes.${route.mode}`), format.date(new Date(route.createdAt)))}
      footer={
        <Button
          compact
          variant="danger"
          icon="trash-can"
          label={t("route.saved.delete")}
          onPress={deleteAndLeave}
        />
      }
      summary={
        <RouteSummary route={route}>
          <Button
            compact
            variant="secondary"
            label={t("route.saved.planAgain")}
            onPress={planAgain}
            style={summaryButton}
          />
          <NavigateButton destination={destination} mode={route.mode} style={summaryButton} />
        </RouteSummary>
      }
    >
      <PendingMark row={unsent} />
      <StartAndVehicle
        from={route.fromName || leftToRight(coordinates(positionAt(route.points[0])))}
        mode={route.mode}
        vehicle={route.vehicle}
      />
      <RouteNotes route={route} destination={destination} />
    </RouteLayout>
  );
}
