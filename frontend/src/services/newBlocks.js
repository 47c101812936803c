import { createStore } from "zustand";

import { onAccountChange } from "./account/accountStore";

/**
 * The people blocked since the app started. The server leaves their posts out from then on, but
 * those fetched earlier stay on the device for as long as their refresh fails.
 */
export const newBlocks = createStore(() => ({ ids: [] }));

onAccountChange(() => newBlocks.setState({ ids: [] }));

/** The blocked `ids` after a write of the `kind` "block" or "unblock". */
export function afterWrite(ids, { kind, payload }) {
  const others = ids.filter((id) => id !== payload.id);
  return kind === "block" ? [...others, payload.id] : others;
}

export const noteSent = (write) =>
  newBlocks.setState(({ ids }) => ({ ids: afterWrite(ids, write) }));
