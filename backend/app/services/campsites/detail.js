import { questionsAbout } from "@campfern/common/answers";
import { factOfField } from "@campfern/common/campsite";
import { and, eq } from "drizzle-orm";

import { answers } from "../../models/answers.js";
import { traceFacts } from "./facts.js";
import { presentCampsite } from "./present.js";
import { getCampsiteRow } from "./read.js";

/** By fact, `{ by, at }`, with the `count` of campers who filled it in or those who `confirmed` it. */
function sourcesOf(row) {
  const sources = Object.entries(traceFacts(row)).map(([field, { by, at, count }]) => {
    const campers = row.answered?.[field];
    const confirmed = campers && !campers.fills && { count: campers.count, at: campers.at };
    return [factOfField(field), { by, at, count, ...(confirmed && { confirmed }) }];
  });
  return Object.fromEntries(sources);
}

async function answersOf(ctx, user, campsiteId) {
  if (!user) return {};
  const isOwn = and(eq(answers.campsiteId, campsiteId), eq(answers.userId, user.id));
  const rows = await ctx.db.select().from(answers).where(isOwn);
  return Object.fromEntries(rows.map(({ fact, value }) => [fact, value]));
}

/** A Campsite with its facts' `sources`, the user's own answers, and the `questions` left to ask. */
export async function getCampsiteDetail(ctx, user, { id, near }) {
  const row = await getCampsiteRow(ctx, user, id);
  const campsite = {
    ...presentCampsite(row, near),
    sources: sourcesOf(row),
    myAnswers: await answersOf(ctx, user, id),
  };
  return { ...campsite, questions: questionsAbout(campsite) };
}
