import { StyleSheet, View } from "react-native";

import { useColors } from "../../theme/themed";
import { radius } from "../../theme/tokens";
import Icon from "../ui/Icon";
import { G, Path, Svg } from "../ui/svg";
import Text from "../ui/Text";

const ICONS = { depart: "circle-dot", ferry: "ferry", stairs: "stairs", arrive: "flag-checkered" };

// The way to go, and the road not taken. A left turn is the right one, mirrored.
const ARROWS = {
  straight: ["M12 21V4M7 9l5-5 5 5"],
  slightRight: ["M8 21v-7l9-9M10.5 5H17v6.5"],
  right: ["M5 21v-8a4 4 0 0 1 4-4h11M15 4l5 5-5 5"],
  sharpRight: ["M6 21V5l12 12M18 10.5V17h-6.5"],
  uTurnRight: ["M5 21V9a5.5 5.5 0 0 1 11 0v9M11 13.5l5 5 5-5"],
  keepRight: ["M12 21v-8l8-8M14 5h6v6", "M12 13 4 5"],
  exitRight: ["M7 21v-4L18 6M12 6h6v6", "M7 17V3"],
  merge: ["M7 21c0-5 5-5 5-10V4M7 9l5-5 5 5", "M17 21c0-5-5-5-5-10"],
  roundabout: ["M12 22.5V18a8.2 8.2 0 1 0-.01 0"],
};

/** A manoeuvre's picture. It is the same in right-to-left languages, since the road is. */
export default function TurnSign({ type, exit }) {
  const { primary, onPrimary } = useColors();
  const toTheRight = type.replace("left", "right").replace("Left", "Right");
  const [taken, other] = ARROWS[toTheRight] ?? [];
  return (
    <View aria-hidden style={[styles.sign, { backgroundColor: primary }]}>
      {taken ? (
        <Svg width={24} height={24} viewBox="0 0 24 24">
          <G
            fill="none"
            stroke={onPrimary}
            strokeWidth={2.4}
            strokeLinecap="round"
            strokeLinejoin="round"
            transform={toTheRight === type ? undefined : "matrix(-1 0 0 1 24 0)"}
          >
            {other && <Path d={other} opacity={0.4} />}
            <Path d={taken} />
          </G>
        </Svg>
      ) : (
        <Icon name={ICONS[type]} color="onPrimary" />
      )}
      {exit && (
        <Text variant="caption" color="onPrimary" allowFontScaling={false} style={styles.exit}>
          {exit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.sm,
  },
  exit: { position: "absolute", top: 10, fontSize: 11 },
});
