import { bar, oval, path } from "./paths.js";

export const HALF_WIDTH = 520;
export const HEIGHT = 300;
export const PALM_LATITUDE = 27;
const HORIZON = 205;

/** Rolling ground from edge to edge, rising and falling by `swell` around `level`. */
function ridge({ between }, level, swell, stride) {
  let x = -HALF_WIDTH - between(0, 2 * stride);
  let y = level;
  let d = path`M${x} ${HEIGHT}V${y}`;
  for (let side = 1; x < HALF_WIDTH; side = -side) {
    const step = stride * between(0.7, 1.3);
    const next = level + side * swell * between(0.4, 1);
    d += path`C${x + step / 2} ${y} ${x + step / 2} ${next} ${x + step} ${next}`;
    [x, y] = [x + step, next];
  }
  return d + path`V${HEIGHT}Z`;
}

function peak(x, top, slope) {
  const h = HORIZON - top;
  const w = h * slope;
  const outline = (...points) =>
    `M${points.map(([across, down]) => path`${x + across * w} ${top + down * h}`).join("L")}Z`;
  // prettier-ignore
  return {
    face: outline([-1, 1], [-0.46, 0.42], [-0.36, 0.39], [0, 0], [0.3, 0.33], [0.4, 0.36], [1, 1]),
    snow: outline([-0.24, 0.26], [0, 0], [0.24, 0.264], [0.13, 0.22], [0.06, 0.32], [-0.04, 0.22], [-0.13, 0.31], [-0.15, 0.23]),
    shade: outline([0, 0], [0.3, 0.33], [0.4, 0.36], [1, 1], [0.1, 1], [0.2, 0.72], [0.03, 0.52], [0.09, 0.36], [-0.02, 0.2]),
  };
}

function mountains({ mood, sun, across }) {
  // The range dips under the sun, so that it is never hidden.
  const topAt = (x, { between }) =>
    Math.abs(x - sun.x) < 42 ? between(128, 142) : between(72, 122);
  const peaks = across(
    75,
    125,
    (x, chance) => peak(x, topAt(x, chance), chance.between(0.95, 1.25)),
    150,
  );
  const all = (part) => peaks.map((each) => each[part]).join("");
  return [
    { d: all("face"), fill: mood.rock[0] },
    { d: all("snow"), fill: mood.snow },
    { d: all("shade"), fill: mood.rock[1], opacity: 0.6 },
  ];
}

const hills = (scene) => [
  { d: ridge(scene, 146, 24, 150), fill: scene.mood.rock[0], opacity: 0.7 },
  { d: ridge(scene, 166, 18, 170), fill: scene.mood.land[0] },
];

function treeLine({ mood, between, across }, foot, tallest) {
  const phase = between(0, 6);
  const spires = across(4, 9, (x, chance) => {
    const height = tallest * (0.62 + 0.38 * Math.sin(x / 47 + phase)) * chance.between(0.7, 1.1);
    return path`M${x - height * 0.3} ${foot}L${x} ${foot - height}L${x + height * 0.3} ${foot}Z`;
  });
  return { d: spires.join(""), fill: mood.woods };
}

function lake(scene) {
  const { mood, sun, between, across } = scene;
  const glitter = [40, 26, 14].map((width, row) =>
    bar(sun.x + between(-5, 5), 197 + row * 6, width, 1),
  );
  const ripples = across(40, 90, (x, { between }) =>
    bar(x, between(198, 224), between(10, 30), 0.7),
  );
  return [
    { d: ridge(scene, 180, 9, 140), fill: mood.land[1] },
    treeLine(scene, 192, 20),
    { d: path`M${-HALF_WIDTH} 191H${HALF_WIDTH}V${HEIGHT}H${-HALF_WIDTH}Z`, fill: mood.water },
    { d: [...glitter, ...ripples].join(""), fill: mood.sun, opacity: 0.7 },
    { d: ridge(scene, 228, 6, 150), fill: mood.land[2] },
  ];
}

const meadow = (scene) => [
  { d: ridge(scene, 188, 14, 160), fill: scene.mood.land[1] },
  treeLine(scene, 224, 44),
  { d: ridge(scene, 216, 6, 200), fill: scene.mood.land[2] },
];

export function drawLand(scene) {
  const { mood, site, pick } = scene;
  const skyline = Math.abs(site.lat) < PALM_LATITUDE ? hills : pick([mountains, hills]);
  return [
    ...skyline(scene),
    ...pick([meadow, meadow, lake])(scene),
    { d: ridge(scene, 272, 9, 190), fill: mood.land[3] },
    { d: oval(0, 254, 98, 15), fill: mood.clearing, opacity: 0.85 },
  ];
}

export function drawGrass({ mood, across }) {
  const tufts = across(
    26,
    70,
    (x, { between }) => path`M${x} ${between(274, 298)}l-4 -7l5 4l1 -8l2 8l5 -5l-3 8Z`,
  );
  const flowers = across(14, 48, (x, { between }) => oval(x, between(270, 298), between(0.9, 1.6)));
  return [
    { d: tufts.join(""), fill: mood.leaves[0], opacity: 0.55 },
    { d: flowers.join(""), fill: mood.sun, opacity: 0.8 },
  ];
}
