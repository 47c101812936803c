import pLimit from "p-limit";

import { readToken } from "../../services/accounts/sessions.js";
import { openHub } from "../../services/chat/hub.js";
import { tokenOf } from "../access.js";
import { answerFrame } from "./frames.js";
import { openLine } from "./line.js";

/** Opens this instance's rooms for as long as `api` runs, and resolves to the handler of a socket. */
export async function serveRooms(api, ctx) {
  const hub = await openHub(ctx);
  api.addHook("onClose", hub.close);

  return (socket, { user, headers }) => {
    const token = tokenOf(headers);
    // A socket's frames take turns, so a message may follow its `join` without waiting.
    const inTurn = pLimit(1);
    const line = openLine(socket, (data) => inTurn(answer, data));
    const reader = hub.admit(user, line);
    socket.on("close", () => inTurn(hub.dismiss, reader));

    async function answer(data) {
      const frame = await answerFrame(
        { ctx, hub, reader, readUser: () => readToken(ctx, token) },
        data,
      );
      if (frame) line.send(JSON.stringify(frame));
      if (frame?.code === "unauthenticated") line.close(frame.code);
    }
  };
}
