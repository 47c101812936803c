import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { space } from "../../theme/tokens";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";
import Field from "./Field";

export default function CheckField({ form, name, label, hint }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control: form.control, name });
  const checked = Boolean(field.value);
  return (
    <Field hint={hint} error={fieldState.error}>
      <Tappable
        role="checkbox"
        aria-checked={checked}
        onPress={() => field.onChange(!checked)}
        style={styles.row}
      >
        <View style={[styles.box, fieldState.invalid && styles.invalid, checked && styles.checked]}>
          {checked && <Icon name="check" size={14} color="onPrimary" />}
        </View>
        <Text style={styles.label}>{label}</Text>
      </Tappable>
    </Field>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      paddingHorizontal: space.xxs,
    },
    box: {
      width: 26,
      height: 26,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: 8,
      borderWidth: 1.5,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.danger },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flex: 1 },
  }),
);
