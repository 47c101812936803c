import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import { dotted } from "../../utils/format";
import { featuresOf } from "../../utils/routes/routeFacts";
import { stepText } from "../../utils/routeText";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";
import TurnSign from "./TurnSign";

export default function StepRow({ step, chosen, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const road = dotted(
    step.street,
    step.towards && t("route.towards", { place: step.towards }),
    ...featuresOf([step]).map((feature) => feature !== step.type && t(`route.has.${feature}`)),
  );
  return (
    <Tappable
      aria-current={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      <TurnSign type={step.type} exit={step.exit} />
      <View style={styles.words}>
        <Text variant="strong">{stepText(t, step)}</Text>
        {road ? (
          <Text variant="small" color="textSoft">
            {road}
          </Text>
        ) : null}
      </View>
      {step.distanceM >= 5 && (
        <Text variant="small" color="textSoft">
          {format.distance(step.distanceM)}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      padding: space.xs,
      borderRadius: radius.md,
    },
    chosen: { backgroundColor: colors.accentSoft, boxShadow: `inset 0 0 0 2px ${colors.primary}` },
    words: { flex: 1 },
  }),
);
