import { useTranslation } from "react-i18next";

import { useFilters } from "../../context/FiltersContext";
import useFormat from "../../hooks/useFormat";
import Notice from "../ui/Notice";

export default function NoneAlong({ along: { savedOnly, radiusM } }) {
  const { t } = useTranslation();
  const distance = useFormat().distance(radiusM);
  const { filterCount, clearFilters } = useFilters();
  return (
    <Notice
      tone="neutral"
      icon="binoculars"
      text={savedOnly ? t("along.noneSaved") : t("along.none", { distance })}
      action={filterCount > 0 && { label: t("filters.clear"), onPress: clearFilters }}
    />
  );
}
