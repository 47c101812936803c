import { endPlus } from "@campfern/backend/testing/collections";

import { inDays, PURCHASE_CALL, subscribe, testStoreOf } from "../support/buying.js";
import { goOffline } from "../support/device.js";
import { listOf, pinOf } from "../support/exploring.js";
import { addSavingCamper } from "../support/favourites.js";
import { waitUntilStill } from "../support/scenes.js";

async function openPaywall({ server, openApp, t }, { query = "", daysLeft } = {}) {
  const camper = await server.addPerson();
  if (daysLeft) await endPlus(server, camper, inDays(daysLeft));
  const page = await openApp(`/plus${query}`, { as: camper });
  await page.getByText(t("plus.restore")).waitFor();
  return page;
}

async function exploreWithPlus(fixtures, daysLeft, query) {
  const { server, openApp, patch, t } = fixtures;
  const { camper } = await addSavingCamper(fixtures);
  await endPlus(server, camper, inDays(daysLeft));
  const page = await openApp(patch.link(query), { as: camper, position: patch.centre });
  await pinOf(page, t, "Fern Hollow").waitFor();
  return page;
}

async function loseSignal(fixtures, daysLeft) {
  const page = await exploreWithPlus(fixtures, daysLeft);
  await page.locator(".leaflet-tile-loaded").first().waitFor();
  await waitUntilStill(page);
  await goOffline(page);
  await page.getByText(fixtures.t("map.offline")).waitFor();
  return page;
}

export default {
  paywall: (fixtures) => openPaywall(fixtures),

  async comparison(fixtures) {
    const page = await openPaywall(fixtures, { query: "?for=collections" });
    await page.getByText(fixtures.t("legal.terms.title")).scrollIntoViewIfNeeded();
    return page;
  },

  async store(fixtures) {
    const page = await openPaywall(fixtures, { query: "?for=filters" });
    await page.getByRole("button", { name: fixtures.t("plus.subscribe"), exact: true }).click();
    await testStoreOf(page).waitFor();
    return page;
  },

  async failed(fixtures) {
    const page = await openPaywall(fixtures, { daysLeft: -9 });
    await subscribe({ page, t: fixtures.t }, "Decline the card");
    return page;
  },

  async waiting(fixtures) {
    const page = await openPaywall(fixtures);
    await page.context().route(PURCHASE_CALL, (route) => route.abort());
    await subscribe({ page, t: fixtures.t });
    await page.getByText(fixtures.t("plus.waiting")).waitFor();
    return page;
  },

  active: (fixtures) => openPaywall(fixtures, { daysLeft: 2 }),

  async endingSoon(fixtures) {
    const page = await exploreWithPlus(fixtures, 2, { view: "split" });
    await listOf(page, fixtures.t).getByText("Willow Bend").waitFor();
    return page;
  },

  offlineMap: (fixtures) => loseSignal(fixtures, 30),

  lockedMap: (fixtures) => loseSignal(fixtures, -1),

  async clearing(fixtures) {
    const { t } = fixtures;
    const page = await exploreWithPlus(fixtures, 30);
    await page.locator(".leaflet-tile-loaded").first().waitFor();
    await page.goto("/settings");
    await page.getByRole("button", { name: t("map.clear.title") }).click();
    return page;
  },
};
