import { nearestLongitude, toPixel } from "../map/camera";

/** A line's `[x, y]` as the map would show it, fitted into the middle of a square of side `size`. */
export function sketchPixels(points, size) {
  const pixels = points.map(([lat, lon]) =>
    toPixel({ lat, lon: nearestLongitude(lon, points[0][1]) }, 0),
  );
  const [across, down] = ["x", "y"].map((axis) => {
    const values = pixels.map((pixel) => pixel[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { middle: (min + max) / 2, span: max - min };
  });
  const scale = size / (Math.max(across.span, down.span) || 1);
  return pixels.map(({ x, y }) =>
    [x - across.middle, y - down.middle].map((offset) => size / 2 + offset * scale),
  );
}
