import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";

import { conflict } from "../../core/errors.js";
import { findRow } from "../../db/rows.js";
import { inTransaction, takeLock } from "../../db/transaction.js";
import { spendAllowance } from "../limits/allowances.js";

export const holdCreatesOf = (tx, user) => takeLock(tx, `creates of ${user.id}`);

/**
 * Runs `create(tx, id)`, which resolves to the new row, unless `user` has sent this id before. Then
 * the first row comes back, ahead of every other check, so an outbox can always send again.
 * One user's creates take turns, so `create` can count their rows against a quota.
 */
export function createOnce(ctx, user, record, create) {
  const { table, authorKey = "userId", id = randomUUID(), allowance = "creates" } = record;
  return inTransaction(ctx, async (tx) => {
    await holdCreatesOf(tx, user);
    await takeLock(tx, `record ${id}`);
    const first = await findRow(tx, table, eq(table.id, id));
    if (first?.[authorKey] === user.id) return first;
    if (first) throw conflict("id_taken", "That id belongs to someone else's record.");
    await spendAllowance(tx, allowance, user.id);
    return create(tx, id);
  });
}
