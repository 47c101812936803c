import { RESTRICTIONS } from "@campfern/common/campsite";

import { answer, partsOf } from "./answers.js";
import { isNeverOpen } from "./season.js";
import { statedSuitability } from "./suitability.js";

// Some mappers say it only in the name. These are the forms that leave no doubt.
const NAMED_CLOSED =
  /(\(|- )(closed|abandoned|disused|fermé|geschlossen|gesloten|cerrado|chiuso|abandonată)!*(\)|$)|\bclosed\)?$/iu;
const NAMED_FOR_RESIDENTS =
  /gens du voyage|\btravell?ers? site|(?<!(and|&) )residential (caravan )?(park|site)|nur dauercamper/i;
const NAMED_FOR_REFUGEES = /\brefugee camp/i;

const isForRefugees = (tags) =>
  answer(tags.refugee) ||
  tags.amenity === "refugee_site" ||
  /refugee|displaced|migrant/.test(tags["social_facility:for"]) ||
  NAMED_FOR_REFUGEES.test(tags.name);

const isDisused = (tags) =>
  [tags.disused, tags.abandoned, tags.closed].some((value) => answer(value, /^camp|^caravan/)) ||
  [tags.access, tags.status, tags.operational_status].includes("closed") ||
  isNeverOpen(tags) ||
  NAMED_CLOSED.test(tags.name);

function isForResidents(tags) {
  if (tags.permanent_camping === "only" || tags.access === "residents") return true;
  if (tags.residential === "halting_site" || NAMED_FOR_RESIDENTS.test(tags.name)) return true;
  const hasHomes = /^(trailer_park|mobile_home)/.test(tags.residential);
  return hasHomes && !Object.values(statedSuitability(tags)).includes(true);
}

function isPrivate(tags) {
  const access = partsOf(tags.access);
  // As on a road sign, access=no with motorhome=yes lets in motorhomes alone.
  const isBarred = (part) => part === "private" || (part === "no" && !answer(tags.motorhome));
  return access.length > 0 && access.every(isBarred);
}

/** Why a traveller cannot stay at a site, if that is so. */
export function reasonToLeaveOut(tags) {
  if (isForRefugees(tags)) return "refugees";
  if (isDisused(tags)) return "disused";
  if (isForResidents(tags)) return "residents";
  return isPrivate(tags) ? "private" : undefined;
}

export function restrictionsOf(tags) {
  const applies = {
    members:
      tags.access === "members" ||
      tags.reservation === "members_only" ||
      answer(tags.members_only ?? tags.membership, /^required$/),
    groups: answer(tags.group_only),
    scouts: answer(tags.scout, /^(sea|land)$/) || [tags.club, tags.camp_site].includes("scout"),
    // "permissive" only says that nudity is put up with.
    naturist: /^(yes|designated|obligatory|customary)$/.test(tags.nudism ?? tags.naturism),
  };
  const restrictions = RESTRICTIONS.filter((name) => applies[name]);
  return restrictions.length > 0 ? restrictions : undefined;
}
