import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { outboxStore } from "../services/outbox/rows";

/**
 * The unsent writes that `matches` picks, oldest first, to lay over a query's data. One in the state
 * "sent" may already be in that data, so match the two by id.
 */
export default function useOutboxRows(matches) {
  return useStore(
    outboxStore,
    useShallow(({ rows }) => rows.filter(matches)),
  );
}
