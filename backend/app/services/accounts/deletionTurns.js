import { sql } from "drizzle-orm";

import { inTransaction, takeLock } from "../../db/transaction.js";

// Deleting an account locks rows of every kind, and so does moderating. No one order suits them all,
// so a deletion has its turn alone, while moderators share theirs.
const LOCK = "account deletions";

export const takeTurnToDelete = (tx) => takeLock(tx, LOCK);

/** Runs `work(tx)` in a transaction during which no account is deleted. */
export const betweenDeletions = (ctx, work) =>
  inTransaction(ctx, async (tx) => {
    await tx.db.execute(sql`select pg_advisory_xact_lock_shared(hashtextextended(${LOCK}, 0))`);
    return work(tx);
  });
