import { api } from "./client";
import { geoParams } from "./geoParams";

export const fetchMapMarkers = (query, signal) =>
  api.get("/campsites/map", { params: geoParams(query), signal });

export const fetchCampsitePage = (query, signal) =>
  api.get("/campsites", { params: geoParams(query), signal });
