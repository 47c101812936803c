import { distanceM, distanceToBoxM, wrapLongitude } from "@campfern/common/geo";
import { MAX_ZOOM } from "@campfern/common/schemas/campsites";

import { readPrepared } from "../../db/prepared.js";
import { countedCells } from "./counts.js";
import { areasOfQuery, matchingListings } from "./filters.js";
import { areaOfCell, boxOfArea, LAST_COUNTED_ZOOM, overlapOf, sidesOf } from "./grid.js";
import { pageOf } from "./order.js";

// A patch is an area that is still to be searched, with its count and its least distance.

const CELLS_ACROSS_PATCH = 8;
const PATCHES_AT_FIRST = 4;
const SITES_PER_PATCH_AT_FIRST = 400;
/** More than our distances ever differ from those of PostGIS. */
const SLACK_M = 5;

function zoomToSplit(area) {
  const cellSide = Math.max(...sidesOf(area)) / CELLS_ACROSS_PATCH;
  return Math.min(LAST_COUNTED_ZOOM, MAX_ZOOM - Math.ceil(Math.log2(cellSide)));
}

/** The point of a box that is furthest from here is the one nearest to the other side of the globe. */
function furthestInBoxM(position, box) {
  const opposite = { lat: -position.lat, lon: wrapLongitude(position.lon + 180) };
  return distanceM(position, opposite) - distanceToBoxM(opposite, box);
}

/** Cuts patches into smaller ones, without those that are empty or that earlier pages used up. */
async function split(ctx, query, patches) {
  if (patches.length === 0) return [];
  const { near, after } = query;
  const views = patches.map(({ area }) => ({ area, zoom: zoomToSplit(area) }));
  const rows = await readPrepared(ctx, countedCells(views, query));
  return rows.flatMap((cell) => {
    const { area: whole, zoom } = views[cell.index];
    const area = overlapOf(whole, areaOfCell(cell, zoom));
    const box = boxOfArea(area);
    if (after && furthestInBoxM(near, box) + SLACK_M < after.measure) return [];
    return { area, zoom, count: cell.count, leastM: distanceToBoxM(near, box) - SLACK_M };
  });
}

async function search(ctx, query, patches) {
  if (patches.length === 0) return [];
  const areas = patches.map(({ area }) => area);
  const { rows } = await ctx.db.execute(pageOf(matchingListings(query, areas), query));
  return rows;
}

/**
 * A page by distance, out of any number of matches. It works through the nearest patches first,
 * splitting the crowded ones, until no patch is left that could hold a nearer site.
 */
export async function readNearest(ctx, query) {
  let patches = await split(
    ctx,
    query,
    areasOfQuery(query).map((area) => ({ area })),
  );
  let page = [];
  let effort = 1;
  while (patches.length > 0) {
    const next = patches.sort((a, b) => a.leastM - b.leastM).splice(0, PATCHES_AT_FIRST * effort);
    const crowded = next.filter(
      ({ zoom, count }) => zoom < LAST_COUNTED_ZOOM && count > SITES_PER_PATCH_AT_FIRST * effort,
    );
    const small = next.filter((patch) => !crowded.includes(patch));
    page = [...page, ...(await search(ctx, query, small))]
      .sort((a, b) => a.measure - b.measure || a.number - b.number)
      .slice(0, query.limit + 1);
    const reachM = page[query.limit]?.measure ?? (query.radiusKm ?? Infinity) * 1000;
    patches = [...patches, ...(await split(ctx, query, crowded))].filter(
      ({ leastM }) => leastM <= reachM,
    );
    // The counts know nothing of paid filters, so a rare one needs ever larger bites.
    if (small.length > 0) effort *= 2;
  }
  return page;
}
