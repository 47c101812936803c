import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import Spinner from "../ui/Spinner";
import Text from "../ui/Text";

/** The `words` for what a search found or, until there are any, how its `query` is getting on. */
export default function CountLine({ query, words }) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Text variant="heading" role="status" aria-live="polite" style={styles.words}>
        {words ?? (query.isError ? t("ui.loadFailed") : t("explore.looking"))}
      </Text>
      {(query.isLoading || query.isPlaceholderData) && <Spinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 110,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingStart: space.xxs,
  },
  words: { flexShrink: 1 },
});
