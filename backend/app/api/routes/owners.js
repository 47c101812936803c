import { campsiteChanges } from "@campfern/common/schemas/campsiteChanges";
import { id, idParams, pageQuery } from "@campfern/common/schemas/fields";

import { listEdits } from "../../services/moderation/auditLog.js";
import { changeCampsite } from "../../services/owners/edits.js";
import { listOwnCampsites, ownersOf, removeOwner } from "../../services/owners/ownership.js";
import { noContent } from "../noContent.js";

export default async function ownerRoutes(api, { ctx }) {
  api.get("/me/campsites", {
    config: { access: "signedIn" },
    schema: { summary: "The campsites that one owns", querystring: pageQuery },
    handler: ({ user, query }) => listOwnCampsites(ctx, user, query),
  });

  api.patch("/campsites/:id", {
    config: { access: "poster" },
    schema: { summary: "Edit as an owner or moderator", params: idParams, body: campsiteChanges },
    handler: ({ user, params, body }) => changeCampsite(ctx, user, params.id, body),
  });

  api.get("/campsites/:id/edits", {
    config: { access: "signedIn" },
    schema: { summary: "A campsite's edit log", params: idParams, querystring: pageQuery },
    handler: ({ user, params, query }) => listEdits(ctx, user, params.id, query),
  });

  api.get("/campsites/:id/owners", {
    config: { access: "moderator" },
    schema: { summary: "A campsite's owners", params: idParams },
    handler: async ({ params }) => ({ items: await ownersOf(ctx, params.id), nextCursor: null }),
  });

  api.delete("/campsites/:id/owners/:userId", {
    config: { access: "moderator" },
    schema: { summary: "Remove an owner", params: idParams.extend({ userId: id }) },
    handler: noContent(({ user, params }) =>
      removeOwner(ctx, user, { campsiteId: params.id, userId: params.userId }),
    ),
  });
}
