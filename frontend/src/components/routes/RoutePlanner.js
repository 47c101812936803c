import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import useRoutePlan from "../../hooks/useRoutePlan";
import PlaceSheet from "../search/PlaceSheet";
import MenuRow from "../ui/MenuRow";
import NavigateButton from "./NavigateButton";
import RouteLayout from "./RouteLayout";
import RouteNotes from "./RouteNotes";
import RouteProblem from "./RouteProblem";
import RouteSummary, { summaryButton } from "./RouteSummary";
import SaveRouteButton from "./SaveRouteButton";
import TravelModes from "./TravelModes";
import StartAndVehicle from "./StartAndVehicle";

export default function RoutePlanner({ destination }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useRoutePlan(destination);
  const [choosingStart, setChoosingStart] = useState(false);
  const { route, problem, waitingFor, start, mode } = plan;

  const askForStart = () => setChoosingStart(true);
  function startFrom(place) {
    setChoosingStart(false);
    if (place) plan.startAt(place);
    else plan.startHere();
  }

  const summary = route ? (
    <RouteSummary route={route}>
      <SaveRouteButton
        route={route}
        start={start}
        destination={destination}
        style={summaryButton}
      />
      <NavigateButton destination={destination} mode={mode} style={summaryButton} />
    </RouteSummary>
  ) : (
    <RouteSummary
      busy={!problem}
      status={problem ? t(`route.problems.${problem}.title`) : t(`route.waiting.${waitingFor}`)}
    />
  );

  return (
    <>
      <RouteLayout destination={destination} route={route} summary={summary} problem={problem}>
        {problem && (
          <RouteProblem problem={problem} onChooseStart={askForStart} onRetry={plan.retry}>
            <NavigateButton
              variant="secondary"
              destination={destination}
              mode={mode}
              style={summaryButton}
            />
          </RouteProblem>
        )}
        <TravelModes />
        <StartAndVehicle
          from={start?.name ?? t(start || waitingFor ? "map.myLocation" : "route.chooseStart")}
          mode={mode}
          vehicle={plan.vehicle}
          onChangeStart={askForStart}
          onChangeVehicle={() => navigation.navigate("Vehicle")}
        />
        {route && <RouteNotes route={route} destination={destination} />}
      </RouteLayout>
      <PlaceSheet
        title={t("route.chooseStart")}
        visible={choosingStart}
        near={{ lat: destination.lat, lon: destination.lon }}
        onChoose={startFrom}
        onClose={() => setChoosingStart(false)}
      >
        <MenuRow
          icon="location-crosshairs"
          title={t("map.myLocation")}
          onPress={() => startFrom(null)}
        />
      </PlaceSheet>
    </>
  );
}
