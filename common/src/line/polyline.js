import codec from "@mapbox/polyline";

/** Valhalla's precision, about 10 cm. */
const DECIMALS = 6;

export const toPolyline = (points) => codec.encode(points, DECIMALS);
export const fromPolyline = (text) => codec.decode(text, DECIMALS);

/** A route with `points` in place of its `polyline`. */
export const withPoints = ({ polyline, ...route }) => ({
  points: fromPolyline(polyline),
  ...route,
});
