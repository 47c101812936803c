import { purchase } from "@campfern/common/schemas/purchases";

import { redeemReceipt } from "../../services/plus/purchases.js";

export default async function purchaseRoutes(api, { ctx }) {
  api.post("/me/purchases", {
    config: { access: "signedIn" },
    schema: { summary: "Turn a store's receipt into Campfern Plus", body: purchase },
    handler: ({ user, body }) => redeemReceipt(ctx, user, body),
  });
}
