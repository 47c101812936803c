import path from "node:path";
import { readSettings } from "@campfern/backend/core/settings";

import { chooseApiPort } from "./ports.js";

const DEFAULTS = {
  MAIL_FROM: "Campfern <hello@campfern.example>",
  LOG_LEVEL: "warn",
  TILE_CACHE_MB: "200",
};

/** The server's settings, on a free port and with a data folder for this `database` alone. */
export async function readDevSettings(database, overrides) {
  const env = { ...DEFAULTS, ...process.env, ...overrides };
  const asked = readSettings(env);
  return readSettings({
    ...env,
    PORT: String(await chooseApiPort(asked)),
    DATA_DIR: path.join(asked.dataDir, `dev-${encodeURIComponent(database)}`),
  });
}
