import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFilters } from "../../context/FiltersContext";
import useFormat from "../../hooks/useFormat";
import { radius, space } from "../../theme/tokens";
import Card from "../ui/Card";
import Section from "../ui/Section";
import Segments from "../ui/Segments";
import ToggleRow from "../ui/ToggleRow";
import ChipRow from "./ChipRow";
import SuitabilityChips from "./SuitabilityChips";

const MIN_RATINGS = [3, 3.5, 4, 4.5];

export default function FreeFilters() {
  const { t } = useTranslation();
  const format = useFormat();
  const { filters, setFilter } = useFilters();
  const ratings = MIN_RATINGS.map((value) => ({
    value,
    label: t("filters.atLeast", { rating: format.number(value) }),
  }));
  return (
    <>
      <Section title={t("filters.suitability")}>
        <ChipRow>
          <SuitabilityChips style={styles.tile} />
        </ChipRow>
        <Card rows>
          <ToggleRow
            title={t("filters.includeUnknown")}
            subtitle={t("filters.includeUnknownHint")}
            value={filters.includeUnknown}
            onChange={(value) => setFilter("includeUnknown", value)}
          />
        </Card>
      </Section>
      <Section title={t("filters.minRating")}>
        <Segments
          label={t("filters.minRating")}
          options={[{ value: null, label: t("filters.any") }, ...ratings]}
          value={filters.minRating ?? null}
          onChange={(value) => setFilter("minRating", value)}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: "column",
    minWidth: "30%",
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});
