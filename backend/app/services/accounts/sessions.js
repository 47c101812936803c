import { randomBytes } from "node:crypto";
import { eq, lt, sql } from "drizzle-orm";

import { digest } from "../../core/digest.js";
import { ago, DAY } from "../../core/time.js";
import { announce } from "../../db/announcements.js";
import { preparedQuery } from "../../db/prepared.js";
import { inTransaction } from "../../db/transaction.js";
import { sessions, users } from "../../models/accounts.js";
import { selectUsers } from "./users.js";

/** Long enough to last from one camping season to the next. */
const UNUSED_LIFETIME = 270 * DAY;

/** The token is base64url because browsers send it as a WebSocket subprotocol. */
export async function openSession(ctx, userId) {
  const token = randomBytes(32).toString("base64url");
  await ctx.db.insert(sessions).values({ tokenHash: digest(token), userId });
  return token;
}

const usersWithToken = preparedQuery("user_by_token", (ctx) =>
  selectUsers(ctx, { sessionId: sessions.id, lastUsedAt: sessions.lastUsedAt })
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash"))),
);

/** Resolves to a token's user, with `sessionId`, or to null. */
export async function readToken(ctx, token) {
  const [user] = await usersWithToken(ctx, { tokenHash: digest(token) });
  if (!user || user.lastUsedAt < ago(UNUSED_LIFETIME)) return null;
  if (user.lastUsedAt < ago(DAY)) {
    const used = { lastUsedAt: new Date() };
    await ctx.db.update(sessions).set(used).where(eq(sessions.id, user.sessionId));
  }
  return user;
}

export function signOut(ctx, { id: userId, sessionId }) {
  return inTransaction(ctx, async (tx) => {
    await tx.db.delete(sessions).where(eq(sessions.id, sessionId));
    await announce(tx, { type: "signedOut", userId, sessionId });
  });
}

export const forgetUnusedSessions = (ctx) =>
  ctx.db.delete(sessions).where(lt(sessions.lastUsedAt, ago(UNUSED_LIFETIME)));
