import { api } from "./client";

const PAGE_SIZE = 15;

const reviewsOf = (campsiteId) => `/campsites/${encodeURIComponent(campsiteId)}/reviews`;

export const fetchReviews = (campsiteId, { cursor, signal }) =>
  api.get(reviewsOf(campsiteId), { params: { cursor, limit: PAGE_SIZE }, signal });

/**
 * The device cannot always know whether a post has reached the server. Creating it again brings back
 * the one that is there, which is then edited if it differs.
 */
async function createOrEdit(createPath, editPath, { id, ...written }, request) {
  const post = await api.post(createPath, { id, ...written }, request);
  const isCurrent = Object.entries(written).every(([field, value]) => post[field] === value);
  return isCurrent ? post : api.patch(`${editPath}/${id}`, written, request);
}

export const saveReview = ({ campsiteId, ...review }, request) =>
  createOrEdit(reviewsOf(campsiteId), "/reviews", review, request);

export const saveReply = ({ reviewId, id, text }, request) =>
  createOrEdit(`/reviews/${encodeURIComponent(reviewId)}/reply`, "/replies", { id, text }, request);

export const deleteReview = ({ id }, request) => api.delete(`/reviews/${id}`, request);

export const deleteReply = ({ id }, request) => api.delete(`/replies/${id}`, request);
