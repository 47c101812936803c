import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import RouteFilters from "../../context/RouteFilters";
import useAlong from "../../hooks/useAlong";
import useBottomClearance from "../../hooks/useBottomClearance";
import useWideScreen from "../../hooks/useWideScreen";
import { space, TOUCH } from "../../theme/tokens";
import { destinationName } from "../../utils/routeText";
import AlongFilters from "../along/AlongFilters";
import AlongList from "../along/AlongList";
import AlongSwitch from "../along/AlongSwitch";
import CompareTray from "../compare/CompareTray";
import ResultsSheet, { SHEET_PEEK } from "../explore/ResultsSheet";
import SitePreview from "../explore/SitePreview";
import PageHeader from "../layout/PageHeader";
import { CREDIT_HEIGHT } from "../map/MapCredit";
import OfflineBanner from "../map/OfflineBanner";
import OverMap, { PANEL_WIDTH } from "../map/OverMap";
import { useMovingValue } from "../motion/movingValue";
import RoundButton from "../ui/RoundButton";
import RouteMap from "./RouteMap";
import StepList from "./StepList";

const SHEET_SHARE = 0.58;
const SWITCH_HEIGHT = TOUCH + space.sm;
const CONTROLS_HEIGHT = 5 * TOUCH + CREDIT_HEIGHT;

/**
 * A route's map, with a sheet over it or a panel beside it. The `summary` is always in view, and
 * `children`, the directions and the `footer` scroll, or make way for the campsites along it.
 */
export default function RouteLayout(props) {
  return (
    <RouteFilters>
      <Layout {...props} />
    </RouteFilters>
  );
}

function Layout({ destination, route, subtitle, summary, problem, footer, children }) {
  const { t } = useTranslation();
  const wide = useWideScreen();
  const along = useAlong(route);
  const lowered = SHEET_PEEK + (route ? SWITCH_HEIGHT : 0) + useBottomClearance();
  const gapAbove = CREDIT_HEIGHT * useWindowDimensions().fontScale;
  const sheetHeight = useMovingValue(lowered);
  const [room, setRoom] = useState(null);
  const [stop, setStop] = useState("split");
  const [picked, setPicked] = useState(null);

  const step = along.shown ? undefined : route?.steps.find((one) => one === picked);
  function pick(next) {
    setPicked(next === step ? null : next);
    setStop("split");
  }

  function moveSheet(next) {
    along.closePreview();
    setStop(next);
  }

  const header = along.spot ? (
    <SitePreview spot={along.spot} onNext={along.nextAtSpot} onClose={along.closePreview} />
  ) : (
    <>
      {summary}
      {route && <AlongSwitch along={along} />}
    </>
  );
  const details = along.shown ? (
    <AlongList along={along} />
  ) : (
    <StepList steps={route?.steps} chosen={step} onChoose={pick} problem={problem} footer={footer}>
      {children}
    </StepList>
  );

  const toggle =
    stop === "map"
      ? {
          icon: "list-ul",
          label: along.shown ? t("explore.list") : t("route.showDirections"),
          onPress: () => moveSheet("split"),
        }
      : { icon: "expand", label: t("route.largerMap"), onPress: () => moveSheet("map") };

  function framing({ y, height }) {
    if (wide) return { insets: { top: space.lg, start: PANEL_WIDTH } };
    const bottom = stop === "map" ? lowered : Math.round((height - gapAbove) * SHEET_SHARE);
    const bare = stop === "list" || height - bottom < CONTROLS_HEIGHT;
    return { insets: { top: y + space.lg, bottom }, cover: sheetHeight, bare };
  }

  return (
    <View role="main" style={styles.fill}>
      <OverMap>
        <PageHeader
          title={destinationName(t, destination)}
          subtitle={subtitle}
          actions={!wide && <RoundButton variant="onBrand" {...toggle} />}
        />
        <OfflineBanner style={styles.banner} />
        {along.shown && <CompareTray style={styles.banner} />}
        <View
          style={styles.fill}
          testID="route-room"
          // A screen under another one measures nothing in browsers.
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout)}
        >
          {wide ? (
            <>
              <View style={styles.summary}>{header}</View>
              {details}
            </>
          ) : (
            <ResultsSheet
              stop={along.spot ? "map" : stop}
              onStopChange={moveSheet}
              height={sheetHeight}
              header={header}
              gapAbove={gapAbove}
              splitShare={SHEET_SHARE}
            >
              {details}
            </ResultsSheet>
          )}
        </View>
      </OverMap>
      {room && (
        <RouteMap
          // A device that is turned must not fit the route to the size that the map had before.
          key={wide ? "beside" : "under"}
          points={route?.points}
          destination={destination}
          step={step}
          along={along}
          {...framing(room)}
        />
      )}
      {along.shown && <AlongFilters along={along} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: "box-none" },
  summary: { gap: space.xs, padding: space.md, paddingBottom: space.xs },
  banner: { marginHorizontal: space.md, marginTop: space.xs },
});
