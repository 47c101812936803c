import { MAX_SUGGESTED } from "@campfern/common/chat";
import { foldText } from "@campfern/common/fold";
import { and, desc, eq, like, sql } from "drizzle-orm";

import { placeholders, preparedQuery } from "../../db/prepared.js";
import { users } from "../../models/accounts.js";
import { roomWriters } from "../../models/chat.js";
import { reachableBy } from "../inbox/notify.js";
import { PERSON } from "../records/names.js";

export const noteWriter = preparedQuery("note_writer", ({ db }) =>
  db
    .insert(roomWriters)
    .values(placeholders("userId", "country"))
    .onConflictDoUpdate({
      target: [roomWriters.userId, roomWriters.country],
      set: { wroteAt: sql`now()` },
    }),
);

/** Whom `@` suggests: those whose name holds `q` and who have written in the room, latest first. */
export async function listWriters(ctx, user, country, { q }) {
  const items = await ctx.db
    .select(PERSON)
    .from(roomWriters)
    .innerJoin(users, eq(users.id, roomWriters.userId))
    .where(
      and(
        eq(roomWriters.country, country),
        // Folded text has no punctuation, so it cannot hold a wildcard.
        like(users.foldedName, `%${foldText(q)}%`),
        reachableBy(ctx, user.id),
      ),
    )
    .orderBy(desc(roomWriters.wroteAt))
    .limit(MAX_SUGGESTED);
  return { items, nextCursor: null };
}
