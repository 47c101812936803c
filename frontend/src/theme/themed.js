import { useColorScheme } from "react-native";

import { palettes } from "./tokens";

export const useScheme = () => (useColorScheme() === "dark" ? "dark" : "light");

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
