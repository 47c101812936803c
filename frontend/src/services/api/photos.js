import { photoFiles } from "../../database/photoFiles";
import { accountStore } from "../account/accountStore";
import { PhotoError } from "../photos/PhotoError";
import { ApiError } from "./ApiError";
import { api } from "./client";

// On one bar of signal an upload takes minutes, so the limit is on standing still. It allows for the
// system's buffer, which is still emptying when the progress says that all is sent.
const LONGEST_STALL_MS = 120_000;

export const fetchPhotos = (campsiteId, { cursor, signal }) =>
  api.get(`/campsites/${encodeURIComponent(campsiteId)}/photos`, { params: { cursor }, signal });

export const deletePhoto = ({ id }, request) => api.delete(`/photos/${id}`, request);

async function postWhileMoving(form, { signal, onUploadProgress }) {
  const stalled = new AbortController();
  let watch;
  function keepWatching() {
    clearTimeout(watch);
    watch = setTimeout(() => stalled.abort(), LONGEST_STALL_MS);
  }

  keepWatching();
  try {
    return await api.post("/photos", form, {
      timeout: 0,
      signal: AbortSignal.any([signal, stalled.signal]),
      onUploadProgress(event) {
        keepWatching();
        onUploadProgress(event);
      },
    });
  } catch (error) {
    throw stalled.signal.aborted ? new ApiError({ code: "timeout" }) : error;
  } finally {
    clearTimeout(watch);
  }
}

/**
 * Sends a kept `photo` of `campsiteId`, or with `purpose: "evidence"`, from an outbox kind. It gets
 * the same id on the server, so this is safe to run twice. Resolves to the server's Photo.
 */
export async function uploadPhoto({ photo, ...fields }, request) {
  const file = await photoFiles.read(accountStore.getState().user.id, photo.id);
  if (!file) throw new PhotoError("rules.photoGone");
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...fields, id: photo.id, file })) {
    form.append(name, value);
  }
  return (await postWhileMoving(form, request)).items[0];
}
