import { existsSync } from "node:fs";
import { readFile, rm } from "node:fs/promises";
import path from "node:path";
import { DEFAULT_LANGUAGE, LANGUAGES } from "@campfern/common/languages";
import { InvalidArgumentError, Option, program } from "commander";
import { execa } from "execa";

import { SIZES } from "../support/sizes.js";
import { makeContactSheets } from "./contactSheets.js";

const SIZE_NAMES = Object.keys(SIZES).join(",");
const USUAL_SIZE = "390";

/** A scene plays at the first size, which is the usual one if that is among them. */
function parseSizes(list) {
  const sizes = [...new Set(list.split(","))];
  if (!sizes.every((size) => Object.hasOwn(SIZES, size))) {
    throw new InvalidArgumentError(`Choose from ${SIZE_NAMES}.`);
  }
  return sizes.sort((a, b) => (b === USUAL_SIZE) - (a === USUAL_SIZE));
}

program
  .name("npm run screenshots --")
  .description("Photographs the scenes in e2e/scenes, and lists the texts that do not fit")
  .argument("[filter...]", "parts of the names of the scenes to take")
  .option("--size <sizes>", `one or more of ${SIZE_NAMES}`, parseSizes, [USUAL_SIZE])
  .addOption(new Option("--language <code>").choices(LANGUAGES).default(DEFAULT_LANGUAGE))
  .option("--dark", "use the dark colour scheme")
  .option("--large-text", "double the text's size, as a phone's setting does")
  .addOption(new Option("--scale <n>", "pixels to a point").choices(["1", "2", "3"]).default("1"))
  .option("--workers <n>", "scenes to play at once", "2")
  .parse();

const { size: sizes, language, dark, largeText, scale, workers } = program.opts();
const scheme = dark ? "dark" : "light";
const looks = sizes.map((size) => {
  const name = [size, language, scheme, ...(largeText ? ["large"] : [])].join("-");
  const folder = path.join(import.meta.dirname, "../../.data/screenshots", name);
  return { ...SIZES[size], folder, misfitsFile: path.join(folder, "_misfits.txt") };
});

await Promise.all(looks.map(({ folder }) => rm(folder, { recursive: true, force: true })));
const words = ["test", "--workers", workers, "--grep", program.args.join("|")];
const { failed } = await execa("playwright", words, {
  cwd: import.meta.dirname,
  env: { SCREENSHOTS: JSON.stringify({ looks, language, scheme, largeText, scale }) },
  preferLocal: true,
  reject: false,
  stdio: "inherit",
});
for (const { folder, viewport, misfitsFile } of looks) {
  const sheets = await makeContactSheets(folder, viewport);
  console.log([`\nPictures are in ${folder}`, ...sheets].join("\n  "));
  if (existsSync(misfitsFile)) console.log(await readFile(misfitsFile, "utf8"));
}
process.exitCode = failed ? 1 : 0;
