import { useNavigation, useRoute } from "@react-navigation/native";

import useSitesAlong from "./useSitesAlong";
import useSpot from "./useSpot";

/** The state of a route's campsites. Whether they are `shown` lives in the screen's link. */
export default function useAlong(route) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const shown = Boolean(route) && params?.show === "campsites";
  const preview = useSpot();

  return {
    ...useSitesAlong(shown ? route : undefined),
    ...preview,
    shown,
    setShown(wanted) {
      preview.closePreview();
      navigation.setParams({ show: wanted ? "campsites" : undefined });
    },
  };
}
