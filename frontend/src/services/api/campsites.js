import { api } from "./client";

export const fetchCampsite = (id, signal) =>
  api.get(`/campsites/${encodeURIComponent(id)}`, { signal });

export const putAnswer = ({ campsiteId, fact, value }, request) =>
  api.put(`/campsites/${campsiteId}/answers/${fact}`, { value }, request);
