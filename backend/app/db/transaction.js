import { withConnection } from "./pool.js";
import { preparedText } from "./prepared.js";

/**
 * Runs `work` with a copy of `ctx` whose `db` is a transaction. Services take either kind of
 * context, so they compose: inside a transaction, this joins it.
 */
export async function inTransaction(ctx, work) {
  if (ctx.followUps) return work(ctx);
  const followUps = [];
  // Drizzle never returns a connection to the pool if BEGIN fails on it, so we lend it one.
  const result = await withConnection(ctx.db, (db) =>
    db.transaction(() => work({ ...ctx, db, followUps })),
  );
  for (const followUp of followUps) await afterCommit(ctx, followUp);
  return result;
}

/**
 * Runs `followUp(ctx)` once the transaction has committed, before its caller goes on. The write
 * stands by then, so a failure is logged and not thrown.
 */
export async function afterCommit(ctx, followUp) {
  if (ctx.followUps) return void ctx.followUps.push(followUp);
  try {
    await followUp(ctx);
  } catch (err) {
    ctx.log.warn({ err }, "A step after a commit failed");
  }
}

const lockEach = preparedText(
  "take_locks",
  "select pg_advisory_xact_lock(hashtextextended(name, 0)) from unnest($1::text[]) as name",
);

/** Waits for each named lock in turn. The transaction holds them to its end, on every instance. */
export const takeLock = (ctx, ...names) => lockEach(ctx, [names]);
