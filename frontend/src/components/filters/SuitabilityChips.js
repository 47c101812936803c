import { SUITABILITY } from "@campfern/common/campsite";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { useFilters } from "../../context/FiltersContext";
import { FACT_ICONS } from "../campsite/factIcons";
import Chip from "../ui/Chip";

function SuitabilityChips(look) {
  const { t } = useTranslation();
  const { filters, setFilter } = useFilters();
  return SUITABILITY.map((name) => (
    <Chip
      key={name}
      label={t(`campsite.facts.${name}`)}
      icon={FACT_ICONS[name]}
      selected={Boolean(filters[name])}
      onPress={() => setFilter(name, !filters[name])}
      {...look}
    />
  ));
}

export default memo(SuitabilityChips);
