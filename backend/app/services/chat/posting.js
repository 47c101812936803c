import { MESSAGE_RATE } from "@campfern/common/chat";
import { isEntitled } from "@campfern/common/entitlement";
import { and, desc, eq, sql } from "drizzle-orm";

import { conflict, invalid, rateLimited } from "../../core/errors.js";
import { announce } from "../../db/announcements.js";
import { insertAll, isAnyOf } from "../../db/bulk.js";
import { placeholders, preparedQuery } from "../../db/prepared.js";
import { distinctValues, findById } from "../../db/rows.js";
import { users } from "../../models/accounts.js";
import { mentions, messages, revisedMessages } from "../../models/chat.js";
import { reachableBy } from "../inbox/notify.js";
import { notifyOfMessage } from "../notifications/notifyOfMessage.js";
import { createOnce } from "../records/createOnce.js";
import { languageOf } from "../translation/languageOf.js";
import { getMessage } from "./history.js";
import { findInRoom, nextRevision } from "./revisions.js";
import { noteWriter } from "./writers.js";

// One clock for all instances. Unlike now(), it does not stand still while a transaction waits.
const CLOCK = sql`clock_timestamp()`;

const oldestCountedOf = preparedQuery("oldest_counted_message", ({ db }) =>
  db
    .select({ ageMs: sql`1000 * extract(epoch from ${CLOCK} - ${messages.createdAt})` })
    .from(messages)
    .where(eq(messages.userId, sql.placeholder("userId")))
    .orderBy(desc(messages.createdAt))
    .offset(MESSAGE_RATE.count - 1)
    .limit(1),
);

const insertMessage = preparedQuery("insert_message", ({ db }) =>
  db
    .insert(messages)
    .values({
      ...placeholders("id", "userId", "country", "position"),
      ...placeholders("text", "replyToId", "language", "colour"),
      createdAt: CLOCK,
    })
    .returning(),
);

async function refuseIfTooFast(tx, user) {
  const [oldestCounted] = await oldestCountedOf(tx, { userId: user.id });
  const waitMs = oldestCounted ? Math.ceil(MESSAGE_RATE.perMs - oldestCounted.ageMs) : 0;
  if (waitMs > 0) throw rateLimited(waitMs);
}

/** Replies and catch-ups still name a deleted message, so no other may take its id. */
async function refuseRetiredId(tx, id) {
  if (await findById(tx, revisedMessages, id)) {
    throw conflict("id_taken", "That id belonged to a deleted message.");
  }
}

/** A reply may wait in an outbox for days, so it still posts once its parent has gone. */
async function authorOfParent(tx, country, replyToId) {
  const parent = await findInRoom(tx, country, replyToId);
  if (!parent) throw invalid({ replyToId: "errors.not_found" });
  return parent.userId ?? null;
}

/** Resolves to the ids that were kept. No error tells the sender of a block. */
async function saveMentions(tx, message, userIds) {
  const reachable = await tx.db
    .select({ userId: users.id })
    .from(users)
    .where(and(isAnyOf(users.id, userIds), reachableBy(tx, message.userId)))
    .for("key share");
  const asMention = ({ userId }) => ({
    messageId: message.id,
    userId,
    ordinal: userIds.indexOf(userId),
  });
  await insertAll(tx, mentions, reachable.map(asMention));
  return distinctValues(reachable, "userId");
}

/** The one way in which a message is posted. Resolves to its row, with `isNew` unless it was a resend. */
export function saveMessage(ctx, user, country, input) {
  const { text, replyToId } = input;
  // A day of chat must not use up the allowance that reviews and reports need.
  const record = { table: messages, id: input.id, allowance: "writes" };
  return createOnce(ctx, user, record, async (tx, id) => {
    await refuseIfTooFast(tx, user);
    if (input.id) await refuseRetiredId(tx, id);
    const parentAuthorId = replyToId ? await authorOfParent(tx, country, replyToId) : null;
    await noteWriter(tx, { userId: user.id, country });
    await announce(tx, { type: "posted", country, id });
    const [row] = await insertMessage(tx, {
      id,
      country,
      text,
      replyToId,
      userId: user.id,
      language: languageOf(text, user),
      colour: isEntitled(user.entitlement) ? user.chatColour : null,
      position: await nextRevision(tx, country),
    });
    const mentionIds = input.mentions?.length ? await saveMentions(tx, row, input.mentions) : [];
    await notifyOfMessage(tx, { ...row, mentions: mentionIds }, { parentAuthorId });
    return { ...row, isNew: true };
  });
}

export async function postMessage(ctx, user, country, input) {
  const { id } = await saveMessage(ctx, user, country, input);
  return getMessage(ctx, user, id);
}
