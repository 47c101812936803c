import { pageQuery } from "@campfern/common/schemas/fields";
import { newClaim, newCorrection, newSuggestion } from "@campfern/common/schemas/proposals";

import { claimQueue, createClaim } from "../../services/proposals/claims.js";
import { correctionQueue, createCorrection } from "../../services/proposals/corrections.js";
import { createSuggestion, suggestionQueue } from "../../services/proposals/suggestions.js";

export default async function proposalRoutes(api, { ctx }) {
  api.post("/suggestions", {
    config: { access: "poster", creates: true },
    schema: { summary: "Suggest a campsite", body: newSuggestion },
    handler: ({ user, body }) => createSuggestion(ctx, user, body),
  });

  api.get("/me/suggestions", {
    config: { access: "signedIn" },
    schema: { summary: "One's own suggestions", querystring: pageQuery },
    handler: ({ user, query }) => suggestionQueue.listOwn(ctx, user, query),
  });

  api.post("/corrections", {
    config: { access: "poster", creates: true },
    schema: { summary: "Report incorrect information", body: newCorrection },
    handler: ({ user, body }) => createCorrection(ctx, user, body),
  });

  api.get("/me/corrections", {
    config: { access: "signedIn" },
    schema: { summary: "One's own corrections", querystring: pageQuery },
    handler: ({ user, query }) => correctionQueue.listOwn(ctx, user, query),
  });

  api.post("/claims", {
    config: { access: "poster", creates: true },
    schema: { summary: "Ask to manage a campsite", body: newClaim },
    handler: ({ user, body }) => createClaim(ctx, user, body),
  });

  api.get("/me/claims", {
    config: { access: "signedIn" },
    schema: { summary: "One's own claims", querystring: pageQuery },
    handler: ({ user, query }) => claimQueue.listOwn(ctx, user, query),
  });
}
