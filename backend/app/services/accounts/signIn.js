import { randomInt } from "node:crypto";
import { DEFAULT_LANGUAGE } from "@campfern/common/languages";
import { CODE_DIGITS, CODE_MINUTES } from "@campfern/common/schemas/account";
import { and, eq, gt, lt, sql } from "drizzle-orm";

import { digest } from "../../core/digest.js";
import { invalid } from "../../core/errors.js";
import { fromNow, MINUTE } from "../../core/time.js";
import { inTransaction } from "../../db/transaction.js";
import { signInCodes } from "../../models/accounts.js";
import { refillAllowance, spendAllowance } from "../limits/allowances.js";
import { sendSignInMail } from "../mail/signInMail.js";
import { openSession } from "./sessions.js";
import { ensureUser, findUserByEmail, presentAccount } from "./users.js";

const TRIES_PER_CODE = 5;

const hashCode = (email, code) => digest(`${email} ${code}`);

/** Mails a new code, which takes the place of any earlier one. */
export async function requestCode(ctx, { email, language: asked }, ip) {
  await spendAllowance(ctx, "codesPerNetwork", ip);
  await spendAllowance(ctx, "codesPerAddress", email);
  const language = asked ?? (await findUserByEmail(ctx, email))?.language ?? DEFAULT_LANGUAGE;
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  const expiresAt = fromNow(CODE_MINUTES * MINUTE);
  const row = { email, codeHash: hashCode(email, code), language, tries: 0, expiresAt };
  await ctx.db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
  await sendSignInMail(ctx, { email, code, language });
}

/** Counting the try locks the code's row, so guesses sent together are still taken one by one. */
async function redeemCode(ctx, email, code) {
  const ofAddress = eq(signInCodes.email, email);
  const [pending] = await ctx.db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(ofAddress, gt(signInCodes.expiresAt, new Date()), lt(signInCodes.tries, TRIES_PER_CODE)),
    )
    .returning();
  if (pending?.codeHash !== hashCode(email, code)) return null;
  await ctx.db.delete(signInCodes).where(ofAddress);
  await refillAllowance(ctx, "triesPerAddress", email);
  await refillAllowance(ctx, "codesPerAddress", email);
  const user = await ensureUser(ctx, { email, language: pending.language });
  return { token: await openSession(ctx, user.id), user: presentAccount(user) };
}

export async function verifyCode(ctx, { email, code }, ip) {
  await spendAllowance(ctx, "triesPerNetwork", ip);
  await spendAllowance(ctx, "triesPerAddress", email);
  const signedIn = await inTransaction(ctx, (tx) => redeemCode(tx, email, code));
  if (signedIn) return signedIn;
  throw invalid({ code: "validation.wrongCode" }, "The code is wrong or has expired.");
}

export const forgetExpiredCodes = (ctx) =>
  ctx.db.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
