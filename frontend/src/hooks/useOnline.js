import { useSyncExternalStore } from "react";

import { isOnline, onConnectionChange } from "../services/connection";

export default function useOnline() {
  return useSyncExternalStore(onConnectionChange, isOnline);
}
