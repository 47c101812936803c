import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";

import usePreferences from "../hooks/usePreferences";
import usePushes from "../hooks/usePushes";
import useReturnToPick from "../hooks/useReturnToPick";
import useSignedOutNotice from "../hooks/useSignedOutNotice";
import { layoutDirection } from "../i18n/direction";
import { useScheme } from "../theme/themed";
import { palettes } from "../theme/tokens";
import { keepFocus } from "./focusKeeper";
import HomeTabs from "./HomeTabs";
import { linking } from "./linking";
import { ROUTES } from "./routes";
import { screenFor, withScreens } from "./screenFor";

const Stack = createNativeStackNavigator();
const SCREENS = withScreens(ROUTES);
const Onboarding = screenFor({ load: () => require("../screens/onboarding/OnboardingScreen") });

/** Onboarding stands in for the tabs only, so a shared link opens at once on a first visit too. */
function Home() {
  const { onboarded } = usePreferences();
  usePushes();
  useReturnToPick();
  return onboarded ? <HomeTabs /> : <Onboarding />;
}

const inOurColors = (theme, { primary, background, surface, text, border }) => ({
  ...theme,
  colors: { ...theme.colors, primary, background, card: surface, text, border },
});

const THEMES = {
  light: inOurColors(DefaultTheme, palettes.light),
  dark: inOurColors(DarkTheme, palettes.dark),
};

export default function RootNavigator({ onReady }) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const theme = THEMES[useScheme()];
  useSignedOutNotice();

  const pageTitle = (options) =>
    options?.title ? t("tabs.pageTitle", { title: options.title }) : t("tabs.appName");

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      direction={layoutDirection(language)}
      documentTitle={{ formatter: pageTitle }}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenListeners={keepFocus}>
        <Stack.Screen name="Tabs" component={Home} />
        {SCREENS.map(({ name, component, presentation }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ presentation }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
