import { openBrowserAsync } from "expo-web-browser";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { themed } from "../../theme/themed";
import { radius, space, TOUCH } from "../../theme/tokens";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";

const COPYRIGHT_PAGE = "https://www.openstreetmap.org/copyright";

/** The strip of map that must stay uncovered for the credit to show, at the normal text size. */
export const CREDIT_HEIGHT = 26;

function MapCredit() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable role="link" style={styles.link} onPress={() => openBrowserAsync(COPYRIGHT_PAGE)}>
      <Text variant="caption" color="textSoft" style={styles.credit}>
        {t("map.credit")}
      </Text>
    </Tappable>
  );
}

export default memo(MapCredit);

const useStyles = themed((colors) =>
  StyleSheet.create({
    link: { justifyContent: "center", marginVertical: (CREDIT_HEIGHT - TOUCH) / 2 },
    credit: {
      overflow: "hidden",
      paddingHorizontal: space.xs,
      paddingVertical: 1,
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
      fontSize: 11,
      fontWeight: "400",
    },
  }),
);
