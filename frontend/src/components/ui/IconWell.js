import { StyleSheet, View } from "react-native";

import { useColors } from "../../theme/themed";
import { tones } from "../../theme/tokens";
import Icon from "./Icon";

/** An icon on a soft rounded ground. */
export default function IconWell({ icon, tone = "accent", size = 38 }) {
  const { ground, ink } = tones[tone];
  const backgroundColor = useColors()[ground];
  return (
    <View
      style={[
        styles.well,
        { width: size, height: size, borderRadius: size * 0.36, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.41)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: "center", justifyContent: "center" },
});
