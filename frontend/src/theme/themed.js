import { Appearance } from "react-native";
import { createStore, useStore } from "zustand";

import { palettes } from "./tokens";

// Not useColorScheme, which asks the browser at every render: Chromium drops the news of a change
// that someone has already asked about, and most of the app then keeps its old colours.
const systemScheme = createStore(() => Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => systemScheme.setState(colorScheme));

export const useScheme = () => (useStore(systemScheme) === "dark" ? "dark" : "light");

export const useColors = () => palettes[useScheme()];

/** Turns `(colors) => styles` into a hook. Each scheme's styles are built once, on first use. */
export function themed(build) {
  const built = new Map();
  const stylesFor = (colors) => {
    if (!built.has(colors)) built.set(colors, build(colors));
    return built.get(colors);
  };
  return function useStyles() {
    return stylesFor(useColors());
  };
}
