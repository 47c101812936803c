import { byId } from "../../db/rows.js";
import { isVisibleTo } from "../posts/visibility.js";
import { messagesWithIds, presentMessage, revisionFrame, seesQuote } from "./present.js";

function viewOf(reader, row) {
  if (!row || !isVisibleTo(reader, row)) return "nothing";
  return seesQuote(reader, row) ? "withQuote" : "alone";
}

/** Readers with the same view of `row` share one frame, which is serialised once. */
function fanOut(readers, row, frameFor) {
  const frames = new Map();
  for (const reader of readers) {
    const view = viewOf(reader, row);
    if (!frames.has(view)) {
      const frame = frameFor(reader);
      frames.set(view, frame && Buffer.from(JSON.stringify(frame)));
    }
    if (frames.get(view)) reader.send(frames.get(view));
  }
}

/** What each type of announcement does to an instance's readers. None costs more than one query. */
export function createDeliveries(ctx, { users, rooms }) {
  return {
    async posted({ country, id }) {
      const [row] = rooms.has(country) ? await messagesWithIds(ctx, { ids: [id] }) : [];
      if (!row) return;
      const frameFor = (reader) =>
        isVisibleTo(reader, row) && { type: "message", message: presentMessage(reader, row) };
      fanOut(rooms.of(country), row, frameFor);
    },

    async revised({ country, ids, revision }) {
      if (!rooms.has(country)) return;
      const rows = byId(await messagesWithIds(ctx, { ids }));
      for (const id of ids) {
        const row = rows.get(id);
        fanOut(rooms.of(country), row, (reader) => ({
          ...revisionFrame(reader, id, row),
          revision,
        }));
      }
    },

    stale: ({ country }) => fanOut(rooms.of(country), null, () => ({ type: "stale" })),

    blocked({ userId, blockedId }) {
      for (const reader of users.of(userId)) {
        reader.blockedIds.add(blockedId);
        reader.send(JSON.stringify({ type: "blocked", userId: blockedId }));
      }
    },

    unblocked({ userId, blockedId }) {
      for (const reader of users.of(userId)) {
        reader.blockedIds.delete(blockedId);
        reader.unblocks += 1;
        reader.send(JSON.stringify({ type: "stale" }));
      }
    },

    /** With no `sessionId`, the account has been deleted. */
    signedOut({ userId, sessionId }) {
      for (const reader of users.of(userId)) {
        if (!sessionId || sessionId === reader.sessionId) reader.close("unauthenticated");
      }
    },
  };
}
