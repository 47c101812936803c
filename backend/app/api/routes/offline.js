import { knownVersionsQuery, offlinePartParams } from "@campfern/common/schemas/collections";

import { getOfflinePart, listOfflineParts } from "../../services/offline/parts.js";

export default async function offlineRoutes(api, { ctx }) {
  api.get("/me/offline", {
    config: { access: "signedIn" },
    schema: { summary: "The versions of the offline store's parts (Plus)" },
    handler: ({ user }) => listOfflineParts(ctx, user),
  });

  api.get("/me/offline/:part", {
    config: { access: "signedIn" },
    schema: {
      summary: "A part of the offline store (Plus)",
      params: offlinePartParams,
      querystring: knownVersionsQuery,
    },
    handler: ({ user, params, query }) => getOfflinePart(ctx, user, { ...params, ...query }),
  });
}
