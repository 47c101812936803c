import { addSite } from "@campfern/backend/testing/campsites";
import { newRoom, say } from "@campfern/backend/testing/chat";
import { addPeople, addReply, addReview, makeOwner } from "@campfern/backend/testing/community";

import { press } from "./buttons.js";
import { actOn, bubbleOf, openRoom } from "./chatting.js";

export const MESSAGES = [
  "Bonjour à tous, la route du col est-elle ouverte aux caravanes ?",
  "Oui, depuis lundi, mais les derniers virages sont très serrés.",
  "Nous cherchons un emplacement calme près du lac pour ce soir.",
  "La boulangerie du village ouvre tous les matins à sept heures.",
];
export const REVIEW = "Un camping muy tranquilo, con parcelas grandes y duchas siempre limpias.";
export const REPLY = "Muchas gracias por su visita, les esperamos el próximo verano.";

/** `state` is "ready", "needsPack", "unavailable" or "failing". */
export const setTranslator = (page, state) =>
  page.evaluate((wanted) => (globalThis.fakeTranslator = wanted), state);

export const translateMessage = (scene, text) => actOn(scene, text, "translation.translate");

/** Takes the open dialog's answer with the text `key`. */
export const answerWith = ({ page, t }, key, values) =>
  press(page.getByRole("dialog"), t(key, values));

export const consentDialog = ({ page, t }) =>
  page.getByRole("dialog", { name: t("translation.consent.title") });

/** A reader in a room that holds MESSAGES, on a device whose translator is in `state`. */
export async function openForeignRoom({ server, openApp, t }, state) {
  const [reader, writer] = await addPeople(server, 2);
  const room = newRoom();
  for (const text of MESSAGES) await say(writer, room, text);
  const page = await openRoom({ openApp }, reader, room);
  await bubbleOf({ page, t }, MESSAGES[0]).waitFor();
  await page.waitForFunction(() => localStorage.getItem("campfern.serverConfig"));
  await setTranslator(page, state);
  return { page, t, room };
}

/** Resolves to the path of a campsite's reviews, which are REVIEW and its owner's REPLY. */
export async function addForeignReview(server, patch) {
  const [reviewer, owner] = await addPeople(server, 2);
  const site = await addSite(server, { name: "Alder Bank", ...patch.centre });
  const review = await addReview(reviewer, site, { text: REVIEW });
  await addReply(await makeOwner(server, owner, site), review, REPLY);
  return `/campsites/${site.id}/reviews`;
}
