import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";

import useSitesAlong from "./useSitesAlong";
import useSpot from "./useSpot";

/**
 * The state of a route's campsites, which outlasts their list: a change of layout makes that anew.
 * Whether they are `shown` lives in the screen's link.
 */
export default function useAlong(route) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const shown = Boolean(route) && params?.show === "campsites";
  const preview = useSpot();
  const [filtersOpen, setFiltersOpen] = useState(false);
  const [skipped, setSkipped] = useState({ routeId: null, toM: 0 });

  return {
    ...useSitesAlong(shown ? route : undefined),
    ...preview,
    filtersOpen,
    setFiltersOpen,
    skippedToM: skipped.routeId === route?.id ? skipped.toM : 0,
    skipTo: (toM) => setSkipped({ routeId: route.id, toM }),
    shown,
    setShown(wanted) {
      preview.closePreview();
      navigation.setParams({ show: wanted ? "campsites" : undefined });
    },
  };
}
