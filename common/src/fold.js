import { asciiDigits, withoutInvisibles } from "./text.js";

/** Letters that Unicode does not take apart, with what people type in their place. */
const PLAIN_LETTERS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ŋ: "n",
  ŧ: "t",
  ə: "a",
  ς: "σ",
  ґ: "г",
  ٱ: "ا",
  ة: "ه",
  ى: "ي",
  ی: "ي",
  ک: "ك",
};

const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");
const MARK_OR_TATWEEL = /[\p{M}\u0640]/gu;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
// Unicode counts some apostrophes, such as the one in Hawaiʻi, as letters.
const BETWEEN_WORDS = /(?:[^\p{L}\p{N}]|[\u02b9-\u02bf])+/gu;
const WORD = /[\u3400-\u9fff]|[^ \u3400-\u9fff]+/g;

/**
 * Text as search compares it: no case, accents or punctuation, and one space between words.
 * The search index stores its results, so a change here needs every name to be indexed again.
 */
export function foldText(text) {
  return asciiDigits(withoutInvisibles(text))
    .normalize("NFKD")
    .toLowerCase()
    .replace(MARK_OR_TATWEEL, "")
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter])
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(BETWEEN_WORDS, " ")
    .trim();
}

/** Chinese and Japanese have no spaces, so each Han character counts as a word. */
export const foldedWords = (text) => foldText(text).match(WORD) ?? [];
