import { api, apiAddress } from "./client";

export const fetchCampsite = (id, signal) =>
  api.get(`/campsites/${encodeURIComponent(id)}`, { signal });

/** The campsite's page in the web app, which the server serves beside the API. */
export const campsiteLink = (id) => new URL(`/campsites/${id}`, apiAddress("/")).href;
