import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useFilters } from "../../context/FiltersContext";
import useFormat from "../../hooks/useFormat";
import useWideScreen from "../../hooks/useWideScreen";
import { space } from "../../theme/tokens";
import Chip from "../ui/Chip";
import SuitabilityChips from "./SuitabilityChips";

const WELL_RATED = 4;

/** The free filters, one tap away over the map, after the chip that opens them all. */
export default function FilterChips({ onOpenAll }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWideScreen();
  const { filters, filterCount, setFilter } = useFilters();
  return (
    <ScrollView
      // A mouse cannot swipe, so in the side panel they wrap.
      horizontal={!wide}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.chips, wide && styles.wrapped]}
    >
      <Chip
        role="button"
        icon="sliders"
        label={
          filterCount ? t("filters.titleWithCount", { number: filterCount }) : t("filters.title")
        }
        floating
        selected={filterCount > 0}
        onPress={onOpenAll}
      />
      <SuitabilityChips floating />
      <Chip
        icon="star"
        label={t("filters.ratedAtLeast", {
          rating: format.number(filters.minRating ?? WELL_RATED),
        })}
        floating
        selected={Boolean(filters.minRating)}
        onPress={() => setFilter("minRating", filters.minRating ? null : WELL_RATED)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, alignSelf: "flex-start", maxWidth: "100%" },
  chips: { gap: 6, paddingHorizontal: space.md, paddingVertical: space.xs },
  wrapped: { flexDirection: "row", flexWrap: "wrap" },
});
