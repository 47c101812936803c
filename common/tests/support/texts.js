import { readFileSync } from "node:fs";

const PLURAL_KEY = /^(.*?)(?:_(zero|one|two|few|many|other))?$/;

function* leaves(node, path) {
  if (typeof node === "string") yield [path.join("."), node];
  else for (const [name, child] of Object.entries(node)) yield* leaves(child, [...path, name]);
}

/** A language's texts by key. Each is its plural forms, such as `{ one, other }`, or `{ plain }`. */
export function readTexts(language) {
  const file = new URL(`../../locales/${language}.json`, import.meta.url);
  const texts = new Map();
  for (const [path, text] of leaves(JSON.parse(readFileSync(file)), [])) {
    const [, key, form = "plain"] = path.match(PLURAL_KEY);
    texts.set(key, { ...texts.get(key), [form]: text });
  }
  return texts;
}
