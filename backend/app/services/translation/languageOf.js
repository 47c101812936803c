import { eld } from "eld/extrasmall";

/** The language of a text. Where it is too short to tell, it is taken to be its writer's. */
export function languageOf(text, writer) {
  const found = eld.detect(text);
  if (!found.isReliable()) return writer.language;
  return found.language === "no" ? "nb" : found.language;
}
