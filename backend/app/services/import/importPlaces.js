import { foldText } from "@campfern/common/fold";

import { savePlaces } from "../places/savePlaces.js";
import { indexByArea } from "./areaIndex.js";
import { inBatches } from "./batches.js";
import { isPoint } from "./shapes.js";

/** How far a town's point may lie from its outline, or from the centre that stands for one. */
const SAME_PLACE_REACH_M = 3000;

/** Many towns are mapped as a point and again as an area. The point marks the middle of the town. */
function withoutDoubledAreas(places, tally) {
  const areas = places.filter((place) => !isPoint(place));
  const foldedNames = new Map(areas.map((area) => [area, foldText(area.name)]));
  const areasAround = indexByArea(areas);
  const doubled = new Set(
    places.filter(isPoint).flatMap((point) => {
      const name = foldText(point.name);
      return areasAround(point, SAME_PLACE_REACH_M).filter(
        (area) => foldedNames.get(area) === name,
      );
    }),
  );
  tally.skip("joined", doubled.size);
  return places.filter((place) => !doubled.has(place));
}

export function importPlaces(ctx, places, { tally, onProgress }) {
  return inBatches(
    withoutDoubledAreas(places, tally),
    { step: "Saving places", onProgress },
    async (batch) => tally.add(await savePlaces(ctx, batch)),
  );
}
