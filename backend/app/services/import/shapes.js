import { boxCentre, boxContains } from "@campfern/common/geo";

import { boundsOf, joinRings, pinInside, roundDegrees } from "./outlines.js";

const isWithin = (degrees, limit) => Number.isFinite(degrees) && Math.abs(degrees) <= limit;

const isOnEarth = ([lon, lat]) => isWithin(lon, 180) && isWithin(lat, 90);

const pinAt = ({ lat, lon }) => ({ lat: roundDegrees(lat), lon: roundDegrees(lon) });

const shapeOfOutline = (outline) => ({ ...pinAt(pinInside(outline)), outline });

/**
 * An object's pin, and its `outline` if its lines close: `{ lat, lon, outline? }`. Lines that the
 * edge of an extract has cut leave only a pin, marked `isRough`.
 */
export function shapeOf(lines, centre) {
  const outline = joinRings(lines.filter((line) => line.length > 1 && line.every(isOnEarth)));
  if (outline.length > 0) return shapeOfOutline(outline);
  if (isOnEarth([centre.lon, centre.lat])) return pinAt(centre);
  const points = lines.flat().filter(isOnEarth);
  if (points.length === 0) return undefined;
  return { ...pinAt(boxCentre(boundsOf([points]))), isRough: points.length < lines.flat().length };
}

/**
 * A file that gives only an object's centre says nothing against the outline that is known for it,
 * unless the centre has moved away. Tells whether the site took the outline.
 */
export function adoptOutline(site, outline) {
  const fits = !site.outline && outline && boxContains(boundsOf(outline), site);
  if (fits) Object.assign(site, shapeOfOutline(outline));
  return Boolean(fits);
}

/** A way or a relation is an area even where a file gives only its centre. */
export const isPoint = ({ osmId, outline }) => !outline && !/^(way|relation)\//.test(osmId);

/** All that tells apart the objects that have no id. */
export const spotOf = ({ lat, lon }, name) => `${lat},${lon} ${name}`;
