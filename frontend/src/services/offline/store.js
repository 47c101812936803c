import { CAMPSITE_PARTS, OFFLINE_PARTS } from "@campfern/common/offline";
import { isInSeason } from "@campfern/common/season";
import { lightFormat } from "date-fns/lightFormat";
import pLimit from "p-limit";
import { createStore } from "zustand";

import { accountShelf } from "../../database/accountData";
import { offlineFiles } from "../../database/offlineFiles";
import { accountStore, isSignedIn } from "../account/accountStore";
import { queryClient } from "../queryClient";

export const REFRESH_KEY = ["offline", "refresh"];

const RECORDS = ["cachedAt", ...OFFLINE_PARTS];

export const routeFile = (id) => `route-${id}.json`;
export const coverFile = (id) => `cover-${id}.jpg`;

/**
 * `copy` is all that screens may read, and is null without Plus. It has `collections` and `routes`
 * (summaries), `entries` (`{ campsite, reviews }` by id), `fileNames`, `files` and `cachedAt`.
 */
export const offlineStore = createStore(() => ({ copy: null, loaded: false }));

// What the device holds for the signed-in account, whether or not it is locked.
let held = null;
const inTurn = pLimit(1);

const nothingHeld = (userId) => ({
  shelf: accountShelf(userId, "offline"),
  files: offlineFiles(userId),
  userId,
  records: {},
  entries: new Map(),
  fileNames: new Set(),
});

function publish() {
  const { user, isPlus } = accountStore.getState();
  if (!isPlus || held?.userId !== user.id) return offlineStore.setState({ copy: null });
  const { records, entries, files, fileNames } = held;
  const lists = { collections: records.collections?.items, routes: records.routes?.items };
  offlineStore.setState({
    copy: { ...lists, entries, files, fileNames, cachedAt: records.cachedAt },
  });
}
accountStore.subscribe(publish);

function hold(holder, records) {
  holder.records = { ...holder.records, ...records };
  if (CAMPSITE_PARTS.some((name) => name in records)) {
    const entries = CAMPSITE_PARTS.flatMap((name) => holder.records[name]?.items ?? []);
    holder.entries = new Map(entries.map((entry) => [entry.id, entry]));
  }
  publish();
}

async function readHeld(userId) {
  const holder = nothingHeld(userId);
  const read = async (name) => [name, await holder.shelf.get(name)];
  hold(holder, Object.fromEntries(await Promise.all(RECORDS.map(read))));
  // A season may have begun or ended since the server was last reached.
  const today = lightFormat(new Date(), "MM-dd");
  for (const { campsite } of holder.entries.values())
    campsite.openNow = isInSeason(campsite, today);
  holder.fileNames = new Set(await holder.files.names());
  return holder;
}

/** Reads `user`'s store into memory. One that cannot be read is downloaded again. */
export async function openOfflineStore(user) {
  held = null;
  offlineStore.setState({ copy: null, loaded: !user });
  if (!user) return;
  const holder = await inTurn(() => readHeld(user.id)).catch(() => nothingHeld(user.id));
  if (!isSignedIn(user.id)) return;
  held = holder;
  publish();
  offlineStore.setState({ loaded: true });
}

export const heldRecord = (name) => held.records[name];

/** Shows at once, and is taken back if the device cannot store it. */
export async function storeRecord(name, value) {
  const holder = held;
  const before = holder.records[name];
  hold(holder, { [name]: value });
  try {
    await inTurn(() => holder.shelf.set(name, value));
  } catch (error) {
    if (holder.records[name] === value) hold(holder, { [name]: before });
    throw error;
  }
}

export async function storeFile(name, content) {
  const { files, fileNames } = held;
  await inTurn(async () => {
    if (fileNames.size === 0) files.prepare();
    await files.write(name, content);
    fileNames.add(name);
  });
  publish();
}

export function removeFile(name) {
  const { files, fileNames } = held;
  fileNames.delete(name);
  publish();
  return inTurn(() => files.remove(name));
}

export function eraseOfflineStore(userId) {
  const { shelf, files } = nothingHeld(userId);
  // A refresh under way would put things back.
  queryClient.cancelQueries({ queryKey: REFRESH_KEY });
  return inTurn(() => Promise.all([...RECORDS.map(shelf.remove), files.erase()]));
}

/** Empties the signed-in account's store. With Plus it fills again at the next refresh. */
export async function clearOfflineStore() {
  if (!held) return;
  held = nothingHeld(held.userId);
  publish();
  await eraseOfflineStore(held.userId);
  await queryClient.invalidateQueries({ queryKey: REFRESH_KEY, refetchType: "none" });
}

/** The space that the signed-in account's store takes, also while it is locked. */
export async function offlineBytes() {
  const { user } = accountStore.getState();
  if (!user) return 0;
  const { shelf, files } = nothingHeld(user.id);
  const parts = await inTurn(() => Promise.all(OFFLINE_PARTS.map(shelf.get)));
  const texts = parts.filter((part) => part?.items.length).map((part) => JSON.stringify(part));
  return new TextEncoder().encode(texts.join("")).length + (await files.bytes());
}
