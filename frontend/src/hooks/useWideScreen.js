import { useWindowDimensions } from "react-native";

import { WIDE_FROM } from "../theme/tokens";

export default function useWideScreen() {
  return useWindowDimensions().width >= WIDE_FROM;
}
