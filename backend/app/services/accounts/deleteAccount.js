import { eq } from "drizzle-orm";

import { announce } from "../../db/announcements.js";
import { inTransaction } from "../../db/transaction.js";
import { signInCodes, users } from "../../models/accounts.js";
import { campsiteOwners } from "../../models/campsites.js";
import { reports } from "../../models/moderation.js";
import { claims, corrections, suggestions } from "../../models/proposals.js";
import { recountAnswersOf } from "../answers/answering.js";
import { deletePosts } from "../posts/deletion.js";
import { POST_KINDS } from "../posts/kinds.js";
import { holdCreatesOf } from "../records/createOnce.js";

/** Posts and answers have effects to undo, such as ratings. The other rows go with the user's own. */
export function deleteAccount(ctx, user) {
  return inTransaction(ctx, async (tx) => {
    // So that a post on its way in is either deleted here or refused.
    await holdCreatesOf(tx, user);
    // A moderator who holds one of these goes on to need the user's row, which must come last.
    for (const table of [suggestions, corrections, claims, campsiteOwners]) {
      await tx.db.delete(table).where(eq(table.userId, user.id));
    }
    // Reports are locked ahead of chat rooms, as a moderator's decision locks them.
    await tx.db.update(reports).set({ note: null }).where(eq(reports.reporterId, user.id));
    for (const [type, { table }] of Object.entries(POST_KINDS)) {
      await deletePosts(tx, type, eq(table.userId, user.id));
    }
    await tx.db.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await recountAnswersOf(tx, user.id);
    await tx.db.delete(users).where(eq(users.id, user.id));
    await announce(tx, { type: "signedOut", userId: user.id });
  });
}
