import { openPbf } from "@campfern/backend/services/import/files/pbf";
import { joinRings } from "@campfern/backend/services/import/outlines";

import { placeNames, roadNames, shapeKind } from "../kinds.js";
import { SHAPES } from "../style.js";

/**
 * What an .osm.pbf extract has to draw: `{ shapes, names, islands }`, in degrees. It is all held in
 * memory, which suits a region or a small country.
 */
export async function readExtract(file) {
  const points = new Map();
  const lines = new Map();
  const coast = [];
  const shapes = [];
  const names = [];

  function addShape(tags, parts) {
    const kind = shapeKind(tags);
    if (!kind) return;
    const drawn = SHAPES[kind].fill ? joinRings(parts) : parts;
    if (!drawn.length) return;
    shapes.push({ kind, parts: drawn });
    names.push(...roadNames(drawn[0], kind, tags.name));
  }

  // An extract lists nodes, then ways, then relations, and lacks those beyond its edge.
  const add = {
    node({ id, lon, lat, tags }) {
      points.set(id, [lon, lat]);
      if (tags) names.push(...placeNames([lon, lat], tags));
    },
    way({ id, refs, tags = {} }) {
      const line = refs.map((ref) => points.get(ref)).filter(Boolean);
      if (line.length < 2) return;
      lines.set(id, line);
      if (tags.natural === "coastline") coast.push(line);
      else addShape(tags, [line]);
    },
    relation({ members, tags = {} }) {
      if (tags.type !== "multipolygon" && tags.type !== "boundary") return;
      const ways = members.filter(({ type, ref }) => type === "way" && lines.has(ref));
      addShape(
        tags,
        ways.map(({ ref }) => lines.get(ref)),
      );
    },
  };

  for await (const elements of openPbf(file)()) {
    for (const element of elements) add[element.type](element);
  }
  return { shapes, names, islands: joinRings(coast) };
}
