import { FACILITIES, PRICE_BANDS } from "@campfern/common/campsite";
import { useTranslation } from "react-i18next";

import useFilterControl from "../../hooks/useFilterControl";
import useFormat from "../../hooks/useFormat";
import useLocation from "../../hooks/useLocation";
import { FACT_ICONS } from "../campsite/factIcons";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Section from "../ui/Section";
import ToggleRow from "../ui/ToggleRow";
import ChipRow from "./ChipRow";
import LocationPrompt from "./LocationPrompt";

/** In kilometres or miles, whichever the user reads. */
const RADII = [10, 25, 50, 100];

export default function PaidFilters({ radiusFilter = <RadiusFilter /> }) {
  const { t } = useTranslation();
  const openNow = useFilterControl("openNow");
  return (
    <>
      <ListFilter
        name="facilities"
        title={t("filters.facilities")}
        options={FACILITIES.map((value) => ({
          value,
          label: t(`campsite.facts.${value}`),
          icon: FACT_ICONS[value],
        }))}
      />
      <ListFilter
        name="priceBands"
        title={t("filters.price")}
        options={PRICE_BANDS.map((value) => ({ value, label: t(`campsite.priceBands.${value}`) }))}
      />
      <Card rows>
        <ToggleRow
          icon="door-open"
          locked={openNow.locked}
          title={t("filters.openNow")}
          subtitle={t("filters.openNowHint")}
          value={openNow.value}
          onChange={openNow.change}
        />
      </Card>
      {radiusFilter}
    </>
  );
}

function ListFilter({ name, title, options }) {
  const { value: chosen = [], locked, change } = useFilterControl(name);
  const toggle = (value) =>
    change(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return (
    <Section title={title}>
      <ChipRow>
        {options.map(({ value, ...chip }) => (
          <Chip
            key={value}
            selected={chosen.includes(value)}
            locked={locked}
            onPress={() => toggle(value)}
            {...chip}
          />
        ))}
      </ChipRow>
    </Section>
  );
}

function RadiusFilter() {
  const { t } = useTranslation();
  const format = useFormat();
  const { position } = useLocation();
  const { value: chosenKm, locked, change } = useFilterControl("radiusKm");
  return (
    <Section title={t("filters.radius")}>
      <ChipRow>
        {RADII.map((units) => (units * format.longUnitM) / 1000).map((km) => (
          <Chip
            key={km}
            label={format.distance(km * 1000)}
            selected={km === chosenKm}
            locked={locked}
            disabled={!position}
            onPress={() => change(km === chosenKm ? null : km)}
          />
        ))}
      </ChipRow>
      <LocationPrompt />
    </Section>
  );
}
