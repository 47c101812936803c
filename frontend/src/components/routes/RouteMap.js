import { positionAt } from "@campfern/common/route";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useLivePosition from "../../hooks/useLivePosition";
import useRouteCamera from "../../hooks/useRouteCamera";
import { space } from "../../theme/tokens";
import { destinationName, stepText } from "../../utils/routeText";
import MapControls from "../map/MapControls";
import Pin from "../map/Pin";
import TileMap from "../map/TileMap";
import UserDot from "../map/UserDot";
import RoundButton from "../ui/RoundButton";
import RouteDot from "./RouteDot";
import RouteLine from "./RouteLine";

/** The destination, the user, and the `points` of the route with its chosen `step`, if there are any. */
export default function RouteMap({ points, destination, step, insets, cover, bare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const map = useRef(null);
  const position = useLivePosition();
  const turn = useMemo(() => step && positionAt(points[step.pointIndex]), [step, points]);
  const camera = useRouteCamera(map, {
    points,
    destination,
    turn,
    position,
    covered: insets.bottom,
  });
  const { lat, lon, campsite } = destination;
  const openCampsite = () => navigation.navigate("Campsite", { id: campsite.id }, { pop: true });

  const controls = camera.view && !bare && (
    <>
      {points && (
        <RoundButton
          icon="route"
          label={t("route.wholeRoute")}
          onPress={() => map.current.show(camera.whole)}
          style={styles.control}
        />
      )}
      <MapControls
        view={camera.view}
        livePosition={position}
        onShow={(target) => map.current?.show(target)}
      />
    </>
  );

  return (
    <TileMap
      ref={map}
      initialTarget={camera.whole}
      insets={insets}
      cover={cover}
      controls={controls}
      onViewChange={camera.onViewChange}
      style={StyleSheet.absoluteFill}
    >
      {points && <RouteLine points={points} lat={lat} lon={lon} />}
      {turn && <RouteDot position={turn} label={stepText(t, step)} fill="accent" />}
      {position && <UserDot position={position} />}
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

const styles = StyleSheet.create({
  control: { marginBottom: space.xxs },
});
