import { useStore } from "zustand";

import { offlineStore } from "../services/offline/store";

/** What `pick` takes from the offline store, or nothing without Plus. It must not make a new object. */
export const useKept = (pick) =>
  useStore(offlineStore, ({ copy }) => (copy ? pick(copy) : undefined));

/** `query`, with `kept` as its data for as long as the server has not said otherwise. */
export const withFallback = (query, kept) =>
  query.data === undefined && kept && query.error?.status !== 404
    ? { ...query, data: kept }
    : query;

/** The copy shows at once, so a connection that passes nothing keeps no one waiting. */
export default function useOfflineCopy(query, pick) {
  return withFallback(query, useKept(pick));
}
