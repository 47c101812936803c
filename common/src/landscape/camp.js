import { PAINTS } from "./moods.js";
import { oval } from "./paths.js";

// Each thing is drawn standing on (0, 0), about 100 wide, and then moved to its place.
const DARK = "#2b302e";
const WOOD = "#6b4c33";
const LAMP = "#ffe39a";

const shadow = (width) => ({ d: oval(0, 0, width, 4), fill: "#12261c", opacity: 0.25 });
const glass = (mood) => (mood.lamplit ? LAMP : "#44636b");
const bodywork = (mood) => (mood.lamplit ? "#d9d2c4" : "#fffaee");

const wheels = (...places) => [
  { d: places.map((x) => oval(x, -8, 8.5)).join(""), fill: DARK },
  { d: places.map((x) => oval(x, -8, 3.6)).join(""), fill: "#ddd8c8" },
];

const ridgeTent = (mood, [paint, shade]) => [
  shadow(58),
  { d: "M-16 -58L24 -53Q36 -24 54 -3L20 1Z", fill: shade },
  { d: "M-16 -58Q-2 -24 20 1L-52 0Q-30 -24 -16 -58Z", fill: paint },
  { d: "M-16 -42Q-12 -16 0 0.7L-32 0.3Q-20 -16 -16 -42Z", fill: mood.lamplit ? LAMP : "#47301f" },
  { d: "M-17 -56v-9h2v9ZM23 -52v-7h2v7ZM24 -54L66 -2h-1L23.5 -53Z", fill: WOOD },
];

const domeTent = (mood, [paint, shade]) => [
  shadow(58),
  { d: "M-50 0C-46 -34 -24 -52 0 -52S48 -34 52 -2L22 1Z", fill: shade },
  { d: "M-50 0C-46 -34 -24 -52 -4 -52C12 -46 22 -26 24 1Z", fill: paint },
  { d: "M-33 0.2C-30 -22 -20 -35 -10 -35S7 -20 8 0.8Z", fill: bodywork(mood) },
  { d: "M-29 0.3C-27 -19 -18 -31 -10 -31S3 -18 4 0.7Z", fill: mood.lamplit ? LAMP : "#47301f" },
];

export const caravan = (mood, [paint, shade]) => [
  shadow(56),
  { d: "M40 -13h22v3h-5v10h-2.5v-10H40Z", fill: DARK },
  {
    d: "M-42 -9Q-49 -9 -49 -18V-32Q-49 -58 -22 -58H10Q44 -58 46 -20Q46 -9 38 -9Z",
    fill: bodywork(mood),
  },
  { d: "M-49 -27H45.3L46 -20Q46 -9 38 -9H-42Q-49 -9 -49 -18Z", fill: paint },
  { d: "M8 -10V-43q0 -6 6 -6h6q6 0 6 6V-10Z", fill: shade },
  {
    d: `M-33 -47h26q4 0 4 4v7q0 4 -4 4h-26q-4 0 -4 -4v-7q0 -4 4 -4Z${oval(17, -38, 4.5)}`,
    fill: glass(mood),
  },
  ...wheels(-16),
];

const motorhome = (mood, [paint, shade]) => [
  shadow(60),
  {
    d: "M-54 -9V-53q0 -6 6 -6H32q13 0 14 9q0 5 -6 5H32L43 -29l8 3q4 2 4 7V-9Z",
    fill: bodywork(mood),
  },
  { d: "M-54 -25H52.5q2.5 2 2.5 6V-9H-54Z", fill: paint },
  {
    d: "M-4 -10V-47q0 -3 3 -3h10q3 0 3 3V-10ZM-36 -59v-2q0 -2 2 -2h16q2 0 2 2v2ZM-56 -13H57v4H-56Z",
    fill: shade,
  },
  {
    d: "M-43 -48h27q3 0 3 3v10q0 3 -3 3h-27q-3 0 -3 -3v-10q0 -3 3 -3ZM18 -42H30L38.5 -29H18ZM0 -46h8v12h-8Z",
    fill: glass(mood),
  },
  ...wheels(-31, 34),
];

const signpost = (mood, [paint]) => [
  shadow(20),
  { d: "M-2.5 0V-62h5V0Z", fill: WOOD },
  { d: "M-18 -57H20l8 7l-8 7H-18Z", fill: paint },
  { d: "M18 -38H-18l-8 7l8 7H18Z", fill: bodywork(mood) },
];

export const campfire = () => [
  { d: oval(0, -8, 20), fill: LAMP, opacity: 0.16 },
  {
    d: "M0 -25C4 -18 9 -15 8 -8Q7 -2 0 -2T-8 -9Q-8 -13 -5 -16L-3 -13Q-3 -20 0 -25Z",
    fill: "#f58a3c",
  },
  { d: "M0 -14Q9 -3 0 -2Q-8 -3 0 -14Z", fill: LAMP },
  { d: "M-11 -5L12 -1l-1 3L-12 -2ZM11 -5l1 3L-11 2l-1 -3Z", fill: WOOD },
];

/** Only what the site is known to take stands on its pitch. */
export function drawCamp({ mood, site, pick }) {
  const facing = pick([1, -1]);
  const paint = pick(PAINTS);
  const otherPaint = pick(PAINTS.filter((other) => other !== paint));
  const tent = pick([ridgeTent, domeTent]);
  const vehicle = pick([site.caravans && caravan, site.motorhomes && motorhome].filter(Boolean));

  function place(thing, x, y, scale, colours = paint) {
    const transform = `translate(${x * facing} ${y}) scale(${scale * facing} ${scale})`;
    return thing(mood, colours).map((shape) => ({ ...shape, transform }));
  }

  if (vehicle && site.tents) {
    return [...place(vehicle, 30, 249, 0.92), ...place(tent, -48, 261, 0.74, otherPaint)];
  }
  if (vehicle) return place(vehicle, 0, 256, 1.12);
  if (!site.tents) return place(signpost, 0, 256, 1);
  return [...place(tent, 6, 255, 1.14), ...(mood.lamplit ? place(campfire, -72, 262, 0.9) : [])];
}
