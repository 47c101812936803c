import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { themed, useColors } from "../../theme/themed";
import { CONTROL_HEIGHT, radius, space, type } from "../../theme/tokens";

/** A text input in a frame that shows focus and error, with room `before` and `after` it. */
export default function InputBox({
  before,
  after,
  invalid,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...input
}) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, style, focused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSoft}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, inputStyle]}
        {...input}
      />
      {after}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    box: {
      flexDirection: "row",
      alignItems: "center",
      minHeight: CONTROL_HEIGHT,
      borderRadius: radius.sm,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.primary,
      outlineColor: colors.primary,
      outlineStyle: "solid",
      outlineWidth: 1,
    },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
    input: {
      flex: 1,
      alignSelf: "stretch",
      minWidth: 0,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      color: colors.text,
      fontSize: type.body.fontSize,
      textAlign: "start",
      // The frame shows the focus, in place of the browser's own ring.
      outlineStyle: "solid",
      outlineWidth: 0,
    },
    multiline: { minHeight: 132, maxHeight: 260, textAlignVertical: "top" },
  }),
);
