import { PAID_FILTERS } from "@campfern/common/campsite";

import { useFilters } from "../context/FiltersContext";
import useAccount from "./useAccount";
import usePlusPrompt from "./usePlusPrompt";

/** What a control needs for one filter. Changing a `locked` one opens the Paywall instead. */
export default function useFilterControl(name) {
  const { filters, setFilter } = useFilters();
  const { isPlus } = useAccount();
  const promptForPlus = usePlusPrompt();
  const locked = PAID_FILTERS.includes(name) && !isPlus;
  return {
    value: filters[name],
    locked,
    change: (value) => (locked ? promptForPlus("filters") : setFilter(name, value)),
  };
}
