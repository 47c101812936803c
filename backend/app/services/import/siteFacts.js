import { SUITABILITY } from "@campfern/common/campsite";

import { countryAt } from "../places/countries.js";
import { namesBeside } from "./tags/names.js";
import { assumedSuitability } from "./tags/suitability.js";

const ABOUT_THE_WHOLE = ["name", "phone", "website"];

/** A point with no name, or of another kind, may be one corner of a site: its motorhome bay, say. */
const isCorner = (part, site) => part.kind !== site.kind || (site.facts.name && !part.facts.name);

/** Why a traveller cannot stay at a site with its parts, if that is so. */
export function reasonLeftOut(site) {
  // A point is often marked as former when an outline takes its place.
  const speaksForSite = (part) =>
    part.leftOut && part.leftOut !== "disused" && !isCorner(part, site);
  return site.leftOut ?? site.parts?.find(speaksForSite)?.leftOut;
}

/** That a motorhome bay is free or takes no tents, or that one field is for scouts, holds only there. */
function factsForWhole(part, site) {
  if (!isCorner(part, site)) return part.facts;
  const holdsForWhole = ([name, value]) =>
    part.kind === site.kind
      ? name !== "restrictions"
      : value === true || ABOUT_THE_WHOLE.includes(name);
  return Object.fromEntries(Object.entries(part.facts).filter(holdsForWhole));
}

/** The facts to store. Tags count first, the outline's before a point's, then what is assumed. */
export function factsOfSite(site) {
  const parts = site.parts?.filter(({ leftOut }) => !leftOut) ?? [];
  const facts = Object.assign(
    { lat: site.lat, lon: site.lon },
    ...[site, ...parts].map(({ kind }) => assumedSuitability(kind, () => countryAt(site))),
    ...(site.facilitiesInside ?? []).map((name) => ({ [name]: true })),
    ...parts.map((part) => factsForWhole(part, site)).reverse(),
    site.facts,
  );
  const names = [site, ...parts].flatMap(({ facts }) => [facts.name, facts.otherNames].flat());
  const otherNames = namesBeside(facts.name, names);
  if (otherNames) facts.otherNames = otherNames;
  for (const name of SUITABILITY) if (facts[name] === null) delete facts[name];
  return facts;
}
