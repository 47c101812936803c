import { newId } from "../../utils/newId";
import { accountStore, isSignedIn, onAccountChange } from "../account/accountStore";
import { onConnectionChange } from "../connection";
import { onResume } from "../foreground";
import { erasePhotos, sweepPhotos } from "../photos/keptPhotos";
import {
  changeRow,
  dropRow,
  outboxRows,
  outboxStore,
  readStoredRows,
  showRow,
  storeRow,
  unstoreRow,
} from "./rows";
import { retire, sendDue, sendNow, stopSending } from "./sender";

let loading;
let lastQueuedAt = 0;

async function load(user) {
  stopSending();
  outboxStore.setState({ rows: [], loaded: !user });
  if (!user) return;
  const rows = await readStoredRows(user.id).catch(() => []);
  if (!isSignedIn(user.id)) return;
  lastQueuedAt = rows.at(-1)?.queuedAt ?? 0;
  outboxStore.setState({ rows, loaded: true });
  sendDue();
  sweepPhotos(user.id);
}

export function startOutbox() {
  const follow = (user) => (loading = load(user));
  onAccountChange(follow);
  onConnectionChange((online) => online && sendNow());
  onResume(sendNow);
  return follow(accountStore.getState().user);
}

/**
 * Resolves once the write is safe on the device, and rejects if it cannot be stored. Rows of one
 * `lane` are sent in order. `label` says what it is about, such as a campsite's name. `replaces` is
 * the id of a refused row that this one corrects, or of any row if this write is right whether or
 * not that one has reached the server.
 */
export async function enqueue({ kind, lane, label, payload, replaces }) {
  const userId = accountStore.getState().user.id;
  await loading;
  // The order must hold within a millisecond, and when the clock is set back.
  lastQueuedAt = Math.max(Date.now(), lastQueuedAt + 1);
  const row = { id: newId(), userId, kind, lane, label, payload, queuedAt: lastQueuedAt };
  await storeRow(row);
  if (replaces) await unstoreRow({ id: replaces, userId });
  if (!isSignedIn(userId)) return;
  if (replaces) dropRow({ id: replaces });
  showRow(row);
  sendDue();
}

export async function retryRow(row) {
  await storeRow({ ...row, refusal: null });
  changeRow(row, { state: "waiting", refusal: null, retryAt: null });
  sendDue();
}

export async function discardRow(row) {
  dropRow(row);
  await retire(row);
  sendDue();
}

export const countUnsent = () => outboxRows().filter(({ state }) => state !== "sent").length;

/** For an account that has been deleted. */
export async function eraseOutbox(userId) {
  await Promise.all((await readStoredRows(userId)).map(retire));
  await erasePhotos(userId);
}
