import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { clearComparison, comparisonStore, FEWEST_COMPARED } from "../../services/comparison";
import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";
import Cover from "../campsite/Cover";
import Button from "../ui/Button";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";

/** The campsites chosen so far, and the way to Compare. It draws nothing while there are none. */
export default function CompareTray({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { sites } = useStore(comparisonStore);
  if (sites.length === 0) return null;

  const open = () => navigation.navigate("Compare", undefined, { pop: true });

  return (
    <View style={[styles.tray, style]}>
      <View style={styles.covers}>
        {sites.map((site) => (
          <Cover key={site.id} site={site} thumbnail style={styles.cover} />
        ))}
      </View>
      {sites.length < FEWEST_COMPARED ? (
        <Text role="status" variant="smallStrong" color="onBrand" style={styles.middle}>
          {t("compare.pickAnother")}
        </Text>
      ) : (
        <Button
          variant="accent"
          compact
          label={t("compare.open", { chosen: sites.length })}
          onPress={open}
          style={styles.middle}
        />
      )}
      <RoundButton
        icon="xmark"
        variant="onBrand"
        label={t("compare.clear")}
        onPress={clearComparison}
      />
    </View>
  );
}

const OVERLAP = 16;

const useStyles = themed((colors) =>
  StyleSheet.create({
    tray: {
      flexDirection: "row",
      alignItems: "center",
      alignSelf: "center",
      gap: space.xs,
      maxWidth: "100%",
      padding: 5,
      borderRadius: radius.xl + 1,
      // Parts it from a button of the same colour that scrolls under it.
      borderWidth: 2,
      borderColor: colors.background,
      backgroundColor: colors.brand,
      ...shadow.floating,
    },
    covers: { flexDirection: "row", paddingEnd: OVERLAP },
    cover: {
      width: 44,
      height: 44,
      marginEnd: -OVERLAP,
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: colors.brand,
    },
    middle: { flexShrink: 1, paddingHorizontal: space.sm },
  }),
);
