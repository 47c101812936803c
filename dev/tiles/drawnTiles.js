import { DAY, SECOND } from "@campfern/backend/core/time";
import { Piscina } from "piscina";

const MAX_AGE_S = (7 * DAY) / SECOND;

/**
 * Stands in for a tile server: draws the demo's world, or the extract `osmFile`. The drawing is
 * done by a worker thread, which starts when the first tile is asked for.
 */
export function createDrawnTiles({ osmFile } = {}) {
  let worker;
  return {
    async fetchTile({ z, x, y }) {
      worker ??= new Piscina({
        filename: new URL("worker.js", import.meta.url).href,
        workerData: { osmFile },
        minThreads: 1,
        maxThreads: 1,
        // Nearly all that a map loads is kept, so frequent collections only slow its start.
        resourceLimits: { maxYoungGenerationSizeMb: 192 },
        // One tile is drawn while the last is being packed.
        concurrentTasksPerWorker: 2,
      });
      return { png: Buffer.from(await worker.run({ z, x, y })), maxAgeS: MAX_AGE_S };
    },
    close: async () => worker?.destroy(),
  };
}
