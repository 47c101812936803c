import { eq, getTableColumns, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { preparedQuery } from "../../db/prepared.js";
import { users } from "../../models/accounts.js";
import { mentions, messages } from "../../models/chat.js";
import { isVisibleTo, presentPost } from "../posts/visibility.js";
import { PERSON } from "../records/names.js";

const parents = alias(messages, "parents");
const parentAuthors = alias(users, "parent_authors");

const MENTIONED = sql`(
  select json_agg(json_build_object('id', person.id, 'displayName', person.display_name) order by ordinal)
  from ${mentions} join ${users} as person on person.id = ${mentions.userId}
  where ${mentions.messageId} = ${messages.id}
)`;

/** Messages with all that any reader may be shown of them, in one query. */
export const selectMessages = (ctx) =>
  ctx.db
    .select({
      ...getTableColumns(messages),
      author: PERSON,
      mentioned: MENTIONED,
      parent: {
        id: parents.id,
        userId: parents.userId,
        text: parents.text,
        colour: parents.colour,
        hiddenAs: parents.hiddenAs,
      },
      parentAuthor: { id: parentAuthors.id, displayName: parentAuthors.displayName },
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.userId))
    .leftJoin(parents, eq(parents.id, messages.replyToId))
    .leftJoin(parentAuthors, eq(parentAuthors.id, parents.userId));

export const messagesWithIds = preparedQuery("messages_by_id", (ctx) =>
  selectMessages(ctx).where(sql`${messages.id} = any(${sql.placeholder("ids")})`),
);

export const seesQuote = (reader, { parent }) => Boolean(parent) && isVisibleTo(reader, parent);

/** A row of `selectMessages`. Readers differ only in whether they are shown its quote. */
export function presentMessage(reader, row) {
  const { parent, parentAuthor, ...message } = row;
  const mentioned = row.mentioned ?? [];
  return {
    ...presentPost(message),
    mentioned,
    mentions: mentioned.map(({ id }) => id),
    replyTo: seesQuote(reader, row) ? { ...parent, author: parentAuthor } : null,
  };
}

/** The frame for a message that was hidden or restored, or that was deleted and has no `row`. */
export const revisionFrame = (reader, id, row) =>
  row && isVisibleTo(reader, row)
    ? { type: "updated", message: presentMessage(reader, row) }
    : { type: "hidden", id };
