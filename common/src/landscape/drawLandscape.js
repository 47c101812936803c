import Alea from "alea";

import { drawCamp } from "./camp.js";
import { drawGrass, drawLand, HALF_WIDTH, HEIGHT } from "./land.js";
import { MOODS } from "./moods.js";
import { drawSky } from "./sky.js";
import { drawTrees } from "./trees.js";

// The pitch is at x = 0. A thumbnail is the middle of the same picture, seen from closer.
const WHOLE = { x: -HALF_WIDTH, y: 0, width: 2 * HALF_WIDTH, height: HEIGHT };
const MIDDLE = { x: -112, y: 62, width: 224, height: 224 };

function chanceFrom(seed) {
  const random = new Alea(seed);
  return {
    between: (least, most) => least + random() * (most - least),
    pick: (choices) => choices[Math.floor(random() * choices.length)],
  };
}

/**
 * A campsite's picture, always the same for its id: a `frame`, the `sky`'s two colours, and
 * `shapes` from back to front. All that shares a colour is one shape, which keeps a list cheap.
 */
export function drawLandscape(site, { thumbnail }) {
  const frame = thumbnail ? MIDDLE : WHOLE;
  const { between, pick } = chanceFrom(site.id);

  /**
   * Draws at uneven steps from the middle outwards, until `reach` past the frame. Each side has its
   * own `chance`, so that stopping early for a thumbnail changes nothing that comes after.
   */
  function across(shortestStep, longestStep, draw, reach = 45) {
    const middle = between(-longestStep, longestStep) / 2;
    return [1, -1].flatMap((side) => {
      const chance = chanceFrom(Math.floor(between(0, 1e5)));
      const step = () => side * chance.between(shortestStep, longestStep);
      const drawn = [];
      for (let x = middle + step() / 2; x * side < frame.width / 2 + reach; x += step()) {
        drawn.push(draw(x, chance));
      }
      return drawn;
    });
  }

  const mood = pick(Object.values(MOODS));
  const sun = { x: pick([1, -1]) * between(30, 72), y: between(94, 112) };
  const scene = { site, mood, sun, between, pick, across };
  const layers = [drawSky, drawLand, drawTrees, drawCamp, ...(thumbnail ? [] : [drawGrass])];
  const shapes = layers.flatMap((draw) => draw(scene)).filter((shape) => shape.d);
  return { frame, sky: mood.sky, shapes };
}
