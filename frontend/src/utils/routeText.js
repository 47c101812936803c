import { positionAt } from "@campfern/common/route";

import { campsiteName } from "./campsiteName";
import { coordinates, leftToRight, unitsAttached } from "./format";

/** A destination is `{ lat, lon }` with its `campsite`, or with a place's `name` if it has one. */
export function destinationOf({ campsite, toName, sketch }) {
  const { lat, lon } = campsite ?? positionAt(sketch.at(-1));
  return { lat, lon, campsite, name: toName ?? undefined };
}

export const destinationName = (t, destination) =>
  destination.campsite
    ? campsiteName(t, destination.campsite)
    : destination.name || leftToRight(coordinates(destination));

export const routeTitle = (t, route) => destinationName(t, destinationOf(route));

export function durationText(t, seconds) {
  if (seconds == null) return null;
  const total = Math.max(1, Math.round(seconds / 60));
  const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
  if (!parts.hours) return unitsAttached(t("route.time.minutes", parts));
  return unitsAttached(t(parts.minutes ? "route.time.both" : "route.time.hours", parts));
}

/** A route that ends on a roundabout takes no exit. */
export const stepText = (t, { type, exit }) =>
  type === "roundabout" && !exit ? t("route.enterRoundabout") : t(`route.steps.${type}`, { exit });
