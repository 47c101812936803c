import { useTranslation } from "react-i18next";

import { deviceCountry } from "../i18n/deviceLocale";
import { usualUnits, vehicleText } from "../utils/routes/vehicleUnits";
import useFormat from "./useFormat";
import usePreferences from "./usePreferences";

/** This device's `vehicle` or null, the `units` that it is shown in, and `describe(anyVehicle)`. */
export default function useVehicle() {
  const { t } = useTranslation();
  const format = useFormat();
  const { vehicle = null, vehicleUnits: units = usualUnits(deviceCountry()) } = usePreferences();
  return { vehicle, units, describe: (described) => vehicleText(described, units, { t, format }) };
}
