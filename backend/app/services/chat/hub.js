import { listenForAnnouncements } from "../../db/announcements.js";
import { blockedIdsOf } from "../blocks/blocks.js";
import { createAudience } from "./audience.js";
import { createDeliveries } from "./delivery.js";

export const MAX_SOCKETS_PER_USER = 20;

/** Passes what any instance announces on to the readers of this one. A reader is one socket. */
export async function openHub(ctx) {
  const audience = createAudience();
  const { users, rooms } = audience;
  const deliveries = createDeliveries(ctx, audience);
  let listening = false;
  let onEmpty;

  const stopListening = await listenForAnnouncements(ctx.settings.databaseUrl, {
    onListening: () => (listening = true),
    onEvent: (event) => deliveries[event.type](event),
    onLost(err) {
      if (listening) ctx.log.warn({ err }, "Chat lost touch with the database and will reconnect");
      listening = false;
      // They may miss something from here on, and catch up when they come back.
      for (const reader of users.all()) reader.close("out_of_touch");
    },
  });

  function leave(reader) {
    rooms.remove(reader.country, reader);
    reader.country = null;
  }

  async function loadBlocks(reader) {
    const { unblocks } = reader;
    const blockedIds = await blockedIdsOf(ctx, reader.id);
    // An unblock that was announced meanwhile may be newer than this answer.
    if (reader.unblocks !== unblocks) return loadBlocks(reader);
    for (const id of blockedIds) reader.blockedIds.add(id);
  }

  return {
    leave,

    admit({ id, sessionId }, { send, close }) {
      const reader = {
        id,
        sessionId,
        send,
        close,
        country: null,
        blockedIds: new Set(),
        unblocks: 0,
      };
      users.add(id, reader);
      // The oldest go, since they are the likeliest to have lost their signal.
      const surplus = [...users.of(id)].slice(0, -MAX_SOCKETS_PER_USER);
      for (const older of surplus) older.close("too_many");
      if (!listening) close("out_of_touch");
      return reader;
    },

    async join(reader, country) {
      await loadBlocks(reader);
      leave(reader);
      reader.country = country;
      rooms.add(country, reader);
    },

    dismiss(reader) {
      leave(reader);
      users.remove(reader.id, reader);
      if (users.isEmpty()) onEmpty?.();
    },

    /** Waits for the last reader to be dismissed, so that none finds the database closed. */
    async close() {
      await stopListening();
      if (!users.isEmpty()) await new Promise((resolve) => (onEmpty = resolve));
    },
  };
}
