import { isRightToLeft } from "@campfern/common/languages";
import createIconSet from "@expo/vector-icons/createIconSet";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useColors } from "../../theme/themed";

// scripts/makeIconFont.js makes both files whenever Metro or Jest starts.
const GLYPHS = require("../../../assets/generated/icons.json");
const Glyph = createIconSet(
  GLYPHS,
  "CampfernIcons",
  require("../../../assets/generated/icons.ttf"),
);

// Icons that point along the line of reading. A road's left turn is not one of them.
const FOLLOWS_READING = new Set([
  "align-left",
  "arrow-left",
  "arrow-right",
  "arrow-up-right-from-square",
  "chevron-left",
  "chevron-right",
  "file-export",
  "list-check",
  "list-ul",
  "paper-plane",
  "reply",
  "right-from-bracket",
  "right-to-bracket",
  "rotate-left",
  "star-half-stroke",
]);

/** A Font Awesome 6 icon. It is decoration: the control around it carries the label. */
function Icon({ name, size = 16, color = "text", outline, style }) {
  const colors = useColors();
  const outlined = `${name}-outline`;
  const glyph = outline && outlined in GLYPHS ? outlined : name;
  const Frame = FOLLOWS_READING.has(name) ? MirroredInArabic : View;
  return (
    // The fixed frame keeps the layout still while the font loads, and lines up wide and narrow glyphs.
    <Frame aria-hidden style={[styles.frame, { width: size * 1.25, height: size * 1.25 }, style]}>
      <Glyph name={glyph} size={size} color={colors[color]} />
    </Frame>
  );
}

export default memo(Icon);

function MirroredInArabic({ style, ...props }) {
  const { i18n } = useTranslation();
  return <View style={[style, isRightToLeft(i18n.language) && styles.mirrored]} {...props} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
  mirrored: { transform: [{ scaleX: -1 }] },
});
