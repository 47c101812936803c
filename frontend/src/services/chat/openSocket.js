import { bearer } from "../api/client";

export const openSocket = (address, token) =>
  new WebSocket(address, null, { headers: { Authorization: bearer(token) } });
