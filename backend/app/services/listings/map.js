import { boxContains } from "@campfern/common/geo";
import { usesPaidFilter } from "@campfern/common/campsite";
import { sql } from "drizzle-orm";

import { listings } from "../../models/listings.js";
import { requirePlus } from "../plus/entitlements.js";
import { countedCells } from "./counts.js";
import { matchingListings, readFiltered } from "./filters.js";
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

/**
 * A query like `countedCells`, from the sites themselves. While they are few, each is a row. Only
 * when the grouping is planned apart from the search does it hash the sites, and not sort them.
 */
const groupedSites = (query, zoom) => sql`
  with placed as materialized (
    select (x::bigint >> ${shiftAt(zoom)} << 32) + (y >> ${shiftAt(zoom)}) as cell, number, lat, lon
    from (${matchingListings(query)}) as listing
  )
  select (cell >> 32)::integer as x, cell::bit(32)::integer as y, count(*)::integer,
    min(number) as number, sum(lat) / count(*) as lat, sum(lon) / count(*) as lon
  from placed
  group by cell, case when (select count(*) <= ${FEW_SITES} from placed) then number end`;

const withLoneListings = (cells) => sql`
  select x, y, count, lat, lon, case when count = 1 then (
    select row_to_json(pin) from (
      select id, name, lat, lon, traits, rank from ${listings} where number = found.number
    ) as pin
  ) end as listing
  from (${cells}) as found`;

function toMarker(cell, zoom) {
  const { count, listing } = cell;
  const { lat, lon } = listing ?? cell;
  const bbox = listing ? [lon, lat, lon, lat] : boxOfArea(areaOfCell(cell, zoom));
  return { lat, lon, count, bbox, listing };
}

async function readMarkers(ctx, query, cells, zoom) {
  const rows = await readFiltered(ctx, query, withLoneListings(cells));
  return rows.map((cell) => toMarker(cell, zoom));
}

const markersFromListings = (ctx, query, zoom) =>
  readMarkers(ctx, query, groupedSites(query, zoom), zoom);

async function markersFromCounts(ctx, query, zoom) {
  const views = areasOfBox(query.bbox, zoom).map((area) => ({ area, zoom }));
  const cells = await readMarkers(ctx, query, countedCells(views, query), zoom);
  const markers = cells.filter((cell) => cell.count > 1 || boxContains(query.bbox, cell));
  const total = markers.reduce((sum, { count }) => sum + count, 0);
  // A high rating is rare: finding those few one by one could mean reading a continent.
  const mayBeCostly = query.minRating && zoom < LAST_COUNTED_ZOOM;
  if (total > FEW_SITES || total === markers.length || mayBeCostly) return markers;
  return markersFromListings(ctx, query, zoom);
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
