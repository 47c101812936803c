import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useLocation from "../../hooks/useLocation";
import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";
import { nearbyTarget } from "../../utils/map/targets";
import RoundButton from "../ui/RoundButton";

/** Zoom and "my location" buttons for a map's `view`. Each hands a target to `onShow`. */
export default function MapControls({ view, livePosition, nearZoom = 0, onShow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locating, request } = useLocation();

  const zoomBy = (steps) => () =>
    onShow({ lat: view.lat, lon: view.lon, zoom: Math.round(view.zoom) + steps });

  async function showMyLocation() {
    const position = livePosition ?? (await request());
    if (position) onShow(nearbyTarget(position, Math.max(view.zoom, nearZoom)));
  }

  return (
    <View style={styles.controls}>
      <View style={styles.zoom}>
        <RoundButton icon="plus" variant="plain" label={t("map.zoomIn")} onPress={zoomBy(1)} />
        <RoundButton icon="minus" variant="plain" label={t("map.zoomOut")} onPress={zoomBy(-1)} />
      </View>
      <RoundButton
        icon="location-crosshairs"
        label={t("map.myLocation")}
        busy={locating}
        onPress={showMyLocation}
      />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    controls: { gap: space.xs, marginBottom: space.xs },
    zoom: { borderRadius: radius.pill, backgroundColor: colors.surface, ...shadow.floating },
  }),
);
