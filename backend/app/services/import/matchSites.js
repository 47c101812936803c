import { foldedWords } from "@campfern/common/fold";
import { boxAround } from "@campfern/common/geo";

import { deriveFacts } from "../campsites/facts.js";
import { indexByArea } from "./areaIndex.js";
import { inBatches } from "./batches.js";
import { likeness, mostAlikeFirst, SAME_NAME_REACH_M } from "./likeness.js";
import { adoptOutline } from "./shapes.js";
import { factsOfSite, reasonLeftOut } from "./siteFacts.js";
import { findByOsmIds, readStoredSites, scanPins } from "./storedSites.js";

/** Stored sites are found by their pins, and a large site's edge lies this far from its pin. */
const FAR_REACH_M = 1000;
/** A point this close to the centre of an area lies inside it. */
const CENTRE_REACH_M = 25;

/** Gives each object that a campsite came from that campsite's `id`, and its outline if it lacks one. */
export function matchByOsmId(tx, sites, onProgress) {
  const osmIds = [...sites.values()].map(({ osmId }) => osmId).filter(Boolean);
  return inBatches(osmIds, { step: "Looking up known campsites", onProgress }, async (batch) => {
    for (const { id, osmId, outline, facilitiesInside } of await findByOsmIds(tx, batch)) {
      const site = sites.get(osmId);
      site.id = id;
      if (adoptOutline(site, outline)) site.facilitiesInside = facilitiesInside;
    }
  });
}

/** A stored site answers to the name that it was imported with, and to the one that it has here. */
function asSite(row) {
  const shown = deriveFacts(row);
  const { name, otherNames = [], lat, lon } = row.imported.lat === undefined ? shown : row.imported;
  return {
    facts: { name, otherNames: otherNames.concat(shown.name ?? []) },
    lat,
    lon,
    outline: row.outline,
  };
}

/** A camper writes "Sunny Meadow" where a mapper writes "Sunny Meadow Campsite". */
function isPartOfName(...names) {
  const [fewer, more] = names.map(foldedWords).sort((a, b) => a.length - b.length);
  return fewer.every((word) => more.includes(word));
}

function takesOver({ site, row, names, bothNamed, isOne, gapM, pinsApartM }) {
  const isSuggestion = row.imported.lat === undefined;
  if (isSuggestion) {
    // A moderator has approved it, so a private site next door does not hide it.
    const fits = isOne || (gapM <= SAME_NAME_REACH_M && (!bothNamed || isPartOfName(...names)));
    return fits && !reasonLeftOut(site);
  }
  const lacksId = !site.osmId || !row.osmId;
  const areNodes = [site, row].every(({ osmId }) => osmId?.startsWith("node/"));
  return (
    isOne ||
    (lacksId && pinsApartM === 0) ||
    (!areNodes && !bothNamed && pinsApartM <= CENTRE_REACH_M)
  );
}

const reachOf = ({ reachesFar }) => (reachesFar ? FAR_REACH_M : SAME_NAME_REACH_M);

/** Pairs of a new site and a stored one near it that none of the files' objects accounts for. */
async function neighboursOf(tx, newSites, isInFiles) {
  const sitesAround = indexByArea(newSites);
  const farthest = (pick) => newSites.reduce((best, { lat }) => pick(best, lat), newSites[0].lat);
  const [, south] = boxAround({ lat: farthest(Math.min), lon: 0 }, 2 * FAR_REACH_M);
  const [, , , north] = boxAround({ lat: farthest(Math.max), lon: 0 }, 2 * FAR_REACH_M);
  const pairs = [];
  for await (const pins of scanPins(tx, south, north)) {
    const near = pins
      .filter(({ osmId }) => !isInFiles(osmId))
      .flatMap((pin) => sitesAround(pin, reachOf(pin)).map((site) => ({ site, id: pin.id })));
    const rows = await readStoredSites(
      tx,
      near.map(({ id }) => id),
    );
    for (const { site, id } of near) {
      const row = rows.get(id);
      const { lat, lon, outline } = site;
      const [stored, fresh] = [asSite(row), { lat, lon, outline, facts: factsOfSite(site) }];
      const pair = {
        site,
        row,
        names: [stored.facts.name, fresh.facts.name],
        ...likeness(stored, fresh),
      };
      if (takesOver(pair)) pairs.push(pair);
    }
  }
  return pairs;
}

export const storedIdsOf = (site) =>
  [site, ...(site.parts ?? [])].map(({ id }) => id).filter(Boolean);

/**
 * Gives a new object the `id` of the campsite whose place it takes: a point that was redrawn as an
 * outline or the reverse, an approved suggestion, or a feature with no id that was imported before.
 */
export async function matchByPlace(tx, sites, isInFiles) {
  const newSites = sites.filter((site) => storedIdsOf(site).length === 0);
  if (newSites.length === 0) return;
  const pairs = await neighboursOf(tx, newSites, isInFiles);
  const taken = new Set();
  pairs.sort((a, b) => a.row.isHidden - b.row.isHidden || mostAlikeFirst(a, b));
  for (const { site, row } of pairs) {
    if (site.id || taken.has(row.id)) continue;
    taken.add(row.id);
    site.id = row.id;
    site.osmId ??= row.osmId;
  }
}
