import { addCollection, endPlus } from "@campfern/backend/testing/collections";

import { goOffline, goOnline, restartApp } from "../support/device.js";
import {
  addSavingCamper,
  chooseFromMenu,
  heartOf,
  openKeptFavourites,
  SUMMER,
} from "../support/favourites.js";

const button = (page, name) => page.getByRole("button", { name });

async function openFavourites(fixtures) {
  const saved = await addSavingCamper(fixtures);
  await addCollection(saved.camper, saved.sites.slice(0, 2), "Weekends with the dog");
  const position = fixtures.patch.centre;
  return { ...saved, page: await openKeptFavourites(fixtures, saved.camper, { position }) };
}

/** A scene that starts on a Plus camper's Favourites. */
const fromFavourites = (drive) => async (fixtures) => {
  const opened = await openFavourites(fixtures);
  await drive({ ...fixtures, ...opened });
  return opened.page;
};

async function showMap({ page, t }) {
  await page.getByText(SUMMER).click();
  await page.getByRole("radio", { name: t("map.label") }).click();
  await page
    .getByRole("region", { name: t("map.label") })
    .getByLabel("Willow Bend")
    .waitFor();
}

async function openWith({ openApp }, person, awaited, beforeLoad) {
  const page = await openApp("/favourites", { as: person, beforeLoad });
  await page.getByText(awaited).waitFor();
  return page;
}

async function restartOffline(page, path, awaited) {
  await goOffline(page);
  await restartApp(page, path);
  await page.getByText(awaited).first().waitFor();
  return page;
}

export default {
  guest: (fixtures) => openWith(fixtures, undefined, fixtures.t("favourites.guestHint")),

  empty: async (fixtures) =>
    openWith(fixtures, await fixtures.server.addPerson(), fixtures.t("favourites.emptyHint")),

  async failed(fixtures) {
    const fail = (page) =>
      page.route("**/collections?*", (route) => route.fulfill({ status: 500 }));
    return openWith(fixtures, await fixtures.server.addPerson(), fixtures.t("ui.loadFailed"), fail);
  },

  collections: fromFavourites(() => {}),

  menu: fromFavourites(({ page, t }) =>
    button(page, t("favourites.options", { name: SUMMER })).click(),
  ),

  naming: fromFavourites(async ({ page, t }) => {
    await button(page, t("favourites.newCollection")).click();
    await button(page, t("favourites.create")).click();
    await page.getByText(t("favourites.nameRule")).waitFor();
  }),

  deleting: fromFavourites((scene) => chooseFromMenu(scene, SUMMER, scene.t("favourites.delete"))),

  chooser: fromFavourites(async (scene) => {
    await button(scene.page, "High Pasture").click();
    await heartOf(scene, scene.sites.at(-1)).click();
  }),

  list: fromFavourites(async (scene) => {
    await scene.page.getByText(SUMMER).click();
    await heartOf(scene, scene.sites.at(-1)).click();
    await button(scene.page, scene.t("favourites.undo")).waitFor();
  }),

  map: fromFavourites(async (scene) => {
    await showMap(scene);
    await button(scene.page, "Fern Hollow").click();
  }),

  "map-offline": fromFavourites(async (scene) => {
    await restartOffline(scene.page, "/favourites", SUMMER);
    await showMap(scene);
  }),

  "explore-offline": fromFavourites(({ page, patch }) =>
    restartOffline(page, patch.link({ view: "split", zoom: 11 }), "Fern Hollow"),
  ),

  async "empty-collection"({ server, openApp, t }) {
    const camper = await server.addPerson();
    const page = await openApp(`/collections/${(await addCollection(camper)).id}`, { as: camper });
    await page.getByText(t("favourites.emptyHint")).waitFor();
    return page;
  },

  async offline(fixtures) {
    const page = await openKeptFavourites(fixtures, (await addSavingCamper(fixtures)).camper);
    return restartOffline(page, "/favourites", SUMMER);
  },

  "offline-ended": fromFavourites(async ({ server, camper, page, t }) => {
    await endPlus(server, camper);
    await restartApp(page, "/favourites");
    await page.getByText(SUMMER).waitFor();
    await page.getByText(t("offline.ready")).waitFor({ state: "hidden" });
    await restartOffline(page, "/favourites", t("offline.ended"));
  }),

  async "offline-free"(fixtures) {
    const { camper } = await addSavingCamper(fixtures, { plus: false });
    const page = await openWith(fixtures, camper, SUMMER);
    return restartOffline(page, "/favourites", fixtures.t("offline.plusAdds"));
  },

  async "signal-lost-free"(fixtures) {
    const { camper } = await addSavingCamper(fixtures, { plus: false });
    const page = await openWith(fixtures, camper, SUMMER);
    await goOffline(page);
    await page.getByText(fixtures.t("offline.plusAdds")).waitFor();
    return page;
  },

  refused: fromFavourites(async ({ server, camper, page, t }) => {
    await goOffline(page);
    await button(page, t("favourites.newCollection")).click();
    await page.getByRole("textbox").fill("Autumn");
    await button(page, t("favourites.create")).click();
    await endPlus(server, camper);
    await goOnline(page);
    await page.getByText(t("errors.paid_required")).waitFor();
  }),
};
