import { offlineStore, routeFile } from "./store";

/** A saved route with its points and steps, or null if the offline store cannot give it. */
export async function readKeptRoute(id) {
  const { copy } = offlineStore.getState();
  const name = routeFile(id);
  return copy?.fileNames.has(name) ? JSON.parse(await copy.files.text(name)) : null;
}
