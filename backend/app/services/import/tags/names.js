import { tidyLine, withoutInvisibles } from "@campfern/common/text";

const IN_A_LANGUAGE = /^name:([a-z]{2,3}(?:-[A-Za-z]+)*)$/;
const OTHER_KEYS = ["int_name", "official_name", "alt_name", "short_name", "loc_name"];

const asName = (text) =>
  /[\p{L}\p{N}]/u.test(withoutInvisibles(text)) ? tidyLine(text) : undefined;

/** An object's `name`, its `names` by language, and the `otherNames` that it also goes by. */
export function namesOf(tags) {
  const names = {};
  for (const key in tags) {
    const language = key.match(IN_A_LANGUAGE)?.[1];
    if (language && asName(tags[key])) names[language] = asName(tags[key]);
  }
  const otherNames = OTHER_KEYS.flatMap((key) => tags[key]?.split(";") ?? [])
    .map(asName)
    .filter(Boolean);
  // By the alphabet, since the order of tags differs from one format to the next.
  const [firstLanguage] = Object.keys(names).sort();
  const name = asName(tags.name ?? "") ?? names.en ?? names[firstLanguage] ?? otherNames[0];
  return { name, names, otherNames };
}

/** Each of `names` once and in order, apart from `name` itself. Nothing if none is left. */
export function namesBeside(name, names) {
  const others = [...new Set(names)].filter((other) => other && other !== name).sort();
  return others.length > 0 ? others : undefined;
}
