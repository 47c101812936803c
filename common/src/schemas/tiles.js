import * as z from "zod";

/** OpenStreetMap draws no closer than this. */
const MAX_TILE_ZOOM = 19;

const index = z.string().regex(/^\d+$/).transform(Number);

export const tileParams = z
  .object({ z: index, x: index, y: index })
  .refine((tile) => tile.z <= MAX_TILE_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z);
