import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import useNarrowScreen from "../../hooks/useNarrowScreen";
import useWideScreen from "../../hooks/useWideScreen";
import { space } from "../../theme/tokens";
import { CREDIT_HEIGHT } from "../map/MapCredit";
import Segments from "../ui/Segments";
import ResultsHeader from "./ResultsHeader";
import ResultsList from "./ResultsList";
import ResultsSheet from "./ResultsSheet";
import SitePreview from "./SitePreview";

/** The count and the List: in a sheet over the map, or always open on a wide screen. */
export default function Results({ explore, sheetHeight }) {
  const { t } = useTranslation();
  const wide = useWideScreen();
  // On a small phone, the count beside the switch needs the room of its icons.
  const hasIcons = !useNarrowScreen();
  const { fontScale } = useWindowDimensions();
  const [sort, setSort] = useState("distance");
  const { view, results, stop, setStop, spot } = explore;

  const list = view && <ResultsList view={view} sort={sort} onSortChange={setSort} />;

  if (wide) {
    return (
      <>
        <View style={styles.panelHeader}>
          <ResultsHeader view={view} results={results} />
        </View>
        {list}
      </>
    );
  }

  const header = spot ? (
    <SitePreview spot={spot} onNext={explore.nextAtSpot} onClose={explore.closePreview} />
  ) : (
    <ResultsHeader view={view} results={results}>
      <Segments
        label={t("explore.showAs")}
        options={[
          { value: "map", icon: hasIcons && "map", label: t("map.label") },
          { value: "list", icon: hasIcons && "list-ul", label: t("explore.list") },
        ]}
        value={stop === "map" ? "map" : "list"}
        onChange={setStop}
      />
    </ResultsHeader>
  );

  return (
    <ResultsSheet
      stop={stop}
      onStopChange={setStop}
      height={sheetHeight}
      header={header}
      gapAbove={CREDIT_HEIGHT * fontScale}
    >
      {list}
    </ResultsSheet>
  );
}

const styles = StyleSheet.create({
  panelHeader: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xs },
});
