import { readFile } from "node:fs/promises";
import { textsIn } from "@campfern/backend/core/texts";
import { addSites } from "@campfern/backend/testing/campsites";
import { addCollection, addRouteTo, fillCollection } from "@campfern/backend/testing/collections";
import { itemsAt } from "@campfern/backend/testing/community";

import { goOffline, goOnline, restartApp } from "../support/device.js";
import { addValley } from "../support/exploring.js";
import {
  addSavingCamper,
  chooseFromMenu,
  heartOf,
  openKeptFavourites,
  SUMMER,
} from "../support/favourites.js";
import { expect, test } from "../support/fixtures.js";
import { enterMailedCode } from "../support/signIn.js";

const button = (page, name) => page.getByRole("button", { name, exact: true });

/** The server's collections of `camper`, as their campsites' ids by name. */
const onServer = (camper) =>
  expect.poll(async () => {
    const collections = await itemsAt(camper, "/collections");
    return Object.fromEntries(collections.map(({ name, campsiteIds }) => [name, campsiteIds]));
  });

test("a guest's heart makes the free collection, and a second one opens the Paywall", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const [camper, [site]] = await Promise.all([server.addPerson(), addValley(server, patch)]);
  const page = await openApp("/favourites");
  await expect(page.getByText("Tap the heart to save")).toBeVisible();
  await restartApp(page, `/campsites/${site.id}`);
  await heartOf({ page, t }, site).click();
  await enterMailedCode({ page, t, server }, camper.email);
  await expect(heartOf({ page, t }, site)).toBeChecked();
  await onServer(camper).toEqual({ "My campsites": [site.id] });

  await restartApp(page, "/favourites");
  await expect(button(page, site.name)).toBeVisible();
  await button(page, "New collection").click();
  await expect(page).toHaveURL(/\/plus/);
  await page.goBack();
  await chooseFromMenu({ page, t }, "My campsites", "Export GPX");
  await expect(page).toHaveURL(/\/plus/);
  await onServer(camper).toEqual({ "My campsites": [site.id] });
});

test("offline, collections are made, filled, renamed and deleted, and the server follows", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const { camper, sites } = await addSavingCamper({ server, patch });
  const [fern, willow, mill, heron, pasture] = sites;
  await addCollection(camper, [fern], "Last year");
  const page = await openKeptFavourites({ openApp, t }, camper);
  const nameIt = async (name) => {
    await page.getByRole("textbox", { name: "Name" }).fill(name);
    await page.getByRole("textbox", { name: "Name" }).press("Enter");
  };
  await goOffline(page);

  await button(page, "New collection").click();
  await nameIt("x".repeat(41));
  await expect(page.getByText("Use 1 to 40 characters")).toBeVisible();
  await nameIt(" Autum ");
  await chooseFromMenu({ page, t }, "Autum", "Rename");
  await nameIt("Autumn");
  await chooseFromMenu({ page, t }, "Last year", "Delete");
  await button(page.getByRole("dialog", { name: "Delete “Last year”?" }), "Delete").click();
  await expect(page.getByText("Last year")).toHaveCount(0);

  await button(page, pasture.name).click();
  await heartOf({ page, t }, pasture).click();
  await page.getByRole("checkbox", { name: "Autumn" }).click();
  await page.getByRole("checkbox", { name: SUMMER }).click();
  await button(page.getByRole("dialog"), "New collection").click();
  await nameIt("Hills");
  await expect(page.getByRole("checkbox", { name: "Hills" })).toBeChecked();

  await restartApp(page, "/favourites");
  await page.getByText(SUMMER).click();
  await heartOf({ page, t }, heron).click();
  await heartOf({ page, t }, mill).click();
  await expect(page.getByText(`Removed ${mill.name}`)).toBeVisible();
  await button(page, "Undo").click();
  await expect(page.getByRole("checkbox")).toHaveCount(3);

  await goOnline(page);
  const kept = [fern.id, willow.id, mill.id];
  await onServer(camper).toEqual({ [SUMMER]: kept, Autumn: [pasture.id], Hills: [pasture.id] });
  await expect(page.getByRole("checkbox")).toHaveCount(3);
});

