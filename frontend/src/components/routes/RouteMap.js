import { positionAt } from "@campfern/common/route";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useLivePosition from "../../hooks/useLivePosition";
import useRouteCamera from "../../hooks/useRouteCamera";
import { destinationName, stepText } from "../../utils/routeText";
import KnownSiteMarkers from "../map/KnownSiteMarkers";
import MapControls from "../map/MapControls";
import Pin from "../map/Pin";
import TileMap from "../map/TileMap";
import UserDot from "../map/UserDot";
import RoundButton from "../ui/RoundButton";
import RouteDot from "./RouteDot";
import RouteLine from "./RouteLine";

/**
 * The destination, the user and, if there are any, the `points` of the route with its chosen `step`
 * or the campsites `along` it.
 */
export default function RouteMap({ points, destination, step, along, insets, cover, bare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const map = useRef(null);
  const position = useLivePosition();
  const turn = useMemo(() => step && positionAt(points[step.pointIndex]), [step, points]);
  const camera = useRouteCamera(map, {
    points,
    marginM: along.shown ? along.radiusM : 0,
    destination,
    turn,
    position,
    covered: insets.bottom,
  });
  const { lat, lon, campsite } = destination;
  const openCampsite = () => navigation.navigate("Campsite", { id: campsite.id }, { pop: true });
  const show = (target) => map.current?.show(target);
  // The destination has a pin of its own.
  const endId = campsite?.id;
  const sites = useMemo(() => along.sites?.filter(({ id }) => id !== endId), [along.sites, endId]);

  const controls = camera.view && !bare && (
    <MapControls view={camera.view} livePosition={position} onShow={show}>
      {points && (
        <RoundButton
          icon="route"
          label={t("route.wholeRoute")}
          onPress={() => show(camera.whole)}
        />
      )}
    </MapControls>
  );

  return (
    <TileMap
      ref={map}
      initialTarget={camera.whole}
      insets={insets}
      cover={cover}
      controls={controls}
      onViewChange={camera.onViewChange}
      onPress={along.closePreview}
      style={StyleSheet.absoluteFill}
    >
      {points && <RouteLine points={points} lat={lat} lon={lon} />}
      {turn && <RouteDot position={turn} label={stepText(t, step)} fill="accent" />}
      {position && <UserDot position={position} />}
      {sites && camera.view && (
        <KnownSiteMarkers sites={sites} view={camera.view} preview={along} onShow={show} />
      )}
      <Pin
        lat={lat}
        lon={lon}
        label={destinationName(t, destination)}
        icons={[campsite ? "campground" : "flag-checkered"]}
        chosen
        onPress={campsite && openCampsite}
      />
    </TileMap>
  );
}
