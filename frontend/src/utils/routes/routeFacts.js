import { distanceM } from "@campfern/common/geo";
import { positionAt } from "@campfern/common/route";

/** A campsite's pin lies in its middle, some way from its gate. */
const USUAL_GAP_M = 200;

const SITE_LIMITS = {
  heightM: "maxHeightM",
  widthM: "maxWidthM",
  lengthM: "maxLengthM",
  weightT: "maxWeightT",
};

const FEATURES = {
  toll: (step) => step.toll,
  ferry: (step) => step.type === "ferry",
  unpaved: (step) => step.unpaved,
};

/** What is worth knowing about these steps before setting off. */
export const featuresOf = (steps) =>
  Object.keys(FEATURES).filter((name) => steps.some(FEATURES[name]));

/** How far short of its destination a route ends, or null when it as good as gets there. */
export function shortfallM({ points }, destination) {
  const gapM = distanceM(positionAt(points.at(-1)), destination);
  return gapM > USUAL_GAP_M ? gapM : null;
}

export const exceedsSiteLimit = (vehicle, site) =>
  Object.entries(vehicle ?? {}).some(
    ([name, value]) => value > (site?.[SITE_LIMITS[name]] ?? Infinity),
  );
