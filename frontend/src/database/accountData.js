import { keyValue } from "./keyValue";

const prefixOf = (userId) => `account.${userId}.`;

/** One account's `shelf` in the key-value store, such as its outbox. No other account reads it. */
export function accountShelf(userId, shelf) {
  const prefix = `${prefixOf(userId)}${shelf}.`;
  return {
    get: (key) => keyValue.get(prefix + key),
    set: (key, value) => keyValue.set(prefix + key, value),
    remove: (key) => keyValue.remove(prefix + key),
    async values() {
      const keys = await keyValue.keys(prefix);
      return (await Promise.all(keys.map(keyValue.get))).filter((value) => value !== null);
    },
  };
}

export async function eraseAccountData(userId) {
  await Promise.all((await keyValue.keys(prefixOf(userId))).map(keyValue.remove));
}
