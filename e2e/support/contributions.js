import { addSite } from "@campfern/backend/testing/campsites";
import {
  addClaim,
  addCorrection,
  addPhoto,
  addReply,
  addReview,
  addSuggestion,
  decide,
  makeOwner,
  ok,
  reportThrice,
} from "@campfern/backend/testing/community";

import { press } from "./buttons.js";
import { goOffline, restartApp } from "./device.js";
import { drawView, writeReview } from "./posts.js";

export const MODERATOR_NOTE = "This is a picnic area, and camping isn’t allowed there.";
export const UNSENT_REVIEW = "No signal at all, which was rather the point.";

/** A camper with contributions of every kind and state, and the inbox that follows from them. */
export async function addContributor({ server, patch }) {
  const camper = await server.addPerson();
  const moderator = await server.addPerson({ role: "moderator" });
  const site = await addSite(server, { name: "Alder Bank", ...patch.at(1, 1) });
  const other = await addSite(server, { name: "Heron’s Rest", ...patch.at(-3, 2) });
  const settle = async (queue, made, ...decision) =>
    ok(decide(moderator, queue, await made, ...decision));
  const suggest = (name, northKm) => addSuggestion(camper, { name, ...patch.at(northKm, -4) });

  await settle("suggestions", suggest("Quarry Lay-by", 1), "reject", MODERATOR_NOTE);
  await settle("suggestions", suggest("Bracken Hollow", 3), "approve");
  await suggest("Larch Terrace", 5);

  const showers = { field: "showers", proposed: true };
  await settle("corrections", addCorrection(camper, site, showers), "approve");
  await addCorrection(camper, other, { note: "The entrance is now on the river road." });
  await addClaim(camper, other);

  const owner = await makeOwner(server, await server.addPerson(), site);
  await addReply(owner, await addReview(camper, site));
  const rude = { rating: 1, text: "Mud everywhere, and nobody at the desk." };
  await reportThrice(server, "review", await addReview(camper, other, rude));

  const removed = await addPhoto(camper, other, await drawView(1));
  await settle("reports", (await reportThrice(server, "photo", removed)).report, "hide");
  await addPhoto(camper, site, await drawView(0));
  return { camper, moderator, site, other };
}

/** Resolves to an offline device on the Profile tab, where a review of `site` waits to be sent. */
export async function openWithUnsentReview({ openApp, t }, camper, site) {
  const page = await openApp(`/campsites/${site.id}/review`, { as: camper });
  await writeReview(page, t, { rating: 5, text: UNSENT_REVIEW });
  await goOffline(page);
  await press(page, t("reviews.post"));
  await page.waitForURL((url) => !url.pathname.endsWith("/review"));
  await restartApp(page, "/profile");
  return page;
}
