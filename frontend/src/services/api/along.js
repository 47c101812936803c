import { api } from "./client";

export const fetchPinsAlong = (search, signal) =>
  api.post("/campsites/along/map", search, { signal });

export const fetchCampsiteBatch = (ids, signal) =>
  api.get("/campsites/batch", { params: { ids }, signal });
