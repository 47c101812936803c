import { addSites } from "@campfern/backend/testing/campsites";
import { around } from "@campfern/backend/testing/osmFiles";
import { traceLine } from "@campfern/common/line/trace";

const POINTS_PER_KM = 10;

/**
 * Saves a winding drive of `lengthKm` eastwards from a position for a camper, with a campsite every
 * 2 km. Resolves to the link that opens it on them.
 */
export async function addLongDrive(server, camper, { from, lengthKm }) {
  const at = around(from.lat, from.lon);
  const roadAt = (km, offKm = 0) =>
    at(1000 * (40 * Math.sin(km / 70) + Math.sin(km / 3) + offKm), 1000 * km);
  const sites = Array.from({ length: lengthKm / 2 }, (_, index) => ({
    name: `Wayside ${index + 1}`,
    ...roadAt(2 * index + 1, 4 * Math.sin(index * 2.4)),
    tents: index % 4 > 0,
    caravans: index % 3 === 0,
    showers: true,
  }));
  await addSites(server, sites);
  const road = Array.from({ length: lengthKm * POINTS_PER_KM }, (_, index) =>
    roadAt(index / POINTS_PER_KM),
  );
  const points = road.map(({ lat, lon }) => [lat, lon]);
  const distanceM = traceLine(points).alongM.at(-1);
  const { body } = await camper.post("/me/routes", {
    points,
    distanceM,
    durationS: distanceM / 24,
    toName: "Eastmouth",
  });
  return `/routes/${body.id}?show=campsites`;
}

export const alongListOf = (page, t) => page.getByRole("region", { name: t("along.title") });
