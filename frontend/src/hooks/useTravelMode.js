import { setPreferences } from "../services/preferences";
import usePreferences from "./usePreferences";

export default function useTravelMode() {
  const { travelMode = "car" } = usePreferences();
  return [travelMode, (mode) => setPreferences({ travelMode: mode })];
}
