// Pale and warm, like the app's ivory pages. Nothing here is dark or strongly green but the pins.
export const LAND = "#f5f2e8";
export const WATER = "#bcd8e0";
export const HALO = "rgba(250, 248, 241, 0.9)";

const area = (minZoom, fill, more) => ({ minZoom, fill, ...more });

// Widths are pixels by zoom. A line is first drawn at the lowest zoom that it has a width for.
const line = (stroke, widths, more) => {
  return { minZoom: Number(Object.keys(widths)[0]), stroke, widths, ...more };
};

const road = (stroke, casing, nameZoom, widths) => line(stroke, widths, { casing, nameZoom });

/** How each kind of shape is drawn, from the bottom up. */
export const SHAPES = {
  farmland: area(11, "#f1eedb"),
  grass: area(10, "#ebeed9"),
  rock: area(10, "#ebe7df"),
  sand: area(11, "#f5ebcb"),
  wood: area(4, "#dce7cd"),
  builtUp: area(8, "#ede8dc"),
  works: area(11, "#e7e1dc"),
  park: area(12, "#d8e7c6"),
  campsite: area(12, "#edebc0", { edge: "#c4c088" }),
  stream: line(WATER, { 11: 0.7, 15: 2, 19: 7 }),
  river: line(WATER, { 8: 0.8, 12: 1.8, 15: 4, 19: 16 }),
  water: area(8, WATER),
  building: area(15, "#e2dacb", { edge: "#d0c7b5" }),
  runway: line("#dcd9d6", { 10: 1.5, 14: 8, 19: 60 }),
  border: line("#b7a6b3", { 1: 0.4, 5: 0.9, 10: 1.4, 19: 2.5 }),
  path: line("#bfae92", { 14: 0.7, 19: 1.8 }, { dashes: [3, 2.5] }),
  railway: line("#bdb9b3", { 10: 0.6, 15: 1.4, 19: 3 }),
  tunnel: line("#dfd8c3", { 9: 1, 13: 2.5, 16: 6, 19: 22 }),
  service: road("#ffffff", "#d9d2c2", 17, { 14: 0.8, 16: 2.6, 19: 13 }),
  street: road("#ffffff", "#d9d2c2", 16, { 12: 0.4, 13: 0.9, 14: 2, 16: 6, 19: 26 }),
  lane: road("#ffffff", "#d3cbb8", 15, { 11: 0.8, 12: 1.5, 13: 2.2, 16: 7.5, 19: 30 }),
  secondary: road("#fffdf2", "#d2c7a9", 14, { 9: 0.8, 11: 1.8, 13: 3.2, 16: 9, 19: 34 }),
  primary: road("#fcf0c2", "#dcc890", 13, { 6: 0.55, 8: 1.1, 9: 1.6, 13: 4, 16: 10, 19: 38 }),
  trunk: road("#f9dfa4", "#dcb877", 13, { 6: 0.7, 8: 1.4, 9: 2, 13: 4.8, 16: 12, 19: 42 }),
};

export const minZoomOf = (kind) => (kind === "land" ? 0 : SHAPES[kind].minZoom);

/** Over half the widest line, which must show even when its middle is outside the tile. */
export const OVERHANG_PX = 24;

export const FACES =
  '"Noto Sans", "Helvetica Neue", "Segoe UI", "Liberation Sans", "DejaVu Sans", sans-serif';

const lettering = (weight, size, colour, more) => {
  return { font: `${weight} ${size}px ${FACES}`, size, colour, clearance: 9, ...more };
};

/** How each kind of name is written. Where two would collide, the earlier kind is kept. */
export const NAMES = {
  country: lettering("bold", 10.5, "#8d8290", { capitals: true, clearance: 2 }),
  city: lettering("bold", 12.5, "#4b554e"),
  town: lettering("normal", 12, "#454f48"),
  village: lettering("normal", 11, "#5c665f"),
  hamlet: lettering("normal", 10, "#6f766f"),
  road: lettering("normal", 10, "#66695f", { clearance: 2 }),
};

/** The width at zoom `z`, growing evenly between the zooms that `widths` names. */
export function widthAt(widths, z) {
  const zooms = Object.keys(widths).map(Number);
  const below = zooms.findLast((zoom) => zoom <= z);
  const above = zooms.find((zoom) => zoom > z);
  if (!above) return widths[below];
  return widths[below] * (widths[above] / widths[below]) ** ((z - below) / (above - below));
}
