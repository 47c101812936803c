import { createStore } from "zustand";

import { settings } from "../database/settings";

export const FEWEST_COMPARED = 2;
export const MOST_COMPARED = 3;

const KEY = "comparison";

// Enough to name and draw a campsite with no connection. Its facts are always fetched afresh.
const KEPT = ["id", "name", "nearTown", "lat", "lon", "tents", "caravans", "motorhomes", "cover"];

/** The campsites chosen for comparing, kept on the device. */
export const comparisonStore = createStore(() => ({ sites: [] }));

export async function restoreComparison() {
  comparisonStore.setState({ sites: (await settings.get(KEY)) ?? [] });
}

function save(sites) {
  comparisonStore.setState({ sites });
  return sites.length > 0 ? settings.set(KEY, sites) : settings.remove(KEY);
}

const allBut = (id) => comparisonStore.getState().sites.filter((site) => site.id !== id);

export function addToComparison(site) {
  const kept = Object.fromEntries(KEPT.map((field) => [field, site[field]]));
  return save([...allBut(site.id), kept].slice(-MOST_COMPARED));
}

export const removeFromComparison = (id) => save(allBut(id));

export const clearComparison = () => save([]);
