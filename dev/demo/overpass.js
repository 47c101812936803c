import { roundDegrees } from "@campfern/backend/services/import/outlines";

import { placeTags } from "./world/places.js";

// Far above OpenStreetMap's own ids, so that a made-up node is never taken for a real one.
const FIRST_ID = 900_000_000_000;

/** The world's towns, villages and campsites, as Overpass would answer a query for them. */
export function asOverpass(world) {
  const elements = world.towns
    .map((town) => town.district())
    .flatMap(({ settlements, campsites }) => [
      ...settlements.map((place) => ({ centre: place.centre, tags: placeTags(place) })),
      ...campsites,
    ])
    .map(({ centre: [lon, lat], tags }, index) => {
      return {
        type: "node",
        id: FIRST_ID + index,
        lat: roundDegrees(lat),
        lon: roundDegrees(lon),
        tags,
      };
    });
  return { version: 0.6, generator: "Campfern's made-up demo", elements };
}
