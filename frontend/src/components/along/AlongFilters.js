import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import FilterChips from "../filters/FilterChips";
import FiltersSheet from "../filters/FiltersSheet";
import AlongCount from "./AlongCount";
import RouteRadiusFilter from "./RouteRadiusFilter";

export default function AlongFilters({ along }) {
  const [open, setOpen] = useState(false);
  const focused = useIsFocused();
  return (
    <>
      <FilterChips floating={false} onOpenAll={() => setOpen(true)} />
      <FiltersSheet
        // It makes way for the Paywall, and is back afterwards.
        visible={open && focused}
        onClose={() => setOpen(false)}
        summary={<AlongCount along={along} />}
        radiusFilter={<RouteRadiusFilter />}
      />
    </>
  );
}
