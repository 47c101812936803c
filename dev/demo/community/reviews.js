import { reviews, replies } from "@campfern/backend/models/posts";
import { addOwner } from "@campfern/backend/services/owners/ownership";
import { createReply, createReview } from "@campfern/backend/services/reviews/writing";
import { sql } from "drizzle-orm";
import { memoize, partition } from "es-toolkit";

import { ensurePerson } from "./people.js";

/** How many sentences of praise and how many gripes make up a review, by its rating. */
const MIXES = { 5: [2, 0], 4: [1, 1], 3: [1, 2], 2: [0, 2] };

/** Each of `authors` gives `site` one of `ratings`, and no two of them use the same sentence. */
export async function writeReviews(ctx, dice, site, authors, ratings) {
  const unsaid = memoize((sentences) => dice.several(sentences, Infinity));
  const written = [];
  for (const [index, author] of authors.entries()) {
    const rating = ratings[index];
    const text = [author.voice.praise, author.voice.gripes]
      .flatMap((sentences, kind) => unsaid(sentences).splice(0, MIXES[rating][kind]))
      .join(" ");
    written.push(await createReview(ctx, author, site.id, { rating, text }));
  }
  return written;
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
    const [first] = await writeReviews(tx, dice, site, visitors, site.ratings);
    if (site.hasOwner) await answerAsOwner(tx, site, first, visitors[0]);
  }
  await backdate(tx);
}
