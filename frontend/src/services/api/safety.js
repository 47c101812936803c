import { api } from "./client";

export const postReport = (report, request) => api.post("/reports", report, request);

export const fetchBlocks = ({ cursor, signal }) =>
  api.get("/me/blocks", { params: { cursor }, signal });

export const putBlock = ({ id }, request) => api.put(`/me/blocks/${id}`, undefined, request);

export const deleteBlock = ({ id }, request) => api.delete(`/me/blocks/${id}`, request);
