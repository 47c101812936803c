import { A_COUNT, answer } from "./answers.js";

/** Elsewhere a caravan_site is usually a stopover for motorhomes, which bans caravans. */
const CARAVAN_PARK_COUNTRIES = ["GB", "IE", "AU", "NZ", "US", "CA", "ZA"];

/** What the tags say of each way to camp. An unreadable tag gives null, so that nothing is assumed. */
export function statedSuitability(tags) {
  const values = {
    tents: tags.tents ?? tags.tent,
    caravans: tags.caravans ?? tags.caravan,
    motorhomes: tags.motorhome ?? tags.motorhomes,
  };
  const only = (value) => value?.toLowerCase() === "only";
  const noTouring = only(tags.static_caravans);
  // Mappers count motorhomes among caravans, so caravans=only does not ban them.
  const isBanned = {
    tents: noTouring || only(values.caravans) || only(values.motorhomes),
    caravans: noTouring || only(values.tents) || only(values.motorhomes),
    motorhomes: noTouring || only(values.tents),
  };
  // A stopover is no caravan park, in any country.
  const stated = tags.caravan_site === "motorhome_stopover" ? { caravans: null } : {};
  for (const [name, value] of Object.entries(values)) {
    if (value) stated[name] = answer(value, A_COUNT) ?? null;
    else if (isBanned[name]) stated[name] = false;
  }
  return stated;
}

/** What a kind of site takes unless it is tagged otherwise. `country()` is asked only if it matters. */
export function assumedSuitability(kind, country) {
  if (kind === "camp_site") return { tents: true };
  return {
    motorhomes: true,
    ...(CARAVAN_PARK_COUNTRIES.includes(country()) && { caravans: true }),
  };
}
