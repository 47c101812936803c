import { eq, lt, sql } from "drizzle-orm";

import { digest } from "../../core/digest.js";
import { rateLimited } from "../../core/errors.js";
import { HOUR, SECOND } from "../../core/time.js";
import { preparedQuery } from "../../db/prepared.js";
import { allowances } from "../../models/allowances.js";

/** Each allows `count` uses at once, and earns them back evenly over `perMs`. */
export const ALLOWANCES = {
  codesPerAddress: { count: 8, perMs: HOUR },
  triesPerAddress: { count: 15, perMs: 4 * HOUR },
  // A whole campsite shares one Wi-Fi.
  codesPerNetwork: { count: 600, perMs: HOUR },
  triesPerNetwork: { count: 1200, perMs: HOUR },
  // These are per user, and leave room for an outbox that empties after a week away.
  writes: { count: 3000, perMs: HOUR },
  creates: { count: 1000, perMs: 12 * HOUR },
  photos: { count: 500, perMs: 24 * HOUR },
  // Spent also by a file that is then refused, since decoding it keeps a processor busy.
  uploadedFiles: { count: 1500, perMs: 24 * HOUR },
  // Each one keeps the translator's processor busy.
  translations: { count: 200, perMs: HOUR },
};

const keyOf = (name, who) => `${name}:${digest(who)}`;
const interval = (name) => sql`${sql.placeholder(name)} * interval '1 millisecond'`;

const spendIfLeft = preparedQuery("spend_allowance", ({ db }) => {
  const refilledAt = sql`greatest(${allowances.refilledAt}, now()) + ${interval("costMs")}`;
  return db
    .insert(allowances)
    .values({ key: sql.placeholder("key"), refilledAt: sql`now() + ${interval("costMs")}` })
    .onConflictDoUpdate({
      target: allowances.key,
      set: { refilledAt },
      setWhere: sql`${refilledAt} <= clock_timestamp() + ${interval("perMs")}`,
    });
});

/** Takes `uses` from `who`'s allowance, or refuses with the time until there are that many. */
export async function spendAllowance(ctx, name, who, uses = 1) {
  const { count, perMs } = ALLOWANCES[name];
  const key = keyOf(name, who);
  const costMs = (uses * perMs) / count;
  const { rowCount } = await spendIfLeft(ctx, { key, costMs, perMs });
  if (rowCount) return;
  const [spent] = await ctx.db.select().from(allowances).where(eq(allowances.key, key));
  throw rateLimited(Math.max(SECOND, (spent?.refilledAt ?? 0) - Date.now() - perMs + costMs));
}

export const refillAllowance = (ctx, name, who) =>
  ctx.db.delete(allowances).where(eq(allowances.key, keyOf(name, who)));

export const forgetRefilledAllowances = (ctx) =>
  ctx.db.delete(allowances).where(lt(allowances.refilledAt, sql`now()`));
