import { asList, asNumber, asTags } from "./looseValues.js";

const TYPES = { n: "node", w: "way", r: "relation" };

/** Reads "way/12" from overpass-turbo, or "w12" or "a24" from osmium. */
function readId(text) {
  if (typeof text !== "string") return undefined;
  const [, prefix, digits] = /^(node\/|way\/|relation\/|[nwra])(\d+)$/.exec(text) ?? [];
  if (!prefix) return undefined;
  const id = Number(digits);
  if (prefix !== "a") return { type: TYPES[prefix[0]], id };
  // An area's id is twice its way's, or one more than twice its relation's.
  return { type: id % 2 ? "relation" : "way", id: Math.floor(id / 2) };
}

const identityOf = (feature, tags = {}) =>
  readId(feature.id) ??
  readId(tags["@id"]) ??
  readId(tags.id) ??
  readId(`${tags["@type"]}/${tags["@id"]}`) ??
  readId(`${tags.osm_type}/${tags.osm_id}`);

const lineOf = (positions) =>
  asList(positions).map((position) => asList(position).slice(0, 2).map(asNumber));

function linesOf(geometry) {
  const coordinates = asList(geometry?.coordinates);
  switch (geometry?.type) {
    case "Point":
      return [lineOf([coordinates])];
    case "MultiPoint":
    case "LineString":
      return [lineOf(coordinates)];
    case "MultiLineString":
    case "Polygon":
      return coordinates.map(lineOf);
    case "MultiPolygon":
      return coordinates.flat().map(lineOf);
    default:
      return asList(geometry?.geometries).flatMap(linesOf);
  }
}

/** A GeoJSON feature as an element with `lines`. It may lack `type` and `id`. */
export function elementOfFeature(feature) {
  // osmtogeojson can put the tags one level down.
  const tags = asTags(feature.properties?.tags) ?? asTags(feature.properties);
  return { ...identityOf(feature, tags), tags, lines: linesOf(feature.geometry) };
}
