import { withDatabase } from "@campfern/backend/db/pool";
import { execaNode } from "execa";

import { loadOnce } from "../database/devDatabase.js";

const BUILDER = new URL("../scripts/buildWorldRoads.js", import.meta.url);

async function build({ dataDir }) {
  console.log("Building the demo's roads in the background. A route waits until they are ready.");
  await execaNode(BUILDER, [dataDir]);
  console.log("The demo's roads are ready.");
}

/** Starts to build the whole made-up world's road graph, once, and has `router` wait for it. */
export function withWorldRoads(router, settings) {
  const built = withDatabase(settings.databaseUrl, (db) =>
    loadOnce(db, "all roads", () => build(settings)),
  ).catch((error) =>
    console.warn(`The demo's roads were not built: ${error.stderr ?? error.message}`),
  );
  return { route: (trip) => built.then(() => router.route(trip)) };
}
