import { editCampsite } from "@campfern/backend/services/campsites/store";
import { endPlus } from "@campfern/backend/testing/collections";
import { A_REVIEW, addPhoto, addReview } from "@campfern/backend/testing/community";

import { goOffline, goOnline, restartApp } from "../support/device.js";
import { addSavingCamper, openKeptFavourites, SUMMER } from "../support/favourites.js";
import { expect, test } from "../support/fixtures.js";

const ENDED = "Subscription ended – offline access unavailable";
const DAY_MS = 86_400_000;

const shown = (page, text) => page.getByText(text).filter({ visible: true });

/** The device has a network, but each call to the server meets `fate`. */
async function loseServer(page, fate) {
  await page.context().route("**/api/**", fate);
  await goOnline(page);
}

test("with Plus, the campsites and the route work offline, also from a cold start", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const { camper, sites, collection } = await addSavingCamper({ server, patch });
  const [fern, willow] = sites;
  const visitor = await server.addPerson();
  await Promise.all([addReview(visitor, fern), addPhoto(visitor, fern)]);
  const page = await openKeptFavourites({ openApp, t }, camper);
  const map = page.getByRole("region", { name: "Map" });

  async function expectSitesAndRoute() {
    await expect(shown(page, "High Pasture")).toBeVisible();
    await page.getByRole("button", { name: "Millbrook" }).click();
    await expect(shown(page, "Lake Lane")).toBeAttached();
    await expect(map.locator(".leaflet-overlay-pane path").first()).toBeVisible();
    await expect(map).toHaveCSS("background-color", "rgb(216, 217, 212)");
    await expect(map.locator(".leaflet-tile-loaded")).toHaveCount(0);
  }

  await test.step("in airplane mode", async () => {
    await goOffline(page);
    await expectSitesAndRoute();
    await restartApp(page, "/favourites");
    await expectSitesAndRoute();

    await restartApp(page, `/collections/${collection.id}?view=map`);
    await expect(shown(page, "Offline – cached areas only")).toBeVisible();
    await map.getByRole("button", { name: fern.name }).click();
    await page.getByRole("button", { name: t("explore.preview.open") }).click();
    await expect(shown(page, A_REVIEW.text)).toBeVisible();
    await expect(page.getByRole("main").locator("img[src^='data:image/jpeg']")).toBeAttached();
  });

  await test.step("Explore shows them, filtered", async () => {
    await restartApp(page, patch.link({ view: "list", zoom: 10 }));
    const list = page.getByRole("region", { name: "List" });
    await expect(list.getByText(fern.name)).toBeVisible();
    await page.getByRole("checkbox", { name: "Caravans", exact: true }).click();
    await expect(list.getByText(fern.name)).toBeHidden();
    await expect(list.getByText(willow.name)).toBeVisible();
    await expect(map.getByRole("button", { name: willow.name })).toBeAttached();
  });

  await test.step("with the server unreachable", async () => {
    await loseServer(page, (route) => route.abort("connectionrefused"));
    await restartApp(page, "/favourites");
    await expectSitesAndRoute();
  });

  await test.step("on a connection that passes nothing", async () => {
    await loseServer(page, () => {});
    // No call ever times out, so what shows cannot have waited for one.
    await page.addInitScript(() =>
      Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set() {} }),
    );
    await restartApp(page, "/favourites");
    await expectSitesAndRoute();
    await restartApp(page, `/campsites/${fern.id}`);
    await expect(shown(page, A_REVIEW.text)).toBeVisible();
    await restartApp(page, patch.link());
    await expect(map.getByRole("button", { name: willow.name })).toBeVisible();
  });
});

test("after expiry the store is locked while offline, and renewing unlocks it", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const { camper, sites, route } = await addSavingCamper({ server, patch });
  const inDays = (days) => new Date(Date.now() + days * DAY_MS);
  await endPlus(server, camper, inDays(10));
  const page = await openKeptFavourites({ openApp, t }, camper, {
    beforeLoad: (opening) => opening.clock.install(),
  });
  await goOffline(page);
  await expect(shown(page, SUMMER)).toBeVisible();
  await page.clock.fastForward(11 * DAY_MS);
  await expect(shown(page, ENDED)).toBeVisible();

  for (const path of ["/favourites", `/campsites/${sites[0].id}`, `/routes/${route.id}`]) {
    await restartApp(page, path);
    await expect(shown(page, ENDED)).toBeVisible();
    await expect(page.getByText(sites[0].name)).toHaveCount(0);
  }

  await loseServer(page, (call) => call.abort("connectionrefused"));
  await restartApp(page, "/favourites");
  await expect(shown(page, ENDED)).toBeVisible();

  await test.step("online, it is all there", async () => {
    await page.context().unrouteAll();
    await restartApp(page, "/favourites");
    await expect(shown(page, SUMMER)).toBeVisible();
  });

  await test.step("news of a renewal is enough, with nothing downloaded again", async () => {
    await endPlus(server, camper, inDays(60));
    await loseServer(page, (call) =>
      call.request().url().endsWith("/me") ? call.continue() : call.abort(),
    );
    await restartApp(page, "/favourites");
    await expect(shown(page, SUMMER)).toBeVisible();
  });
});

test("the store follows the server, and downloads only what has changed", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const { camper, sites, collection } = await addSavingCamper({ server, patch });
  const page = await openKeptFavourites({ openApp, t }, camper);
  await editCampsite(server.ctx, sites[1].id, { name: "Willow Reach" }, { by: "moderator" });

  const parts = [];
  page.on("response", (answer) => answer.url().includes("/me/offline/") && parts.push(answer));
  await restartApp(page, "/favourites");
  await page.getByText(SUMMER).click();
  await expect(shown(page, "Willow Reach")).toBeVisible();
  expect(parts).toHaveLength(1);
  expect((await parts[0].json()).items.flatMap(({ id }) => id ?? [])).toEqual([sites[1].id]);

  await page.goBack();
  await expect(shown(page, t("offline.ready"))).toBeVisible();
  await goOffline(page);
  await restartApp(page, `/collections/${collection.id}`);
  await expect(shown(page, "Willow Reach")).toBeVisible();
});
