import { api, apiAddress } from "./client";
import { postReport } from "./safety";

/** Each item brings a map or a photo with it. */
const QUEUE_PAGE_SIZE = 10;

const pagesOf =
  (path, limit) =>
  ({ cursor, signal }) =>
    api.get(path, { params: { cursor, limit }, signal });

export const fetchQueueCounts = ({ signal }) => api.get("/moderation", { signal });

export const fetchQueue = (queue, page) => pagesOf(`/moderation/${queue}`, QUEUE_PAGE_SIZE)(page);

export const postDecision = (queue, id, decision) =>
  api.post(`/moderation/${queue}/${id}`, decision);

/** Hides what a moderator comes across, by reporting it and upholding that report. */
export async function hidePost(targetType, targetId) {
  const report = await postReport({ targetType, targetId, reason: "other" });
  await postDecision("reports", report.id, { action: "hide" });
}

export const fetchAuditLog = pagesOf("/audit-log");

export const postUndo = ({ id }) => api.post(`/audit-log/${id}/undo`);

export const fetchSuspensions = pagesOf("/suspensions");

export const putSuspension = ({ id }) => api.put(`/suspensions/${id}`);

export const deleteSuspension = ({ id }) => api.delete(`/suspensions/${id}`);

export const patchCampsiteStatus = ({ id }, status) => api.patch(`/campsites/${id}`, { status });

export const fetchOwners = ({ id }, signal) => api.get(`/campsites/${id}/owners`, { signal });

export const deleteOwner = (site, owner) => api.delete(`/campsites/${site.id}/owners/${owner.id}`);

export const fullPhotoAddress = (id) => apiAddress(`/photos/${encodeURIComponent(id)}/full.jpg`);
