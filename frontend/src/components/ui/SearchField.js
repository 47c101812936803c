import { useImperativeHandle, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";
import Icon from "./Icon";
import InputBox from "./InputBox";
import RoundButton from "./RoundButton";
import Spinner from "./Spinner";

export default function SearchField({
  label,
  value,
  onChangeText,
  floating,
  busy,
  trailing,
  style,
  ref,
  ...input
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const field = useRef(null);
  useImperativeHandle(ref, () => field.current);

  function clear() {
    onChangeText("");
    field.current.focus();
  }

  return (
    <InputBox
      ref={field}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      before={busy ? <Spinner /> : <Icon name="magnifying-glass" color="textSoft" />}
      after={
        <>
          {value ? (
            <RoundButton
              icon="circle-xmark"
              variant="plain"
              label={t("ui.clear")}
              onPress={clear}
            />
          ) : null}
          {trailing}
        </>
      }
      style={[styles.box, floating && styles.floating, style]}
      inputStyle={styles.input}
      {...input}
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    box: {
      minHeight: 52,
      paddingStart: space.md,
      paddingEnd: 3,
      borderRadius: radius.pill,
      borderColor: colors.border,
    },
    floating: shadow.floating,
    input: { paddingHorizontal: 10 },
  }),
);
