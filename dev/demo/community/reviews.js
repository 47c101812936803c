import { reviews, replies } from "@campfern/backend/models/posts";
import { addOwner } from "@campfern/backend/services/owners/ownership";
import { createReply, createReview } from "@campfern/backend/services/reviews/writing";
import { sql } from "drizzle-orm";
import { partition } from "es-toolkit";

import { ensurePerson } from "./people.js";

/** How many sentences of praise and how many gripes make up a review, by its rating. */
const MIXES = { 5: [3, 0], 4: [2, 1], 3: [1, 1], 2: [0, 2] };

export function writeReview(ctx, dice, author, site, rating) {
  const [praised, griped] = MIXES[rating];
  const { praise, gripes } = author.voice;
  const text = [...dice.several(praise, praised), ...dice.several(gripes, griped)].join(" ");
  return createReview(ctx, author, site.id, { rating, text });
}

/** A local comes first, where the demo has one, and someone who writes English second. */
function visitorsOf(dice, campers, { country }, count) {
  const [[local, ...locals], others] = partition(dice.several(campers, Infinity), ({ voice }) =>
    voice.countries.includes(country),
  );
  const traveller = others.find(({ language }) => language === "en");
  return [...new Set([local, traveller, locals[0], ...others])].filter(Boolean).slice(0, count);
}

async function answerAsOwner(tx, site, review, { language, voice }) {
  const host = await ensurePerson(tx, `host-${language}`, voice.host, language);
  await addOwner(tx, { campsiteId: site.id, userId: host.id });
  await createReply(tx, host, review.id, { text: voice.reply });
}

async function backdate({ db }) {
  await db.update(reviews).set({
    createdAt: sql`now() - (10 + (hashtext(${reviews.text}) & 511)) * interval '1 day'`,
  });
  await db.execute(sql`
    update ${replies} set created_at = ${reviews.createdAt} + interval '2 days'
    from ${reviews} where ${reviews.id} = ${replies.reviewId}`);
}

/** Gives each of `sites` its `ratings`, over the last year and a half. */
export async function spreadReviews(tx, worldDice, campers, sites) {
  for (const site of sites) {
    const dice = worldDice.fork(`reviews ${site.osmId}`);
    const visitors = visitorsOf(dice, campers, site, site.ratings.length);
    for (const [index, author] of visitors.entries()) {
      const review = await writeReview(tx, dice, author, site, site.ratings[index]);
      if (site.hasOwner && index === 0) await answerAsOwner(tx, site, review, author);
    }
  }
  await backdate(tx);
}
