import { isRightToLeft } from "@campfern/common/languages";
import i18next from "i18next";

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

// Invisible, and each counts as a letter that runs its way.
const MARKS = { ltr: "\u200e", rtl: "\u200f" };

const interfaceDirection = () => (isRightToLeft(i18next.language) ? "rtl" : "ltr");

/** The way that someone's text runs, whatever the interface language: that of its first letter. */
export const textDirection = (text) =>
  RIGHT_TO_LEFT.test(text.match(/\p{L}/u)?.[0] ?? "") ? "rtl" : "ltr";

const runsBothWays = (text) =>
  RIGHT_TO_LEFT.test(text) && new Set(text.match(/\p{L}+/gu)?.map(textDirection)).size > 1;

/** Keeps a sentence from turning round when it opens with a name that runs the other way. */
export function inInterfaceDirection(text) {
  const turns = runsBothWays(text) && textDirection(text) !== interfaceDirection();
  return turns ? MARKS[interfaceDirection()] + text : text;
}

/** Keeps a part that runs the other way from drawing in the next, such as the 5 of "5 km". */
export function joinApart(parts, separator) {
  const mark = runsBothWays(parts.join(" ")) ? MARKS[interfaceDirection()] : "";
  return parts.join(separator + mark);
}
