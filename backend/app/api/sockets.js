import { BEARER_PROTOCOL } from "@campfern/common/chat";
import websocket from "@fastify/websocket";

import { SECOND } from "../core/time.js";

/** Room for the longest message, even with every character written as an escape. */
export const MAX_FRAME_BYTES = 16 * 1024;

const CLOSE_CODES = {
  stopping: 1001,
  too_fast: 1008,
  too_many: 1008,
  out_of_touch: 1013,
  unauthenticated: 4401,
};

export const closeSocket = (socket, reason) => socket.close(CLOSE_CODES[reason], reason);

export async function acceptSockets(app) {
  await app.register(websocket, {
    options: {
      maxPayload: MAX_FRAME_BYTES,
      // A phone that has lost its signal never answers a close, and must not hold up a shutdown.
      closeTimeout: 2 * SECOND,
      // By default the first protocol is echoed, which may be the token.
      handleProtocols: (offered) => offered.has(BEARER_PROTOCOL) && BEARER_PROTOCOL,
    },
    // These are the client's faults, and the socket is already closing with a code that says which.
    errorHandler: (err) => app.log.debug({ err }, "A socket broke the protocol"),
    async preClose() {
      for (const socket of app.websocketServer.clients) closeSocket(socket, "stopping");
      app.websocketServer.close();
    },
  });
}
