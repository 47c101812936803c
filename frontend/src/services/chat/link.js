import { HEARTBEAT_MS } from "@campfern/common/chat";

import { accountStore } from "../account/accountStore";
import { apiAddress } from "../api/client";
import { isOnline, onConnectionChange } from "../connection";
import { onResume } from "../foreground";
import { noticeMessage } from "../inbox";
import { openSocket } from "./openSocket";

const ANSWER_WITHIN_MS = 10_000;
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

/** Uneven, so that a room whose server has restarted does not all come back at once. */
const pauseAfter = (failures) =>
  Math.min(FIRST_PAUSE_MS * 2 ** (failures - 1), LONGEST_PAUSE_MS) * (1 - Math.random() / 2);

/**
 * Keeps a socket in `room`, and calls `onState` with "connecting", "live" or, while it pauses after
 * a failure, "waiting". Returns `{ reconnect, stop }`.
 */
export function linkRoom(room, onState) {
  let socket = null;
  let timer;
  let failures = 0;

  function expectFrameWithin(limitMs) {
    clearTimeout(timer);
    timer = setTimeout(fail, limitMs);
  }

  function hangUp() {
    clearTimeout(timer);
    const closing = socket;
    socket = null;
    closing?.close();
    room.loseStep();
  }

  function fail() {
    hangUp();
    failures += 1;
    onState("waiting");
    timer = setTimeout(reconnect, pauseAfter(failures));
    // A refused handshake looks like a dead network, but a call that gets a 401 signs out.
    // This also keeps the room moving on a Wi-Fi that lets no socket through.
    room.catchUp().catch(() => {});
  }

  async function receive(from, data) {
    const frame = JSON.parse(data);
    expectFrameWithin(HEARTBEAT_MS + ANSWER_WITHIN_MS);
    if (frame.type === "error") throw new Error(frame.code);
    if (frame.type === "message") noticeMessage(frame.message);
    if (frame.type !== "joined" && frame.type !== "stale") return room.hear(frame);
    await room.fallInStep();
    if (from !== socket) return;
    failures = 0;
    onState("live");
  }

  function reconnect() {
    hangUp();
    onState("connecting");
    const { token } = accountStore.getState();
    if (!token || !isOnline()) return;
    const opened = openSocket(apiAddress("/chat/socket").replace(/^http/, "ws"), token);
    const failIfCurrent = () => opened === socket && fail();
    socket = opened;
    expectFrameWithin(ANSWER_WITHIN_MS);
    opened.onopen = () => opened.send(JSON.stringify({ type: "join", country: room.country }));
    opened.onmessage = ({ data }) =>
      opened === socket && receive(opened, data).catch(failIfCurrent);
    opened.onclose = failIfCurrent;
  }

  // A phone's socket dies silently while the app is in the background.
  const watches = [onConnectionChange(reconnect), onResume(reconnect)];
  reconnect();

  function stop() {
    for (const stopWatching of watches) stopWatching();
    hangUp();
  }

  return { reconnect, stop };
}
