import { savePlaces } from "@campfern/backend/services/places/savePlaces";
import { addSites } from "@campfern/backend/testing/campsites";

/** Made-up campsites of every kind around a patch's centre, nearest first. */
export const addValley = (server, patch) =>
  addSites(server, [
    {
      name: "Fern Hollow",
      ...patch.at(0.8, -0.9),
      tents: true,
      caravans: false,
      water: true,
      priceBand: 1,
      ratings: [3, 4],
    },
    {
      name: "Willow Bend",
      ...patch.at(-1.6, 1.8),
      tents: true,
      caravans: true,
      motorhomes: true,
      water: true,
      toilets: true,
      showers: true,
      wifi: true,
      dogs: true,
      priceBand: 2,
      ratings: [5, 5, 4],
    },
    {
      name: "Old Mill Stopover",
      ...patch.at(2.8, 2.2),
      tents: false,
      caravans: false,
      motorhomes: true,
      disposal: true,
      priceBand: 0,
      ratings: [4],
    },
    {
      name: "Heron Lake Caravan Park",
      ...patch.at(-3.4, -2.6),
      caravans: true,
      electricity: true,
      showers: true,
      restrictions: ["members"],
    },
    { name: "High Pasture", ...patch.at(4.6, -2.8), tents: true },
  ]);

/** `count` made-up campsites, spread like a sunflower's seeds over a disc. */
export function addCrowd(server, patch, { count, radiusKm }) {
  const goldenAngle = Math.PI * (3 - Math.sqrt(5));
  const sites = Array.from({ length: count }, (_, index) => {
    const [km, angle] = [(radiusKm * (index + 1)) / count, index * goldenAngle];
    return {
      name: `Meadow ${index + 1}`,
      ...patch.at(km * Math.sin(angle), km * Math.cos(angle)),
      tents: index % 4 > 0,
      caravans: index % 3 === 0,
      motorhomes: index % 4 === 0,
      water: true,
      toilets: index % 2 === 0,
    };
  });
  return addSites(server, sites);
}

export const addPlaces = (server, places) =>
  savePlaces(
    server.ctx,
    places.map((place) => ({
      osmId: `node/${Math.round(place.lat * 1e4)}${Math.round(place.lon * 1e4)}`,
      names: {},
      otherNames: [],
      ...place,
    })),
  );

export const mapOf = (page, t) => page.getByRole("region", { name: t("map.label"), exact: true });
export const listOf = (page, t) =>
  page.getByRole("region", { name: t("explore.list"), exact: true });
export const previewOf = (page, t) =>
  page.getByRole("region", { name: t("explore.preview.label") });
export const pinOf = (page, t, name) => mapOf(page, t).getByRole("button", { name, exact: true });

export const MAP_CALL = "**/api/v1/campsites/map?*";

/** Drags from the middle of an element. */
export async function drag(element, { across = 0, down = 0 }) {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + across, y + height / 2 + down, { steps: 12 });
  await mouse.up();
}
