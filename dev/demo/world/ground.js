import { isWithin, kmBetween } from "./plane.js";
import { wind } from "./winding.js";

export const DISTRICT_KM = 42;

const BEND_KM = { secondary: 0.6, tertiary: 0.3, unclassified: 0.2 };

/**
 * The country around `town` while it is being built on: what stands there so far, and where there
 * is room for more. It ends halfway to the next town, so districts need not know of each other.
 */
export function surveyGround(dice, town, land) {
  const settlements = [town];
  const lakes = [];
  const campsites = [];
  const roads = [];
  const isOwn = (point, marginKm = 0) => {
    const km = kmBetween(town.centre, point) + 2 * marginKm;
    return km < DISTRICT_KM && !town.neighbours.some((other) => isWithin(km, other.centre, point));
  };
  const isOutside = (places, point, km) => !places.some(({ outline }) => outline.holds(point, km));
  const isFree = (point, marginKm, townMarginKm = marginKm) =>
    isOutside(settlements, point, townMarginKm) &&
    isOutside(lakes, point, marginKm) &&
    !campsites.some((site) => isWithin(site.radiusKm + marginKm, site.centre, point));

  const highways = town.highways.map((highway) => highway.way()).filter(Boolean);
  // The nodes at which a new road may branch off.
  const turnings = [
    town.spoke(0).gate,
    town.spoke(4).gate,
    ...highways.flatMap((way) =>
      way.stops.filter((node) => isWithin(DISTRICT_KM, town.centre, node)),
    ),
  ];

  return {
    land,
    settlements,
    lakes,
    campsites,
    highways,
    roads,

    isWild: (point) => isOwn(point) && isFree(point, 0.3) && land.holds(point),

    hasRoom: (point, km) =>
      isOwn(point, km) &&
      isFree(point, km) &&
      land.holdsAround(point, km) &&
      !turnings.some((node) => isWithin(km, node, point)),

    nearestTurning(point, { withinKm, accept = () => true }) {
      let nearest = null;
      let km = withinKm;
      for (const node of turnings) {
        if (!isWithin(km, node, point) || !accept(node)) continue;
        nearest = node;
        km = kmBetween(node, point);
      }
      return nearest;
    },

    addSettlement(village) {
      settlements.push(village);
      turnings.push(village.spoke(4).gate);
    },

    /** Builds a road between two nodes if it can get through, and says whether it did. */
    addRoad(from, to, tags) {
      const line = wind(dice, from, to, {
        bendKm: BEND_KM[tags.highway],
        // Gates lie just inside a town's outline.
        isOpen: (point) => isFree(point, 0.15, -0.2) && land.holds(point),
      });
      if (!line) return false;
      roads.push({ tags, ...line });
      turnings.push(...line.stops.slice(1, -1));
      return true;
    },
  };
}
