import { createContext, use, useEffect, useMemo, useState } from "react";

import { settings } from "../database/settings";
import useAccount from "../hooks/useAccount";
import useLocation from "../hooks/useLocation";
import { applicableFilters, countFilters } from "../utils/filters";

const KEY = "filters";

export const FiltersContext = createContext(null);

/** Filters are kept on the device: someone with a caravan wants the same ones every day. */
export function FiltersProvider({ children }) {
  const { isPlus } = useAccount();
  const { position } = useLocation();
  const [chosen, setChosen] = useState({});

  useEffect(() => {
    settings.get(KEY).then((saved) => saved && setChosen(saved));
  }, []);

  const value = useMemo(() => {
    function choose(next) {
      setChosen(next);
      settings.set(KEY, next);
    }

    const filters = applicableFilters(chosen, { isPlus, position });
    return {
      filters,
      filterQuery: filters.radiusKm ? { ...filters, near: position } : filters,
      filterCount: countFilters(filters),
      setFilter: (name, filter) => choose({ ...chosen, [name]: filter }),
      clearFilters: () => choose({}),
    };
  }, [chosen, isPlus, position]);

  return <FiltersContext value={value}>{children}</FiltersContext>;
}

/** `filters` holds only what applies now, and `filterQuery` is what to send to the server for it. */
export const useFilters = () => use(FiltersContext);
