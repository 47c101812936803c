import { languageOf } from "../translation/languageOf.js";

/** Adds the `language` of what a user wrote to moderators, so that `moderator` can translate it. */
export function withLanguage(row, moderator) {
  const text = row.note ?? row.evidenceNote;
  return text ? { ...row, language: languageOf(text, moderator) } : row;
}
