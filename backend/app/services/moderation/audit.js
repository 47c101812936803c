import { conflict } from "../../core/errors.js";
import { insertRow } from "../../db/rows.js";
import { auditEntries } from "../../models/moderation.js";
import { notify } from "../inbox/notify.js";

export const alreadyDecided = () =>
  conflict("already_decided", "Already decided", { reason: "rules.alreadyDecided" });

export const changedSince = () =>
  conflict("changed_since", "This has changed since.", { reason: "rules.changedSince" });

/** Logs `{ action, userId?, campsiteId?, details? }`. */
export const audit = (tx, actor, entry) =>
  // The default time is the transaction's, and would not keep its entries in order.
  insertRow(tx, auditEntries, { ...entry, actorId: actor.id, createdAt: new Date() });

/** Also tells the user whom it concerns, without naming the moderator. */
export async function auditAndTell(tx, moderator, entry, post) {
  const { action, userId, campsiteId, details } = entry;
  await audit(tx, moderator, entry);
  await notify(tx, [userId], { type: action, campsiteId, details, ...post });
}
