import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";

import TabPill from "../components/navigation/TabPill";
import useEntitlementCheck from "../hooks/useEntitlementCheck";
import useKeptPurchases from "../hooks/useKeptPurchases";
import useServerConfig from "../hooks/useServerConfig";
import { withScreens } from "./screenFor";
import { TABS } from "./tabs";

// Off by default in browsers, where the keyboard would then wander into the hidden tabs.
if (Platform.OS === "web") enableScreens();

const Tab = createBottomTabNavigator();
const SCREENS = withScreens(TABS);

export default function HomeTabs() {
  const { t } = useTranslation();
  useEntitlementCheck();
  useKeptPurchases();
  // Heard now, so that Help has the contact address when there is no signal.
  useServerConfig();
  return (
    <Tab.Navigator tabBar={(bar) => <TabPill {...bar} />} screenOptions={{ headerShown: false }}>
      {SCREENS.map(({ name, component, title, icon, useBadge }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(title), tabBarLabel: t(title), icon, useBadge }}
        />
      ))}
    </Tab.Navigator>
  );
}
