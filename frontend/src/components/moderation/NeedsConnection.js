import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useOnline from "../../hooks/useOnline";
import { column, space } from "../../theme/tokens";
import Notice from "../ui/Notice";

/** Says why a moderator's buttons are off. It is `pinned` above a list, to stay in view. */
export default function NeedsConnection({ pinned }) {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View style={pinned && styles.pinned}>
      <Notice tone="warning" icon="link-slash" text={t("moderation.offline")} />
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { ...column, paddingHorizontal: space.md, paddingTop: space.sm },
});
