import { addSites } from "@campfern/backend/testing/campsites";
import { buildValley } from "@campfern/backend/testing/roads";

import { addLongDrive, alongListOf } from "../support/along.js";
import { goOffline, goOnline, restartApp } from "../support/device.js";
import { addPlaces, mapOf, pinOf, previewOf } from "../support/exploring.js";
import { addSavingCamper, heartOf, openKeptFavourites } from "../support/favourites.js";
import { expect, test } from "../support/fixtures.js";
import { waitUntilStill } from "../support/scenes.js";
import { SIZES } from "../support/sizes.js";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const cardsOf = (page, t) => alongListOf(page, t).getByRole("button", { name: /off the route/ });

test("a camper plans a ride from the map, and saves a campsite on the way", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const valley = await buildValley(server, patch.centre);
  await addPlaces(server, [{ name: "Mereside", kind: "village", ...valley.lake }]);
  const [, halfway] = await addSites(server, [
    { name: "Beyond the Lake", ...patch.at(5, 0.1), caravans: true },
    { name: "Halfway Meadow", ...patch.at(1, -1.8), tents: true, showers: true },
    { name: "Behind Home", ...patch.at(-3, 0.1), tents: true },
    { name: "Over the Hill", ...patch.at(1, -7), tents: true },
  ]);
  const person = await server.addPerson();
  const page = await openApp("/", { as: person, position: valley.home });
  const cards = cardsOf(page, t);

  await test.step("the campsites within 5 km come in order", async () => {
    await button(page, "Plan a trip").click();
    const sheet = page.getByRole("dialog");
    await sheet.getByRole("radio", { name: "Cycle" }).click();
    await sheet.getByRole("searchbox").fill("mereside");
    await sheet.getByRole("button", { name: /^Mereside/ }).click();

    await expect(page.getByText("3 campsites within 5 km")).toBeVisible();
    await expect(cards).toContainText(["Behind Home", "Halfway Meadow", "Beyond the Lake"]);
    await expect(cards).toContainText([
      "km 0, 3 km off the route",
      "km 1, 1.8 km off the route",
      "km 2, 3 km off the route",
    ]);
    await expect(cards.getByRole("img", { name: "Showers" })).toBeAttached();
  });

  await test.step("a pin shows its campsite, and one tap saves it", async () => {
    await pinOf(page, t, halfway.name).click();
    const preview = previewOf(page, t);
    await expect(preview).toContainText("km 1, 1.8 km off the route");
    await heartOf({ page: preview, t }, halfway).click();
    await expect
      .poll(async () => (await person.get("/collections")).body.items)
      .toMatchObject([{ campsiteIds: [halfway.id] }]);
    await button(preview, "Close").click();
    await expect(heartOf({ page, t }, halfway)).toBeChecked();
  });

  await test.step("the free filters apply, and another distance needs Plus", async () => {
    await page.getByRole("checkbox", { name: "Caravans" }).click();
    await expect(cards).toHaveText([/Beyond the Lake/]);
    await expect(pinOf(page, t, halfway.name)).toBeHidden();
    await page.getByRole("checkbox", { name: "Tents" }).click();
    await expect(page.getByText("No campsites within 5 km of this route")).toBeVisible();
    await button(page, "Clear filters").click();
    await expect(cards).toHaveCount(3);

    await goOffline(page);
    await page.getByRole("checkbox", { name: "Tents" }).click();
    await expect(page.getByText(t("offline.plusAdds"))).toBeVisible();
    await goOnline(page);
    await expect(cards).toHaveCount(2);

    await button(page, "Filters (1)").click();
    await page.getByRole("radio", { name: /^10\skm/ }).click();
    await expect(page).toHaveURL(/\/plus/);
  });
});

test("with Plus, a saved route takes another distance, and keeps saved campsites offline", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const { camper, route } = await addSavingCamper({ server, patch });
  await addSites(server, [{ name: "Not Saved", ...patch.at(0, 7) }]);
  const page = await openKeptFavourites({ openApp, t }, camper);
  const cards = cardsOf(page, t);

  await restartApp(page, `/routes/${route.id}`);
  await page.getByRole("radio", { name: "Along the way" }).click();
  await expect(page.getByText("5 campsites within 5 km")).toBeVisible();
  // This pin lies level with the map's controls.
  await pinOf(page, t, "Willow Bend").click();
  await button(previewOf(page, t), "Close").click();
  await button(page, "Filters").click();
  await radio(page, "10 km").click();
  await button(page, "Done").click();
  await expect(cards).toHaveCount(6);

  await goOffline(page);
  await restartApp(page, `/routes/${route.id}?show=campsites`);
  await expect(page.getByText("Showing only your saved campsites")).toBeVisible();
  await expect(cards).toHaveText([
    /Heron Lake/,
    /Willow Bend/,
    /Fern Hollow/,
    /Old Mill/,
    /High Pasture/,
  ]);
  await goOnline(page);
  await expect(page.getByText("6 campsites within 10 km")).toBeVisible();

  await test.step("the map still shows the route when the screen is turned", async () => {
    await page.setViewportSize(SIZES.wide.viewport);
    await expect(button(page, t("route.largerMap"))).toBeHidden();
    await waitUntilStill(page);
    await expect(pinOf(page, t, "Not Saved")).toBeInViewport();
  });
});

test("a long drive is sent once as an outline, clustered, and can be skipped through", async ({
  server,
  openApp,
  t,
}) => {
  const camper = await server.addPerson();
  const link = await addLongDrive(server, camper, { from: { lat: -26, lon: 120 }, lengthKm: 1400 });
  const sent = [];
  const note = (call) => call.url().includes("/campsites/along") && sent.push(call.postData());
  const page = await openApp(link, {
    as: camper,
    beforeLoad: (opening) => opening.on("request", note),
  });
  const cards = cardsOf(page, t);

  await expect(page.getByText("700 campsites within 5 km")).toBeVisible();
  await expect(
    mapOf(page, t)
      .getByRole("button", { name: /\d+ campsites/ })
      .first(),
  ).toBeVisible();
  await radio(page, "km 600").click();
  await expect(cards.first()).toContainText(/km\s60\d,/);
  await expect(cards.first().getByRole("img", { name: "Showers" })).toBeAttached();

  expect(await cards.count()).toBeLessThan(50);
  expect(sent).toHaveLength(1);
  expect(sent[0].length).toBeLessThan(15_000);

  await test.step("turning the screen keeps the open filters and the place in the list", async () => {
    await button(page, "Filters").click();
    await expect(button(page, "Done")).toBeVisible();
    await page.setViewportSize(SIZES.wide.viewport);
    await expect(page.getByLabel(t("route.largerMap"))).toHaveCount(0);
    await button(page.getByRole("dialog"), "Done").click();
    await expect(radio(page, "km 600")).toBeChecked();
  });
});

test("the distance is measured from the road, also at a bend that its outline leaves out", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  await addSites(server, [
    { name: "Outside the Bend", ...patch.at(5.05, 0) },
    { name: "Inside the Bend", ...patch.at(-4.97, 0) },
  ]);
  const road = [patch.at(0, -3), patch.at(0.08, 0), patch.at(0, 3)];
  const points = road.map(({ lat, lon }) => [lat, lon]);
  const camper = await server.addPerson();
  const { body: route } = await camper.post("/me/routes", { points, distanceM: 6000 });
  const page = await openApp(`/routes/${route.id}?show=campsites`, { as: camper });
  await expect(cardsOf(page, t)).toHaveText([/Outside the Bend/]);
});
