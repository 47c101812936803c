import { useState } from "react";
import { StyleSheet, View } from "react-native";

import useFormat from "../../../hooks/useFormat";
import { themed } from "../../../theme/themed";
import { radius, space } from "../../../theme/tokens";
import { seasonSpans } from "../../../utils/seasonSpans";
import Text from "../../ui/Text";

const MONTHS = [...Array(12).keys()];

const percent = (share) => `${share * 100}%`;

/** The season across the year, with this month picked out. It repeats what the words beside it say. */
export default function SeasonBar({ site }) {
  const styles = useStyles();
  const format = useFormat();
  const [thisMonth] = useState(() => new Date().getMonth());
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.year}>
        {seasonSpans(site).map(([from, to]) => (
          <View
            key={from}
            style={[styles.open, { start: percent(from), width: percent(to - from) }]}
          />
        ))}
      </View>
      <View style={styles.months}>
        {MONTHS.map((month) => (
          <View key={month} style={[styles.month, month === thisMonth && styles.thisMonth]}>
            <Text
              variant="caption"
              color={month === thisMonth ? "onAccent" : "textSoft"}
              center
              allowFontScaling={false}
            >
              {format.monthInitial(month)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: { gap: 6, paddingHorizontal: space.md, paddingBottom: space.sm },
    year: { height: 8, borderRadius: radius.pill, backgroundColor: colors.surfaceSunken },
    open: {
      position: "absolute",
      height: "100%",
      borderRadius: radius.pill,
      backgroundColor: colors.success,
    },
    months: { flexDirection: "row" },
    month: { flex: 1, paddingVertical: 2, borderRadius: radius.pill },
    thisMonth: { backgroundColor: colors.accent },
  }),
);
