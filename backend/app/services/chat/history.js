import { and, asc, desc, eq, gt, lt, lte } from "drizzle-orm";
import * as z from "zod";

import { notFound } from "../../core/errors.js";
import { readCursor, toPage } from "../../db/paging.js";
import { byId, distinctValues } from "../../db/rows.js";
import { messages, revisedMessages } from "../../models/chat.js";
import { blockedIdsOf } from "../blocks/blocks.js";
import { isVisibleTo, visibleTo } from "../posts/visibility.js";
import { messagesWithIds, presentMessage, revisionFrame, selectMessages } from "./present.js";
import { currentRevision, findInRoom, MAX_REVISED } from "./revisions.js";

/** Where a page starts, as a cursor holds it. */
const start = z.tuple([z.enum(["before", "after"]), z.int()]);

const asReader = async (ctx, { id }) => ({ id, blockedIds: new Set(await blockedIdsOf(ctx, id)) });

async function findStart(ctx, country, { cursor, after, before, around, limit }) {
  if (cursor) return readCursor(cursor, start);
  const id = after ?? before ?? around;
  if (!id) return ["before", Number.MAX_SAFE_INTEGER];
  const named = await findInRoom(ctx, country, id);
  if (!named) throw notFound("message");
  if (around) return ["after", named.position - Math.ceil(limit / 2)];
  return [after ? "after" : "before", named.position];
}

/** The frames that were missed about the messages up to `position`, or null if there are too many. */
async function missedFrames(ctx, reader, country, position, revision = position) {
  const revised = await ctx.db
    .select({ id: revisedMessages.id })
    .from(revisedMessages)
    .where(
      and(
        eq(revisedMessages.country, country),
        gt(revisedMessages.revision, revision),
        lte(revisedMessages.position, position),
      ),
    )
    .limit(MAX_REVISED + 1);
  if (revised.length === 0) return [];
  if (revised.length > MAX_REVISED) return null;
  const ids = distinctValues(revised, "id");
  const rows = byId(await messagesWithIds(ctx, { ids }));
  return ids.map((id) => revisionFrame(reader, id, rows.get(id)));
}

/** A page, oldest first. Its cursor leads on to newer messages from `after` or `around`, else to older. */
export async function listMessages(ctx, user, country, query) {
  const [side, position] = await findStart(ctx, country, query);
  const forwards = side === "after";
  const [beyond, outwards] = forwards ? [gt, asc] : [lt, desc];
  // Read ahead of the page, so that whatever the page lacks has a later revision.
  const revision = await currentRevision(ctx, country);
  const reader = await asReader(ctx, user);
  const rows = await selectMessages(ctx)
    .where(
      and(
        eq(messages.country, country),
        beyond(messages.position, position),
        visibleTo(user, messages),
      ),
    )
    .orderBy(outwards(messages.position))
    .limit(query.limit + 1);
  const { items, nextCursor } = toPage(rows, query.limit, (row) => [side, row.position]);
  return {
    items: (forwards ? items : items.reverse()).map((row) => presentMessage(reader, row)),
    nextCursor,
    revision,
    blockedIds: [...reader.blockedIds],
    revised: forwards ? await missedFrames(ctx, reader, country, position, query.revision) : [],
  };
}

export async function getMessage(ctx, user, id) {
  const [row] = await messagesWithIds(ctx, { ids: [id] });
  const reader = await asReader(ctx, user);
  if (!row || !isVisibleTo(reader, row)) throw notFound("message");
  return presentMessage(reader, row);
}
