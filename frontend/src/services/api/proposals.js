import { api } from "./client";
import { uploadPhoto } from "./photos";

export const postSuggestion = (suggestion, request) =>
  api.post("/suggestions", suggestion, request);

export const postCorrection = (correction, request) =>
  api.post("/corrections", correction, request);

export async function postClaim({ photos: [photo], ...claim }, request) {
  await uploadPhoto({ photo, purpose: "evidence" }, request);
  return api.post("/claims", { ...claim, evidencePhotoId: photo.id }, request);
}

export const patchCampsite = ({ campsiteId, changes }, request) =>
  api.patch(`/campsites/${campsiteId}`, changes, request);

export const fetchEdits = (campsiteId, { cursor, signal }) =>
  api.get(`/campsites/${encodeURIComponent(campsiteId)}/edits`, { params: { cursor }, signal });

export const fetchOwnCampsites = ({ cursor, signal }) =>
  api.get("/me/campsites", { params: { cursor }, signal });
