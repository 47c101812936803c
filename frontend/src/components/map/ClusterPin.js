import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { themed } from "../../theme/themed";
import { radius, shadow } from "../../theme/tokens";
import Text from "../ui/Text";
import MapMarker from "./MapMarker";

const TARGET = 52;
const SIZE_BY_DIGITS = [30, 34, 40, 44];

function ClusterPin({ cluster, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { lat, lon, count } = cluster;
  const size = SIZE_BY_DIGITS[String(count).length - 1] ?? SIZE_BY_DIGITS.at(-1);
  const figure =
    count < 1000
      ? format.number(count)
      : t("map.thousands", { value: format.number(count / 1000, count < 10_000 ? 1 : 0) });
  return (
    <MapMarker
      lat={lat}
      lon={lon}
      width={TARGET}
      height={TARGET}
      layer={2}
      label={t("map.campsites", { count })}
      onPress={() => onPress(cluster)}
    >
      <View style={[styles.disc, { margin: (TARGET - size) / 2 }]}>
        <Text variant="caption" color="onBrand" allowFontScaling={false} style={styles.figure}>
          {figure}
        </Text>
      </View>
    </MapMarker>
  );
}

export default memo(ClusterPin);

const useStyles = themed((colors) =>
  StyleSheet.create({
    disc: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: colors.onPin,
      backgroundColor: colors.brand,
      ...shadow.raised,
    },
    figure: { fontSize: 13, fontWeight: "700" },
  }),
);
