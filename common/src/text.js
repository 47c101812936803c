/** Digits from Arabic, Persian and full-width keyboards, as 0 to 9. */
export function asciiDigits(text) {
  // Each of these blocks starts at a multiple of 16.
  return text.replace(/[٠-٩۰-۹０-９]/g, (digit) => digit.charCodeAt(0) % 16);
}

export const characterCount = (text) => [...text].length;

/**
 * Typed or pasted text as it is stored: trimmed, with one kind of line break, and without what
 * PostgreSQL or XML cannot hold (control characters, halves of surrogate pairs).
 */
export function tidyText(text) {
  return text
    .replace(/\r\n?/g, "\n")
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}\ufffe\uffff]/gu, "")
    .trim();
}

/** A name: one line, and unable to flip the direction of the words around it. */
export function tidyLine(text) {
  return tidyText(text.replace(/[\u202a-\u202e\u2066-\u2069]/g, "")).replace(/\s+/g, " ");
}

export const withoutInvisibles = (text) => text.replace(/\p{Default_Ignorable_Code_Point}/gu, "");

/** Two display names with the same key count as the same name. Accents still tell names apart. */
export function displayNameKey(name) {
  // Going through upper case folds ß with ss, and ς with σ.
  const folded = name.normalize("NFKC").toLowerCase().toUpperCase().toLowerCase();
  return tidyLine(withoutInvisibles(folded)).normalize("NFKC");
}
