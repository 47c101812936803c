import { QueryObserver } from "@tanstack/react-query";

import { accountStore, onAccountChange } from "../account/accountStore";
import { KINDS } from "../outbox/kinds";
import { refreshQueries } from "../outbox/refreshQueries";
import { outboxStore } from "../outbox/rows";
import { queryClient } from "../queryClient";
import { refreshOfflineStore } from "./refresh";
import { eraseOfflineStore, offlineStore, openOfflineStore, REFRESH_KEY } from "./store";

const MINUTE_MS = 60_000;

const KEPT_QUERIES = ["collections", "routes", "campsites", "reviews"];

const refreshOptions = (enabled) => ({
  queryKey: REFRESH_KEY,
  queryFn: refreshOfflineStore,
  enabled,
  refetchInterval: ({ state }) => (state.status === "error" ? 1 : 30) * MINUTE_MS,
});

/** The refresh is a query, so it also runs when the app resumes and when the connection returns. */
const refresher = new QueryObserver(queryClient, refreshOptions(false));

export function refreshIfDue() {
  queryClient.refetchQueries({ queryKey: REFRESH_KEY, stale: true }, { cancelRefetch: false });
}

const changesStore = ({ kind, payload }) =>
  KINDS[kind].invalidates(payload).some(([root]) => KEPT_QUERIES.includes(root));

function followSentRows({ rows }, previous) {
  const sent = rows.find((row) => row.state === "sent" && !previous.rows.includes(row));
  if (!sent || !changesStore(sent)) return;
  // A refresh under way may have read from before this write. A run of writes gets just one more.
  const isLast = !rows.some(({ lane, state }) => lane === sent.lane && state === "waiting");
  if (isLast) refreshQueries(REFRESH_KEY);
  else queryClient.cancelQueries({ queryKey: REFRESH_KEY });
}

export function startOfflineStore() {
  refresher.subscribe(() => {});
  offlineStore.subscribe(({ copy }, previous) => {
    if (Boolean(copy) === Boolean(previous.copy)) return;
    refresher.setOptions(refreshOptions(Boolean(copy)));
    // Stops it, and leaves it due for the moment when the store is unlocked.
    if (!copy) queryClient.resetQueries({ queryKey: REFRESH_KEY });
  });
  outboxStore.subscribe(followSentRows);
  onAccountChange((user, previousUser) => {
    if (previousUser) eraseOfflineStore(previousUser.id).catch(console.warn);
    openOfflineStore(user);
  });
  return openOfflineStore(accountStore.getState().user);
}
