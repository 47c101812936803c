import { readFile } from "node:fs/promises";
import { ago, HOUR } from "@campfern/backend/core/time";
import { updateRow } from "@campfern/backend/db/rows";
import { inTransaction } from "@campfern/backend/db/transaction";
import { messages } from "@campfern/backend/models/chat";
import { ensureUser, findUser, updateProfile } from "@campfern/backend/services/accounts/users";
import { saveMessage } from "@campfern/backend/services/chat/posting";
import { setEntitlement } from "@campfern/backend/services/plus/entitlements";
import { COUNTRIES } from "@campfern/common/countries";
import { endOfPeriod } from "@campfern/common/entitlement";

import { ensureTestAccount } from "../../logins/ensureTestAccount.js";

// A line is [who, text, whose last message it replies to], and @who in a text is a mention.
const SCRIPT = new URL("../conversations.json", import.meta.url);

async function addSpeaker(ctx, key, { name, language, colour }) {
  const { id } = await ensureUser(ctx, { email: `chat-${key}@campfern.example`, language });
  if (colour) await setEntitlement(ctx, id, { plan: "yearly", expiresAt: endOfPeriod("yearly") });
  const profile = { displayName: name, acceptTerms: true, chatColour: colour };
  await updateProfile(ctx, await findUser(ctx, id), profile);
  return findUser(ctx, id);
}

async function play(ctx, cast, country, lines) {
  const lastIds = {};
  for (const [index, [who, words, answered]] of lines.entries()) {
    const mentions = [];
    const text = words.replace(/@([a-z]+)/g, (_, key) => {
      mentions.push(cast[key].id);
      return `@${cast[key].displayName}`;
    });
    const { id } = await saveMessage(ctx, cast[who], country, {
      text,
      mentions,
      replyToId: lastIds[answered],
    });
    lastIds[who] = id;
    // Ever closer together, so that a long conversation starts yesterday and ends just now.
    await updateRow(ctx, messages, id, {
      createdAt: ago(0.4 * HOUR * (lines.length - index) ** 2),
    });
  }
}

/** A welcome in every room, and conversations in a few. Resolves to the number of messages. */
export function loadChat(ctx) {
  return inTransaction(ctx, async (tx) => {
    if ((await tx.db.$count(messages)) === 0) {
      const { people, everywhere, rooms } = JSON.parse(await readFile(SCRIPT));
      const cast = {};
      for (const key of ["free", "plus"]) cast[key] = await ensureTestAccount(tx, key);
      for (const [key, traits] of Object.entries(people))
        cast[key] = await addSpeaker(tx, key, traits);
      for (const country of COUNTRIES)
        await play(tx, cast, country, [...everywhere, ...(rooms[country] ?? [])]);
    }
    return tx.db.$count(messages);
  });
}
