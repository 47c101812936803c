import { decide, ok } from "@campfern/backend/testing/community";
import { QUEUES } from "@campfern/common/community";

import { press, pressLike } from "./buttons.js";

/** A new moderator, who has cleared the queues of whatever this worker's earlier tests left there. */
export async function addModerator(server) {
  const moderator = await server.addPerson({ role: "moderator" });
  for (const queue of QUEUES) {
    const { items } = await ok(moderator.get(`/moderation/${queue}`, { limit: 100 }));
    for (const item of items) await ok(decide(moderator, queue, item, "reject"));
  }
  return moderator;
}

/** Opens the menu on a post by `author`, and gives the sheet. */
export async function openPostMenu({ page, t }, author) {
  await pressLike(page, t("reviews.options", { name: author.displayName }));
  return page.getByRole("dialog");
}

/** The card in a queue or in the audit log that holds `text`. */
export const cardWith = (page, text) => page.getByRole("article").filter({ hasText: text });

/** Presses the button with the text `key` in `place`, and the same one in the sheet that it opens. */
export async function pressAndConfirm({ page, t }, place, key, note) {
  await press(place, t(key));
  const sheet = page.getByRole("dialog");
  if (note) await sheet.getByRole("textbox").fill(note);
  await press(sheet, t(key));
  await sheet.waitFor({ state: "detached" });
}

/** Decides the queue's card that holds `text`, as in `decideCard(app, name, "moderation.makeOwner")`. */
export const decideCard = (app, text, key, note) =>
  pressAndConfirm(app, cardWith(app.page, text), key, note);
