export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_MENTIONS = 10;
export const MAX_SUGGESTED = 20;
export const MESSAGE_RATE = { count: 5, perMs: 30_000 };

export const CHAT_COLOURS = ["fern", "teal", "sky", "indigo", "plum", "rose", "amber", "slate"];

/** The server sends a `heartbeat` frame this often, so a longer silence means a dead socket. */
export const HEARTBEAT_MS = 20_000;

/** Browsers cannot send a header with a handshake, so they offer this and the token as subprotocols. */
export const BEARER_PROTOCOL = "bearer";
