import { StyleSheet, View } from "react-native";

import useLocation from "../../hooks/useLocation";
import useWideScreen from "../../hooks/useWideScreen";
import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";
import PlanTripButton from "../along/PlanTripButton";
import CampsiteMarkers from "../map/CampsiteMarkers";
import MapControls from "../map/MapControls";
import Pin from "../map/Pin";
import TileMap from "../map/TileMap";
import UserDot from "../map/UserDot";
import SitePreview from "./SitePreview";

export default function ExploreMap({ explore, ref, ...canvas }) {
  const styles = useStyles();
  const wide = useWideScreen();
  const { position } = useLocation();
  const { view, spot, typedPosition: typed } = explore;

  const controls = view && (wide || (explore.stop === "map" && !spot)) && (
    <View style={styles.controls}>
      {spot ? (
        <SitePreview
          spot={spot}
          onNext={explore.nextAtSpot}
          onClose={explore.closePreview}
          style={styles.preview}
        />
      ) : (
        <PlanTripButton near={position ?? view} style={styles.trip} />
      )}
      <MapControls view={view} onShow={(target) => ref.current?.show(target)} />
    </View>
  );

  return (
    <TileMap
      ref={ref}
      initialTarget={explore.initialTarget}
      controls={controls}
      onViewChange={explore.onViewChange}
      onPress={explore.closePreview}
      style={StyleSheet.absoluteFill}
      {...canvas}
    >
      {position && <UserDot position={position} />}
      {typed && (
        <Pin
          lat={typed.lat}
          lon={typed.lon}
          label={typed.name}
          color="userPosition"
          icons={["crosshairs"]}
        />
      )}
      <CampsiteMarkers
        markers={explore.markers}
        chosen={spot?.pins[spot.index]}
        onSitePress={explore.pressPin}
        onClusterPress={explore.pressCluster}
      />
    </TileMap>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    controls: {
      alignSelf: "stretch",
      flexDirection: "row",
      alignItems: "flex-end",
      justifyContent: "flex-end",
      gap: space.sm,
      pointerEvents: "box-none",
    },
    trip: { flexShrink: 1, marginEnd: "auto", marginBottom: space.xs },
    preview: {
      flexBasis: 400,
      flexShrink: 1,
      marginEnd: "auto",
      marginBottom: space.xs,
      padding: space.xs,
      borderRadius: radius.xl,
      backgroundColor: colors.background,
      ...shadow.floating,
    },
  }),
);
