import { codeAttempt, codeRequest } from "@campfern/common/schemas/account";

import { signOut } from "../../services/accounts/sessions.js";
import { requestCode, verifyCode } from "../../services/accounts/signIn.js";
import { networkOf } from "../networks.js";
import { noContent } from "../noContent.js";

export default async function authRoutes(api, { ctx }) {
  api.post("/auth/code", {
    config: { access: "public" },
    schema: { summary: "Mail a sign-in code", body: codeRequest },
    handler: noContent((request) => requestCode(ctx, request.body, networkOf(request))),
  });

  api.post("/auth/verify", {
    config: { access: "public" },
    schema: { summary: "Trade a code for a token", body: codeAttempt },
    handler: (request) => verifyCode(ctx, request.body, networkOf(request)),
  });

  api.post("/auth/sign-out", {
    config: { access: "signedIn" },
    schema: { summary: "End this token" },
    handler: noContent(({ user }) => signOut(ctx, user)),
  });
}
