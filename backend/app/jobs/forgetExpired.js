import { HOUR } from "../core/time.js";
import { forgetUnusedSessions } from "../services/accounts/sessions.js";
import { forgetExpiredCodes } from "../services/accounts/signIn.js";
import { forgetReadEntries } from "../services/inbox/expiry.js";
import { forgetRefilledAllowances } from "../services/limits/allowances.js";

export default {
  everyMs: HOUR,
  async run(ctx) {
    await forgetExpiredCodes(ctx);
    await forgetUnusedSessions(ctx);
    await forgetRefilledAllowances(ctx);
    await forgetReadEntries(ctx);
  },
};
