import Alea from "alea";

import { campfire, caravan } from "@campfern/common/landscape/camp";
import { bar, oval, path } from "@campfern/common/landscape/paths";
import { fir } from "@campfern/common/landscape/trees";

// The picture is 600 by 600, in fern and butter, and the same by day and by night.
export const SKY = ["#143729", "#2c624b", "#8fae7a", "#f8dd85"];
const BUTTER = "#f8dd85";
const LIGHT = "#fff6d3";
const DEEPEST = "#0f2a1f";

const random = new Alea("evening");
const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join("");
const placed = (transform, shapes) => shapes.map((shape) => ({ ...shape, transform }));

function firs(...trees) {
  return trees
    .map((tree) => fir(...tree))
    .flatMap(({ trunk, crown, shade }) => [
      { d: trunk, fill: DEEPEST },
      { d: crown, fill: "#17402f" },
      { d: shade, fill: DEEPEST },
    ]);
}

/** A fern frond that grows up from (0, 0), and leans over by `bend`. */
function frond(height, bend, reach) {
  const PAIRS = 9;
  const leaflets = times(PAIRS, (index) => {
    const along = 0.16 + (0.8 * index) / (PAIRS - 1);
    const [x, y, long] = [bend * along ** 2, -height * along, reach * (1.12 - along)];
    const leaflet = (wide) =>
      path`M${x} ${y}q${wide * 0.3} ${-long * 0.5} ${wide} ${-long * 0.42}q${-wide * 0.3} ${long * 0.44} ${-wide} ${long * 0.42}Z`;
    return leaflet(long) + leaflet(-long);
  });
  return leaflets + path`M-1.2 0Q-1 ${-height / 2} ${bend} ${-height}Q1 ${-height / 2} 1.2 0Z`;
}

const tent = [
  { d: oval(10, 2, 132, 15), fill: BUTTER, opacity: 0.1 },
  { d: oval(0, 2, 92, 9), fill: BUTTER, opacity: 0.14 },
  { d: "M0 -112L-96 2M62 -101L128 -8", stroke: BUTTER, strokeWidth: 1, opacity: 0.6 },
  { d: "M0 -112L62 -101Q80 -48 112 -9L70 0H0Z", fill: "#d9ae4e" },
  { d: "M0 -112Q26 -48 70 0H-70Q-26 -48 0 -112Z", fill: BUTTER },
  { d: "M0 -84Q8 -34 36 0H-36Q-8 -34 0 -84Z", fill: "#e3b955" },
  { d: "M0 -84Q3 -32 24 0H-24Q-3 -32 0 -84Z", fill: LIGHT },
  { d: "M-1.3 -110v-12h2.6v12ZM61 -100v-9h2.2v9Z", fill: BUTTER },
];

const stars = times(50, (index) => oval(index * 12, 30 + random() * 180, 0.6 + random() * 1.1));

const farWoods = times(86, (index) => {
  const x = index * 7;
  // The woods stand back from the sun's path across the lake.
  const height = Math.min(30, Math.abs(x - 372) / 7) * (0.6 + random() * 0.5);
  return path`M${x - 6} 399L${x} ${398 - height}L${x + 6} 399Z`;
});

const glitter = times(5, (row) => bar(372 + (row % 2 ? 6 : -4), 406 + row * 9, 78 - row * 14, 1.5));

/** From back to front. */
export const SHAPES = [
  { d: stars, fill: LIGHT, opacity: 0.6 },
  { d: oval(372, 322, 104), fill: LIGHT, opacity: 0.1 },
  { d: oval(372, 322, 72), fill: LIGHT, opacity: 0.18 },
  { d: oval(372, 322, 44), fill: LIGHT },
  {
    d: "M0 290L52 250L84 268L156 206L214 268L236 262L330 338L376 352L440 308L462 314L526 246L600 300V400H0Z",
    fill: "#5f8f6c",
  },
  {
    d: "M156 206L214 268L236 262L330 338L376 352L300 400H210L176 306L186 278L160 248ZM526 246L462 314L440 308L376 352L440 400H490L518 312L508 288Z",
    fill: "#86a877",
  },
  { d: "M0 334Q70 306 150 338T340 378Q420 380 490 348T600 336V400H0Z", fill: "#43775a" },
  { d: "M0 398H600V500H0Z", fill: "#a9bd80" },
  { d: "M0 398H340Q250 404 170 422T0 424ZM600 398H410Q490 424 600 420Z", fill: "#759c70" },
  { d: farWoods, fill: "#2c5e46" },
  { d: glitter, fill: LIGHT, opacity: 0.85 },
  { d: "M0 430Q130 424 270 452T600 438V600H0Z", fill: "#2a5c44" },
  ...placed("translate(152 470) scale(0.92)", caravan({ lamplit: true }, ["#c9703f", "#a5532f"])),
  { d: "M0 500Q170 474 330 480T600 484V600H0Z", fill: "#1d4a38" },
  ...firs([72, 498, 150], [498, 492, 116], [24, 530, 250], [540, 508, 180], [588, 536, 262]),
  ...placed("translate(284 518)", tent),
  ...placed("translate(446 530) scale(1.35)", campfire()),
  ...[
    "translate(36 590) rotate(-8)",
    "translate(58 596) rotate(26)",
    "translate(566 590) rotate(6) scale(-1 1)",
    "translate(552 602) rotate(-22) scale(-0.9 0.9)",
  ].map((transform) => ({ d: frond(112, 24, 34), fill: "#4c8562", transform })),
];
