import { useNavigation } from "@react-navigation/native";
import { memo, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useAccount from "../../hooks/useAccount";
import usePlans from "../../hooks/usePlans";
import { themed } from "../../theme/themed";
import { radius, space, TOUCH } from "../../theme/tokens";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";

/** What the banner adds to the sheet that holds it, at the normal text size. */
export const BANNER_ROOM = TOUCH + space.xs;

const PROMOTIONS = [
  { name: "plus", icon: "crown", screen: "Paywall", needsSale: true },
  { name: "vehicle", icon: "caravan", screen: "Vehicle" },
  { name: "chat", icon: "comments", screen: "Chat" },
];

/** The free tier's ad: the app's own promotions in turn. It changes only while no one is looking. */
function PromotionBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isPlus } = useAccount();
  const onSale = usePlans().data?.length > 0;
  const [turn, setTurn] = useState(0);
  useEffect(() => navigation.addListener("blur", () => setTurn((last) => last + 1)), [navigation]);

  if (isPlus) return null;
  const running = PROMOTIONS.filter(({ needsSale }) => onSale || !needsSale);
  const { name, icon, screen } = running[turn % running.length];
  return (
    <Tappable role="link" onPress={() => navigation.navigate(screen)} style={styles.banner}>
      <Icon name={icon} size={15} color="primary" />
      <Text variant="smallStrong" style={styles.words}>
        {t(`plus.promotions.${name}`)}
      </Text>
      <Text variant="caption" color="textSoft" style={styles.label}>
        {t("plus.ad")}
      </Text>
    </Tappable>
  );
}

export default memo(PromotionBanner);

const useStyles = themed((colors) =>
  StyleSheet.create({
    banner: {
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      paddingHorizontal: space.sm,
      paddingVertical: 2,
      borderRadius: radius.sm,
      backgroundColor: colors.accentSoft,
    },
    words: { flex: 1 },
    label: { paddingHorizontal: 5, borderRadius: 6, borderWidth: 1, borderColor: colors.outline },
  }),
);
