import { idParams, pageQuery } from "@campfern/common/schemas/fields";

import { blockUser, listBlocks, unblockUser } from "../../services/blocks/blocks.js";
import { noContent } from "../noContent.js";

export default async function blockRoutes(api, { ctx }) {
  api.get("/me/blocks", {
    config: { access: "signedIn" },
    schema: { summary: "The users whom one has blocked", querystring: pageQuery },
    handler: ({ user, query }) => listBlocks(ctx, user, query),
  });

  api.put("/me/blocks/:id", {
    config: { access: "signedIn" },
    schema: { summary: "Block a user", params: idParams },
    handler: noContent(({ user, params }) => blockUser(ctx, user, params.id)),
  });

  api.delete("/me/blocks/:id", {
    config: { access: "signedIn" },
    schema: { summary: "Unblock a user", params: idParams },
    handler: noContent(({ user, params }) => unblockUser(ctx, user, params.id)),
  });
}
