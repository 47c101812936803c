import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { memo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import ExploreMap from "../../components/explore/ExploreMap";
import Results from "../../components/explore/Results";
import ResultsCount from "../../components/explore/ResultsCount";
import { SHEET_PEEK } from "../../components/explore/ResultsSheet";
import UnderCompareTray from "../../components/explore/UnderCompareTray";
import FilterChips from "../../components/filters/FilterChips";
import FiltersSheet from "../../components/filters/FiltersSheet";
import OfflineBanner from "../../components/map/OfflineBanner";
import OverMap, { PANEL_WIDTH } from "../../components/map/OverMap";
import { useMovingValue } from "../../components/motion/movingValue";
import EndingNotice from "../../components/plus/EndingNotice";
import { BANNER_ROOM } from "../../components/plus/PromotionBanner";
import PlaceSearch from "../../components/search/PlaceSearch";
import useAccount from "../../hooks/useAccount";
import useBottomClearance from "../../hooks/useBottomClearance";
import useExplore from "../../hooks/useExplore";
import useExploreLink from "../../hooks/useExploreLink";
import useLocation from "../../hooks/useLocation";
import useWideScreen from "../../hooks/useWideScreen";
import { space } from "../../theme/tokens";

const SEARCH_AND_CHIPS_HEIGHT = 116;

export default function ExploreScreen() {
  return <Explore {...useExploreLink()} />;
}

const Explore = memo(function Explore(link) {
  const wide = useWideScreen();
  const safeArea = useSafeAreaInsets();
  const tabBar = useBottomClearance();
  const { position } = useLocation();
  const map = useRef(null);
  const explore = useExplore(map, link);
  const { isPlus } = useAccount();
  const lowered = tabBar + SHEET_PEEK + (isPlus ? 0 : BANNER_ROOM);
  const sheetHeight = useMovingValue(lowered);
  const [searching, setSearching] = useState(false);
  const focused = useIsFocused();
  const mapCovered = searching && !wide;
  const tilesUnderStatusBar = focused && !searching && !wide;

  // Not measured: a notice that made the sheet taller would change the results that it is about.
  const insets = wide
    ? { start: PANEL_WIDTH, bottom: tabBar }
    : { top: safeArea.top + SEARCH_AND_CHIPS_HEIGHT, bottom: lowered };

  // The map comes last, so that a keyboard reaches the search and the List before a hundred pins.
  return (
    <View role="main" style={styles.fill}>
      {tilesUnderStatusBar && <StatusBar style="dark" />}
      <OverMap>
        <PlaceSearch
          open={searching}
          onOpenChange={setSearching}
          near={position ?? explore.view}
          onPick={explore.pickPlace}
          style={{ paddingTop: safeArea.top + space.sm }}
        />
        <View style={[styles.fill, searching && styles.hidden]}>
          <FilterChips onOpenAll={() => explore.setFiltersOpen(true)} />
          <View style={styles.notices}>
            <OfflineBanner />
            <EndingNotice />
          </View>
          <UnderCompareTray>
            <Results explore={explore} sheetHeight={sheetHeight} />
          </UnderCompareTray>
        </View>
      </OverMap>
      <View
        aria-hidden={mapCovered}
        inert={mapCovered}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <ExploreMap ref={map} explore={explore} insets={insets} cover={wide ? null : sheetHeight} />
      </View>
      <FiltersSheet
        // It makes way for the Paywall, and is back afterwards.
        visible={explore.filtersOpen && focused}
        onClose={() => explore.setFiltersOpen(false)}
        summary={<ResultsCount results={explore.results} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: "box-none" },
  hidden: { display: "none" },
  notices: { gap: space.xs, marginHorizontal: space.md },
});
