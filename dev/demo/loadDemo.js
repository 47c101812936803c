import { loadChat } from "./steps/loadChat.js";
import { loadCommunity } from "./steps/loadCommunity.js";
import { loadFavourites } from "./steps/loadFavourites.js";
import { loadMap } from "./steps/loadMap.js";
import { loadRoutes } from "./steps/loadRoutes.js";
import { createWorld } from "./world/createWorld.js";

// In order. A step is `(ctx, { osmFile, world, onProgress })`, and has the extract or the world.
const STEPS = [
  { name: "map", load: loadMap },
  { name: "routes", load: loadRoutes },
  { name: "favourites", load: loadFavourites },
  { name: "chat", load: loadChat },
  { name: "community", load: loadCommunity },
];

/**
 * Fills the database with the made-up world, or with the real region in `osmFile`. Loading twice
 * adds nothing. Resolves to what each step reported, by the step's name.
 */
export async function loadDemo(ctx, { osmFile, onProgress } = {}) {
  const world = osmFile ? null : createWorld();
  const reports = {};
  for (const { name, load } of STEPS)
    reports[name] = await load(ctx, { osmFile, world, onProgress });
  return reports;
}
