import { api } from "./client";

export const fetchMessages = (country, params, signal) =>
  api.get(`/chat/${country}`, { params, signal });

export const fetchWriters = (country, q, signal) =>
  api.get(`/chat/${country}/writers`, { params: { q }, signal });

export function postToRoom({ country, id, text, replyToId, mentioned }, request) {
  const mentions = mentioned.map((person) => person.id);
  return api.post(`/chat/${country}`, { id, text, replyToId, mentions }, request);
}
