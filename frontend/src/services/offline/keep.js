import { partOfCampsite } from "@campfern/common/offline";

import { heldRecord, offlineStore, routeFile, storeFile, storeRecord } from "./store";

// What has just been sent goes into the store at once, since the signal may be gone before the
// refresh that follows. A part changed here has no version, so that refresh checks it.

const isOpen = () => offlineStore.getState().copy !== null;

export function changePart(name, change) {
  if (!isOpen()) return;
  storeRecord(name, { items: change(heldRecord(name)?.items ?? []) }).catch(console.warn);
}

export function keepCampsite(campsite) {
  const { id } = campsite;
  if (offlineStore.getState().copy?.entries.has(id)) return;
  changePart(partOfCampsite(id), (entries) => [...entries, { id, campsite }]);
}

const without = (routes, id) => routes.filter((route) => route.id !== id);

export function keepRoute(route) {
  if (!isOpen()) return;
  const { points, steps, ...summary } = route;
  storeFile(routeFile(route.id), JSON.stringify(route)).catch(console.warn);
  changePart("routes", (routes) => [summary, ...without(routes, route.id)]);
}

export const dropRoute = (id) => changePart("routes", (routes) => without(routes, id));
