import { foldText } from "@campfern/common/fold";
import { sql } from "drizzle-orm";

import { givenRows } from "../../db/bulk.js";
import { places as storedPlaces } from "../../models/places.js";
import { savePlaces } from "../places/savePlaces.js";
import { indexByArea } from "./areaIndex.js";
import { inBatches } from "./batches.js";
import { isPoint, spotOf } from "./shapes.js";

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

/** A place with no id is known by its name and position, also if it was stored with its id. */
async function knownWithoutId(ctx, places) {
  const anonymous = places.filter(({ lacksId }) => lacksId);
  if (anonymous.length === 0) return new Set();
  const spots = anonymous.map(({ name, lat, lon }) => ({ name, lat, lon }));
  const { rows } = await ctx.db.execute(
    sql`select given.* from ${givenRows(storedPlaces, spots)} natural join ${storedPlaces}`,
  );
  return new Set(rows.map((row) => spotOf(row, row.name)));
}

export async function importPlaces(ctx, places, { tally, onProgress }) {
  const distinct = withoutDoubledAreas(places, tally);
  const known = await knownWithoutId(ctx, distinct);
  tally.unchanged += known.size;
  const toSave = distinct.filter(({ osmId }) => !known.has(osmId));
  await inBatches(toSave, { step: "Saving places", onProgress }, async (batch) =>
    tally.add(await savePlaces(ctx, batch)),
  );
}
