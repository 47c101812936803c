import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import Chip from "../ui/Chip";
import Field from "./Field";

/** Chips for `options`, each `{ value, label, icon? }`. With `multiple` the field holds a list. */
export default function ChoiceField({ form, name, label, hint, options, multiple }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const chosen = multiple ? (field.value ?? []) : [field.value];
  const toggled = (value) =>
    chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <View role={multiple ? "group" : "radiogroup"} aria-label={label} style={styles.chips}>
        {options.map(({ value, ...chip }) => (
          <Chip
            key={String(value)}
            role={multiple ? "checkbox" : "radio"}
            selected={chosen.includes(value)}
            onPress={() => field.onChange(multiple ? toggled(value) : value)}
            steady={!chip.icon}
            style={styles.chip}
            {...chip}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  chip: { flexGrow: 1 },
});
