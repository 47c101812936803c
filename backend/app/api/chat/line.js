import { HEARTBEAT_MS } from "@campfern/common/chat";

import { closeSocket } from "../sockets.js";

export const MAX_FRAMES_PER_BEAT = 120;
const MAX_UNREAD_BYTES = 256 * 1024;

const AS_TEXT = { binary: false };
const HEARTBEAT = JSON.stringify({ type: "heartbeat" });

/**
 * Holds a socket to its limits: it is dropped when it falls silent, reads too slowly or sends too
 * fast. Hands each frame to `onFrame(data)`, and returns `{ send(json), close(reason) }`.
 */
export function openLine(socket, onFrame) {
  let answered = true;
  let frames = 0;

  function send(json) {
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
    else socket.send(json, AS_TEXT);
  }

  const close = (reason) => closeSocket(socket, reason);

  function receive(data) {
    frames += 1;
    if (frames > MAX_FRAMES_PER_BEAT) close("too_fast");
    if (socket.readyState === socket.OPEN) onFrame(data);
  }

  function beat() {
    if (!answered) return socket.terminate();
    answered = false;
    frames = 0;
    socket.ping();
    // A browser answers a ping without telling the page.
    send(HEARTBEAT);
  }

  const heartbeats = setInterval(beat, HEARTBEAT_MS);
  socket.on("close", () => clearInterval(heartbeats));
  socket.on("pong", () => (answered = true));
  socket.on("message", receive);
  return { send, close };
}
