import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

focusManager.setEventListener((setFocused) => {
  const watch = AppState.addEventListener("change", (state) => setFocused(state === "active"));
  return () => watch.remove();
});

/** Calls `listener` whenever the app comes back to the front. Returns the function that stops it. */
export const onResume = (listener) => focusManager.subscribe((focused) => focused && listener());
