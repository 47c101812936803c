import { profileChanges } from "@campfern/common/schemas/account";

import { deleteAccount } from "../../services/accounts/deleteAccount.js";
import { presentAccount, updateProfile } from "../../services/accounts/users.js";
import { noContent } from "../noContent.js";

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

  api.delete("/me", {
    config: { access: "signedIn" },
    schema: { summary: "Delete the account and all that it posted" },
    handler: noContent(({ user }) => deleteAccount(ctx, user)),
  });
}
