import { boxOf } from "@campfern/common/geo";
import { StyleSheet } from "react-native";

import { radius, space } from "../../theme/tokens";
import TileMap from "./TileMap";

/** A still map that fits `positions`, with their pins as its children. */
export default function PinMap({ positions, children }) {
  const box = boxOf(positions);
  return (
    <TileMap
      key={box.join()}
      still
      initialTarget={{ box, maxZoom: positions.length > 1 ? 16 : 14 }}
      // A pin stands above its position.
      insets={{ top: space.lg }}
      style={styles.map}
    >
      {children}
    </TileMap>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radius.sm },
});
