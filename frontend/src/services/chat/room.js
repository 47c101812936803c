import pLimit from "p-limit";

import {
  firstPage,
  holds,
  mustReload,
  withFrame,
  withNewer,
  withOlder,
} from "../../utils/chat/timeline";
import { fetchMessages } from "../api/chat";
import { queryClient } from "../queryClient";

const PAGE_SIZE = 50;
const CATCH_UP_SIZE = 100;

let spells = 0;

const keyOf = (userId, country) => ["chat", "room", userId, country];

const showFrame = (queryKey, frame, spell) =>
  queryClient.setQueryData(queryKey, (timeline) => timeline && withFrame(timeline, frame, spell));

export const showSent = (message) =>
  showFrame(keyOf(message.userId, message.country), { type: "message", message });

/** Keeps a room's timeline in the query cache, from pages and from frames. */
export function createRoom(userId, country) {
  const queryKey = keyOf(userId, country);
  const held = () => queryClient.getQueryData(queryKey);
  /** Names the present stretch of time in which no frame has been missed, if this is one. */
  let spell = null;
  let heardMeanwhile = null;
  const inTurn = pLimit(1);

  /**
   * Resolves to the new timeline, or to null if `merge` turns the page down. A page may be older
   * than the frames that overtook it, so they are laid over it again.
   */
  async function load(query, merge, signal) {
    const askedIn = spell;
    heardMeanwhile = [];
    try {
      const page = await fetchMessages(country, { limit: PAGE_SIZE, ...query }, signal);
      const merged = merge(held(), { ...page, spell: askedIn });
      if (!merged) return null;
      const replayed = heardMeanwhile.reduce(
        (timeline, frame) => withFrame(timeline, frame),
        merged,
      );
      return queryClient.setQueryData(queryKey, replayed);
    } finally {
      heardMeanwhile = null;
    }
  }

  function open(around, signal) {
    const isFound = ({ items }) => !around || holds(items, around);
    return load({ around }, (old, page) => isFound(page) && firstPage(old, page, around), signal);
  }

  async function loadNewer(signal) {
    const { last, revision } = held() ?? {};
    // Frames may move `last` on while the page is on its way.
    const merge = (timeline, page) =>
      !mustReload(timeline, page) && withNewer({ ...timeline, last }, page);
    const extended =
      last && (await load({ after: last.id, revision, limit: CATCH_UP_SIZE }, merge, signal));
    return extended ?? open(null, signal);
  }

  const catchUp = (signal) => inTurn(() => loadNewer(signal));

  return {
    country,
    queryKey,
    catchUp,
    loadOlder: () => inTurn(() => load({ before: held().first?.id }, withOlder)),
    /** Starts the timeline afresh: around a message, or with no `messageId` at the newest. */
    openAt: (messageId) => inTurn(() => open(messageId)),

    fallInStep() {
      spells += 1;
      spell = spells;
      return catchUp();
    },

    loseStep() {
      spell = null;
    },

    hear(frame) {
      heardMeanwhile?.push(frame);
      showFrame(queryKey, frame, spell);
    },
  };
}
