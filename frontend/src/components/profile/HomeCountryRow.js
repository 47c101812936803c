import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import usePreferences from "../../hooks/usePreferences";
import { countryOptions } from "../../i18n/countries";
import { setPreferences } from "../../services/preferences";
import PickerRow from "../ui/PickerRow";

export default function HomeCountryRow() {
  const { t } = useTranslation();
  const { language, homeCountry } = usePreferences();
  const options = useMemo(() => countryOptions(language), [language]);
  return (
    <PickerRow
      icon="earth-europe"
      title={t("profile.homeCountry")}
      options={options}
      value={homeCountry}
      onChange={(chosen) => setPreferences({ homeCountry: chosen })}
    />
  );
}
