import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius, shadow } from "../../theme/tokens";
import MapMarker from "./MapMarker";

const SIZE = 40;

/** Lies under the pins: on a phone any marker takes the tap, and the user may stand on a campsite. */
export default function UserDot({ position }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <MapMarker {...position} width={SIZE} height={SIZE} label={t("map.youAreHere")}>
      <View style={[StyleSheet.absoluteFill, styles.halo]} />
      <View style={styles.dot} />
    </MapMarker>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    halo: { borderRadius: radius.pill, backgroundColor: colors.userPosition, opacity: 0.2 },
    dot: {
      flex: 1,
      margin: SIZE / 4,
      borderRadius: radius.pill,
      borderWidth: 3,
      borderColor: colors.onPin,
      backgroundColor: colors.userPosition,
      ...shadow.raised,
    },
  }),
);
