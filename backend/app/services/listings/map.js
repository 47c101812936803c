import { boxContains } from "@campfern/common/geo";
import { usesPaidFilter } from "@campfern/common/campsite";
import { sql } from "drizzle-orm";

import { readPrepared } from "../../db/prepared.js";
import { listings } from "../../models/listings.js";
import { requirePlus } from "../plus/entitlements.js";
import { CELL_TOTALS, countedCells } from "./counts.js";
import { matchingListings, stripByStrip } from "./filters.js";
import {
  areaOfCell,
  areasOfBox,
  boxOfArea,
  cellsOfArea,
  LAST_COUNTED_ZOOM,
  shiftAt,
  sidesOf,
} from "./grid.js";
import { toPin } from "./listing.js";
import { mergeOverlapping, toCluster } from "./markers.js";

/** A large monitor shows about 1,000 cells, and a phone about 100. */
const MAX_CELLS = 1200;
/** Up to this many sites are read one by one, so that none from outside the box is counted. */
const FEW_SITES = 120;
/** From here on, zooming in would not part sites that share a spot. */
const FIRST_UNMERGED_ZOOM = 16;

/** A box too large for any screen at this zoom is answered as if from further out. */
function zoomToFit(bbox, zoom) {
  const cells = areasOfBox(bbox, zoom)
    .map((area) => sidesOf(cellsOfArea(area, zoom)))
    .reduce((sum, [across, down]) => sum + across * down, 0);
  return cells > MAX_CELLS ? zoomToFit(bbox, zoom - 1) : zoom;
}

const LISTING_FOUND = sql`(
  select row_to_json(pin) from (
    select id, name, lat, lon, traits, rank from ${listings} where number = found.number
  ) as pin
)`;

/** The paid filters can be joined in too many ways to keep a plan for each. */
const readRows = async (ctx, query, statement) =>
  usesPaidFilter(query) ? (await ctx.db.execute(statement)).rows : readPrepared(ctx, statement);

function siteMarker(listing) {
  const { lat, lon } = listing;
  return { lat, lon, count: 1, bbox: [lon, lat, lon, lat], listing };
}

/** A marker for each matching site, or nothing if there are more than a few. */
async function readSites(ctx, query) {
  // With its limit as a parameter, it would be planned again each time.
  const statement = sql`
    with found as (${matchingListings(query)} limit ${sql.raw(`${FEW_SITES + 1}`)})
    select case when count(*) <= ${FEW_SITES} then
      to_json(array(select ${LISTING_FOUND} from found))
    end as few from found`;
  const [{ few }] = await readRows(ctx, query, statement);
  return few?.map(siteMarker);
}

async function readCells(ctx, query, cells, zoom) {
  const statement = sql`
    select x, y, count, lat, lon, case when count = 1 then ${LISTING_FOUND} end as listing
    from (${cells}) as found`;
  return (await readRows(ctx, query, statement)).map((cell) =>
    cell.listing ? siteMarker(cell.listing) : { ...cell, bbox: boxOfArea(areaOfCell(cell, zoom)) },
  );
}

async function markersFromListings(ctx, query, zoom) {
  // Summing each strip first keeps every sort small enough for memory.
  const sumByCell = (matches) => sql`
    select x >> ${shiftAt(zoom)} as x, y >> ${shiftAt(zoom)} as y,
      count(*)::integer, sum(lat) as lat_sum, sum(lon) as lon_sum, sum(number) as number_sum
    from (${matches}) as listing group by 1, 2`;
  const cells = sql`
    select x, y, ${CELL_TOTALS} from (${stripByStrip(query, sumByCell)}) as sums group by x, y`;
  return (await readSites(ctx, query)) ?? readCells(ctx, query, cells, zoom);
}

async function markersFromCounts(ctx, query, zoom) {
  const views = areasOfBox(query.bbox, zoom).map((area) => ({ area, zoom }));
  const cells = await readCells(ctx, query, countedCells(views, query), zoom);
  const markers = cells.filter((cell) => cell.count > 1 || boxContains(query.bbox, cell));
  const total = markers.reduce((sum, { count }) => sum + count, 0);
  // A high rating is rare: finding those few one by one could mean reading a continent.
  if (total > FEW_SITES || total === markers.length || query.minRating) return markers;
  return (await readSites(ctx, query)) ?? markers;
}

/** Each matching site in the box is one of `sites`, or is counted in exactly one of `clusters`. */
export async function mapCampsites(ctx, user, query) {
  const isPaid = usesPaidFilter(query);
  if (isPaid) requirePlus(user);
  const askedZoom = Math.floor(query.zoom);
  const gridZoom = zoomToFit(query.bbox, askedZoom);
  const isCounted = !isPaid && gridZoom <= LAST_COUNTED_ZOOM;
  const found = await (isCounted ? markersFromCounts : markersFromListings)(ctx, query, gridZoom);

  const areAllPins = found.every(({ listing }) => listing);
  const zoom = areAllPins ? askedZoom : gridZoom;
  const markers = areAllPins && zoom >= FIRST_UNMERGED_ZOOM ? found : mergeOverlapping(found, zoom);
  return {
    clusters: markers.filter(({ listing }) => !listing).map((marker) => toCluster(marker, zoom)),
    sites: markers.filter(({ listing }) => listing).map(({ listing }) => toPin(listing)),
  };
}
