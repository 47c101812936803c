import { rm } from "node:fs/promises";
import path from "node:path";
import { DEFAULT_LANGUAGE, LANGUAGES } from "@campfern/common/languages";
import { Option, program } from "commander";
import { execa } from "execa";

import { SIZES } from "../support/sizes.js";
import { makeContactSheets } from "./contactSheets.js";

program
  .name("npm run screenshots --")
  .description("Photographs the scenes in e2e/scenes")
  .argument("[filter...]", "parts of the names of the scenes to take")
  .addOption(new Option("--size <size>").choices(Object.keys(SIZES)).default("390"))
  .addOption(new Option("--language <code>").choices(LANGUAGES).default(DEFAULT_LANGUAGE))
  .option("--dark", "use the dark colour scheme")
  .parse();

const { size, language, dark } = program.opts();
const look = [size, language, dark ? "dark" : "light"].join("-");
const folder = path.join(import.meta.dirname, "../../.data/screenshots", look);

await rm(folder, { recursive: true, force: true });
const { failed } = await execa("playwright", ["test", "--grep", program.args.join("|")], {
  cwd: import.meta.dirname,
  env: { SCREENSHOTS: JSON.stringify({ folder, size, language, dark }) },
  preferLocal: true,
  reject: false,
  stdio: "inherit",
});
const sheets = await makeContactSheets(folder, SIZES[size].viewport);
console.log([`Pictures are in ${folder}`, ...sheets].join("\n  "));
process.exitCode = failed ? 1 : 0;
