import { useTranslation } from "react-i18next";

import useMapAction from "../../hooks/useMapAction";
import BlankState from "../ui/BlankState";

export default function NothingSaved() {
  const { t } = useTranslation();
  const toMap = useMapAction();
  return (
    <BlankState
      icon="heart"
      title={t("favourites.empty")}
      text={t("favourites.emptyHint")}
      action={toMap}
    />
  );
}
