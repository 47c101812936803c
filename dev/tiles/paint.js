import { createCanvas, Path2D } from "@napi-rs/canvas";
import { groupBy } from "es-toolkit";

import { placeLabels } from "./labels.js";
import { HALO, LAND, SHAPES, WATER, widthAt } from "./style.js";
import { TILE_PX } from "./tile.js";

// Twice the pixels, since a phone would blur a tile of the nominal size.
const SHARPNESS = 2;
// A road too thin for a casing is one line in the casing's colour.
const THINNEST_CASED_PX = 1.5;
const CASING_PX = 0.7;
// Further out, made-up woods fade, or whole countries would look camouflaged.
const FULL_COVER_ZOOM = 12;

function pathOf(shapes) {
  const path = new Path2D();
  for (const points of shapes.flatMap((shape) => shape.parts)) {
    points.forEach(([x, y], i) => (i ? path.lineTo(x, y) : path.moveTo(x, y)));
  }
  return path;
}

function fill(pen, shapes, colour) {
  pen.fillStyle = colour;
  // One by one: in a single path, two that overlap would cut a hole in each other.
  for (const shape of shapes) pen.fill(pathOf([shape]), "evenodd");
}

function stroke(pen, path, colour, width, dashes = []) {
  Object.assign(pen, { strokeStyle: colour, lineWidth: width });
  pen.setLineDash(dashes);
  pen.stroke(path);
}

function paintLand(pen, land, cover, z) {
  fill(pen, land, LAND);
  // Paints only where there is paint already, which keeps the cover out of the sea.
  pen.globalCompositeOperation = "source-atop";
  pen.globalAlpha = Math.min(z / FULL_COVER_ZOOM, 1) ** 1.2;
  for (const shape of cover) fill(pen, [shape], SHAPES[shape.kind].fill);
  Object.assign(pen, { globalCompositeOperation: "source-over", globalAlpha: 1 });
}

function paintSea(pen) {
  Object.assign(pen, { globalCompositeOperation: "destination-over", fillStyle: WATER });
  pen.fillRect(0, 0, TILE_PX, TILE_PX);
}

function paintShapes(pen, byKind, z) {
  // Every casing lies under every road's surface, so that roads flow into each other.
  const surfaces = [];
  for (const [kind, style] of Object.entries(SHAPES)) {
    if (!byKind[kind] || z < style.minZoom) continue;
    if (style.fill) {
      fill(pen, byKind[kind], style.fill);
      if (style.edge && z > style.minZoom) stroke(pen, pathOf(byKind[kind]), style.edge, 0.5);
      continue;
    }
    const path = pathOf(byKind[kind]);
    const width = widthAt(style.widths, z);
    const isCased = style.casing && width >= THINNEST_CASED_PX;
    stroke(
      pen,
      path,
      style.casing ?? style.stroke,
      width + (isCased ? 2 * CASING_PX : 0),
      style.dashes,
    );
    if (isCased) surfaces.push([path, style.stroke, width]);
  }
  for (const surface of surfaces) stroke(pen, ...surface);
}

function paintLabel(pen, { style, rows, x, y, angle }) {
  pen.save();
  pen.translate(x, y);
  pen.rotate(angle);
  pen.setLineDash([]);
  Object.assign(pen, {
    font: style.font,
    fillStyle: style.colour,
    strokeStyle: HALO,
    lineWidth: 2.5,
  });
  for (const row of rows) pen.strokeText(row.text, 0, row.y);
  for (const row of rows) pen.fillText(row.text, 0, row.y);
  pen.restore();
}

/**
 * Resolves to a PNG of `tile`. A map is `{ shapesIn(tile), namesIn(box, z) }`. A shape has a `kind`
 * and `parts`, its lines or rings in the tile's pixels; one that `isCover` stops at the coast.
 */
export function paintTile(map, tile) {
  const canvas = createCanvas(TILE_PX * SHARPNESS, TILE_PX * SHARPNESS);
  const pen = canvas.getContext("2d");
  pen.scale(SHARPNESS, SHARPNESS);
  Object.assign(pen, {
    lineCap: "round",
    lineJoin: "round",
    textAlign: "center",
    textBaseline: "middle",
  });
  const layerOf = ({ kind, isCover }) => (isCover ? "cover" : kind);
  const { land = [], cover = [], ...byKind } = groupBy(map.shapesIn(tile), layerOf);
  paintLand(pen, land, cover, tile.z);
  paintShapes(pen, byKind, tile.z);
  for (const label of placeLabels(map, tile)) paintLabel(pen, label);
  paintSea(pen);
  return canvas.encode("png");
}
