import { useMemo } from "react";

import useAccount from "../hooks/useAccount";
import usePreferences from "../hooks/usePreferences";
import { setPreferences } from "../services/preferences";
import { countFilters } from "../utils/filters";
import { FiltersContext, useFilters } from "./FiltersContext";

const setRadius = (routeRadiusKm) => setPreferences({ routeRadiusKm });

/** Beneath this the map's filters apply, but `radiusKm` is a distance from the route, kept apart. */
export default function RouteFilters({ children }) {
  const ofMap = useFilters();
  const { isPlus } = useAccount();
  const { routeRadiusKm } = usePreferences();

  const value = useMemo(() => {
    const { radiusKm, ...shared } = ofMap.filters;
    const filters = isPlus && routeRadiusKm ? { ...shared, radiusKm: routeRadiusKm } : shared;
    return {
      filters,
      filterQuery: shared,
      filterCount: countFilters(filters),
      setFilter: (name, filter) =>
        name === "radiusKm" ? setRadius(filter) : ofMap.setFilter(name, filter),
      clearFilters() {
        setRadius(null);
        ofMap.clearFilters();
      },
    };
  }, [ofMap, isPlus, routeRadiusKm]);

  return <FiltersContext value={value}>{children}</FiltersContext>;
}
