import { newReport } from "@campfern/common/schemas/moderation";

import { createReport } from "../../services/moderation/reports.js";

export default async function reportRoutes(api, { ctx }) {
  api.post("/reports", {
    config: { access: "poster", creates: true },
    schema: { summary: "Report a post or a user", body: newReport },
    handler: ({ user, body }) => createReport(ctx, user, body),
  });
}
