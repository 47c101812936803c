import { readFile } from "node:fs/promises";
import { ago, DAY } from "@campfern/backend/core/time";
import { updateRow } from "@campfern/backend/db/rows";
import { users } from "@campfern/backend/models/accounts";
import { ensureUser, updateProfile } from "@campfern/backend/services/accounts/users";

const VOICES = new URL("voices.json", import.meta.url);

export async function ensurePerson(ctx, key, displayName, language) {
  const user = await ensureUser(ctx, { email: `${key}@campfern.example`, language });
  if (user.displayName) return user;
  await updateProfile(ctx, user, { displayName, acceptTerms: true });
  return updateRow(ctx, users, user.id, { createdAt: ago(600 * DAY) });
}

/** The made-up campers. Each has the `voice` of their language: its sentences and its countries. */
export async function ensureCampers(ctx) {
  const campers = [];
  for (const [language, voice] of Object.entries(JSON.parse(await readFile(VOICES)))) {
    for (const [index, name] of voice.names.entries()) {
      campers.push({ ...(await ensurePerson(ctx, `${language}-${index}`, name, language)), voice });
    }
  }
  return campers;
}
