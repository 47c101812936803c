import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import usePreferences from "../../hooks/usePreferences";
import { layoutDirection } from "../../i18n/direction";
import { themed } from "../../theme/themed";
import GestureRoot from "../motion/GestureRoot";

export default function AppFrame({ banner, children }) {
  const styles = useStyles();
  const { language } = usePreferences();
  return (
    <GestureRoot style={styles.frame}>
      <StatusBar style="auto" />
      <View dir={layoutDirection(language)} style={styles.frame}>
        <SafeAreaProvider>
          {/* On a phone held sideways, no screen has to mind the notch or the system's buttons. */}
          <SafeAreaView edges={["left", "right"]} style={styles.frame}>
            {banner ? <UnderBanner banner={banner}>{children}</UnderBanner> : children}
          </SafeAreaView>
        </SafeAreaProvider>
      </View>
    </GestureRoot>
  );
}

/** The banner takes the status bar's inset, so what is below measures its own. */
function UnderBanner({ banner, children }) {
  const styles = useStyles();
  return (
    <>
      <SafeAreaView edges={["top"]} style={styles.banner}>
        {banner}
      </SafeAreaView>
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.background },
    banner: { backgroundColor: colors.brand },
  }),
);
