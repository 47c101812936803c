import { toDegrees, toRadians } from "@campfern/common/geo";

export const TILE_PX = 256;

export const pixelsBetween = (a, b) => Math.hypot(b[0] - a[0], b[1] - a[1]);

/** A tile's address, with the ways between [lon, lat] and pixels from its top left corner. */
export function frameTile({ z, x, y }) {
  const worldPx = TILE_PX * 2 ** z;
  const [left, top] = [x * TILE_PX, y * TILE_PX];
  const pointAt = (px, py) => [
    ((left + px) / worldPx - 0.5) * 360,
    toDegrees(Math.atan(Math.sinh((0.5 - (top + py) / worldPx) * 2 * Math.PI))),
  ];
  return {
    z,
    x,
    y,
    worldPx,
    left,
    top,
    pointAt,
    pixelOf: (point) => [
      (point[0] / 360 + 0.5) * worldPx - left,
      (0.5 - Math.asinh(Math.tan(toRadians(point[1]))) / (2 * Math.PI)) * worldPx - top,
    ],
    boxWith: (marginPx) => [
      ...pointAt(-marginPx, TILE_PX + marginPx),
      ...pointAt(TILE_PX + marginPx, -marginPx),
    ],
  };
}
