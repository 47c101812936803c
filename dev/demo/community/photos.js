import { photos } from "@campfern/backend/models/posts";
import { uploadPhotos } from "@campfern/backend/services/photos/uploading";
import { sql } from "drizzle-orm";

import { ensurePerson } from "./people.js";
import { paintView } from "./pictures.js";

// They write no reviews. One person's posts take turns, so the two could not load side by side.
const PHOTOGRAPHERS = ["Ida with a lens", "Dawn Chaser Dev", "Bo Sketchbook", "Ansel Fernly"];

export const upload = async (ctx, author, fields, file) =>
  (await uploadPhotos(ctx, author, fields, [await file])).items[0];

export const sharePhoto = (ctx, dice, author, site) =>
  upload(ctx, author, { campsiteId: site.id }, paintView(dice, site));

/** Gives each of `sites` its `photoCount` pictures. */
export async function spreadPhotos(tx, worldDice, sites) {
  const people = [];
  for (const [index, name] of PHOTOGRAPHERS.entries()) {
    people.push(await ensurePerson(tx, `photographer-${index}`, name));
  }
  for (const site of sites.filter(({ photoCount }) => photoCount > 0)) {
    const dice = worldDice.fork(`photos ${site.osmId}`);
    const views = Array.from({ length: site.photoCount }, () => paintView(dice, site));
    await uploadPhotos(tx, dice.pick(people), { campsiteId: site.id }, await Promise.all(views));
  }
  const days = sql`10 + (hashtext(${photos.campsiteId}::text) & 511)`;
  await tx.db.update(photos).set({ createdAt: sql`created_at - (${days}) * interval '1 day'` });
}
