import { useMemo } from "react";
import { useStore } from "zustand";

import { afterWrite, newBlocks } from "../services/newBlocks";
import useOutboxRows from "./useOutboxRows";

export const useBlockRows = () => useOutboxRows(({ kind }) => ["block", "unblock"].includes(kind));

/** The blocked people whose posts the device may still hold, so that a list can leave them out. */
export default function useBlockedIds() {
  const sent = useStore(newBlocks, ({ ids }) => ids);
  const rows = useBlockRows();
  return useMemo(() => rows.reduce(afterWrite, sent), [rows, sent]);
}
