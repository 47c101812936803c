import { choicesFor } from "@campfern/common/answers";
import { eq } from "drizzle-orm";

import { invalid, unauthenticated } from "../../core/errors.js";
import { distinctValues, lockRow } from "../../db/rows.js";
import { inTransaction } from "../../db/transaction.js";
import { users } from "../../models/accounts.js";
import { answers } from "../../models/answers.js";
import { getCampsiteDetail } from "../campsites/detail.js";
import { getCampsite } from "../campsites/read.js";
import { campsitesChanged } from "../campsites/store.js";

/** So that no answer slips in between a suspension or a deletion and its recount. */
const holdAnswersOf = (tx, userId) => lockRow(tx, users, eq(users.id, userId));

/** Takes the place of the user's earlier answer. Resolves to the campsite's detail as it then is. */
export async function saveAnswer(ctx, user, { id, fact, value }) {
  if (!choicesFor(fact).includes(value)) {
    const message = `The value for ${fact} is one of ${JSON.stringify(choicesFor(fact))}.`;
    throw invalid({ value: "validation.invalid" }, message);
  }
  await inTransaction(ctx, async (tx) => {
    if (!(await holdAnswersOf(tx, user.id))) throw unauthenticated();
    await getCampsite(tx, user, { id });
    const answer = { value, answeredAt: new Date() };
    await tx.db
      .insert(answers)
      .values({ campsiteId: id, userId: user.id, fact, ...answer })
      .onConflictDoUpdate({
        target: [answers.campsiteId, answers.userId, answers.fact],
        set: answer,
      });
    await campsitesChanged(tx, [id]);
  });
  return getCampsiteDetail(ctx, user, { id });
}

/** Call this in the transaction after which a user's answers stop counting, or count again. */
export async function recountAnswersOf(tx, userId) {
  await holdAnswersOf(tx, userId);
  const rows = await tx.db
    .selectDistinct({ id: answers.campsiteId })
    .from(answers)
    .where(eq(answers.userId, userId));
  await campsitesChanged(tx, distinctValues(rows, "id"));
}
