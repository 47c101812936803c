import { endPlus } from "@campfern/backend/testing/collections";

import { answerStore, inDays, PURCHASE_CALL, subscribe, testStoreOf } from "../support/buying.js";
import { goOffline, goOnline, restartApp } from "../support/device.js";
import { addValley, mapOf, pinOf } from "../support/exploring.js";
import { addSavingCamper, heartOf, openKeptFavourites } from "../support/favourites.js";
import { expect, test } from "../support/fixtures.js";
import { enterMailedCode } from "../support/signIn.js";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const bannerOf = (page) => page.getByRole("link", { name: /\bAd$/ });
const entitlementOf = async (camper) => (await camper.get("/me")).body.entitlement;
const resume = (page) => page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

test("a guest goes from a locked filter, through the Paywall, to using it with no banner", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  const [camper] = await Promise.all([server.addPerson(), addValley(server, patch)]);
  const page = await openApp(patch.link());
  for (const view of ["List", "Map"]) {
    await page.getByRole("radio", { name: view }).click();
    await expect(bannerOf(page)).toContainText("Plus works offline");
    await page.getByRole("link", { name: t("map.credit") }).click({ trial: true });
  }

  await button(page, "Filters").click();
  await page.getByRole("checkbox", { name: "Showers, locked" }).click();
  await expect(shown(page, t("plus.reasons.filters"))).toBeVisible();
  await expect(page.getByRole("radio", { name: "Yearly €19.99 Save 44%" })).toBeChecked();
  await page.getByRole("radio", { name: "Monthly €2.99" }).click();
  await expect(shown(page, "Renews at €2.99 a month")).toBeVisible();
  await button(page, "Subscribe").click();
  await enterMailedCode({ page, t, server }, camper.email);

  await expect(testStoreOf(page)).toContainText("monthly");
  await answerStore(page, "Cancel");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await subscribe({ page, t }, "Decline the card");
  await expect(page.getByRole("alert")).toContainText(t("plus.failed"));
  expect(await entitlementOf(camper)).toMatchObject({ active: false });

  await subscribe({ page, t });
  await page.getByRole("checkbox", { name: "Showers", exact: true }).click();
  await expect(page.getByRole("dialog", { name: "Filters" })).toContainText("2 campsites");
  await button(page, "Done").click();
  await expect(pinOf(page, t, "Willow Bend")).toBeVisible();
  await expect(bannerOf(page)).toHaveCount(0);
  expect(await entitlementOf(camper)).toMatchObject({ active: true, plan: "monthly" });
});

test("a purchase that missed the server is restored on another device, or sent at the next launch", async ({
  server,
  openApp,
  t,
}) => {
  const camper = await server.addPerson();
  const [phone, tablet] = await Promise.all([1, 2].map(() => openApp("/plus", { as: camper })));
  await button(tablet, "Restore purchases").click();
  await expect(shown(tablet, t("plus.nothingToRestore"))).toBeVisible();

  await phone.context().route(PURCHASE_CALL, (route) => route.abort());
  await subscribe({ page: phone, t });
  await expect(shown(phone, t("plus.waiting"))).toBeVisible();
  await restartApp(phone, "/plus");
  await expect(shown(phone, t("plus.waiting"))).toBeVisible();
  await expect(button(phone, "Subscribe")).toBeHidden();

  await button(tablet, "Restore purchases").click();
  await expect(shown(tablet, "Yearly · Until")).toBeVisible();

  await endPlus(server, camper);
  await phone.context().unroute(PURCHASE_CALL);
  await restartApp(phone, "/profile");
  await expect.poll(() => entitlementOf(camper)).toMatchObject({ active: true, plan: "yearly" });
});

test("the map that was seen works offline, is locked when Plus ends, and can be cleared", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  const { camper, sites, collection } = await addSavingCamper({ server, patch });
  await endPlus(server, camper, inDays(5));
  const page = await openKeptFavourites({ openApp, t }, camper);
  const tiles = mapOf(page, t).locator(".leaflet-tile-loaded");
  const gaps = mapOf(page, t).locator(".leaflet-tile:not(.leaflet-tile-loaded)");
  async function expectWholeMap() {
    await expect(tiles.first()).toBeAttached();
    await expect(gaps).toHaveCount(0);
  }
  async function expectGreyMap() {
    await expect(shown(page, "Offline – cached areas only")).toBeVisible();
    await expect(gaps.first()).toBeAttached();
    await expect(tiles).toHaveCount(0);
  }
  await restartApp(page, patch.link());
  await expectWholeMap();

  await test.step("offline, from a cold start", async () => {
    await goOffline(page);
    await restartApp(page, patch.link({ zoom: 8 }));
    await expectGreyMap();
    await restartApp(page, patch.link());
    await expectWholeMap();
    await expect(pinOf(page, t, sites[0].name)).toBeVisible();
  });

  await test.step("a warning, then the lock", async () => {
    const warning = page.getByText("Plus and offline access end on");
    await expect(warning).toBeHidden();
    await page.clock.setSystemTime(inDays(3));
    await resume(page);
    await expect(warning).toBeVisible();
    await button(page, "Close").click();
    await expect(warning).toBeHidden();

    await page.clock.setSystemTime(inDays(6));
    await restartApp(page, patch.link());
    await expect(shown(page, "Subscription ended – offline access unavailable")).toBeVisible();
    await expect(tiles).toHaveCount(0);
  });

  await test.step("renewing unlocks the same tiles", async () => {
    await page.context().route("**/tiles/**", (route) => route.abort());
    await endPlus(server, camper, inDays(60));
    await goOnline(page);
    await expect(bannerOf(page)).toHaveCount(0);
    await goOffline(page);
    await expect(shown(page, "Offline – cached areas only")).toBeVisible();
    await expectWholeMap();
  });

  await test.step("clearing keeps what is unsent", async () => {
    await pinOf(page, t, sites[0].name).click();
    await heartOf({ page, t }, sites[0]).click();
    await expect(heartOf({ page, t }, sites[0])).not.toBeChecked();

    await restartApp(page, "/settings");
    await page.getByRole("button", { name: /Clear offline data (?!0 )[\d.]+ MB/ }).click();
    await button(page, "Clear").click();
    await expect(button(page, "Clear offline data 0 MB")).toBeVisible();
    await restartApp(page, patch.link());
    await expectGreyMap();
    await expect(pinOf(page, t, sites[1].name)).toBeHidden();

    await goOnline(page);
    const saved = async () => (await camper.get("/collections")).body.items[0].campsiteIds;
    await expect.poll(saved).toHaveLength(collection.campsiteIds.length - 1);
  });
});
