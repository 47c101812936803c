import { distanceM } from "@campfern/common/geo";

import useFormat from "./useFormat";
import useLocation from "./useLocation";

/** How far `place` is in a straight line, in words, or null while the user's position is not known. */
export default function useDistanceTo(place) {
  const { position } = useLocation();
  const format = useFormat();
  return position && format.distance(distanceM(position, place));
}
