import { useTranslation } from "react-i18next";

import { useFilters } from "../../context/FiltersContext";
import useFormat from "../../hooks/useFormat";
import Chip from "../ui/Chip";
import ChipStrip from "./ChipStrip";
import SuitabilityChips from "./SuitabilityChips";

const WELL_RATED = 4;

/** The free filters, one tap away, after the chip that opens them all. */
export default function FilterChips({ onOpenAll, floating = true }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { filters, filterCount, setFilter } = useFilters();
  return (
    <ChipStrip>
      <Chip
        role="button"
        icon="sliders"
        label={
          filterCount ? t("filters.titleWithCount", { number: filterCount }) : t("filters.title")
        }
        floating={floating}
        selected={filterCount > 0}
        onPress={onOpenAll}
      />
      <SuitabilityChips floating={floating} />
      <Chip
        icon="star"
        label={t("filters.ratedAtLeast", {
          rating: format.number(filters.minRating ?? WELL_RATED),
        })}
        floating={floating}
        selected={Boolean(filters.minRating)}
        onPress={() => setFilter("minRating", filters.minRating ? null : WELL_RATED)}
      />
    </ChipStrip>
  );
}
