import { accountShelf } from "../../database/accountData";

// Each account has its own, so one person's consent never speaks for the next to sign in.
const shelfOf = (userId) => accountShelf(userId, "translation");

export async function alwaysConsents(userId) {
  const consent = await shelfOf(userId).get("consent");
  return consent?.online === true && consent.askEachTime === false;
}

export const setAlwaysConsents = (userId, always) =>
  shelfOf(userId).set("consent", { online: always, askEachTime: !always });
