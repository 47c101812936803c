import { boxAround } from "@campfern/common/geo";
import { toPosition } from "@campfern/common/line/space";
import { MAX_LEG_M } from "@campfern/common/line/trace";

import { areaOfCell, areasOfBox, cellsOfArea, STRIP_ZOOM, overlapOf } from "../listings/grid.js";

/** Boxes at even steps along a line, which together hold everything within `radiusM` of it. */
function boxesAlong({ spots, alongM }, radiusM) {
  const stepM = Math.max(radiusM, MAX_LEG_M);
  const stepOf = (index) => Math.floor(alongM[index] / stepM);
  const isEnd = (index) => index === 0 || index === spots.length - 1;
  return spots
    .filter((_, index) => isEnd(index) || stepOf(index) > stepOf(index - 1))
    .map((spot) => boxAround(toPosition(spot), radiusM + (stepM + MAX_LEG_M) / 2));
}

function cutIntoStrips(area) {
  const strips = cellsOfArea(area, STRIP_ZOOM);
  return Array.from({ length: strips.maxY - strips.minY + 1 }, (_, index) => {
    const strip = strips.minY + index;
    const { minY, maxY } = areaOfCell({ x: 0, y: strip }, STRIP_ZOOM);
    return { strip, area: overlapOf(area, { ...area, minY, maxY }) };
  });
}

/** Areas of the grid that hold everything within `radiusM` of a line. None overlaps another. */
export function corridorOf(line, radiusM) {
  const pieces = boxesAlong(line, radiusM)
    .flatMap((box) => areasOfBox(box))
    .flatMap(cutIntoStrips)
    .sort((a, b) => a.strip - b.strip || a.area.minX - b.area.minX);

  const joined = [];
  for (const { strip, area } of pieces) {
    const last = joined.at(-1);
    if (last?.strip === strip && area.minX <= last.area.maxX) {
      last.area.maxX = Math.max(last.area.maxX, area.maxX);
      last.area.minY = Math.min(last.area.minY, area.minY);
      last.area.maxY = Math.max(last.area.maxY, area.maxY);
    } else {
      joined.push({ strip, area });
    }
  }
  return joined.map(({ area }) => area);
}
