import { addSite } from "@campfern/backend/testing/campsites";
import { buildValley } from "@campfern/backend/testing/roads";

import { goOffline, goOnline, restartApp } from "../support/device.js";
import { addPlaces } from "../support/exploring.js";
import { expect, test } from "../support/fixtures.js";
import { enterMailedCode } from "../support/signIn.js";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const summary = (page, text) => page.getByRole("status").filter({ hasText: text });
const choose = (page, name) => page.getByRole("radio", { name }).click();
const savedBy = async (person) => (await person.get("/me/routes")).body.items;

async function startAt(page, typed, found) {
  await button(page, "Choose a start").click();
  await page.getByRole("dialog").getByRole("searchbox").fill(typed);
  await page.getByRole("dialog").getByRole("button", { name: found }).click();
}

test("a camper routes round a low bridge, saves it offline, and deletes it", async ({
  server,
  patch,
  openApp,
}) => {
  const valley = await buildValley(server, patch.centre);
  const site = await addSite(server, { name: "Lakeside", ...valley.lake, maxHeightM: 3 });
  const person = await server.addPerson();
  const page = await openApp(`/route?campsiteId=${site.id}`, { as: person, position: valley.home });

  await test.step("the route starts where they are, and shows them as they move", async () => {
    await expect(summary(page, "3.8 km")).toBeVisible();
    await expect(page.getByText("Always follow road signs")).toBeVisible();
    await expect(page.locator(".leaflet-overlay-pane path")).toHaveCount(3);
    // The turn is chosen while the map is still zooming.
    const turn = page.getByRole("button", { name: "Turn left Lake Lane · Unpaved" });
    await button(page, "Zoom out").click();
    await turn.dispatchEvent("click");
    await expect(page.getByRole("img", { name: "Turn left" })).toBeInViewport();

    const dot = page.getByRole("img", { name: "You are here" });
    await expect(dot).not.toBeInViewport();
    const { lat: latitude, lon: longitude } = patch.at(1.95, 1);
    await page.context().setGeolocation({ latitude, longitude });
    await expect(dot).toBeInViewport();
    await expect(summary(page, "3.8 km")).toBeVisible();
  });

  await test.step("their vehicle makes it longer", async () => {
    await page.getByRole("button", { name: "An ordinary car" }).click();
    await page.getByLabel("Height (Metres)").fill("320");
    await button(page, "Save").click();
    await expect(page.getByRole("alert")).toHaveText(/Use metres/);
    await page.getByLabel("Height (Metres)").fill("3,2");
    await choose(page, "Feet");
    await expect(page.getByLabel("Height (Feet)")).toHaveValue("10");
    await expect(page.getByLabel("Height (Inches)")).toHaveValue("6");
    await choose(page, "Metres");
    await button(page, "Save").click();

    await expect(summary(page, "7.9 km")).toBeVisible();
    await expect(button(page, "Planned for 3.2 m high")).toBeVisible();
    await expect(page.getByText("At the roundabout, take exit 2")).toBeVisible();
    await expect(page.getByText("over this campsite’s size")).toBeVisible();
  });

  await test.step("the hand-over warns first", async () => {
    await page.evaluate(() => void (window.open = (url) => (window.opened = url)));
    await button(page, "Navigate").click();
    await expect(page.getByText("won’t know your vehicle’s size")).toBeVisible();
    await button(page, "Continue").click();
    await expect.poll(() => page.evaluate(() => window.opened)).toContain(site.lat.toFixed(6));
  });

  await test.step("offline there is no new route, but this one is saved and survives a restart", async () => {
    await goOffline(page);
    await choose(page, "Walk");
    await expect(page.getByText("Internet needed for new routes")).toBeVisible();
    await choose(page, "Drive");
    await button(page, "Save").click();
    await expect(button(page, "Saved")).toBeVisible();

    await restartApp(page, "/routes");
    await expect(page.getByText("Waiting to send")).toBeVisible();
    await page.getByRole("button", { name: /^Lakeside.*7.9\skm/ }).click();
    await expect(page.getByText("At the roundabout, take exit 2")).toBeVisible();
    await goOnline(page);
    await expect
      .poll(() => savedBy(person))
      .toMatchObject([{ campsiteId: site.id, vehicle: { heightM: 3.2 } }]);
    await page.reload();
    await expect(page.getByText("3.2 m high")).toBeVisible();
  });

  await button(page, "Delete route").click();
  await button(page.getByRole("dialog"), "Delete route").click();
  await expect.poll(() => savedBy(person)).toEqual([]);
  await restartApp(page, "/routes");
  await expect(page.getByText("No saved routes yet")).toBeVisible();
});

test("a guest with no location starts from a place, and hears why a route fails", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const valley = await buildValley(server, patch.centre);
  await addPlaces(server, [
    { name: "Millbrook", kind: "village", ...valley.home },
    { name: "Lonely Fell", kind: "locality", ...valley.wilds },
  ]);
  const linkTo = (spot) => `/route?${new URLSearchParams({ ...spot, name: "The Farm" })}`;
  const page = await openApp(linkTo(valley.farm));

  await expect(summary(page, "Where do you start?")).toBeVisible();
  await startAt(page, "lonely", /Lonely Fell/);
  await expect(summary(page, "No road near your start")).toBeVisible();
  await startAt(page, "millbrook", /^Millbrook/);
  await expect(summary(page, "1 km")).toBeVisible();

  await page.getByRole("button", { name: "An ordinary car" }).click();
  await choose(page, "Pounds");
  await page.getByLabel("Weight (Pounds)").fill("7,700");
  await button(page, "Save").click();
  await expect(summary(page, "No route for your vehicle")).toBeVisible();

  const failWith = (code) =>
    page
      .context()
      .route(
        "**/api/v1/routes",
        (call) => call.fulfill({ status: 503, json: { error: { code } } }),
        { times: 1 },
      );
  await failWith("routing_not_set_up");
  await choose(page, "Cycle");
  await expect(summary(page, "Routes aren’t set up yet")).toBeVisible();
  await failWith("routing_down");
  await button(page, "Try again").click();
  await expect(summary(page, "The route planner isn’t answering")).toBeVisible();

  await goOffline(page);
  await expect(summary(page, "Internet needed for new routes")).toBeVisible();
  await goOnline(page);
  await expect(summary(page, "1 km")).toBeVisible();

  await button(page, "Save").click();
  const person = await server.addPerson();
  await enterMailedCode({ page, t, server }, person.email);
  await expect(button(page, "Saved")).toBeVisible();
  await expect
    .poll(() => savedBy(person))
    .toMatchObject([{ fromName: "Millbrook", toName: "The Farm", mode: "bike" }]);
});
