import { boundsOf } from "@campfern/backend/services/import/outlines";
import { maxBy, memoize, once } from "es-toolkit";
import polylabel from "polylabel";

import { borderLines, countries, landPolygons } from "../../demo/world/atlas.js";
import { OVERHANG_PX } from "../style.js";
import { indexByBox } from "./boxIndex.js";
import { createSlicer } from "./slicer.js";

const FINE_FROM_ZOOM = 6;
const LAST_COUNTRY_ZOOM = 5;

/** The atlas is drawn on a globe. On a flat map a ring must run on past the date line instead. */
function unwrap(ring) {
  let last = ring[0][0];
  const flat = ring.map((point) => {
    last = point[0] + 360 * Math.round((last - point[0]) / 360);
    return last === point[0] ? point : [last, point[1]];
  });
  const [first] = flat;
  const circlesPole = Math.abs(last - first[0]) > 180;
  return circlesPole ? [...flat, [last, -90], [first[0], -90], first] : flat;
}

const allCountryNames = once(() =>
  countries().map(({ name, polygons }) => {
    const middles = polygons.map(([outer]) => polylabel([unwrap(outer)], 0.2));
    const point = maxBy(middles, (middle) => middle.distance);
    const weight = point.distance;
    const minZoom = Math.max(Math.ceil(Math.log2(18 / weight)), 2);
    return { kind: "country", text: name, point, weight, minZoom, maxZoom: LAST_COUNTRY_ZOOM };
  }),
);

/** Each country's name, in the middle of its mainland, from the zoom at which it about fits. */
export const countryNames = (z) => (z <= LAST_COUNTRY_ZOOM ? allCountryNames() : []);

/** Each piece is sliced by itself, so that the first tile need not wait for the whole world. */
function piece(kind, lines) {
  const [west, south, east, north] = boundsOf(lines);
  const slicer = once(() => createSlicer([{ kind, parts: lines.map(unwrap) }]));
  // One that crosses the date line may also be the one that closes over the South Pole.
  return { box: east - west > 180 ? [-180, -90, 180, north] : [west, south, east, north], slicer };
}

/** The atlas's land and borders for a tile, less each island whose box `isSurveyed` better. */
export function createBackdrop({ isSurveyed = () => false } = {}) {
  const piecesAt = memoize((scale) => {
    const land = landPolygons(scale).map((rings) => piece("land", rings));
    const borders = borderLines(scale).map((line) => piece("border", [line]));
    return indexByBox(
      [...land.filter(({ box }) => !isSurveyed(box)), ...borders],
      ({ box }) => box,
    );
  });
  return (tile) => {
    const piecesIn = piecesAt(tile.z < FINE_FROM_ZOOM ? "50m" : "10m");
    return piecesIn(tile.boxWith(OVERHANG_PX)).flatMap(({ slicer }) => slicer()(tile));
  };
}
