import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useWordWidth from "../../hooks/useWordWidth";
import { themed } from "../../theme/themed";
import { space } from "../../theme/tokens";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

export const PLUS_FEATURES = [
  { name: "offline", icon: "circle-down" },
  { name: "filters", icon: "sliders" },
  { name: "collections", icon: "heart" },
  { name: "gpx", icon: "file-export" },
  { name: "colours", icon: "palette" },
];

const ROWS = [
  { name: "basics", icon: "map", free: true },
  ...PLUS_FEATURES,
  { name: "noAds", icon: "eye-slash" },
];

/** What is free beside what Plus has. The feature that was asked for is `marked`. */
export default function PlanComparison({ marked }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tiers = [t("plus.free"), t("plus.paid")];
  const widthOf = useWordWidth("caption");
  const columnOf = (tier) => [styles.tier, { minWidth: widthOf(tier) + space.xxs }];
  return (
    <Card rows>
      <View style={styles.row}>
        <Text variant="label" color="textSoft" level={2} style={styles.feature}>
          {t("plus.whatYouGet")}
        </Text>
        {tiers.map((tier) => (
          <Text key={tier} aria-hidden variant="caption" center style={columnOf(tier)}>
            {tier}
          </Text>
        ))}
      </View>
      {ROWS.map(({ name, icon, free }) => (
        <View key={name} style={[styles.row, name === marked && styles.marked]}>
          <Icon name={icon} size={14} color="primary" style={styles.icon} />
          <Text variant={name === marked ? "smallStrong" : "small"} style={styles.feature}>
            {t(`plus.features.${name}`)}
          </Text>
          {tiers.map((tier, index) => (
            <Included key={tier} tier={tier} included={free || index > 0} style={columnOf(tier)} />
          ))}
        </View>
      ))}
    </Card>
  );
}

function Included({ tier, included, style }) {
  const { t } = useTranslation();
  const answer = included ? t("ui.yes") : t("ui.no");
  const label = [tier, answer].join(": ");
  return (
    <View accessible role="img" aria-label={label} style={style}>
      <Icon name={included ? "check" : "minus"} color={included ? "success" : "outline"} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      paddingVertical: space.sm,
      paddingStart: space.md,
      paddingEnd: space.xxs,
    },
    marked: { backgroundColor: colors.accentSoft },
    icon: { marginEnd: 10 },
    feature: { flex: 1 },
    tier: { width: "16%", alignItems: "center" },
  }),
);
