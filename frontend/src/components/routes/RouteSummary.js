import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useAnnouncement from "../../hooks/useAnnouncement";
import useFormat from "../../hooks/useFormat";
import { space, TOUCH } from "../../theme/tokens";
import { dotted } from "../../utils/format";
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
  useAnnouncement(dotted(headline, detail));

  return (
    <View style={styles.summary}>
      {busy && <Spinner aria-hidden />}
      <View role="status" style={styles.figures}>
        <Text variant="title">{headline}</Text>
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

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: space.xs,
    minHeight: TOUCH,
  },
  figures: { flexGrow: 1, flexShrink: 1, paddingStart: space.xxs },
  buttons: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: space.xs },
});
