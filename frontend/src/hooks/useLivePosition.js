import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { watchPosition } from "../services/livePosition";
import useLocation from "./useLocation";

/**
 * The user's position as they move, while this screen is in front. It is kept apart from the app's
 * own position, at each change of which the screens beneath would load their lists again.
 */
export default function useLivePosition() {
  const { status, position } = useLocation();
  const [live, setLive] = useState(null);
  const watching = useIsFocused() && status === "granted";

  useEffect(() => (watching ? watchPosition(setLive) : undefined), [watching]);

  return status === "granted" ? (live ?? position) : null;
}
