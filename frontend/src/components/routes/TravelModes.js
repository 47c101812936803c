import { TRAVEL_MODES } from "@campfern/common/route";
import { useTranslation } from "react-i18next";

import useTravelMode from "../../hooks/useTravelMode";
import Segments from "../ui/Segments";
import { MODE_ICONS } from "./icons";

export default function TravelModes() {
  const { t } = useTranslation();
  const [mode, setMode] = useTravelMode();
  const options = TRAVEL_MODES.map((value) => ({
    value,
    icon: MODE_ICONS[value],
    label: t(`route.modes.${value}`),
  }));
  return (
    <Segments label={t("route.modes.label")} options={options} value={mode} onChange={setMode} />
  );
}
