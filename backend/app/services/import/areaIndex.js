import { boxAround, splitBox } from "@campfern/common/geo";
import Flatbush from "flatbush";

import { boundsOf } from "./outlines.js";

/** Gives a function that finds those of `items` whose outline or pin may be in reach of a position. */
export function indexByArea(items) {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const { outline, lat, lon } of items) {
    index.add(...(outline ? boundsOf(outline) : [lon, lat]));
  }
  index.finish();
  return (position, reachM = 0) =>
    splitBox(boxAround(position, reachM))
      .flatMap((box) => index.search(...box))
      .map((found) => items[found]);
}
