import { withPoints } from "@campfern/common/line/polyline";

import { api } from "./client";

/** A long route is a few hundred kilobytes, which one bar of signal takes a while to carry. */
const WHOLE_ROUTE = { timeout: 120_000 };

const pathOf = (id) => `/me/routes/${encodeURIComponent(id)}`;

export const fetchPlannedRoute = (trip, signal) =>
  api.post("/routes", { ...trip, line: "polyline" }, { signal }).then(withPoints);

export const fetchRouteSummaries = (signal) => api.get("/me/routes/summaries", { signal });

export const fetchSavedRoute = (id, signal) => api.get(pathOf(id), { signal });

export const createSavedRoute = (route, request) =>
  api.post("/me/routes", route, { ...WHOLE_ROUTE, ...request });

export const deleteSavedRoute = ({ id }, request) => api.delete(pathOf(id), request);
