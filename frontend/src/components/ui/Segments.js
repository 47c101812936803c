import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

/** One of a few `options`, each `{ value, label, icon?, disabled? }`. `label` names the group. */
export default function Segments({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Segment
          key={String(option.value)}
          {...option}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

function Segment({ label, icon, chosen, disabled, onPress }) {
  const styles = useStyles();
  const ink = chosen ? "onPrimary" : "textSoft";
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.segment, icon && styles.withIcon, chosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="smallStrong" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    // Long words and large text wrap to a second line of segments, not in the middle of a word.
    track: {
      flexDirection: "row",
      flexWrap: "wrap",
      padding: 2,
      borderRadius: radius.lg,
      backgroundColor: colors.surfaceSunken,
    },
    segment: {
      flexGrow: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 6,
      maxWidth: "100%",
      paddingHorizontal: space.xs,
      borderRadius: radius.lg - 2,
    },
    withIcon: { paddingHorizontal: space.sm },
    chosen: { backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  }),
);
