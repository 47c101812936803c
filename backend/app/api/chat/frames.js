import { clientFrame } from "@campfern/common/schemas/chat";
import { id } from "@campfern/common/schemas/fields";

import { impossible, unauthenticated } from "../../core/errors.js";
import { requirePoster } from "../../services/accounts/roles.js";
import { getMessage } from "../../services/chat/history.js";
import { saveMessage } from "../../services/chat/posting.js";
import { asRefusal, checkInput } from "../errorReplies.js";

/** Each resolves to the frame that answers it, if any. */
const HANDLERS = {
  async join({ hub, reader, currentUser }, { country }) {
    await currentUser();
    await hub.join(reader, country);
    return { type: "joined", country };
  },

  async message({ ctx, reader, currentUser }, frame) {
    const user = await currentUser();
    requirePoster(user);
    if (!reader.country) throw impossible("not_joined", "Join a room first.");
    const saved = await saveMessage(ctx, user, reader.country, frame);
    // A new message reaches its sender with everyone else, in the room's order.
    if (!saved.isNew) return { type: "message", message: await getMessage(ctx, user, saved.id) };
  },

  leave: ({ hub, reader }) => hub.leave(reader),
};

function readJson(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** Resolves to the frame that answers `data`, if any. It never rejects. */
export async function answerFrame({ readUser, ...visit }, data) {
  // Read for each frame, so that a suspension, a sign-out or the end of Plus counts at once.
  async function currentUser() {
    const user = await readUser();
    if (!user) throw unauthenticated();
    return user;
  }

  const sent = readJson(data);
  try {
    const { value: frame, error } = checkInput(clientFrame, sent, "frame");
    if (error) throw error;
    return await HANDLERS[frame.type]({ ...visit, currentUser }, frame);
  } catch (err) {
    const { status, code, fields, retryAfterMs } = asRefusal(err);
    if (status >= 500) visit.ctx.log.error({ err }, "A frame failed");
    return { type: "error", code, id: id.safeParse(sent?.id).data, fields, retryAfterMs };
  }
}
