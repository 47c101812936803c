import { isRightToLeft } from "@campfern/common/languages";

export const layoutDirection = (language) => (isRightToLeft(language) ? "rtl" : "ltr");

export async function applyDirection(language) {
  document.documentElement.lang = language;
  document.documentElement.dir = layoutDirection(language);
}
