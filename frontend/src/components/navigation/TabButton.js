import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import Badge from "../ui/Badge";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";

// Four labels share one line. Beyond this, iOS shows a label enlarged while it is held.
const LARGEST_TEXT_SCALE = 1.3;

const useNoBadge = () => 0;

export default function TabButton({ label, icon, useBadge = useNoBadge, selected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const badge = useBadge();

  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={badge > 0 ? t("tabs.withBadge", { label, badge }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.well, selected && styles.selectedWell]}>
        <Icon name={icon} size={17} color={selected ? "onPrimary" : "textSoft"} />
        <Badge count={badge} allowFontScaling={false} style={styles.badge} />
      </View>
      <Text
        variant="caption"
        color={selected ? "primary" : "textSoft"}
        center
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    tab: {
      flex: 1,
      alignItems: "center",
      gap: 2,
      paddingVertical: space.xs,
      borderRadius: radius.lg,
    },
    well: {
      width: 52,
      height: 30,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.pill,
      // Android drops the rounding of a view that gains its first background later.
      backgroundColor: colors.surface,
    },
    selectedWell: { backgroundColor: colors.primary },
    badge: { position: "absolute", top: -5, start: 32, borderColor: colors.surface },
  }),
);
