import { historyQuery, newMessage, roomParams, writersQuery } from "@campfern/common/schemas/chat";

import { invalid } from "../../core/errors.js";
import { listMessages } from "../../services/chat/history.js";
import { postMessage } from "../../services/chat/posting.js";
import { listWriters } from "../../services/chat/writers.js";
import { serveRooms } from "../chat/socket.js";

export default async function chatRoutes(api, { ctx }) {
  api.get("/chat/socket", {
    config: { access: "signedIn" },
    schema: { summary: "The WebSocket of the chat rooms" },
    wsHandler: await serveRooms(api, ctx),
    handler() {
      throw invalid(undefined, "Open this address as a WebSocket.");
    },
  });

  api.get("/chat/:country", {
    config: { access: "signedIn" },
    schema: { summary: "A room's messages", params: roomParams, querystring: historyQuery },
    handler: ({ user, params, query }) => listMessages(ctx, user, params.country, query),
  });

  api.post("/chat/:country", {
    config: { access: "poster", creates: true },
    schema: { summary: "Write in a room", params: roomParams, body: newMessage },
    handler: ({ user, params, body }) => postMessage(ctx, user, params.country, body),
  });

  api.get("/chat/:country/writers", {
    config: { access: "signedIn" },
    schema: { summary: "People to mention", params: roomParams, querystring: writersQuery },
    handler: ({ user, params, query }) => listWriters(ctx, user, params.country, query),
  });
}
