import { landPolygons } from "./atlas.js";

const STRIPS_PER_DEGREE = 20;
const ROWS_PER_DEGREE = 2;
const ROWS = 180 * ROWS_PER_DEGREE;
const CELL = { unseen: 0, sea: 1, land: 2, both: 3 };

export const stripOf = (lon) => Math.floor((lon + 180) * STRIPS_PER_DEGREE);
const cellOf = (strip, lat) => strip * ROWS + Math.floor((lat + 90) * ROWS_PER_DEGREE);

/** The North Pole is at sea, so the way there from land crosses an odd number of coasts. */
function isBehind(coast, lon, lat) {
  let behind = false;
  for (let i = 0; i < coast.length; i += 4) {
    if (coast[i] > lon === coast[i + 2] > lon) continue;
    const share = (lon - coast[i]) / (coast[i + 2] - coast[i]);
    if (coast[i + 1] + share * (coast[i + 3] - coast[i + 1]) > lat) behind = !behind;
  }
  return behind;
}

/**
 * Gives a quick test of whether the atlas has land at a point. The coast is filed by north-south
 * strips, and a cell of a strip that no coast touches is worked out only once.
 */
export function indexCoast() {
  const strips = Array.from({ length: stripOf(180) + 1 }, () => []);
  const cells = new Uint8Array(strips.length * ROWS);

  function file(a, b) {
    if (Math.abs(a[0] - b[0]) > 180) return;
    const last = stripOf(Math.max(a[0], b[0]));
    for (let strip = stripOf(Math.min(a[0], b[0])); strip <= last; strip++) {
      strips[strip].push(a[0], a[1], b[0], b[1]);
      const top = cellOf(strip, Math.max(a[1], b[1]));
      for (let cell = cellOf(strip, Math.min(a[1], b[1])); cell <= top; cell++)
        cells[cell] = CELL.both;
    }
  }
  for (const ring of landPolygons("10m").flat()) {
    for (let i = 1; i < ring.length; i++) file(ring[i - 1], ring[i]);
  }

  return (point) => {
    const strip = stripOf(point[0]);
    const cell = cellOf(strip, point[1]);
    if (cells[cell] === CELL.land || cells[cell] === CELL.sea) return cells[cell] === CELL.land;
    const isLand = isBehind(strips[strip], point[0], point[1]);
    if (cells[cell] === CELL.unseen) cells[cell] = isLand ? CELL.land : CELL.sea;
    return isLand;
  };
}
