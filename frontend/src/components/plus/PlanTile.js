import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useWordWidth from "../../hooks/useWordWidth";
import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";
import Icon from "../ui/Icon";
import Tag from "../ui/Tag";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";

const NARROWEST = 130;
const EDGES = 32;
const TICK = 20;

export default function PlanTile({ offer: { plan, price }, percentSaved, chosen, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`plus.plans.${plan}`);
  const nameWidth = useWordWidth("strong")(name) + space.xxs + TICK;
  const priceWidth = useWordWidth("title")(price);
  const minWidth = Math.max(NARROWEST, nameWidth + EDGES, priceWidth + EDGES);
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      style={[styles.card, chosen && styles.chosen, { minWidth }]}
      {...props}
    >
      <View style={styles.line}>
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <Icon
          name={chosen ? "circle-check" : "circle"}
          color={chosen ? "primary" : "outline"}
          outline={!chosen}
          size={TICK}
        />
      </View>
      <Text variant="title">{price}</Text>
      {percentSaved > 0 && (
        <Tag tone="success" label={t("plus.saving", { percent: percentSaved })} />
      )}
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      flex: 1,
      gap: space.xxs,
      padding: space.sm,
      paddingStart: space.md,
      borderRadius: radius.md,
      borderWidth: 2,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    chosen: { borderColor: colors.primary, ...shadow.card },
    line: { flexDirection: "row", alignItems: "center", gap: space.xxs },
    name: { flex: 1 },
  }),
);
