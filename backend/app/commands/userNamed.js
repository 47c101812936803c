import { email } from "@campfern/common/schemas/account";

import { OperatorError } from "../core/errors.js";
import { findUserByEmail } from "../services/accounts/users.js";

/** The account must exist, so that a mistyped address grants nothing to a stranger. */
export async function userNamed(ctx, typedAddress) {
  const address = email.safeParse(typedAddress).data;
  const user = address && (await findUserByEmail(ctx, address));
  if (user) return user;
  throw new OperatorError(`No account has the address ${typedAddress}: they must sign in first.`);
}