test("a first heart made offline joins the collection that the device had not seen", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const [camper, [old, site]] = await Promise.all([server.addPerson(), addValley(server, patch)]);
  await addCollection(camper, [old], SUMMER);
  const page = await openApp(`/campsites/${site.id}`, {
    as: camper,
    beforeLoad: (opening) => opening.route("**/collections?*", (route) => route.abort()),
  });
  await expect(heartOf({ page, t }, site)).not.toBeChecked();
  await goOffline(page);
  await heartOf({ page, t }, site).click();
  await expect(heartOf({ page, t }, site)).toBeChecked();

  await page.unrouteAll();
  await restartApp(page, "/favourites");
  await expect(page.getByText(t("offline.plusAdds"))).toBeVisible();
  await page.getByText("My campsites").click();
  await expect(heartOf({ page, t }, site)).toBeChecked();
  await goOnline(page);
  await onServer(camper).toEqual({ [SUMMER]: [old.id, site.id] });
  await expect(page.getByRole("heading", { name: SUMMER })).toBeVisible();
  await expect(page.getByRole("checkbox")).toHaveCount(2);
});

test("the map of a long collection holds every campsite", async ({ server, patch, openApp }) => {
  const camper = await server.addPerson();
  const collection = await addCollection(camper);
  const crowd = Array.from({ length: 130 }, () => patch.at(0, 0));
  await fillCollection(server, collection, await addSites(server, crowd));
  await fillCollection(
    server,
    collection,
    await addSites(server, [{ name: "Far End", ...patch.at(9, 9) }]),
  );

  const page = await openApp(`/collections/${collection.id}?view=map`, { as: camper });
  await expect(button(page, "130 campsites")).toBeVisible();
  await button(page, "Far End").click();
  await expect(page.getByRole("region", { name: "Chosen campsite" })).toContainText("Far End");
});

// The device's language decides how the app writes numbers.
for (const language of ["de", "ar"]) {
  test(`GPX in ${language} holds the three campsites and their route, also offline`, async ({
    server,
    patch,
    openApp,
  }) => {
    const t = textsIn(language);
    const camper = await server.addPerson({ plus: true });
    const [elsewhere, ...sites] = await addSites(server, [
      { name: "Not in it", ...patch.centre },
      { name: "Fir & Fern <North>", lat: 42.5069, lon: 1.5212 },
      { name: "مخيم الأرز", lat: -33.8651432, lon: 151.2099 },
      { name: "Greenwich", lat: 51.4779, lon: -0.0000004 },
    ]);
    await addCollection(camper, sites, SUMMER);
    const [route] = await Promise.all([
      addRouteTo(camper, sites[0]),
      addRouteTo(camper, elsewhere),
    ]);
    const page = await openKeptFavourites({ openApp, t }, camper, { language });
    await goOffline(page);

    const downloading = page.waitForEvent("download");
    await chooseFromMenu({ page, t }, SUMMER, t("gpx.export"));
    const download = await downloading;
    expect(download.suggestedFilename()).toBe("Campfern-Summer-26-27.gpx");
    expect(await page.evaluate(readGpx, await readFile(await download.path(), "utf8"))).toEqual({
      waypoints: sites.map(({ name, lat, lon }) => [name, lat, lon]),
      tracks: [route.points],
    });
  });
}

function readGpx(text) {
  const gpx = new DOMParser().parseFromString(text, "application/xml");
  const all = (name, parent = gpx) => [...parent.querySelectorAll(name)];
  const at = (point) => ["lat", "lon"].map((axis) => Number(point.getAttribute(axis)));
  return {
    waypoints: all("wpt").map((point) => [all("name", point)[0].textContent, ...at(point)]),
    tracks: all("trk").map((track) => all("trkpt", track).map(at)),
  };
}
