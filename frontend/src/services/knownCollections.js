import { fetchCollections } from "./api/collections";
import { changePart } from "./offline/keep";
import { offlineStore } from "./offline/store";
import { queryClient } from "./queryClient";

export const COLLECTIONS_KEY = ["collections"];

/** What the server last said, as far as this device knows. */
export const knownCollections = () =>
  queryClient.getQueryData(COLLECTIONS_KEY) ?? offlineStore.getState().copy?.collections ?? [];

export const loadCollections = ({ signal }) => fetchCollections(knownCollections(), signal);

/** Applies a write that the server has taken. */
export function changeKnownCollections(change) {
  queryClient.setQueryData(COLLECTIONS_KEY, (collections) => collections && change(collections));
  changePart("collections", change);
}

export function reloadCollectionsIfDue() {
  queryClient.refetchQueries({ queryKey: COLLECTIONS_KEY, stale: true }, { cancelRefetch: false });
}
