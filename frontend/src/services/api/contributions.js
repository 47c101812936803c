import { api } from "./client";

export const fetchContributions = (list, { cursor, signal }) =>
  api.get(`/me/${list}`, { params: { cursor }, signal });
