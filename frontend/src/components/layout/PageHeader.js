import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { use } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import useNarrowScreen from "../../hooks/useNarrowScreen";
import useScreenTitle from "../../hooks/useScreenTitle";
import { themed } from "../../theme/themed";
import { column, radius, space, TOUCH } from "../../theme/tokens";
import Text from "../ui/Text";
import BackButton from "./BackButton";

// On a narrow phone, a word this long would break in the usual type.
const LONG_WORD = /\p{L}{15}/u;

/** The title wraps to make room for `actions`, or with `titleFirst` they shrink to make room for it. */
export default function PageHeader({ title, titleFirst, subtitle, onBack, actions, children }) {
  const styles = useStyles();
  const focused = useIsFocused();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const hasBack = onBack === undefined ? !isTab : onBack !== null;
  const isTight = useNarrowScreen() && LONG_WORD.test(title);
  const [usual, smaller] = hasBack ? ["title", "heading"] : ["display", "title"];
  useScreenTitle(title);

  return (
    <SafeAreaView edges={["top"]} style={styles.header}>
      {focused && <StatusBar style="light" />}
      <View style={styles.content}>
        <View style={styles.line}>
          {hasBack && <BackButton variant="onBrand" onPress={onBack} />}
          <View style={[titleFirst ? styles.unshrunk : styles.words, !hasBack && styles.inset]}>
            <Text variant={isTight ? smaller : usual} color="onBrand" level={1}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="onBrandSoft">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    header: {
      zIndex: 1,
      borderBottomStartRadius: radius.xl,
      borderBottomEndRadius: radius.xl,
      backgroundColor: colors.brand,
    },
    content: { ...column, gap: space.md, padding: space.md },
    line: { flexDirection: "row", alignItems: "center", gap: space.sm, minHeight: TOUCH },
    words: { flex: 1 },
    unshrunk: { flexGrow: 1, maxWidth: "65%" },
    inset: { paddingStart: space.xxs },
  }),
);
