import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import { exportGpx } from "../services/exportGpx";
import { errorText } from "../utils/errorText";
import useAccount from "./useAccount";
import useKnownSites from "./useKnownSites";
import usePlusPrompt from "./usePlusPrompt";
import useSavedRoutes from "./useSavedRoutes";

/** Without Plus the export is `locked`, and `start` opens the Paywall. */
export default function useGpxExport(collection) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { isPlus } = useAccount();
  const promptPlus = usePlusPrompt();
  const findSite = useKnownSites();
  const { query, routes } = useSavedRoutes();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const unlisted = query.data ? [] : (await query.refetch({ throwOnError: true })).data;
      await exportGpx({ t, collection, routes: [...routes, ...unlisted], findSite });
    },
    onError: (error) => toast(errorText(t, error)),
  });
  return { locked: !isPlus, busy: isPending, start: () => (isPlus ? mutate() : promptPlus("gpx")) };
}
