import { useMemo } from "react";

import { useKept } from "./useOfflineCopy";
import useOutboxRows from "./useOutboxRows";

/** Gives the function that finds a saved campsite on the device: in the store, or in the outbox. */
export default function useKnownSites() {
  const entries = useKept((copy) => copy.entries);
  const rows = useOutboxRows(({ kind }) => kind === "saveCampsite");
  return useMemo(() => {
    const unsent = new Map(rows.map(({ payload: { site } }) => [site.id, site]));
    return (id) => entries?.get(id)?.campsite ?? unsent.get(id);
  }, [entries, rows]);
}
