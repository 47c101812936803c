import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { InteractionManager, Platform } from "react-native";

import AppFrame from "./src/components/layout/AppFrame";
import { BillingContext } from "./src/context/BillingContext";
import { DialogProvider } from "./src/context/DialogContext";
import { FiltersProvider } from "./src/context/FiltersContext";
import { SignInExtrasContext } from "./src/context/SignInExtrasContext";
import { TranslatorContext } from "./src/context/TranslatorContext";
import RootNavigator from "./src/navigation/RootNavigator";
import { queryClient } from "./src/services/queryClient";
import { startUp } from "./src/services/startUp";

SplashScreen.preventAutoHideAsync();

// With no deadline, a list in a browser waits for idle time to add its rows, and Chromium grants
// none while someone keeps trying to scroll it.
if (Platform.OS === "web") InteractionManager.setDeadline(16);

/**
 * `apiUrl` is the server's origin, `billing` sells Plus, and `translator` translates on the device.
 * Two optional elements let an entry point add to the app: `banner` goes above every screen, and
 * `signInExtras` below the sign-in form.
 */
export default function App({ apiUrl, billing, translator, banner, signInExtras }) {
  const [started, setStarted] = useState(false);

  useEffect(() => {
    startUp({ apiUrl }).then(() => setStarted(true));
  }, [apiUrl]);

  if (!started) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <AppFrame banner={banner}>
        <DialogProvider>
          <SignInExtrasContext value={signInExtras}>
            <BillingContext value={billing}>
              <TranslatorContext value={translator}>
                <FiltersProvider>
                  <RootNavigator onReady={SplashScreen.hide} />
                </FiltersProvider>
              </TranslatorContext>
            </BillingContext>
          </SignInExtrasContext>
        </DialogProvider>
      </AppFrame>
    </QueryClientProvider>
  );
}
