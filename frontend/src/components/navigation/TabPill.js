import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";
import TabButton from "./TabButton";

const WIDEST_TAB = 112;

/** The floating tab bar. Screens read how much it covers from `useBottomClearance`. */
export default function TabPill({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function open(route, selected) {
    const press = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!selected && !press.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="navigation"
      // In browsers it measures 0 while a screen covers the tabs, which must not move the map.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && reportHeight(layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      <View role="tablist" style={[styles.pill, { maxWidth: state.routes.length * WIDEST_TAB }]}>
        {state.routes.map((route, index) => {
          const { tabBarLabel, icon, useBadge } = descriptors[route.key].options;
          const selected = index === state.index;
          return (
            <TabButton
              key={route.key}
              label={tabBarLabel}
              icon={icon}
              useBadge={useBadge}
              selected={selected}
              onPress={() => open(route, selected)}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    dock: {
      position: "absolute",
      start: 0,
      end: 0,
      bottom: 0,
      alignItems: "center",
      paddingHorizontal: space.md,
      pointerEvents: "box-none",
    },
    pill: {
      width: "100%",
      flexDirection: "row",
      paddingHorizontal: space.xs,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      ...shadow.floating,
    },
  }),
);
