import { profileChanges } from "@campfern/common/schemas/account";

import { presentAccount, updateProfile } from "../../services/accounts/users.js";

export default async function meRoutes(api, { ctx }) {
  api.get("/me", {
    config: { access: "signedIn" },
    schema: { summary: "The signed-in user, with their entitlement" },
    handler: async ({ user }) => presentAccount(user),
  });

  api.patch("/me", {
    config: { access: "signedIn" },
    schema: { summary: "Change the profile", body: profileChanges },
    handler: ({ user, body }) => updateProfile(ctx, user, body),
  });
}
