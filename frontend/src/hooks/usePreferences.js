import { useStore } from "zustand";

import { preferencesStore } from "../services/preferences";

export default function usePreferences() {
  return useStore(preferencesStore);
}
