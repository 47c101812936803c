import { DAY } from "@campfern/backend/core/time";
import { inTransaction } from "@campfern/backend/db/transaction";
import { users } from "@campfern/backend/models/accounts";
import { answers } from "@campfern/backend/models/answers";
import { notifications } from "@campfern/backend/models/inbox";
import { auditEntries, reports } from "@campfern/backend/models/moderation";
import { photos, replies, reviews } from "@campfern/backend/models/posts";
import { claims, corrections, suggestions } from "@campfern/backend/models/proposals";
import { gte, sql } from "drizzle-orm";

import { ensureTestAccount } from "../../logins/ensureTestAccount.js";
import { TEST_ACCOUNTS } from "../../logins/testAccounts.js";
import { spreadAnswers } from "../community/answers.js";
import { ensureCampers, ensurePerson } from "../community/people.js";
import { spreadPhotos } from "../community/photos.js";
import { spreadReviews } from "../community/reviews.js";
import { chooseSites } from "../community/sites.js";
import { CHAPTERS } from "../community/story.js";
import { createDice } from "../world/dice.js";

const PROPOSALS = [suggestions, corrections, claims];

const STORY_TIMES = {
  createdAt: [reviews, replies, photos, reports, auditEntries, notifications, ...PROPOSALS],
  decidedAt: PROPOSALS,
  suspendedAt: [users],
};

/** The story is told in a second or two. This stretches its times over a week, in the same order. */
async function stretchOverWeek({ db }, start) {
  const end = new Date();
  const factor = (7 * DAY) / (end - start);
  for (const [key, tables] of Object.entries(STORY_TIMES)) {
    for (const table of tables) {
      const stretched = sql`${end}::timestamptz + (${table[key]} - ${end}) * ${factor}`;
      await db
        .update(table)
        .set({ [key]: stretched })
        .where(gte(table[key], start));
    }
  }
}

async function tellStory(ctx, dice, campers, stage) {
  const story = { dice, campers, stage };
  for (const name of Object.keys(TEST_ACCOUNTS)) story[name] = await ensureTestAccount(ctx, name);
  story.seller = await ensurePerson(ctx, "seller", "Best Tent Deals");
  story.heckler = await ensurePerson(ctx, "heckler", "Grumpy Gus");
  const start = new Date();
  for (const tell of CHAPTERS) await tell(ctx, story);
  await stretchOverWeek(ctx, start);
}

/**
 * Made-up campers with their reviews and pictures, and a past for each test login. A real region gets
 * none of it, so that its map shows only what is really there.
 */
export async function loadCommunity(ctx, { world }) {
  const isEmpty = async (table) => (await ctx.db.$count(table)) === 0;
  if (!world || !(await isEmpty(claims))) return;

  const dice = createDice("community");
  const campers = await inTransaction(ctx, ensureCampers);
  const { stage, lively } = await chooseSites(ctx);
  const fill = async (table, spread) => (await isEmpty(table)) && inTransaction(ctx, spread);
  await Promise.all([
    fill(reviews, (tx) => spreadReviews(tx, dice, campers, lively)),
    fill(photos, (tx) => spreadPhotos(tx, dice, lively)),
  ]);
  if (await isEmpty(answers)) {
    const sites = [...stage, ...lively.filter(({ hasOwner }) => hasOwner)];
    const choice = { sites, disputed: stage[1] };
    await inTransaction(ctx, (tx) => spreadAnswers(tx, createDice("answers"), campers, choice));
  }
  await tellStory(ctx, dice, campers, stage);
}
