import { settleRole } from "../services/accounts/roles.js";
import { userNamed } from "./userNamed.js";

export default async function grantModerator(ctx, address, { revoke }) {
  const user = await userNamed(ctx, address);
  await settleRole(ctx, user.id, { moderator: !revoke });
  console.log(`${user.email} is ${revoke ? "no longer" : "now"} a moderator.`);
}
