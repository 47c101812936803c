import { useTranslation } from "react-i18next";

import useFormat from "../../hooks/useFormat";
import { countryName } from "../../i18n/countries";
import { dotted, leftToRight } from "../../utils/format";
import MenuRow from "../ui/MenuRow";

const ICONS = {
  campsite: "campground",
  position: "crosshairs",
  country: "flag",
  state: "map",
  region: "map",
  province: "map",
  county: "map",
  island: "water",
  islet: "water",
  city: "city",
  town: "building",
  village: "house",
};

export default function PlaceRow({ place, onPress }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { name, kind, nearTown, country, distanceM } = place;
  const whereabouts = dotted(
    nearTown && t("explore.search.near", { town: nearTown }),
    country && kind !== "country" && countryName(country, i18n.language),
  );
  return (
    <MenuRow
      icon={ICONS[kind] ?? "location-dot"}
      title={kind === "position" ? leftToRight(name) : name}
      subtitle={whereabouts}
      value={distanceM == null ? null : format.distance(distanceM)}
      trailing={false}
      onPress={onPress}
    />
  );
}
