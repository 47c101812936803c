import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import useWideScreen from "../../hooks/useWideScreen";
import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import EveningScene from "./EveningScene";

/** The evening scene, with `overlay` on it, above a panel. On a wide screen they sit side by side. */
export default function OnboardingLayout({ overlay, children }) {
  const styles = useStyles();
  const wide = useWideScreen();
  const focused = useIsFocused();

  return (
    <ScrollView
      role="main"
      bounces={false}
      contentContainerStyle={[styles.page, wide && styles.widePage]}
    >
      {focused && <StatusBar style="light" />}
      <View style={styles.picture}>
        <EveningScene />
        {overlay}
      </View>
      <SafeAreaView
        edges={["bottom"]}
        style={[styles.panel, wide ? styles.besidePicture : styles.belowPicture]}
      >
        {children}
      </SafeAreaView>
    </ScrollView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    page: { flexGrow: 1 },
    widePage: { flexDirection: "row" },
    picture: { flexGrow: 1, minHeight: 132, overflow: "hidden", backgroundColor: colors.brand },
    panel: { justifyContent: "center", gap: space.md, backgroundColor: colors.background },
    belowPicture: {
      marginTop: -radius.xl,
      padding: space.lg,
      borderTopStartRadius: radius.xl,
      borderTopEndRadius: radius.xl,
    },
    besidePicture: { width: 460, padding: space.xxl },
  }),
);
