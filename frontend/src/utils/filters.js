import { isFilterOn, PAID_FILTERS } from "@campfern/common/campsite";

/** The chosen filters that can apply now. The others wait for Plus, or for a position. */
export function applicableFilters(chosen, { isPlus, position }) {
  function applies([name, value]) {
    if (!isFilterOn(value) || (PAID_FILTERS.includes(name) && !isPlus)) return false;
    return name !== "radiusKm" || Boolean(position);
  }
  return Object.fromEntries(Object.entries(chosen).filter(applies));
}

/** One for each chip that is on. `includeUnknown` narrows nothing, so it is not counted. */
export const countFilters = ({ includeUnknown, ...filters }) =>
  Object.values(filters).flat().length;
