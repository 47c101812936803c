/*
 * A timeline is the stretch of a room that the app holds: its `messages` in order, whether it
 * `hasOlder` and `hasNewer` ones, and an `edition` that changes when it starts afresh. Nothing is
 * missing from the message `first` up to `last`, which is where the next catch-up starts.
 */

export const holds = (messages, id) => messages.some((message) => message.id === id);

function joined(messages, more) {
  if (more.length === 0) return messages;
  const byId = new Map([...messages, ...more].map((message) => [message.id, message]));
  return [...byId.values()].sort((one, other) => one.position - other.position);
}

/** Takes out the messages that `isGone` picks, and the quotes of them. */
const without = (messages, isGone) =>
  messages
    .filter((message) => !isGone(message))
    .map((message) =>
      message.replyTo && isGone(message.replyTo) ? { ...message, replyTo: null } : message,
    );

export const withoutAuthors = (messages, userIds) =>
  without(messages, ({ userId }) => userIds.includes(userId));

export const quoteOf = ({ id, userId, author, text, colour }) => ({
  id,
  userId,
  author,
  text,
  colour,
});

function withArrival(timeline, message, spell) {
  if (timeline.hasNewer) return timeline;
  // Unless the timeline has caught up since the socket joined, there may be a gap before this one.
  const followsOn = Boolean(spell) && timeline.spell === spell;
  const last = followsOn ? message : timeline.last;
  return { ...timeline, last, messages: joined([message], timeline.messages) };
}

function withUpdate(timeline, updated) {
  const { messages, first, last, hasOlder, hasNewer } = timeline;
  const isOutside =
    (hasOlder && updated.position < first.position) ||
    (hasNewer && updated.position > last.position);
  const requoted = messages.map((message) =>
    message.replyToId === updated.id ? { ...message, replyTo: quoteOf(updated) } : message,
  );
  return { ...timeline, messages: isOutside ? requoted : joined(requoted, [updated]) };
}

export function withFrame(timeline, frame, spell) {
  // A page that overtook this frame knows better.
  if ((frame.revision ?? frame.message?.position) <= timeline.revision) return timeline;
  switch (frame.type) {
    case "message":
      return withArrival(timeline, frame.message, spell);
    case "updated":
      return withUpdate(timeline, frame.message);
    case "hidden":
      return { ...timeline, messages: without(timeline.messages, ({ id }) => id === frame.id) };
    case "blocked": {
      const blockedIds = [...timeline.blockedIds, frame.userId];
      return { ...timeline, blockedIds, messages: withoutAuthors(timeline.messages, blockedIds) };
    }
    default:
      return timeline;
  }
}

/** The newest page, or the page `around` a message. */
export const firstPage = (
  previous,
  { items, nextCursor, revision, blockedIds, spell },
  around,
) => ({
  edition: (previous?.edition ?? 0) + 1,
  messages: items,
  first: items[0] ?? null,
  last: items.at(-1) ?? null,
  hasOlder: Boolean(around || nextCursor),
  hasNewer: Boolean(around && nextCursor),
  revision,
  blockedIds,
  spell,
});

export const withOlder = (timeline, { items, nextCursor }) => ({
  ...timeline,
  messages: joined(timeline.messages, items),
  first: items[0] ?? timeline.first,
  hasOlder: Boolean(nextCursor),
});

/** Whether a catch-up cannot say all that changed: there was too much, or someone was unblocked. */
export const mustReload = (timeline, { revised, blockedIds }) =>
  !revised || timeline.blockedIds.some((id) => !blockedIds.includes(id));

export function withNewer(timeline, { items, nextCursor, revised, revision, blockedIds, spell }) {
  // Of what came live after `last`, only that stays which is newer than the page and follows on.
  const stays = ({ position }) =>
    position <= timeline.last.position || (!nextCursor && position > revision);
  const kept = withoutAuthors(timeline.messages, blockedIds).filter(stays);
  const extended = {
    ...timeline,
    messages: joined(kept, items),
    last: items.at(-1) ?? timeline.last,
    hasNewer: Boolean(nextCursor),
    blockedIds,
    spell,
  };
  return {
    ...revised.reduce((result, frame) => withFrame(result, { ...frame, revision }), extended),
    revision,
  };
}
