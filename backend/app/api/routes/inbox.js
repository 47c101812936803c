import { pageQuery } from "@campfern/common/schemas/fields";
import * as z from "zod";

import { countUnread, listInbox, markRead } from "../../services/inbox/reading.js";

// PostgreSQL has no year 0.
const readUntil = z.object({ until: z.iso.datetime().regex(/^[1-9]/) });

export default async function inboxRoutes(api, { ctx }) {
  api.get("/me/notifications", {
    config: { access: "signedIn" },
    schema: { summary: "The inbox, newest first", querystring: pageQuery },
    handler: ({ user, query }) => listInbox(ctx, user, query),
  });

  api.get("/me/notifications/unread", {
    config: { access: "signedIn" },
    schema: { summary: "How many inbox entries are unread" },
    handler: ({ user }) => countUnread(ctx, user),
  });

  api.post("/me/notifications/read", {
    config: { access: "signedIn" },
    schema: { summary: "Mark the inbox read up to a time", body: readUntil },
    handler: ({ user, body }) => markRead(ctx, user, body),
  });
}
