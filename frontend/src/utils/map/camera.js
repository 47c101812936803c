import { boxWidth, toDegrees, toRadians, wrapBox, wrapLongitude } from "@campfern/common/geo";

// A camera is the { lat, lon, zoom } at the middle of a map, where the world is one tile at zoom 0.
// A frame is the map's { width, height }, and how far its { top, right, bottom, left } are covered.

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;

const TILE_SIZE = 256;
const MAX_LATITUDE = 85.0511287798;

/** A fitted box keeps this far from the edges, so that the pins in its corners show whole. */
const FIT_MARGIN = 28;
const FIT_MAX_ZOOM = 16;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);
const worldSize = (zoom) => TILE_SIZE * 2 ** zoom;

export function toPixel({ lat, lon }, zoom) {
  const northing = Math.asinh(Math.tan(toRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE))));
  return {
    x: (0.5 + lon / 360) * worldSize(zoom),
    y: (0.5 - northing / (2 * Math.PI)) * worldSize(zoom),
  };
}

function toPosition({ x, y }, zoom) {
  const northing = (0.5 - y / worldSize(zoom)) * 2 * Math.PI;
  return { lat: toDegrees(Math.atan(Math.sinh(northing))), lon: (x / worldSize(zoom) - 0.5) * 360 };
}

/** The same meridian, in the copy of the world that is nearest to `nearLon`. */
export const nearestLongitude = (lon, nearLon) => lon + 360 * Math.round((nearLon - lon) / 360);

export function pixelsBetween(a, b, zoom) {
  const from = toPixel(a, zoom);
  const to = toPixel({ lat: b.lat, lon: nearestLongitude(b.lon, a.lon) }, zoom);
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function boxOfPixels([left, top, right, bottom], zoom) {
  const northWest = toPosition({ x: left, y: top }, zoom);
  const southEast = toPosition({ x: right, y: bottom }, zoom);
  return wrapBox([northWest.lon, southEast.lat, southEast.lon, northWest.lat]);
}

/** What a camera sees through the uncovered part of a frame. */
export function boxSeen(camera, { width, height, top = 0, right = 0, bottom = 0, left = 0 }) {
  const { x, y } = toPixel(camera, camera.zoom);
  const [west, north] = [x - width / 2 + left, y - height / 2 + top];
  const [east, south] = [x + width / 2 - right, y + height / 2 - bottom];
  return boxOfPixels([west, north, Math.max(east, west), Math.max(south, north)], camera.zoom);
}

/** The frame's box, grown to half tiles, so that a short pan asks for nothing new. */
function areaAround(camera, { width, height }) {
  const zoom = Math.round(camera.zoom);
  const { x, y } = toPixel(camera, zoom);
  const [across, down] = [width, height].map((side) => (side / 2) * 2 ** (zoom - camera.zoom));
  const snap = (round) => (pixel) => (round((pixel * 2) / TILE_SIZE) * TILE_SIZE) / 2;
  const corners = [
    ...[x - across, y - down].map(snap(Math.floor)),
    ...[x + across, y + down].map(snap(Math.ceil)),
  ];
  return { zoom, box: boxOfPixels(corners, zoom) };
}

export const clearOffset = ({ top = 0, right = 0, bottom = 0, left = 0 }) => ({
  x: (left - right) / 2,
  y: (top - bottom) / 2,
});

export function cameraAtPixel(pixel, zoom) {
  const { lat, lon } = toPosition(pixel, zoom);
  return { lat, lon: wrapLongitude(lon), zoom };
}

/** The middle, zoom and `box` of the uncovered map, and the `area` to load markers for. */
export function viewOf(camera, frame) {
  const [middle, offset] = [toPixel(camera, camera.zoom), clearOffset(frame)];
  return {
    ...cameraAtPixel({ x: middle.x + offset.x, y: middle.y + offset.y }, camera.zoom),
    box: boxSeen(camera, frame),
    area: areaAround(camera, frame),
  };
}

/** The zoom is a whole number, at which tiles are sharp. */
function fit({ box, minZoom = MIN_ZOOM, maxZoom = FIT_MAX_ZOOM }, frame) {
  const { width, height, top = 0, right = 0, bottom = 0, left = 0 } = frame;
  const from = toPixel({ lon: box[0], lat: box[3] }, 0);
  const to = toPixel({ lon: box[0] + boxWidth(box), lat: box[1] }, 0);
  const room = (side) => Math.max(side - 2 * FIT_MARGIN, 1);
  const scale = Math.min(
    room(width - left - right) / (to.x - from.x),
    room(height - top - bottom) / (to.y - from.y),
  );
  return {
    ...toPosition({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0),
    zoom: Math.max(Math.min(Math.floor(Math.log2(scale)), maxZoom), minZoom),
  };
}

/**
 * The camera that shows a target in the middle of the uncovered map, without looking past a pole.
 * A target is `{ lat, lon, zoom }` or `{ box, minZoom?, maxZoom? }`.
 */
export function cameraFor(target, frame) {
  const wanted = target.box ? fit(target, frame) : target;
  const zoom = clamp(wanted.zoom, MIN_ZOOM, MAX_ZOOM);
  const [middle, offset] = [toPixel(wanted, zoom), clearOffset(frame)];
  const half = Math.min(frame.height, worldSize(zoom)) / 2;
  const y = clamp(middle.y - offset.y, half, worldSize(zoom) - half);
  return cameraAtPixel({ x: middle.x - offset.x, y }, zoom);
}
