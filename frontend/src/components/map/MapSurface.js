import { useEffect, useEffectEvent, useRef, useState } from "react";
import { I18nManager, Platform, StyleSheet } from "react-native";
import MapView from "react-native-maps";

import useValueAtRest from "../../hooks/useValueAtRest";
import { MAX_ZOOM } from "../../utils/map/camera";
import { cameraOf, regionOf } from "../../utils/map/regions";

/** Puts Apple's logo and "Legal" link in the bottom corner that our own credit leaves free. */
function appleMarks(covered) {
  const side = I18nManager.isRTL ? "right" : "left";
  const at = (across, up) => ({
    // An inset of 0 counts as not given.
    ...{ top: 0, right: 0, left: 0 },
    [side]: covered[side] + across,
    bottom: covered.bottom + up,
  });
  return { appleLogoInsets: at(12, 4), legalLabelInsets: at(70, 9) };
}

/**
 * The platform's map view. It goes to each new `goal`, and says where it has come to rest. Its
 * maker's logo keeps clear of the edges that are `covered`, and Apple's also of a moving `cover`.
 */
export default function MapSurface({
  size,
  covered,
  cover,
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
  // Only padding moves Google's logo, and a region is then that of the padded part.
  const padded = Platform.OS === "android";
  const frame = padded ? { ...size, ...covered } : size;
  // New padding also moves the camera, which would change the results under a sheet that is raised
  // to read them. Apple's insets move nothing but the marks.
  const bottom = useValueAtRest(padded ? null : cover) ?? covered.bottom;

  const goTo = useEffectEvent((camera) =>
    map.current.animateToRegion(regionOf(camera, frame), animated ? 350 : 0),
  );
  useEffect(() => {
    // Android drops a move that comes before the map is ready.
    if (ready && goal !== firstGoal) goTo(goal);
  }, [ready, goal, firstGoal]);

  function rest(region) {
    // A map that has not been laid out reports a region of no size.
    if (region.latitudeDelta > 0) onCameraChange(cameraOf(region, frame));
  }

  return (
    <MapView
      ref={map}
      style={[StyleSheet.absoluteFill, still && styles.still]}
      initialRegion={regionOf(firstGoal, frame)}
      {...(padded ? { mapPadding: { top: 0, ...covered } } : appleMarks({ ...covered, bottom }))}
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
