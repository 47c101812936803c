// A box is [west, south, east, north]. One that crosses the date line has west > east.

/** The sphere that PostGIS measures on, so that both give the same distances. */
export const EARTH_RADIUS_M = 6371008.771415059;

export const WORLD = [-180, -90, 180, 90];

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

export function distanceM(a, b) {
  const haversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;
  const narrowing = Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat));
  const share = haversine(b.lat - a.lat) + narrowing * haversine(b.lon - a.lon);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(share, 1)));
}

/** A map that is dragged round the world reports longitudes beyond ±180. */
export const wrapLongitude = (lon) =>
  Math.abs(lon) <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;

export const wrapBox = ([west, south, east, north]) =>
  east - west >= 360
    ? [-180, south, 180, north]
    : [wrapLongitude(west), south, wrapLongitude(east), north];

/** In degrees of longitude. */
export const boxWidth = ([west, , east]) => (west <= east ? east - west : east - west + 360);

export const boxCentre = (box) => ({
  lat: (box[1] + box[3]) / 2,
  lon: wrapLongitude(box[0] + boxWidth(box) / 2),
});

/** One box, or two, neither of which crosses the date line. */
export function splitBox(box) {
  const [west, south, east, north] = box;
  if (west <= east) return [box];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

export const boxContains = (box, { lat, lon }) =>
  splitBox(box).some(
    ([west, south, east, north]) => lon >= west && lon <= east && lat >= south && lat <= north,
  );

/** To the nearest point of the box, which is 0 from inside it. */
export function distanceToBoxM(position, [west, south, east, north]) {
  const { lat, lon } = position;
  const clamped = (degrees) => Math.max(south, Math.min(north, degrees));
  if (boxContains([west, -90, east, 90], position)) {
    return distanceM(position, { lat: clamped(lat), lon });
  }
  const closeness = (side) => Math.cos(toRadians(side - lon));
  const side = closeness(west) > closeness(east) ? west : east;
  // Meridians draw together, so the nearest point of one lies nearer the pole than we do.
  const abeam = toDegrees(Math.atan2(Math.tan(toRadians(lat)), closeness(side)));
  const lats = [south, clamped(abeam), north];
  return Math.min(...lats.map((onSide) => distanceM(position, { lat: onSide, lon: side })));
}

/** The smallest box that holds everything within `radiusM` of a position. */
export function boxAround({ lat, lon }, radiusM) {
  const angle = radiusM / EARTH_RADIUS_M;
  const [south, north] = [lat - toDegrees(angle), lat + toDegrees(angle)];
  const holdsPole = south <= -90 || north >= 90;
  if (holdsPole) return [-180, Math.max(south, -90), 180, Math.min(north, 90)];
  const reach = toDegrees(Math.asin(Math.min(Math.sin(angle) / Math.cos(toRadians(lat)), 1)));
  return wrapBox([lon - reach, south, lon + reach, north]);
}

/** The smallest box that holds one or more positions, across the date line if that is shorter. */
export function boxOf(positions) {
  const sorted = (axis) => positions.map((position) => position[axis]).sort((a, b) => a - b);
  const [lats, lons] = [sorted("lat"), sorted("lon")];
  return lons
    .map((west, index) => [west, lats[0], lons.at(index - 1), lats.at(-1)])
    .filter(([west, , east], index) => index === 0 || west > east)
    .reduce((narrowest, box) => (boxWidth(box) < boxWidth(narrowest) ? box : narrowest));
}
