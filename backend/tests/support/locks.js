import { inTransaction } from "../../app/db/transaction.js";
import { until } from "./chat.js";

const WAITING = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Resolves once `count` statements are waiting for locks. */
export const untilWaiting = ({ ctx }, count) =>
  until(async () => (await ctx.db.execute(WAITING)).rowCount >= count);

/** Makes each of `calls` in turn wait behind what `hold(tx)` locks, and resolves to their answers. */
export async function queueBehind(server, hold, calls) {
  const answers = [];
  await inTransaction(server.ctx, async (tx) => {
    await hold(tx);
    for (const call of calls) {
      answers.push(call());
      await untilWaiting(server, answers.length);
    }
  });
  return Promise.all(answers);
}
