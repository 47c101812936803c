import { API_PREFIX } from "@campfern/backend/core/apiPrefix";
import { openSession } from "@campfern/backend/services/accounts/sessions";
import { presentAccount } from "@campfern/backend/services/accounts/users";
import * as z from "zod";

import { ensureTestAccount } from "./ensureTestAccount.js";
import { TEST_ACCOUNTS } from "./testAccounts.js";

export function serveTestLogins(app) {
  app.post(`${API_PREFIX}/dev/logins/:name`, {
    schema: {
      summary: "Sign in to a test account, in development only",
      params: z.object({ name: z.enum(Object.keys(TEST_ACCOUNTS)) }),
    },
    async handler({ params }) {
      const user = await ensureTestAccount(app.ctx, params.name);
      return { token: await openSession(app.ctx, user.id), user: presentAccount(user) };
    },
  });
}
