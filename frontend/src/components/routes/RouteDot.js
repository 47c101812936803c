import { StyleSheet, View } from "react-native";

import { useColors } from "../../theme/themed";
import { radius } from "../../theme/tokens";
import MapMarker from "../map/MapMarker";

const SIZE = 18;

export default function RouteDot({ position, label, fill }) {
  const colors = useColors();
  return (
    <MapMarker {...position} width={SIZE} height={SIZE} layer={-1} label={label}>
      <View style={[styles.dot, { backgroundColor: colors[fill], borderColor: colors.pinTent }]} />
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  dot: { flex: 1, borderRadius: radius.pill, borderWidth: 4 },
});
