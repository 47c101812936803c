import { wrapBox, wrapLongitude } from "@campfern/common/geo";

import { CELL_PIXELS, gridPoint, shiftAt, worldPixels } from "./grid.js";

// A marker is `{ lat, lon, count, bbox }`, and has its `listing` too while it stands for one.

/**
 * The radius in pixels that a marker keeps clear. Two large clusters need more room than a cell
 * has, so where every cell is full, neighbours merge unevenly and the grid does not show.
 */
function roomFor(count) {
  if (count === 1) return 20;
  return count < 10 ? 26 : 34;
}

function onScreen(marker, zoom) {
  const { x, y } = gridPoint(marker);
  const scale = CELL_PIXELS / 2 ** shiftAt(zoom);
  return { marker, x: x * scale, y: y * scale, room: roomFor(marker.count) };
}

function merge(a, b) {
  const count = a.count + b.count;
  const mean = (ofA, ofB) => (ofA * a.count + ofB * b.count) / count;
  const turn = (from, to) => 360 * Math.round((to - from) / 360);
  // Longitudes count from the same side of the date line, so a box may reach beyond ±180.
  const lon = wrapLongitude(mean(a.lon, b.lon + turn(b.lon, a.lon)));
  const lons = (side) => [a, b].map((marker) => marker.bbox[side] + turn(marker.lon, lon));
  const lats = (side) => [a.bbox[side], b.bbox[side]];
  const bbox = [
    Math.min(...lons(0)),
    Math.min(...lats(1)),
    Math.max(...lons(2)),
    Math.max(...lats(3)),
  ];
  return { lat: mean(a.lat, b.lat), lon, count, bbox };
}

function nearestOverlapping(spot, placed, worldWidth) {
  let [nearest, least] = [null, Infinity];
  for (const other of placed) {
    const across = Math.abs(other.x - spot.x);
    const squared = Math.min(across, worldWidth - across) ** 2 + (other.y - spot.y) ** 2;
    if (squared < Math.min(least, (spot.room + other.room) ** 2))
      [nearest, least] = [other, squared];
  }
  return nearest;
}

/** Merges markers until none overlaps another on the screen. The largest are placed first. */
export function mergeOverlapping(markers, zoom) {
  const placed = new Set();
  const inTurn = markers.toSorted((a, b) => b.count - a.count || a.lat - b.lat || a.lon - b.lon);
  const place = (marker) => {
    const spot = onScreen(marker, zoom);
    const rival = nearestOverlapping(spot, placed, worldPixels(zoom));
    if (!rival) return placed.add(spot);
    placed.delete(rival);
    place(merge(rival.marker, marker));
  };
  inTurn.forEach(place);
  return [...placed].map(({ marker }) => marker);
}

/** The API's cluster, with no more digits than the zoom can show. */
export function toCluster({ lat, lon, count, bbox: unwrapped }, zoom) {
  const [west, south, east, north] = wrapBox(unwrapped);
  const steps = 10 ** Math.ceil((zoom + 1) / 3);
  const down = (degrees) => Math.floor(degrees * steps) / steps;
  const up = (degrees) => Math.ceil(degrees * steps) / steps;
  const finely = (degrees) => Math.round(degrees * steps * 100) / (steps * 100);
  const bbox = [down(west), down(south), up(east), up(north)];
  return { lat: finely(lat), lon: finely(lon), count, bbox };
}
