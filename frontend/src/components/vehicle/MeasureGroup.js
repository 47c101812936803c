import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import useFormat from "../../hooks/useFormat";
import { inOtherUnit } from "../../utils/routes/vehicleForm";
import { UNIT_GROUPS } from "../../utils/routes/vehicleUnits";
import Card from "../ui/Card";
import Segments from "../ui/Segments";
import MeasureField from "./MeasureField";

/** The measures of a `group`, under the switch between their units. */
export default function MeasureGroup({ form, group, label }) {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useWatch({ control: form.control, name: `units.${group}` });
  const { units, measures } = UNIT_GROUPS[group];

  function changeUnit(to) {
    if (to === unit) return;
    for (const measure of measures) {
      form.setValue(
        measure,
        inOtherUnit(measure, form.getValues(measure), { from: unit, to }, format),
      );
    }
    form.clearErrors(measures);
    form.setValue(`units.${group}`, to);
  }

  return (
    <Card>
      <Segments
        label={label}
        options={units.map((value) => ({ value, label: t(`vehicle.units.${value}`) }))}
        value={unit}
        onChange={changeUnit}
      />
      {measures.map((measure) => (
        <MeasureField key={measure} form={form} measure={measure} unit={unit} />
      ))}
    </Card>
  );
}
