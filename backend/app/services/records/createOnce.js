import { randomUUID } from "node:crypto";

import { conflict } from "../../core/errors.js";
import { findById } from "../../db/rows.js";
import { inTransaction, takeLock } from "../../db/transaction.js";
import { spendAllowance } from "../limits/allowances.js";

const createsOf = (user) => `creates of ${user.id}`;

export const holdCreatesOf = (tx, user) => takeLock(tx, createsOf(user));

/**
 * Runs `create(tx, id)`, which resolves to the new row, unless `user` has sent this id before. Then
 * the first row comes back, ahead of every other check, so an outbox can always send again.
 * One user's creates take turns, so `create` can count their rows against a quota.
 */
export function createOnce(ctx, user, record, create) {
  const { table, authorKey = "userId", id = randomUUID(), allowance = "creates" } = record;
  return inTransaction(ctx, async (tx) => {
    await takeLock(tx, createsOf(user), `record ${id}`);
    const first = await findById(tx, table, id);
    if (first?.[authorKey] === user.id) return first;
    if (first) throw conflict("id_taken", "That id belongs to someone else's record.");
    await spendAllowance(tx, allowance, user.id);
    return create(tx, id);
  });
}
