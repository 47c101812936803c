// `npm run dev` runs this beside itself, with its data folder as the argument.
import { stopSignal } from "@campfern/backend/commands/buildRouting";
import { runProgram } from "@campfern/backend/core/program";

import { buildRoads } from "../demo/roads.js";
import { createWorld } from "../demo/world/createWorld.js";

await runProgram(() =>
  buildRoads({ dataDir: process.argv[2] }, createWorld().towns, { signal: stopSignal() }),
);
