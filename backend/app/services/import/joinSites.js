import { indexByArea } from "./areaIndex.js";
import { likeness, mostAlikeFirst, SAME_NAME_REACH_M } from "./likeness.js";
import { holds } from "./outlines.js";
import { isPoint } from "./shapes.js";

const isRelation = ({ osmId }) => Boolean(osmId?.startsWith("relation/"));

/** Gives each site that has an outline the `facilitiesInside` it. */
export function findFacilitiesInside(sites, facilities) {
  const outlined = sites.filter(({ outline }) => outline);
  const sitesAround = indexByArea(outlined);
  for (const site of outlined) site.facilitiesInside = [];
  for (const facility of facilities) {
    for (const site of sitesAround(facility).filter(({ outline }) => holds(outline, facility))) {
      site.facilitiesInside = [...new Set([...site.facilitiesInside, ...facility.gives])].sort();
    }
  }
}

function mayJoin({ part, whole, isOne, sameName, gapM, pinsApartM }) {
  // A stopover for motorhomes often opens on the grounds of a campsite that has closed.
  if (whole.leftOut && !part.leftOut && part.kind !== whole.kind) return false;
  if (isPoint(part)) return isOne;
  // A multipolygon's tags are sometimes repeated on its own outer way.
  return isOne && (sameName ? gapM === 0 : pinsApartM === 0);
}

function possibleJoins(sites) {
  const areasAround = indexByArea(sites.filter((site) => !isPoint(site)));
  const relationsAround = indexByArea(sites.filter(isRelation));
  return sites.flatMap((part) => {
    if (isRelation(part)) return [];
    const wholes = isPoint(part) ? areasAround(part, SAME_NAME_REACH_M) : relationsAround(part);
    return wholes.map((whole) => ({ part, whole, ...likeness(part, whole) })).filter(mayJoin);
  });
}

const byIds = (a, b) =>
  `${a.part.osmId} ${a.whole.osmId}`.localeCompare(`${b.part.osmId} ${b.whole.osmId}`, "en");

function namesDiffer(a, b) {
  const { bothNamed, sameName } = likeness(a, b);
  return bothNamed && !sameName;
}

/**
 * A campsite is often mapped twice, as a point and as an outline. This gives one site for each
 * campsite, with the other objects as its `parts`. The order of `sites` makes no difference.
 */
export function joinSites(sites) {
  const joined = new Set();
  const joins = possibleJoins(sites).sort((a, b) => mostAlikeFirst(a, b) || byIds(a, b));
  for (const { part, whole, sameName } of joins) {
    const parts = whole.parts ?? [];
    // An outline with no name takes the name of one point inside it, and not of a second.
    if (joined.has(part) || (!sameName && parts.some((other) => namesDiffer(other, part))))
      continue;
    joined.add(part);
    whole.parts = [...parts, part];
  }
  const wholes = sites.filter((site) => !joined.has(site));
  for (const whole of wholes)
    whole.parts &&= whole.parts.flatMap((part) => [part, ...(part.parts ?? [])]);
  return wholes;
}
