import { useId } from "react";
import { Controller, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import { UNITS } from "../../utils/routes/vehicleUnits";
import Field from "../form/Field";
import InputBox from "../ui/InputBox";
import Text from "../ui/Text";

/** One of a vehicle's measures, with a box for each part of its unit, such as feet and inches. */
export default function MeasureField({ form, measure, unit }) {
  const { t } = useTranslation();
  const noteId = useId();
  const error = useFormState({ control: form.control }).errors[measure]?.[unit];
  const label = t(`vehicle.measures.${measure}`);

  const box = (part, { ref, value = "", onChange, onBlur }) => (
    <InputBox
      ref={ref}
      aria-label={`${label} (${t(`vehicle.units.${part}`)})`}
      aria-describedby={error && noteId}
      invalid={Boolean(error)}
      inputMode="decimal"
      autoComplete="off"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={form.submit}
      after={<Text color="textSoft">{t(`vehicle.symbols.${part}`)}</Text>}
      style={styles.box}
    />
  );

  return (
    <Field label={label} error={error} noteId={noteId}>
      <View style={styles.parts}>
        {UNITS[unit].parts.map((part) => (
          <Controller
            key={part}
            control={form.control}
            name={`${measure}.${part}`}
            // The error sits on the first part, and typing in either may mend it.
            rules={{ deps: `${measure}.${unit}` }}
            render={({ field }) => box(part, field)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: "row", gap: space.xs },
  box: { flex: 1, paddingEnd: space.md },
});
