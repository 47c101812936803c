import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import Spinner from "../ui/Spinner";
import Text from "../ui/Text";

function wordsFor(t, { query, count, exact }) {
  if (count || query.savedOnly)
    return exact ? t("map.campsites", { count }) : t("explore.about", { count });
  // The last area's answer says nothing of this one, so only its own can call it empty.
  if (query.data) return t("explore.empty");
  return query.isError ? t("ui.loadFailed") : t("explore.looking");
}

export default function ResultsCount({ results }) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Text variant="heading" role="status" aria-live="polite" style={styles.words}>
        {wordsFor(t, results)}
      </Text>
      {results.query.isLoading && <Spinner />}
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
