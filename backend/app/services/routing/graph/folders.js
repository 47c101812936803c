import { randomUUID } from "node:crypto";
import { mkdir, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";

import { ago, DAY } from "../../../core/time.js";

// DATA_DIR/routing holds a folder for each graph, named after when it was finished. Servers use
// the newest, so giving a draft that name is all it takes to swap.
const GRAPH = "graph-";
const DRAFT = "draft-";

const homeIn = (dataDir) => path.join(dataDir, "routing");

export const removeFolder = (folder) => rm(folder, { recursive: true, force: true });

async function listFolders(dataDir, prefix) {
  const names = await readdir(homeIn(dataDir)).catch((error) =>
    error.code === "ENOENT" ? [] : Promise.reject(error),
  );
  return names
    .filter((name) => name.startsWith(prefix))
    .map((name) => path.join(homeIn(dataDir), name));
}

/** Newest first. */
export const listGraphs = async (dataDir) => (await listFolders(dataDir, GRAPH)).sort().reverse();

/** A replaced graph stays until the next build, since a route may be reading it at the swap. */
async function clearLeftovers(dataDir) {
  for (const replaced of (await listGraphs(dataDir)).slice(1)) await removeFolder(replaced);
  for (const draft of await listFolders(dataDir, DRAFT)) {
    if ((await stat(draft)).mtime < ago(DAY)) await removeFolder(draft);
  }
}

export async function startDraft(dataDir) {
  await clearLeftovers(dataDir);
  // Not mkdtemp, whose folder a server that runs as another user could not read.
  const draft = path.join(homeIn(dataDir), DRAFT + randomUUID());
  await mkdir(draft, { recursive: true });
  return draft;
}

/** Makes `folder` the graph in use, even if this machine's clock is behind the last builder's. */
export async function putInUse(dataDir, folder) {
  const [current = ""] = await listGraphs(dataDir);
  const time = Math.max(Date.now(), Number(path.basename(current).slice(GRAPH.length)) + 1);
  const graph = path.join(homeIn(dataDir), GRAPH + time);
  await rename(folder, graph);
  return graph;
}
