import { t } from "i18next";
import { useCallback } from "react";

import { useDialogs } from "../context/DialogContext";
import { saveCampsite, unsaveCampsite } from "../services/favourites";
import { campsiteName } from "../utils/campsiteName";
import { errorText } from "../utils/errorText";

/** Gives `setSaved(collection, site, saved)`, which resolves to whether the device could store it. */
export default function useSaving() {
  const { toast } = useDialogs();
  return useCallback(
    async (collection, site, saved) => {
      try {
        await (saved ? saveCampsite : unsaveCampsite)(collection, site, campsiteName(t, site));
        return true;
      } catch (error) {
        toast(errorText(t, error));
        return false;
      }
    },
    [toast],
  );
}
