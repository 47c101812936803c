import os from "node:os";
import path from "node:path";

import { putInUse, removeFolder, startDraft } from "./folders.js";
import { prepareInput } from "./input.js";
import { findTools, runTool } from "./tools.js";

/**
 * Builds one road graph from OpenStreetMap `files`, puts it in use and resolves to its folder. Until
 * then, and if it fails, the graph before it stays in use. `options` are `signal` and `onProgress`.
 */
export async function buildGraph({ dataDir }, files, options = {}) {
  const tools = await findTools();
  const draft = await startDraft(dataDir);
  try {
    const input = await prepareInput(files, draft, options);
    const config = {
      tile_dir: "tiles",
      admin: "./borders.sqlite",
      concurrency: os.availableParallelism(),
    };
    // Borders tell Valhalla the side of the road that each country drives on, and its access rules.
    options.onProgress?.({ step: "Reading the borders" });
    await runTool(path.join(tools, "valhalla_build_admins"), input, config, options);
    await runTool(path.join(tools, "valhalla_build_tiles"), input, config, options);
    return await putInUse(dataDir, path.join(draft, config.tile_dir));
  } finally {
    await removeFolder(draft);
  }
}
