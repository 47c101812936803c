import { isOnline } from "../connection";
import { sweepPhotos } from "../photos/keptPhotos";
import { KINDS } from "./kinds";
import { refreshQueries } from "./refreshQueries";
import { changeRow, dropRow, isStored, outboxRows, storeRow, unstoreRow } from "./rows";

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;

let sending = new AbortController();
let nextTry;

// A lane waits for its call to end, even when the row has been replaced or discarded meanwhile.
const busyLanes = new Set();

const mayWorkLater = ({ unanswered, status }) =>
  unanswered || [401, 408, 429].includes(status) || status >= 500;

/** Takes a row off the device, with the photos that only it named. */
export async function retire(row) {
  await unstoreRow(row);
  await sweepPhotos(row.userId);
}

async function finish(row, answer) {
  const kind = KINDS[row.kind];
  if (answer != null) kind.onSent?.(answer, row.payload);
  changeRow(row, { state: "sent" });
  // The row stays on screen until fresh data has taken its place.
  const refetches = kind.invalidates(row.payload).map(refreshQueries);
  await Promise.allSettled([retire(row), ...refetches]);
  dropRow(row);
}

function postpone(row, { retryAfterMs }) {
  const failures = row.failures ?? 0;
  const pauseMs = retryAfterMs ?? Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS);
  const wait = { retryAt: Date.now() + pauseMs, limited: Boolean(retryAfterMs) };
  changeRow(row, { state: "waiting", failures: failures + 1, ...wait });
}

function refuse(row, { status, code = "unknown", fields, existingId }) {
  if (!outboxRows().some(({ id }) => id === row.id)) return;
  const refusal = { status, code, fields, existingId };
  changeRow(row, { state: "refused", refusal });
  // If this is not stored, the next start only asks the server again.
  storeRow({ ...row, refusal }).catch(console.warn);
  // The server has something that the device has not seen.
  if (status === 409) KINDS[row.kind].invalidates(row.payload).forEach(refreshQueries);
}

async function send(row) {
  const { signal } = sending;
  const kind = KINDS[row.kind];
  const onUploadProgress = ({ progress }) => changeRow(row, { progress });
  busyLanes.add(row.lane);
  changeRow(row, { state: "sending", progress: 0, limited: false });
  try {
    // Another tab of the same browser may have sent or discarded it.
    const isUnsent = await isStored(row);
    const answer = isUnsent ? await kind.send(row.payload, { signal, onUploadProgress }) : null;
    if (signal.aborted) return;
    finish(row, answer);
  } catch (error) {
    if (signal.aborted) return;
    if (kind.deletes && error.status === 404) finish(row);
    else if (mayWorkLater(error)) postpone(row, error);
    else refuse(row, error);
  }
  busyLanes.delete(row.lane);
  sendDue();
}

/** Each lane sends its rows one at a time, in order. A refused row holds nothing up. */
function firstInEachFreeLane() {
  const firsts = new Map();
  for (const row of outboxRows()) {
    const isInLine = row.state === "waiting" && !busyLanes.has(row.lane);
    if (isInLine && !firsts.has(row.lane)) firsts.set(row.lane, row);
  }
  return [...firsts.values()];
}

export function sendDue() {
  clearTimeout(nextTry);
  if (!isOnline()) return;
  const pauses = [];
  for (const row of firstInEachFreeLane()) {
    if (row.retryAt > Date.now()) pauses.push(row.retryAt - Date.now());
    else send(row);
  }
  if (pauses.length > 0) nextTry = setTimeout(sendDue, Math.min(...pauses));
}

/** Ends the pauses after failures, but not a wait that the server asked for. */
export function sendNow() {
  for (const row of outboxRows()) {
    if (row.retryAt && !row.limited) changeRow(row, { retryAt: null, failures: 0 });
  }
  sendDue();
}

/** Cuts off the calls under way, so that none goes out under the next account's token. */
export function stopSending() {
  clearTimeout(nextTry);
  sending.abort();
  busyLanes.clear();
  sending = new AbortController();
}
