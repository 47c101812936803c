import { createStore } from "zustand";

import { accountShelf } from "../../database/accountData";

/**
 * The signed-in account's unsent writes, oldest first. A row is
 * `{ id, userId, kind, lane, label, payload, queuedAt, refusal }`, which is stored, with a `state`
 * (waiting, sending, sent or refused), and `progress`, `failures`, `retryAt` and `limited`.
 */
export const outboxStore = createStore(() => ({ rows: [], loaded: false }));

export const outboxRows = () => outboxStore.getState().rows;

const shelfOf = (userId) => accountShelf(userId, "outbox");
const setRows = (rows) => outboxStore.setState({ rows });
const inOrder = (rows) => rows.sort((one, other) => one.queuedAt - other.queuedAt);

const atRest = (stored) => ({ ...stored, state: stored.refusal ? "refused" : "waiting" });

export const readStoredRows = async (userId) => inOrder(await shelfOf(userId).values()).map(atRest);

export function storeRow({ id, userId, kind, lane, label, payload, queuedAt, refusal = null }) {
  return shelfOf(userId).set(id, { id, userId, kind, lane, label, payload, queuedAt, refusal });
}

export const unstoreRow = ({ id, userId }) => shelfOf(userId).remove(id);

export const isStored = async ({ id, userId }) => (await shelfOf(userId).get(id)) !== null;

export const showRow = (row) => setRows(inOrder([...outboxRows(), atRest(row)]));

export const changeRow = ({ id }, changes) =>
  setRows(outboxRows().map((row) => (row.id === id ? { ...row, ...changes } : row)));

export const dropRow = ({ id }) => setRows(outboxRows().filter((row) => row.id !== id));
