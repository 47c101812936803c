import { groupBy, once } from "es-toolkit";
import GeoJSONVT from "geojson-vt";

import { minZoomOf, OVERHANG_PX, SHAPES } from "../style.js";
import { TILE_PX } from "../tile.js";

const UNITS_PER_PX = 16;
const OPTIONS = {
  maxZoom: 19,
  indexMaxZoom: 0,
  extent: TILE_PX * UNITS_PER_PX,
  tolerance: UNITS_PER_PX / 4,
  buffer: OVERHANG_PX * UNITS_PER_PX,
};

const asFeature = ({ kind, parts }) => ({
  type: "Feature",
  properties: { kind },
  geometry: { type: SHAPES[kind]?.stroke ? "MultiLineString" : "Polygon", coordinates: parts },
});

const asShape = ({ tags, geometry }) => ({
  kind: tags.kind,
  parts: geometry.map((part) => part.map(([x, y]) => [x / UNITS_PER_PX, y / UNITS_PER_PX])),
});

/**
 * Gives a function that cuts `shapes`, in degrees, down to a tile. Those of deep zooms are not
 * indexed until someone zooms in that far.
 */
export function createSlicer(shapes) {
  const byZoom = groupBy(shapes, ({ kind }) => minZoomOf(kind));
  const layers = Object.entries(byZoom).map(([minZoom, group]) => ({
    minZoom: Number(minZoom),
    index: once(
      () => new GeoJSONVT({ type: "FeatureCollection", features: group.map(asFeature) }, OPTIONS),
    ),
  }));
  return ({ z, x, y }) =>
    layers
      .filter(({ minZoom }) => z >= minZoom)
      .flatMap(({ index }) => index().getTile(z, x, y)?.features ?? [])
      .map(asShape);
}
