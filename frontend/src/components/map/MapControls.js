import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import useLocation from "../../hooks/useLocation";
import useWideScreen from "../../hooks/useWideScreen";
import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";
import { nearbyTarget } from "../../utils/map/targets";
import RoundButton from "../ui/RoundButton";

// On a phone lower than this, a column of buttons would reach under the notices at the top.
const LOW_WINDOW = 620;

/** Its `children`, then zoom and "my location" for a map's `view`, which hand targets to `onShow`. */
export default function MapControls({ view, livePosition, nearZoom = 0, onShow, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locating, request } = useLocation();
  const { height, fontScale } = useWindowDimensions();
  const inRow = !useWideScreen() && height < LOW_WINDOW * fontScale && styles.row;

  const zoomBy = (steps) => () =>
    onShow({ lat: view.lat, lon: view.lon, zoom: Math.round(view.zoom) + steps });

  async function showMyLocation() {
    const position = livePosition ?? (await request());
    if (position) onShow(nearbyTarget(position, Math.max(view.zoom, nearZoom)));
  }

  return (
    <View style={[styles.controls, inRow]}>
      {children}
      <View style={[styles.zoom, inRow]}>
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
    row: { flexDirection: "row" },
    zoom: { borderRadius: radius.pill, backgroundColor: colors.surface, ...shadow.floating },
  }),
);
