import { boundsOf } from "@campfern/backend/services/import/outlines";

import { countryNames, createBackdrop } from "./backdrop.js";
import { indexByBox } from "./boxIndex.js";
import { readExtract } from "./readExtract.js";
import { createSlicer } from "./slicer.js";

const SAME_ISLAND_DEGREES = 0.05;
// From here on the atlas's rough borders would show beside the extract's own.
const OWN_BORDERS_FROM_ZOOM = 10;

export async function openExtractMap(file) {
  const { shapes, names, islands } = await readExtract(file);
  const islandBoxes = islands.map((ring) => boundsOf([ring]));
  const backdrop = createBackdrop({
    isSurveyed: (box) =>
      islandBoxes.some((island) =>
        island.every((side, i) => Math.abs(side - box[i]) < SAME_ISLAND_DEGREES),
      ),
  });
  const slice = createSlicer([
    ...shapes,
    ...islands.map((ring) => ({ kind: "land", parts: [ring] })),
  ]);
  const namesIn = indexByBox(names, ({ line, point }) => boundsOf([line ?? [point]]));

  return {
    shapesIn(tile) {
      const [withBorders, without] =
        tile.z < OWN_BORDERS_FROM_ZOOM ? [backdrop, slice] : [slice, backdrop];
      return [...withBorders(tile), ...without(tile).filter(({ kind }) => kind !== "border")];
    },
    namesIn: (box, z) => [...countryNames(z), ...namesIn(box)],
  };
}
