import { saveImported } from "../campsites/store.js";
import { storedIdsOf } from "./matchSites.js";
import { factsOfSite, reasonLeftOut } from "./siteFacts.js";
import { readStoredSites, saveOutlines } from "./storedSites.js";

const isHidden = (row) => row.imported.status === "hidden";

/** What to do for a site: the `entry` to save, and the stored rows `toHide`. */
function planFor(site, stored) {
  const ids = storedIdsOf(site);
  const rows = () => ids.map((id) => stored.get(id));
  const leftOut = reasonLeftOut(site);
  if (leftOut) return { leftOut, toHide: rows().filter((row) => !isHidden(row)) };

  const facts = factsOfSite(site);
  if (ids.length <= 1) return { site, entry: { id: ids[0], osmId: site.osmId, facts }, toHide: [] };

  // Two stored campsites have turned out to be one. Neither may lose what people put into it.
  const [{ id, osmId }, ...doubles] = rows().sort(
    (a, b) => b.uses - a.uses || isHidden(a) - isHidden(b),
  );
  const toHide = doubles.filter((row) => row.uses === 0 && !isHidden(row));
  return { site, entry: { id, osmId, facts }, toHide };
}

/** Adds, updates or hides the campsite of each site, and counts what it did. */
export async function saveSites(tx, sites, tally) {
  const needsRows = (site) => reasonLeftOut(site) || storedIdsOf(site).length > 1;
  const stored = await readStoredSites(tx, sites.filter(needsRows).flatMap(storedIdsOf));
  const plans = sites.map((site) => planFor(site, stored));

  // A hidden site keeps its last facts, since a disused object often loses its tags.
  const hiding = plans
    .flatMap(({ toHide }) => toHide)
    .map(({ id, osmId, imported }) => ({ id, osmId, facts: { ...imported, status: "hidden" } }));
  await saveImported(tx, hiding);
  tally.hidden += hiding.length;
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
