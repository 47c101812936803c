import polyline from "@mapbox/polyline";

/** Valhalla's precision, about 10 cm. */
const DECIMALS = 6;

export const toPolyline = (points) => polyline.encode(points, DECIMALS);
export const fromPolyline = (text) => polyline.decode(text, DECIMALS);
