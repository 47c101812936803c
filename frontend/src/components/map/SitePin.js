import { memo } from "react";
import { useTranslation } from "react-i18next";

import { campsiteName } from "../../utils/campsiteName";
import { FACT_ICONS } from "../campsite/factIcons";
import Pin from "./Pin";

/** The colour tells the rarer fact, which vehicle a site takes, and the icons say it again. */
function lookOf({ tents, caravans, motorhomes }) {
  const tent = tents ? [FACT_ICONS.tents] : [];
  if (caravans) return { color: "pinCaravan", icons: [...tent, FACT_ICONS.caravans] };
  if (motorhomes) return { color: "pinMotorhome", icons: [...tent, FACT_ICONS.motorhomes] };
  return tents ? { color: "pinTent", icons: tent } : { color: "pinUnknown", icons: ["question"] };
}

function SitePin({ site, chosen, onPress }) {
  const { t } = useTranslation();
  return (
    <Pin
      lat={site.lat}
      lon={site.lon}
      label={campsiteName(t, site)}
      chosen={chosen}
      onPress={onPress && (() => onPress(site))}
      {...lookOf(site)}
    />
  );
}

export default memo(SitePin);
