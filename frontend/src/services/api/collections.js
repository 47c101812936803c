import { versionsOf, withKnown } from "@campfern/common/versions";

import { api } from "./client";

const PAGE_SIZE = 100;

const fetchPage = (path, params, signal) =>
  api.get(path, { params: { ...params, limit: PAGE_SIZE }, signal });

async function fetchEvery(path, params, signal) {
  const { items, nextCursor: cursor } = await fetchPage(path, params, signal);
  return cursor ? [...items, ...(await fetchEvery(path, { ...params, cursor }, signal))] : items;
}

/** All of them. Those in `known` that have not changed are not downloaded again. */
export const fetchCollections = async (known, signal) =>
  withKnown(await fetchEvery("/collections", { have: versionsOf(known) }, signal), known);

export const fetchSavedPage = (id, { cursor, signal }) =>
  fetchPage(`/collections/${id}/campsites`, { cursor }, signal);

export const fetchAllSaved = (id) => fetchEvery(`/collections/${id}/campsites`);

export const postCollection = ({ id, name }, request) =>
  api.post("/collections", { id, name }, request);

export const patchCollection = ({ id, name }, request) =>
  api.patch(`/collections/${id}`, { name }, request);

export const deleteCollection = ({ id }, request) => api.delete(`/collections/${id}`, request);

export const putSaved = (collection, site, request) =>
  api.put(`/collections/${collection.id}/campsites/${site.id}`, {}, request);

export const deleteSaved = (collection, site, request) =>
  api.delete(`/collections/${collection.id}/campsites/${site.id}`, request);
