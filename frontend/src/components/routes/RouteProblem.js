import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import Button from "../ui/Button";
import Text from "../ui/Text";
import { summaryButton } from "./RouteSummary";

const CURED_BY_ANOTHER_START = ["noStart", "no_road_at_start", "no_route", "too_far"];
const CURED_BY_TIME = ["offline", "down", "routing_not_set_up"];

/** Why there is no route, and the ways on, of which `children` is the last. */
export default function RouteProblem({ problem, onChooseStart, onRetry, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.problem}>
      <Text color="textSoft" style={styles.text}>
        {t(`route.problems.${problem}.text`)}
      </Text>
      <View style={styles.buttons}>
        {CURED_BY_ANOTHER_START.includes(problem) && (
          <Button
            compact
            icon="magnifying-glass"
            label={t("route.chooseStart")}
            onPress={onChooseStart}
            style={summaryButton}
          />
        )}
        {CURED_BY_TIME.includes(problem) && (
          <Button
            compact
            icon="rotate-right"
            label={t("ui.retry")}
            onPress={onRetry}
            style={summaryButton}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { gap: space.sm, paddingBottom: space.xs },
  text: { paddingHorizontal: space.xxs },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
