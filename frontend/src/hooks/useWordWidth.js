import { useWindowDimensions } from "react-native";

import { type } from "../theme/tokens";

// Of the font's size, and generous, because Cyrillic and Greek letters are wider than Latin ones.
const LETTER = 0.57;
const CAPITAL = 0.7;

/** Guesses the least width in which a text of a type `variant` breaks none of its words. */
export default function useWordWidth(variant) {
  const scale = Math.min(2, useWindowDimensions().fontScale);
  const { fontSize, letterSpacing = 0, textTransform } = type[variant];
  const letter = (fontSize * (textTransform ? CAPITAL : LETTER) + letterSpacing) * scale;
  return (text) => Math.ceil(letter * Math.max(...text.split(/[ -]/).map((word) => word.length)));
}
