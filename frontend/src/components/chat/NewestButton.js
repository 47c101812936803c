import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { column, shadow, space } from "../../theme/tokens";
import Button from "../ui/Button";
import RoundButton from "../ui/RoundButton";

export default function NewestButton({ unseen, ...button }) {
  const { t } = useTranslation();
  return (
    <View style={styles.corner}>
      {unseen > 0 ? (
        <Button
          compact
          variant="accent"
          icon="arrow-down"
          label={t("chat.unseen", { count: unseen })}
          style={shadow.floating}
          {...button}
        />
      ) : (
        <RoundButton icon="arrow-down" label={t("chat.newest")} {...button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    ...column,
    position: "absolute",
    bottom: space.sm,
    alignItems: "flex-end",
    paddingHorizontal: space.md,
    pointerEvents: "box-none",
  },
});
