import { and, eq, sql } from "drizzle-orm";

import { announce } from "../../db/announcements.js";
import { insertAll, isAnyOf } from "../../db/bulk.js";
import { preparedQuery } from "../../db/prepared.js";
import { distinctValues, findRow } from "../../db/rows.js";
import { messages, revisedMessages, rooms } from "../../models/chat.js";

/** Past this many revised messages, loading a room again is cheaper than hearing of each. */
export const MAX_REVISED = 100;

const raiseRevision = preparedQuery("raise_revision", ({ db }) =>
  db
    .insert(rooms)
    .values({ country: sql.placeholder("country"), revision: 1 })
    .onConflictDoUpdate({ target: rooms.country, set: { revision: sql`${rooms.revision} + 1` } })
    .returning(),
);

/** The room stays locked until the commit, so no revision can be read ahead of an earlier one. */
export const nextRevision = async (tx, country) =>
  (await raiseRevision(tx, { country }))[0].revision;

export const currentRevision = async (ctx, country) =>
  (await findRow(ctx, rooms, eq(rooms.country, country)))?.revision ?? 0;

/** A message of the room, or what is left of a deleted one. Either has a `position`. */
export async function findInRoom(ctx, country, id) {
  const findIn = (table) => findRow(ctx, table, and(eq(table.id, id), eq(table.country, country)));
  return (await findIn(messages)) ?? findIn(revisedMessages);
}

/** Tells open rooms, and later catch-ups, of messages that were hidden, restored or deleted. */
export async function noteRevised(tx, rows) {
  // Always in one order, so that two transactions never wait for each other's room.
  for (const country of distinctValues(rows, "country").sort()) {
    const revision = await nextRevision(tx, country);
    const revised = rows
      .filter((row) => row.country === country)
      .map(({ id, position }) => ({ id, country, position, revision }));
    const ids = distinctValues(revised, "id");
    await tx.db.delete(revisedMessages).where(isAnyOf(revisedMessages.id, ids));
    await insertAll(tx, revisedMessages, revised);
    const event = ids.length > MAX_REVISED ? { type: "stale" } : { type: "revised", ids };
    await announce(tx, { ...event, country, revision });
  }
}
