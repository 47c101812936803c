import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView from "react-native-maps";

import { MAX_ZOOM } from "../../utils/map/camera";
import { cameraOf, regionOf } from "../../utils/map/regions";

/** The platform's map view. It goes to each new `goal`, and says where it has come to rest. */
export default function MapSurface({
  size,
  goal,
  still,
  animated,
  onCameraChange,
  onPress,
  children,
}) {
  const map = useRef(null);
  const [firstGoal] = useState(goal);
  const [ready, setReady] = useState(false);

  const goTo = useEffectEvent((camera) =>
    map.current.animateToRegion(regionOf(camera, size), animated ? 350 : 0),
  );
  useEffect(() => {
    // Android drops a move that comes before the map is ready.
    if (ready && goal !== firstGoal) goTo(goal);
  }, [ready, goal, firstGoal]);

  function rest(region) {
    // A map that has not been laid out reports a region of no size.
    if (region.latitudeDelta > 0) onCameraChange(cameraOf(region, size));
  }

  return (
    <MapView
      ref={map}
      style={[StyleSheet.absoluteFill, still && styles.still]}
      initialRegion={regionOf(firstGoal, size)}
      // iOS has no "none": there, the tile layer replaces the base map.
      mapType={Platform.OS === "android" ? "none" : "standard"}
      userInterfaceStyle="light"
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={rest}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {children}
    </MapView>
  );
}

const styles = StyleSheet.create({
  still: { pointerEvents: "none" },
});
