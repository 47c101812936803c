import { id, idParams, pageQuery } from "@campfern/common/schemas/fields";
import { decision, queueParams } from "@campfern/common/schemas/moderation";

import { listAuditLog, undoEntry } from "../../services/moderation/auditLog.js";
import { countQueues, decide, listQueue } from "../../services/moderation/queues.js";
import { listSuspended, setSuspended } from "../../services/moderation/suspensions.js";
import { noContent } from "../noContent.js";

export default async function moderationRoutes(api, { ctx }) {
  api.get("/moderation", {
    config: { access: "moderator" },
    schema: { summary: "How many items wait in each queue" },
    handler: () => countQueues(ctx),
  });

  api.get("/moderation/:queue", {
    config: { access: "moderator" },
    schema: { summary: "A queue, oldest first", params: queueParams, querystring: pageQuery },
    handler: ({ user, params, query }) => listQueue(ctx, user, params.queue, query),
  });

  api.post("/moderation/:queue/:id", {
    config: { access: "moderator" },
    schema: { summary: "Decide an item", params: queueParams.extend({ id }), body: decision },
    handler: ({ user, params, body }) => decide(ctx, user, params, body),
  });

  api.get("/audit-log", {
    config: { access: "moderator" },
    schema: { summary: "Decisions and edits, newest first", querystring: pageQuery },
    handler: ({ query }) => listAuditLog(ctx, query),
  });

  api.post("/audit-log/:id/undo", {
    config: { access: "moderator" },
    schema: { summary: "Undo a logged action", params: idParams },
    handler: noContent(({ user, params }) => undoEntry(ctx, user, params.id)),
  });

  api.get("/suspensions", {
    config: { access: "moderator" },
    schema: { summary: "Suspended users", querystring: pageQuery },
    handler: ({ query }) => listSuspended(ctx, query),
  });

  api.put("/suspensions/:id", {
    config: { access: "moderator" },
    schema: { summary: "Suspend a user", params: idParams },
    handler: noContent(({ user, params }) => setSuspended(ctx, user, params.id, true)),
  });

  api.delete("/suspensions/:id", {
    config: { access: "moderator" },
    schema: { summary: "End a user's suspension", params: idParams },
    handler: noContent(({ user, params }) => setSuspended(ctx, user, params.id, false)),
  });
}
