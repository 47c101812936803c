import { hash } from "node:crypto";
import { LANGUAGES } from "@campfern/common/languages";

import { countryAt } from "./countries.js";
import { storePlaces } from "./store.js";

/** The same OpenStreetMap object always gets the same UUID. */
const idOf = (osmId) =>
  hash("sha256", osmId).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");

function toEntry({ osmId, name, names = {}, otherNames = [], kind, population, lat, lon }) {
  const translations = Object.entries(names).filter(
    ([language, translation]) => LANGUAGES.includes(language) && translation !== name,
  );
  return {
    id: idOf(osmId),
    kind,
    name,
    names: Object.fromEntries(translations),
    otherNames: [...Object.values(names), ...otherNames],
    population,
    lat,
    lon,
    country: countryAt({ lat, lon }),
  };
}

/**
 * Adds or updates places, each `{ osmId, name, names, otherNames, kind, population, lat, lon }`
 * with `names` by language. Resolves to `{ added, updated, unchanged }`.
 */
export const savePlaces = (ctx, places) => storePlaces(ctx, places.map(toEntry));
