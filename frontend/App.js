import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import "./src/i18n";

export default function App({ banner }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>{banner}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
