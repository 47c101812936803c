import { useWindowDimensions } from "react-native";

import { NARROW_BELOW } from "../theme/tokens";

export default function useNarrowScreen() {
  return useWindowDimensions().width < NARROW_BELOW;
}
