import { api } from "./client";
import { geoParams } from "./geoParams";

export const fetchPlaces = (query, signal) =>
  api.get("/geocode", { params: geoParams(query), signal });
