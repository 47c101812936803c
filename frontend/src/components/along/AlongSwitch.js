import { useTranslation } from "react-i18next";

import Segments from "../ui/Segments";

export default function AlongSwitch({ along: { shown, setShown } }) {
  const { t } = useTranslation();
  const options = [
    { value: false, icon: "diamond-turn-right", label: t("route.title") },
    { value: true, icon: "campground", label: t("along.title") },
  ];
  return (
    <Segments label={t("explore.showAs")} options={options} value={shown} onChange={setShown} />
  );
}
