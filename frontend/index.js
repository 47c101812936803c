import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import App from "./App";
import { billingWithoutStore } from "./src/services/plus/billing";
import { deviceTranslator } from "./src/services/translation/deviceTranslator";

const ownOrigin = Platform.OS === "web" ? window.location.origin : undefined;
const apiUrl = process.env.EXPO_PUBLIC_API_URL || ownOrigin;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, and build again.");

registerRootComponent(() => (
  <App apiUrl={apiUrl} billing={billingWithoutStore} translator={deviceTranslator} />
));
