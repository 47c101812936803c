// Small made-up maps, written in each format that the importer reads.
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { boxCentre, EARTH_RADIUS_M, toDegrees, toRadians } from "@campfern/common/geo";

import { boundsOf, joinRings, roundDegrees } from "../../app/services/import/outlines.js";
import { writeOsmPbf } from "../../app/services/routing/graph/writeOsmPbf.js";

let lastId = 0;

/** Gives `at(northM, eastM)`, for positions around an origin. */
export const around = (lat, lon) => (northM, eastM) => ({
  lat: roundDegrees(lat + toDegrees(northM / EARTH_RADIUS_M)),
  lon: roundDegrees(lon + toDegrees(eastM / EARTH_RADIUS_M) / Math.cos(toRadians(lat))),
});

export const node = (position, tags) => ({ type: "node", id: ++lastId, ...position, tags });
export const way = (nodes, tags) => ({ type: "way", id: ++lastId, nodes, tags });

/** `members` are pairs of a role and an object. */
export const relation = (members, tags) => ({ type: "relation", id: ++lastId, members, tags });

export function ring(positions, tags) {
  const nodes = positions.map((position) => node(position));
  return way([...nodes, nodes[0]], tags);
}

/** A square whose sides lie `reachM` from its centre. */
export const square = (at, [north, east], reachM, tags) =>
  ring(
    [-1, 1, 1, -1].map((side, corner) =>
      at(north + (corner < 2 ? -reachM : reachM), east + side * reachM),
    ),
    tags,
  );

export const osmIdOf = ({ type, id }) => `${type}/${id}`;

const partsOf = ({ nodes = [], members = [] }) => [...nodes, ...members.map(([, part]) => part)];

const linesOf = (object) =>
  object.members?.flatMap(([, part]) => linesOf(part)) ?? [
    (object.nodes ?? [object]).map(({ lat, lon }) => [lon, lat]),
  ];

/** The objects and all their parts: nodes, then ways, then relations. */
function withParts(objects) {
  const all = new Set(objects);
  for (const object of all) partsOf(object).forEach((part) => all.add(part));
  return ["node", "way", "relation"].flatMap((type) => [...all].filter((one) => one.type === type));
}

const byReference = ({ nodes, members, ...object }, more = () => {}) => ({
  ...object,
  nodes: nodes?.map(({ id }) => id),
  members: members?.map(([role, part]) => ({ type: part.type, ref: part.id, role, ...more(part) })),
});

const inlineGeometry = ({ nodes, lat, lon }) => ({
  lat,
  lon,
  geometry: nodes?.map((corner) => ({ lat: corner.lat, lon: corner.lon })),
});

function geometryOf(object) {
  const lines = linesOf(object);
  const rings = joinRings(lines);
  if (rings.length > 0) return { type: "MultiPolygon", coordinates: [rings] };
  if (object.nodes) return { type: "LineString", coordinates: lines[0] };
  return { type: "Point", coordinates: lines[0][0] };
}

const feature = (id, geometry, properties) => ({ type: "Feature", id, geometry, properties });

/** osmium writes a closed way twice: as a line, and as an area with an id of its own. */
function osmiumFeatures(object) {
  const { type, id, tags } = object;
  const geometry = geometryOf(object);
  if (geometry.type !== "MultiPolygon") return [feature(`${type[0]}${id}`, geometry, tags)];
  if (type === "relation") return [feature(`a${2 * id + 1}`, geometry, tags)];
  const line = { type: "LineString", coordinates: linesOf(object)[0] };
  const reversed = { ...geometry, coordinates: [[line.coordinates.toReversed()]] };
  return [feature(`w${id}`, line, tags), feature(`a${2 * id}`, reversed, tags)];
}

const collection = (features) => ({ type: "FeatureCollection", features });

const JSON_FORMATS = {
  "out body": (objects) => ({
    elements: withParts(objects)
      .map((object) => byReference(object))
      .reverse(),
  }),
  "out geom": (objects) => ({
    elements: objects.map((one) => ({
      ...byReference(one, inlineGeometry),
      ...inlineGeometry(one),
    })),
  }),
  "out center": (objects) => ({
    elements: objects.map((object) => ({
      ...byReference(object),
      ...(object.type !== "node" && { center: boxCentre(boundsOf(linesOf(object))) }),
    })),
  }),
  "overpass-turbo": (objects) =>
    collection(
      objects.map((one) =>
        feature(undefined, geometryOf(one), { "@id": osmIdOf(one), ...one.tags }),
      ),
    ),
  osmium: (objects) => collection(objects.flatMap(osmiumFeatures)),
  "no ids": (objects) =>
    collection(objects.flatMap(osmiumFeatures).map((one) => ({ ...one, id: undefined }))),
};

/** Writes a file of any content into `folder`, and resolves to its path. */
export async function writeAnyFile(folder, content) {
  const file = path.join(folder, `file-${++lastId}`);
  await writeFile(file, content);
  return file;
}

/** Writes objects as "pbf" or in one of the JSON formats, and resolves to the file's path. */
export async function writeOsmFile(folder, objects, format = "pbf") {
  const file = await writeAnyFile(
    folder,
    format === "pbf" ? "" : JSON.stringify(JSON_FORMATS[format](objects)),
  );
  if (format === "pbf") {
    const elements = withParts(objects).map((object) => byReference(object));
    await writeOsmPbf(
      file,
      elements.map((element) => ({ ...element, refs: element.nodes })),
    );
  }
  return file;
}
