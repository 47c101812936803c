import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFilters } from "../../context/FiltersContext";
import useOnline from "../../hooks/useOnline";
import { space } from "../../theme/tokens";
import SavedOnlyNotice from "../offline/SavedOnlyNotice";
import PromotionBanner from "../plus/PromotionBanner";
import SuggestButton from "../proposals/SuggestButton";
import Button from "../ui/Button";
import LoadFailure from "../ui/LoadFailure";
import ResultsCount from "./ResultsCount";

/** How many campsites are in view, with `children` beside it, and a way on when there are none. */
export default function ResultsHeader({ view, results, children }) {
  const { t } = useTranslation();
  const { filterCount, clearFilters } = useFilters();
  const { query, count } = results;
  // Offline, the banner over the map says why, and the signal's return loads them.
  const hasFailed = useOnline() && query.isError && !query.savedOnly;
  return (
    <>
      <View style={styles.line}>
        <ResultsCount results={results} />
        {children}
      </View>
      {query.savedOnly && <SavedOnlyNotice query={query} />}
      {hasFailed && <LoadFailure inline error={query.error} onRetry={query.refetch} />}
      {query.isSuccess && count === 0 && (
        <View style={styles.line}>
          {filterCount > 0 && (
            <Button
              variant="secondary"
              compact
              label={t("filters.clear")}
              onPress={clearFilters}
              style={styles.wayOn}
            />
          )}
          <SuggestButton view={view} style={styles.wayOn} />
        </View>
      )}
      <PromotionBanner />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  wayOn: { flexGrow: 1, maxWidth: "100%" },
});
