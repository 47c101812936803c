import { isRightToLeft } from "@campfern/common/languages";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

/**
 * A phone mirrors its layout only as the app starts. A launch never restarts, because a phone
 * that ignores the setting would then restart for ever.
 */
export async function applyDirection(language, { mayRestart }) {
  const mirrored = isRightToLeft(language);
  I18nManager.allowRTL(mirrored);
  I18nManager.forceRTL(mirrored);
  if (mayRestart && I18nManager.isRTL !== mirrored) await reloadAppAsync();
}

export const layoutDirection = () => (I18nManager.isRTL ? "rtl" : "ltr");
