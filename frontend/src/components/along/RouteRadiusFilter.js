import { FREE_ALONG_KM } from "@campfern/common/line/along";
import { useTranslation } from "react-i18next";

import useFilterControl from "../../hooks/useFilterControl";
import useFormat from "../../hooks/useFormat";
import ChipRow from "../filters/ChipRow";
import Chip from "../ui/Chip";
import Section from "../ui/Section";

/** In kilometres or miles, whichever the user reads. */
const PAID_RADII = [1, 2, 10, 25];

export default function RouteRadiusFilter() {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: chosenKm = FREE_ALONG_KM, locked, change } = useFilterControl("radiusKm");
  const paid = PAID_RADII.map((units) => (units * format.longUnitM) / 1000);
  const choose = (km) => km !== chosenKm && change(km === FREE_ALONG_KM ? null : km);

  return (
    <Section title={t("along.radius")}>
      <ChipRow role="radiogroup" aria-label={t("along.radius")}>
        {[...paid, FREE_ALONG_KM]
          .sort((a, b) => a - b)
          .map((km) => (
            <Chip
              key={km}
              role="radio"
              label={format.distance(km * 1000)}
              selected={km === chosenKm}
              locked={locked && km !== FREE_ALONG_KM}
              onPress={() => choose(km)}
            />
          ))}
      </ChipRow>
    </Section>
  );
}
