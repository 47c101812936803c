import { useTranslation } from "react-i18next";

import useTranslationConsent from "../../hooks/useTranslationConsent";
import ToggleRow from "../ui/ToggleRow";

export default function ConsentRow() {
  const { t } = useTranslation();
  const { always, setAlways } = useTranslationConsent();
  return (
    <ToggleRow
      icon="cloud-arrow-up"
      title={t("translation.setting.title")}
      subtitle={t("translation.setting.text")}
      value={always}
      onChange={setAlways}
    />
  );
}
