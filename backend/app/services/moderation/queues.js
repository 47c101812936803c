import { invalid } from "../../core/errors.js";
import { readPage } from "../../db/paging.js";
import { users } from "../../models/accounts.js";
import { betweenDeletions } from "../accounts/deletionTurns.js";
import { claimQueue } from "../proposals/claims.js";
import { correctionQueue } from "../proposals/corrections.js";
import { suggestionQueue } from "../proposals/suggestions.js";
import { PERSON, withPeople } from "../records/names.js";
import { withLanguage } from "./notes.js";
import { reportQueue } from "./reportQueue.js";

const QUEUES = {
  reports: reportQueue,
  suggestions: suggestionQueue,
  corrections: correctionQueue,
  claims: claimQueue,
};

const { role, suspendedAt, createdAt } = users;
const AUTHOR = { ...PERSON, role, suspendedAt, createdAt };

export async function countQueues(ctx) {
  const counts = {};
  for (const [name, { table, waiting }] of Object.entries(QUEUES)) {
    counts[name] = await ctx.db.$count(table, waiting);
  }
  return counts;
}

/**
 * Oldest first, each with its author and what a moderator needs in order to decide. A page also has
 * the `counts` of all four queues.
 */
export async function listQueue(ctx, moderator, name, query) {
  const { table, waiting, authorKey, withContext } = QUEUES[name];
  const source = { table, where: waiting, oldestFirst: true };
  const page = await readPage(ctx, source, query, async (rows) => {
    const noted = rows.map((row) => withLanguage(row, moderator));
    return withContext(ctx, moderator, await withPeople(ctx, noted, { author: authorKey }, AUTHOR));
  });
  return { ...page, counts: await countQueues(ctx) };
}

export function decide(ctx, moderator, { queue: name, id }, decision) {
  const queue = QUEUES[name];
  if (!queue.actions.includes(decision.action)) {
    throw invalid({ action: "validation.invalid" }, `Choose ${queue.actions.join(" or ")}.`);
  }
  return betweenDeletions(ctx, (tx) => queue.decide(tx, moderator, id, decision));
}
