import { useNavigation, useRoute } from "@react-navigation/native";
import { useDeferredValue } from "react";
import useLatestCallback from "use-latest-callback";

const NONE = {};

/**
 * The `params` of the Explore screen's link. The navigator draws a change in one go, however long
 * that takes, so they are deferred: the screen then follows in slices that a gesture can interrupt.
 */
export default function useExploreLink() {
  const navigation = useNavigation();
  const { params = NONE } = useRoute();

  const setParams = useLatestCallback((changes) => {
    const differs = Object.entries(changes).some(([name, value]) => value !== params[name]);
    if (differs) navigation.setParams(changes);
  });

  return { params: useDeferredValue(params), setParams };
}
