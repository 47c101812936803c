import { translationRequest } from "@campfern/common/schemas/translation";

import { translateText } from "../../services/translation/translateText.js";

export default async function translateRoutes(api, { ctx }) {
  api.post("/translate", {
    config: { access: "signedIn" },
    schema: { summary: "Translate one text, without keeping it", body: translationRequest },
    handler: ({ user, body }) => translateText(ctx, user, body),
  });
}
