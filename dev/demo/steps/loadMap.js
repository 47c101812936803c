import { mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { importFiles } from "@campfern/backend/services/import/importFiles";

import { asOverpass } from "../overpass.js";

/** Campsites and place names, through the real importer. Resolves to its counts. */
export async function loadMap(ctx, { osmFile, world, onProgress }) {
  if (osmFile) return importFiles(ctx, [osmFile], { onProgress });

  const folder = await mkdtemp(path.join(os.tmpdir(), "campfern-demo-"));
  try {
    const file = path.join(folder, "demo.json");
    await writeFile(file, JSON.stringify(asOverpass(world)));
    return await importFiles(ctx, [file], { onProgress });
  } finally {
    await rm(folder, { recursive: true });
  }
}
