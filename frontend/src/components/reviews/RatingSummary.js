import { RATINGS } from "@campfern/common/community";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { space } from "../../theme/tokens";
import { dotted } from "../../utils/format";
import Card from "../ui/Card";
import Meter from "../ui/Meter";
import Stars from "../ui/Stars";
import Text from "../ui/Text";

const BEST_FIRST = [...RATINGS].reverse();

/** The average, beside the `spread`: how many reviews gave each rating. */
export default function RatingSummary({ site: { ratingAvg, ratingCount }, spread = {}, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = Object.values(spread).reduce((sum, given) => sum + given, 0);
  if (!count || !ratingCount) return null;

  return (
    <Card style={[styles.summary, style]}>
      <View style={styles.average}>
        <Text aria-hidden variant="display" style={styles.figure}>
          {format.rating(ratingAvg)}
        </Text>
        <Stars value={ratingAvg} />
        <Text variant="small" color="textSoft">
          {t("campsite.reviews", { count: ratingCount })}
        </Text>
      </View>
      <View style={styles.spread}>
        {BEST_FIRST.map((rating) => (
          <View
            key={rating}
            accessible
            role="img"
            aria-label={dotted(
              t("reviews.stars", { count: rating }),
              t("campsite.reviews", { count: spread[rating] }),
            )}
            style={styles.line}
          >
            <Text variant="caption" color="textSoft" style={styles.rating}>
              {rating}
            </Text>
            <Meter share={spread[rating] / count} color="star" style={styles.meter} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.md },
  average: { alignItems: "center", gap: 2, paddingHorizontal: space.xs },
  figure: { fontSize: 44, lineHeight: 54 },
  spread: { flexGrow: 1, flexBasis: 110, gap: space.xxs },
  line: { flexDirection: "row", alignItems: "center", gap: space.xs },
  rating: { fontVariant: ["tabular-nums"] },
  meter: { flex: 1 },
});
