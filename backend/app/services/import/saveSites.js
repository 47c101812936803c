import { saveImported } from "../campsites/store.js";
import { storedIdsOf } from "./matchSites.js";
import { factsOfSite, reasonLeftOut } from "./siteFacts.js";
import { readStoredSites, saveOutlines } from "./storedSites.js";

/** A hidden site keeps its last facts, since a disused object often loses its tags. */
const hidden = ({ id, osmId, imported }) => ({
  id,
  osmId,
  facts: { ...imported, status: "hidden" },
});

/** What to do for a site: the `entry` to save, and the entries of the campsites `toHide`. */
function planFor(site, stored) {
  const ids = storedIdsOf(site);
  const rows = ids.flatMap((id) => stored.get(id) ?? []);
  const leftOut = reasonLeftOut(site);
  if (leftOut) return { leftOut, toHide: rows.filter((row) => !row.isHidden).map(hidden) };

  // When two stored campsites turn out to be one, neither may lose what people put into it.
  const { id = ids[0] } =
    rows.find((row) => row.isInUse) ?? rows.find((row) => !row.isHidden) ?? {};
  const doubles = rows.filter((row) => row.id !== id && !row.isInUse);
  return {
    site,
    entry: { id, osmId: site.osmId, facts: factsOfSite(site) },
    toHide: doubles.map((row) => hidden({ ...row, osmId: null })),
  };
}

/** Adds, updates or hides the campsite of each site, and counts what it did. */
export async function saveSites(tx, sites, tally) {
  const needsRows = (site) => reasonLeftOut(site) || storedIdsOf(site).length > 1;
  const stored = await readStoredSites(tx, sites.filter(needsRows).flatMap(storedIdsOf));
  const plans = sites.map((site) => planFor(site, stored));

  // Hiding comes first, since it may free an `osmId` that another campsite takes.
  const hiding = plans.flatMap(({ toHide }) => toHide);
  tally.hidden += (await saveImported(tx, hiding)).updated;
  for (const { leftOut, toHide } of plans) if (leftOut && toHide.length === 0) tally.skip(leftOut);

  const kept = plans.filter(({ entry }) => entry);
  const saved = await saveImported(
    tx,
    kept.map(({ entry }) => entry),
  );
  tally.add(saved);
  await saveOutlines(
    tx,
    kept.map(({ site: { outline, facilitiesInside } }, index) => ({
      campsiteId: saved.ids[index],
      outline,
      facilitiesInside,
    })),
  );
}
