import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useWordWidth from "../../hooks/useWordWidth";
import { space } from "../../theme/tokens";
import Spinner from "../ui/Spinner";
import Text from "../ui/Text";

const NARROWEST = 110;

/** The `words` for what a search found or, until there are any, how its `query` is getting on. */
export default function CountLine({ query, words }) {
  const { t } = useTranslation();
  const widthOf = useWordWidth("heading");
  const text = words ?? (query.isError ? t("ui.loadFailed") : t("explore.looking"));
  return (
    <View style={[styles.line, { flexBasis: Math.max(NARROWEST, widthOf(text)) }]}>
      <Text variant="heading" role="status" aria-live="polite" style={styles.words}>
        {text}
      </Text>
      {(query.isLoading || query.isPlaceholderData) && <Spinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingStart: space.xxs,
  },
  words: { flexShrink: 1 },
});
