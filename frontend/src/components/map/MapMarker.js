import { useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";

/**
 * Puts its children on the map, centred on the position or, if it `stands`, on top of it.
 * Android shows a snapshot of them, so a marker whose look changes needs a new `key`.
 */
export default function MapMarker({
  lat,
  lon,
  width,
  height,
  stands,
  layer = 0,
  label,
  onPress,
  children,
}) {
  const [drawn, setDrawn] = useState(false);
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lon }}
      // Android reads the anchor, and iOS the offset.
      anchor={{ x: 0.5, y: stands ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: stands ? -height / 2 : 0 }}
      zIndex={layer}
      tracksViewChanges={!drawn}
      stopPropagation
      accessible
      role={onPress ? "button" : "img"}
      accessibilityLabel={label}
      onPress={() => onPress?.()}
    >
      <View collapsable={false} style={{ width, height }} onLayout={() => setDrawn(true)}>
        {children}
      </View>
    </Marker>
  );
}
