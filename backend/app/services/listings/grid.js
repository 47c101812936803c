import { splitBox, toDegrees, toRadians } from "@campfern/common/geo";
import { MAX_ZOOM } from "@campfern/common/schemas/campsites";

// At each zoom the map is cut into square cells. A listing's `x` and `y` name its cell at the
// deepest zoom, counted from the north-west. An area is `{ minX, minY, maxX, maxY }` of those.

export const CELL_PIXELS = 64;

/** Down to this zoom, counts are kept for each cell. Further in, reading the sites is as quick. */
export const LAST_COUNTED_ZOOM = 10;

/** This zoom's rows of cells are the strips. */
export const STRIP_ZOOM = 9;

export const worldPixels = (zoom) => 256 * 2 ** zoom;

/** How far an `x` or a `y` is shifted to name its cell at a zoom. */
export const shiftAt = (zoom) => MAX_ZOOM - zoom;

const SIZE = worldPixels(MAX_ZOOM) / CELL_PIXELS;

const onGrid = (share) => Math.max(0, Math.min(SIZE - 1, Math.floor(share * SIZE)));

export const gridPoint = ({ lat, lon }) => ({
  x: onGrid(0.5 + lon / 360),
  y: onGrid(0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)),
});

const lonAt = (x) => (x / SIZE - 0.5) * 360;

function latAt(y) {
  // The map ends at about 85°, so its first and last rows hold everything up to the poles.
  if (y === 0) return 90;
  if (y === SIZE) return -90;
  return toDegrees(Math.atan(Math.sinh((0.5 - y / SIZE) * 2 * Math.PI)));
}

export const boxOfArea = ({ minX, minY, maxX, maxY }) => [
  lonAt(minX),
  latAt(maxY + 1),
  lonAt(maxX + 1),
  latAt(minY),
];

/** The one or two areas that cover a box. They share no cell at `zoom`. */
export function areasOfBox(box, zoom = MAX_ZOOM) {
  const [first, second] = splitBox(box).map(([west, south, east, north]) => {
    const [min, max] = [gridPoint({ lat: north, lon: west }), gridPoint({ lat: south, lon: east })];
    return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
  });
  if (!second) return [first];
  const endsMeet = cellsOfArea(second, zoom).maxX === cellsOfArea(first, zoom).minX;
  return endsMeet ? [{ ...first, minX: 0 }] : [first, second];
}

/** The first and last of the cells at `zoom` that an area touches. */
export function cellsOfArea({ minX, minY, maxX, maxY }, zoom) {
  const shift = shiftAt(zoom);
  return { minX: minX >> shift, minY: minY >> shift, maxX: maxX >> shift, maxY: maxY >> shift };
}

export function areaOfCell({ x, y }, zoom) {
  const side = 2 ** shiftAt(zoom);
  return { minX: x * side, minY: y * side, maxX: (x + 1) * side - 1, maxY: (y + 1) * side - 1 };
}

export const sidesOf = ({ minX, minY, maxX, maxY }) => [maxX - minX + 1, maxY - minY + 1];

/** The area that two have in common, or null. */
export function overlapOf(a, b) {
  const overlap = {
    minX: Math.max(a.minX, b.minX),
    minY: Math.max(a.minY, b.minY),
    maxX: Math.min(a.maxX, b.maxX),
    maxY: Math.min(a.maxY, b.maxY),
  };
  return Math.min(...sidesOf(overlap)) > 0 ? overlap : null;
}
