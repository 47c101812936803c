import { isRightToLeft } from "@campfern/common/languages";

export async function applyDirection(language) {
  document.documentElement.lang = language;
  document.documentElement.dir = isRightToLeft(language) ? "rtl" : "ltr";
}
