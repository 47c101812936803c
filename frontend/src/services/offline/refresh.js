import { OFFLINE_PARTS } from "@campfern/common/offline";

import { downloadCover, downloadRoute, fetchPart, fetchPartVersions } from "../api/offline";
import {
  coverFile,
  heldRecord,
  offlineStore,
  removeFile,
  routeFile,
  storeFile,
  storeRecord,
} from "./store";

const EMPTY_PART = { version: null, items: [] };

/** How to download each file that the parts name. Routes matter more, so they come first. */
function wantedFiles({ routes, entries }) {
  const covers = [...entries.values()].flatMap(({ campsite }) => campsite.cover ?? []);
  return new Map([
    ...routes.map((route) => [routeFile(route.id), (signal) => downloadRoute(route, signal)]),
    ...covers.map((cover) => [coverFile(cover.id), (signal) => downloadCover(cover, signal)]),
  ]);
}

/** Deleted or hidden since its part was fetched. The next refresh no longer asks for it. */
function ignoreGone(error) {
  if (error.status !== 404) throw error;
}

function markIncomplete() {
  if (heldRecord("cachedAt")) storeRecord("cachedAt", null).catch(console.warn);
}

async function refreshParts(signal) {
  const versions = await fetchPartVersions(signal);
  for (const name of OFFLINE_PARTS) {
    if (signal.aborted) return;
    const { version, items = [] } = heldRecord(name) ?? {};
    if (version === (versions[name] ?? null)) continue;
    markIncomplete();
    await storeRecord(name, versions[name] ? await fetchPart(name, items, signal) : EMPTY_PART);
  }
}

async function refreshFiles(signal) {
  const { copy } = offlineStore.getState();
  const wanted = wantedFiles(copy);
  await Promise.all([...copy.fileNames].filter((name) => !wanted.has(name)).map(removeFile));
  for (const [name, download] of wanted) {
    if (signal.aborted) return;
    if (copy.fileNames.has(name)) continue;
    markIncomplete();
    const content = await download(signal).catch(ignoreGone);
    if (content) await storeFile(name, content);
  }
}

/**
 * Brings the store up to date, which is one small call when nothing has changed. Each part and file
 * is stored whole as it comes, so a refresh that is cut short leaves the next one less to do.
 */
export async function refreshOfflineStore({ signal }) {
  await refreshParts(signal);
  if (!signal.aborted) await refreshFiles(signal);
  if (!signal.aborted) await storeRecord("cachedAt", new Date().toISOString());
  return null;
}
