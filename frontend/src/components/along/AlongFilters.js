import { useIsFocused } from "@react-navigation/native";

import FiltersSheet from "../filters/FiltersSheet";
import AlongCount from "./AlongCount";
import RouteRadiusFilter from "./RouteRadiusFilter";

export default function AlongFilters({ along }) {
  const focused = useIsFocused();
  return (
    <FiltersSheet
      // It makes way for the Paywall, and is back afterwards.
      visible={along.filtersOpen && focused}
      onClose={() => along.setFiltersOpen(false)}
      summary={<AlongCount along={along} />}
      radiusFilter={<RouteRadiusFilter />}
    />
  );
}
