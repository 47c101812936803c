import { useTranslation } from "react-i18next";

import SubmitButton from "../../components/form/SubmitButton";
import Page from "../../components/layout/Page";
import Button from "../../components/ui/Button";
import Notice from "../../components/ui/Notice";
import Text from "../../components/ui/Text";
import MeasureGroup from "../../components/vehicle/MeasureGroup";
import useFormat from "../../hooks/useFormat";
import useSettingForm from "../../hooks/useSettingForm";
import useVehicle from "../../hooks/useVehicle";
import { setPreferences } from "../../services/preferences";
import { vehicleForm, vehicleFormValues } from "../../utils/routes/vehicleForm";

export default function VehicleScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const kept = useVehicle();
  const form = useSettingForm(vehicleForm, {
    defaultValues: vehicleFormValues(kept.vehicle, kept.units, format),
    onSubmit: ({ vehicle, units }) => setPreferences({ vehicle, vehicleUnits: units }),
  });

  const clear = () =>
    form.reset(vehicleFormValues(null, form.getValues("units"), format), {
      keepDefaultValues: true,
    });

  return (
    <Page title={t("vehicle.title")} footer={<SubmitButton form={form} label={t("ui.save")} />}>
      <Text color="textSoft">{t("vehicle.intro")}</Text>
      <MeasureGroup form={form} group="size" label={t("vehicle.size")} />
      <MeasureGroup form={form} group="weight" label={t("vehicle.measures.weightT")} />
      <Notice icon="caravan" text={t("vehicle.advice")} />
      {kept.vehicle && <Button variant="quiet" label={t("ui.clear")} onPress={clear} />}
    </Page>
  );
}
