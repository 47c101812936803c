import { once } from "es-toolkit";
import { workerData } from "piscina";

import { paintTile } from "./paint.js";
import { frameTile } from "./tile.js";

// Each map is slow to load, so only the one in use is imported.
const openMap = once(async () => {
  const { osmFile } = workerData;
  if (osmFile) return (await import("./maps/extractMap.js")).openExtractMap(osmFile);
  return (await import("./maps/demoMap.js")).openDemoMap();
});

export default async function drawTile(address) {
  return paintTile(await openMap(), frameTile(address));
}
