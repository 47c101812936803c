import { createCanvas } from "@napi-rs/canvas";
import { mapValues, memoize, minBy, range } from "es-toolkit";

import { boxesMeet } from "../demo/world/plane.js";
import { spotsAlong } from "./alongRoad.js";
import { NAMES } from "./style.js";
import { TILE_PX } from "./tile.js";

const WRAP_PX = 96;
const WIDEST_PX = 170;
const SAME_NAME_PX = 150;
// Holds every label that touches the tile, and every label that could displace one of those.
const REACH_PX = 2 * WIDEST_PX;

const KINDS = Object.keys(NAMES);
const ruler = createCanvas(1, 1).getContext("2d");
const WIDTH_OF = mapValues(NAMES, ({ font }) =>
  memoize((text) => Object.assign(ruler, { font }).measureText(text).width),
);

const boxAt = (x, y, halfWidth, halfHeight = halfWidth) => [
  x - halfWidth,
  y - halfHeight,
  x + halfWidth,
  y + halfHeight,
];

/** A long name is broken in two, as near its middle as it can be. */
function wrap(text, widthOf) {
  const breaks = [...text.matchAll(/[ -]/g)].map(({ index }) => index + 1);
  if (!breaks.length || widthOf(text) <= WRAP_PX) return [text];
  const at = minBy(breaks, (index) => Math.abs(index - text.length / 2));
  return [text.slice(0, at).trim(), text.slice(at)];
}

function labelsAtPoint(name, tile) {
  const { size, clearance, capitals } = NAMES[name.kind];
  const texts = wrap(capitals ? name.text.toUpperCase() : name.text, WIDTH_OF[name.kind]);
  const width = Math.max(...texts.map((text) => WIDTH_OF[name.kind](text)));
  const leading = size * 1.15;
  const [x, y] = tile.pixelOf(name.point);
  const rows = texts.map((text, i) => ({ text, y: (i - (texts.length - 1) / 2) * leading }));
  const box = boxAt(x, y, width / 2 + clearance, (texts.length * leading) / 2 + clearance);
  return [{ x, y, angle: 0, width, rows, bounds: box, boxes: [box] }];
}

function labelsAlongLine({ kind, text, line }, tile) {
  const { size, clearance } = NAMES[kind];
  const width = WIDTH_OF[kind](text);
  const isInReach = (pixel) => pixel.every((px) => px > -REACH_PX && px < TILE_PX + REACH_PX);
  return spotsAlong(line.map(tile.pixelOf), width, isInReach).map(({ x, y, angle }) => {
    const boxes = range(Math.ceil(width / size) + 1)
      .map((i) => Math.min(i * size, width) - width / 2)
      .map((px) => boxAt(x + px * Math.cos(angle), y + px * Math.sin(angle), size / 2 + clearance));
    const bounds = boxAt(x, y, width / 2 + size);
    return { x, y, angle, width, rows: [{ text, y: 0 }], bounds, boxes };
  });
}

const byImportance = (a, b) =>
  KINDS.indexOf(a.name.kind) - KINDS.indexOf(b.name.kind) ||
  b.name.weight - a.name.weight ||
  a.x - b.x;

const clash = (a, b) =>
  (a.name.text === b.name.text && Math.hypot(a.x - b.x, a.y - b.y) < SAME_NAME_PX) ||
  (boxesMeet(a.bounds, b.bounds) &&
    a.boxes.some((box) => b.boxes.some((other) => boxesMeet(box, other))));

/**
 * The labels to paint on `tile`. One gives way to any more important label that it clashes with,
 * even if that one gave way too. Its fate then depends only on what is close by, so the tiles on
 * both sides of an edge agree, and no label is cut in half.
 */
export function placeLabels(map, tile) {
  const labels = map
    .namesIn(tile.boxWith(REACH_PX), tile.z)
    .filter(({ minZoom, maxZoom }) => tile.z >= minZoom && tile.z <= maxZoom)
    .flatMap((name) =>
      (name.line ? labelsAlongLine : labelsAtPoint)(name, tile).map((label) => {
        return { ...label, name, style: NAMES[name.kind] };
      }),
    )
    .filter((label) => label.width <= WIDEST_PX)
    .sort(byImportance);
  return labels.filter(
    (label, rank) =>
      boxesMeet(label.bounds, [0, 0, TILE_PX, TILE_PX]) &&
      !labels.slice(0, rank).some((other) => clash(label, other)),
  );
}
