import { StyleSheet, View } from "react-native";

import { useColors } from "../../theme/themed";
import { radius, shadow, TOUCH } from "../../theme/tokens";
import Icon from "../ui/Icon";
import MapMarker from "./MapMarker";

const PLAIN = { head: 34, icon: 14, layer: 1, ink: "onPin" };
const CHOSEN = { head: 44, icon: 18, layer: 4, ink: "onAccent" };
const TIP = 5;

/** A pin in a palette `color` with one or two `icons`. The `chosen` one is large, butter and on top. */
export default function Pin({ icons, color, chosen, ...marker }) {
  const colors = useColors();
  const { head, icon, layer, ink } = chosen ? CHOSEN : PLAIN;
  const paint = { backgroundColor: colors[chosen ? "accent" : color], borderColor: colors[ink] };
  const width = head + (icons.length - 1) * icon * 1.5;
  return (
    <MapMarker
      key={[paint.backgroundColor, ...icons].join()}
      width={Math.max(TOUCH, width + 8)}
      height={Math.max(TOUCH, head + TIP + 4)}
      stands
      layer={layer}
      {...marker}
    >
      <View style={[styles.tip, { backgroundColor: colors[chosen ? ink : color] }]} />
      <View style={[styles.head, paint, { width, height: head }]}>
        {icons.map((name) => (
          <Icon key={name} name={name} size={icon} color={ink} />
        ))}
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  head: {
    position: "absolute",
    bottom: TIP,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    ...shadow.raised,
  },
  tip: {
    position: "absolute",
    bottom: 2,
    alignSelf: "center",
    width: 10,
    height: 10,
    transform: [{ rotate: "45deg" }],
  },
});
