import { PALM_LATITUDE } from "./land.js";
import { oval, path } from "./paths.js";

// Each tree stands at (x, y), is h tall, and has a lit crown, a shaded part and a trunk.
const trunk = (x, y, h, reach) =>
  path`M${x - h * 0.028} ${y}L${x - h * 0.014} ${y - h * reach}h${h * 0.028}L${x + h * 0.028} ${y}Z`;

export function fir(x, y, h) {
  const half = (w) =>
    path`M${x} ${y - h}l${w * 0.5} ${h * 0.3}h${-w * 0.2}l${w * 0.46} ${h * 0.28}h${-w * 0.24}l${w * 0.48} ${h * 0.3}H${x}Z`;
  const w = h * 0.26;
  return { crown: half(-w) + half(w), shade: half(w), trunk: trunk(x, y, h, 0.2) };
}

function oak(x, y, h) {
  const puff = (across, up, r) => oval(x + across * h, y - up * h, r * h);
  const shade = puff(0.15, 0.41, 0.17) + puff(0, 0.35, 0.13);
  return {
    crown: puff(0, 0.62, 0.22) + puff(-0.15, 0.43, 0.18),
    shade,
    trunk: trunk(x, y, h, 0.4),
    turns: true,
  };
}

function cypress(x, y, h) {
  const half = (w) =>
    path`M${x} ${y - h}C${x + w * 0.6} ${y - h * 0.75} ${x + w * 1.5} ${y - h * 0.1} ${x} ${y - h * 0.06}Z`;
  const w = h * 0.14;
  return { crown: half(-w) + half(w), shade: half(w), trunk: trunk(x, y, h * 0.7, 0.2) };
}

function palm(x, y, h) {
  const [topX, topY] = [x - Math.sign(x) * h * 0.12, y - h * 0.8];
  const frond = ([dx, dy]) =>
    path`M${topX} ${topY}q${dx * h * 0.55} ${(dy * 0.5 - 0.2) * h} ${dx * h} ${dy * h}q${-dx * h * 0.5} ${(-dy * 0.5 - 0.04) * h} ${-dx * h} ${-dy * h}Z`;
  // prettier-ignore
  return {
    crown: [[-0.36, 0], [-0.2, -0.17], [0.34, -0.04], [0.2, 0.22]].map(frond).join(""),
    shade: [[-0.27, 0.18], [0.17, -0.19], [0.33, 0.12]].map(frond).join(""),
    trunk: path`M${x - h * 0.03} ${y}Q${x - h * 0.02} ${y - h * 0.5} ${topX - 1.5} ${topY}h3Q${x + h * 0.03} ${y - h * 0.5} ${x + h * 0.035} ${y}Z`,
  };
}

function speciesAt(latitude) {
  const fromEquator = Math.abs(latitude);
  if (fromEquator < PALM_LATITUDE) return [[palm], [palm, palm, oak]];
  if (fromEquator < 42) return [[cypress, oak], [cypress, cypress, oak], [oak]];
  if (fromEquator < 58) return [[fir], [fir, oak], [oak, oak, cypress]];
  return [[fir]];
}

export function drawTrees({ mood, site, across, pick }) {
  const species = pick(speciesAt(site.lat));
  // They leave the pitch clear, and grow taller towards the edges to frame it.
  const trees = across(22, 58, (x, chance) => {
    if (Math.abs(x) < 84) return null;
    const nearness = chance.between(0, 1);
    const y = 236 + nearness * 28;
    const height = (52 + nearness * 48) * Math.min(1.35, 0.7 + Math.abs(x) / 380);
    return {
      ...chance.pick(species)(x, y, height),
      shadow: oval(x, y, height * 0.2, 2.6),
      front: nearness > 0.5,
    };
  }).filter(Boolean);

  const joined = (some, part) => some.map((tree) => tree[part]).join("");
  const foliage = (some, [lit, shaded]) => [
    { d: joined(some, "crown"), fill: lit },
    { d: joined(some, "shade"), fill: shaded },
  ];
  const hasTurned = (tree) => Boolean(mood.turning && tree.turns);
  const row = (some) => [
    { d: joined(some, "trunk"), fill: mood.lamplit ? mood.leaves[1] : "#5c4a36" },
    ...foliage(
      some.filter((tree) => !hasTurned(tree)),
      mood.leaves,
    ),
    ...foliage(some.filter(hasTurned), mood.turning ?? mood.leaves),
  ];

  return [
    { d: joined(trees, "shadow"), fill: mood.leaves[1], opacity: 0.22 },
    ...row(trees.filter((tree) => !tree.front)),
    ...row(trees.filter((tree) => tree.front)),
  ];
}
