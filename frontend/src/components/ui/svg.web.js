// The browser's own elements take the same props, and cost a list far less than components do.
export const Circle = "circle";
export const Defs = "defs";
export const G = "g";
export const LinearGradient = "linearGradient";
export const Path = "path";
export const Polyline = "polyline";
export const Rect = "rect";
export const Stop = "stop";
export const Svg = "svg";
