import { accountShelf } from "../../database/accountData";
import { photoFiles } from "../../database/photoFiles";

let holds = 0;

const removeAll = (userId, ids) => Promise.all(ids.map((id) => photoFiles.remove(userId, id)));

async function removeUnnamed(userId) {
  const ids = await photoFiles.ids(userId);
  if (holds > 0 || ids.length === 0) return;
  // In the order that a photo passes through them, so that one on its way is never missed.
  const drafts = await accountShelf(userId, "drafts").values();
  const unsent = await accountShelf(userId, "outbox").values();
  const named = JSON.stringify([drafts, unsent]);
  const unnamed = ids.filter((id) => !named.includes(id));
  await removeAll(userId, unnamed);
}

/** Deletes the account's kept photos that no draft and no outbox row names. */
export const sweepPhotos = (userId) => removeUnnamed(userId).catch(console.warn);

/** Puts sweeps off while a form may have photos that are stored nowhere else. Returns the release. */
export function holdPhotos(userId) {
  holds += 1;
  return () => {
    holds -= 1;
    sweepPhotos(userId);
  };
}

export const erasePhotos = async (userId) => removeAll(userId, await photoFiles.ids(userId));
