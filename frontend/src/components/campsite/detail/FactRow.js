import { useTranslation } from "react-i18next";

import MenuRow from "../../ui/MenuRow";
import { FACT_ICONS } from "../factIcons";

/** A fact's name over its `text`, which is null when not known. */
export default function FactRow({ fact, text, ...row }) {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon={FACT_ICONS[fact]}
      overline={t(`campsite.facts.${fact}`)}
      title={text ?? t("ui.notKnown")}
      {...row}
    />
  );
}
