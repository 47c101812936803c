import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useAnnouncement from "../../hooks/useAnnouncement";
import useFormat from "../../hooks/useFormat";
import useWordWidth from "../../hooks/useWordWidth";
import { space, TOUCH } from "../../theme/tokens";
import { dotted, unbroken } from "../../utils/format";
import { durationText } from "../../utils/routeText";
import Spinner from "../ui/Spinner";
import Text from "../ui/Text";

/** A route's time and length, or the `status` while there is none, with buttons as `children`. */
export default function RouteSummary({ route, status, busy, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [headline, detail] = route
    ? [durationText(t, route.durationS), format.distance(route.distanceM)].filter(Boolean)
    : [status];
  const widthOf = useWordWidth("title");
  useAnnouncement(dotted(headline, detail));

  return (
    <View style={styles.summary}>
      {busy && <Spinner aria-hidden />}
      <View
        role="status"
        style={[styles.figures, { flexBasis: route ? widthOf(unbroken(headline)) : 0 }]}
      >
        <Text variant="title" style={styles.headline}>
          {headline}
        </Text>
        {detail && (
          <Text variant="small" color="textSoft">
            {detail}
          </Text>
        )}
      </View>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

/** For each of the buttons, so that together they fill a line of their own. */
export const summaryButton = { flexGrow: 1, maxWidth: "100%" };

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: space.xs,
    minHeight: TOUCH,
  },
  // They take the spare room beside the buttons, which grow only on a line of their own.
  figures: {
    flexGrow: 1000,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: space.xs,
    paddingStart: space.xxs,
  },
  headline: { flexShrink: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", flexGrow: 1, flexShrink: 1, gap: space.xs },
});
