import { api } from "./client";

export const fetchCampsite = (id, signal) =>
  api.get(`/campsites/${encodeURIComponent(id)}`, { signal });
