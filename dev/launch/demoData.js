import { stat } from "node:fs/promises";
import { createProgress } from "@campfern/backend/commands/progress";
import { withDatabase } from "@campfern/backend/db/pool";

import { loadOnce } from "../database/devDatabase.js";

export async function ensureDemoData(settings, { osmFile }) {
  // A newer extract at the same path is imported over the older one.
  const version = osmFile ? (await stat(osmFile)).mtime.toISOString() : "made up";
  await withDatabase(settings.databaseUrl, (db) =>
    loadOnce(db, version, async () => {
      console.log(`Loading ${osmFile ?? "the demo"}, which happens only once…`);
      const { loadDemo } = await import("../demo/loadDemo.js");
      // Whole lines, as for a log, since Expo is rewriting the terminal's last one.
      const progress = createProgress({ write: (line) => process.stdout.write(line) });
      const ctx = { settings, db, log: console };
      await loadDemo(ctx, { osmFile, onProgress: progress.show }).finally(progress.clear);
    }),
  );
}
