import { eq } from "drizzle-orm";

import { announce } from "../../db/announcements.js";
import { inTransaction } from "../../db/transaction.js";
import { signInCodes, users } from "../../models/accounts.js";
import { reports } from "../../models/moderation.js";
import { recountAnswersOf } from "../answers/answering.js";
import { deletePosts } from "../posts/deletion.js";
import { POST_KINDS } from "../posts/kinds.js";
import { holdCreatesOf } from "../records/createOnce.js";
import { takeTurnToDelete } from "./deletionTurns.js";

/** Posts and answers have effects to undo, such as ratings. The other rows go with the user's own. */
export function deleteAccount(ctx, user) {
  return inTransaction(ctx, async (tx) => {
    // So that a post on its way in is either deleted here or refused.
    await holdCreatesOf(tx, user);
    await takeTurnToDelete(tx);
    // Reports are locked ahead of ratings, as they are when a reported review is deleted.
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
