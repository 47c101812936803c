import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { readTexts } from "./support/texts.js";

const ROOT = path.join(import.meta.dirname, "../..");

const filesIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith(".js") && !file.startsWith("tests"))
    .map((file) => path.join(folder, file));

const source = [
  ...["frontend/src", "backend/app", "common/src"].flatMap(filesIn),
  "frontend/app.config.js",
]
  .map((file) => readFileSync(path.join(ROOT, file), "utf8"))
  .join("\n");

const english = readTexts("en");
const keys = [...english.keys()];
const areas = [...new Set(keys.map((key) => key.split(".")[0]))].join("|");
const quoted = (pattern) => new Set([...source.matchAll(pattern)].map(([, inside]) => inside));

const wholeKeys = quoted(new RegExp(`"((?:${areas})\\.[\\w.]+)"`, "g"));
const templates = quoted(new RegExp(`\`((?:${areas})\\.[^\`]*\\$\\{[^\`]*)\``, "g"));
const words = new Set(source.match(/[\w-]+/g));

/** `plus.plans.${plan}` stands for any key of that shape, whose changing part the code names. */
function fitsTemplate(key, template) {
  const shape = template.replace(/\$\{.*?\}/g, "([\\w-]+)").replaceAll(".", "\\.");
  const [whole, ...parts] = key.match(new RegExp(`^${shape}(?=$|\\.)`)) ?? [];
  const isNamed = (part) => words.has(part) || part.split("_").every((word) => words.has(word));
  return Boolean(whole) && parts.every(isNamed);
}

const isWithin = (key, used) => key === used || key.startsWith(`${used}.`);

test("every key that the code asks for has a text", () => {
  const missing = [...wholeKeys].filter((used) => !keys.some((key) => isWithin(key, used)));
  assert.deepEqual(missing, []);
});

test("every text is used", () => {
  const isUsed = (key) =>
    [...wholeKeys].some((used) => isWithin(key, used)) ||
    [...templates].some((template) => fitsTemplate(key, template));
  assert.deepEqual(
    keys.filter((key) => !isUsed(key)),
    [],
  );
});

test("every English plural has both of its forms", () => {
  const isWhole = (key) => ["plain", "one,other"].includes(`${Object.keys(english.get(key))}`);
  assert.deepEqual(
    keys.filter((key) => !isWhole(key)),
    [],
  );
});
