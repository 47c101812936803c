import { statSync } from "node:fs";
import { rm } from "node:fs/promises";
import path from "node:path";
import { API_PREFIX } from "@campfern/backend/core/apiPrefix";
import { runProgram } from "@campfern/backend/core/program";
import { InvalidArgumentError, program } from "commander";

import { devDatabaseName, prepareDevDatabase } from "./database/devDatabase.js";
import { REFERENCE_PATH } from "./launch/apiReference.js";
import { startApi } from "./launch/apiServer.js";
import { ensureDemoData } from "./launch/demoData.js";
import { startExpo } from "./launch/expoServer.js";
import { startMailCatcher } from "./launch/mailCatcher.js";
import { readDevSettings } from "./launch/settings.js";

function existingFile(typed) {
  // npm runs a script from the root, and says in INIT_CWD where the command was typed.
  const file = path.resolve(process.env.INIT_CWD ?? ".", typed);
  if (statSync(file, { throwIfNoEntry: false })?.isFile()) return file;
  throw new InvalidArgumentError("There is no such file.");
}

/** Expo is the only other process, so waiting for it and then exiting stops everything. */
function endTogetherWith(expo) {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, expo.stop);
  expo.ended.then((exitCode) => process.exit(exitCode));
}

async function develop({ osm: osmFile, reset }) {
  const database = devDatabaseName(osmFile);
  const DATABASE_URL = await prepareDevDatabase(database, { reset });
  const mail = await startMailCatcher();
  const settings = await readDevSettings(database, { DATABASE_URL, SMTP_URL: mail.smtpUrl });
  if (reset) await rm(settings.dataDir, { recursive: true, force: true });

  const expo = await startExpo(settings, { osmFile });
  endTogetherWith(expo);
  const options = { osmFile, expoPort: expo.port };
  const [app] = await Promise.all([
    expo.ready(),
    ensureDemoData(settings, options).then(() => startApi(settings, options)),
  ]);

  const api = `http://localhost:${settings.port}`;
  console.log(`
Campfern is ready. Ctrl-C stops it.

  In a browser    ${app.browser}
  On a phone      ${app.phone}
  API             ${api}${API_PREFIX}
  API reference   ${api}${REFERENCE_PATH}
  Mail            ${mail.inboxUrl}
  Database        ${database}
`);
}

program
  .name("npm run dev --")
  .description("Runs Campfern for development, with demo data and stand-ins")
  .option("--osm <file>", "use the real region in an .osm.pbf extract", existingFile)
  .option("--reset", "start again from an empty database")
  .action(develop);

await runProgram(() => program.parseAsync());
