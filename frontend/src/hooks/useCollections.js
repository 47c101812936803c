import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";

import { COLLECTIONS_KEY, loadCollections } from "../services/knownCollections";
import { offlineStore } from "../services/offline/store";
import { applyWrites, isCollectionWrite } from "../utils/collectionWrites";
import useAccount from "./useAccount";
import useOfflineCopy, { withFallback } from "./useOfflineCopy";
import useOutboxRows from "./useOutboxRows";

/** The account's `collections`, oldest first, with unsent changes laid over them. */
export default function useCollections() {
  const { user } = useAccount();
  // Waits for the store, whose collections need not be downloaded again.
  const enabled = useStore(offlineStore, ({ loaded }) => loaded) && Boolean(user);
  const query = useOfflineCopy(
    useQuery({ queryKey: COLLECTIONS_KEY, queryFn: loadCollections, enabled }),
    (copy) => copy.collections,
  );
  const known = query.data;
  const rows = useOutboxRows(
    (row) => isCollectionWrite(row) && row.state !== "refused" && !(known && row.state === "sent"),
  );
  const collections = useMemo(() => applyWrites(known ?? [], rows), [known, rows]);
  return { query: withFallback(query, collections.length > 0 && collections), collections };
}
