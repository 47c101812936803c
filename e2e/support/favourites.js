import { addCollection, addRouteTo } from "@campfern/backend/testing/collections";

import { pressLike } from "./buttons.js";
import { addValley } from "./exploring.js";

export const SUMMER = "Summer 26/27";

/** A camper with five campsites in a collection, and a saved route to the first of them. */
export async function addSavingCamper({ server, patch }, { plus = true } = {}) {
  const [camper, sites] = await Promise.all([server.addPerson({ plus }), addValley(server, patch)]);
  const collection = await addCollection(camper, sites, SUMMER);
  return { camper, sites, collection, route: await addRouteTo(camper, sites[0]) };
}

/** Opens Favourites for a camper with Plus, and waits until the offline store is full. */
export async function openKeptFavourites({ openApp, t }, camper, device) {
  const page = await openApp("/favourites", { as: camper, ...device });
  await page.getByText(t("offline.ready")).waitFor();
  return page;
}

export const heartOf = ({ page, t }, { name }) =>
  page.getByRole("checkbox", { name: t("favourites.save", { name }) });

export async function chooseFromMenu({ page, t }, name, choice) {
  await pressLike(page, t("favourites.options", { name }));
  await pressLike(page.getByRole("dialog"), choice);
}
