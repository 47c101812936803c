import { HOUR } from "../core/time.js";
import { sweepLooseFiles } from "../services/photos/files.js";
import { deleteUnusedEvidence } from "../services/proposals/claims.js";

export default {
  everyMs: HOUR,
  async run(ctx) {
    await deleteUnusedEvidence(ctx);
    await sweepLooseFiles(ctx);
  },
};
