import { afterCommit } from "../../db/transaction.js";
import { notify } from "../inbox/notify.js";
import { readPrefs } from "./prefs.js";
import { pushMessage } from "./pushMessage.js";

/** Tells those whom a chat message answers or mentions: each once, and only if they want that. */
export async function notifyOfMessage(tx, message, { parentAuthorId }) {
  const answered = parentAuthorId ? [parentAuthorId] : [];
  const concerned = [...answered, ...message.mentions];
  if (concerned.length === 0) return;

  const prefsOf = await readPrefs(tx, concerned);
  const toldOfReply = answered.filter((id) => prefsOf(id).replies);
  const toldOfMention = message.mentions.filter(
    (id) => prefsOf(id).mentions && !toldOfReply.includes(id),
  );
  const about = { actorId: message.userId, postType: "message", postId: message.id };
  const entries = [
    ...(await notify(tx, toldOfReply, { type: "reply", ...about })),
    ...(await notify(tx, toldOfMention, { type: "mention", ...about })),
  ];
  if (entries.length > 0) await afterCommit(tx, (ctx) => pushMessage(ctx, message, entries));
}
