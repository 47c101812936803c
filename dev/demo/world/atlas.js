import { createRequire } from "node:module";
import { memoize } from "es-toolkit";
import { feature, mesh } from "topojson-client";

const require = createRequire(import.meta.url);

// Natural Earth, at the scale "50m" or "10m".
const topology = (scale) => require(`world-atlas/countries-${scale}.json`);

export const landPolygons = memoize((scale) => {
  const atlas = topology(scale);
  return feature(atlas, atlas.objects.land).features[0].geometry.coordinates;
});

export function borderLines(scale) {
  const atlas = topology(scale);
  return mesh(atlas, atlas.objects.countries, (one, other) => one !== other).coordinates;
}

export function countries() {
  const atlas = topology("50m");
  return feature(atlas, atlas.objects.countries).features.map(({ properties, geometry }) => ({
    name: properties.name,
    polygons: geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates,
  }));
}
