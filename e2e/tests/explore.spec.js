import { addSite, addSites } from "@campfern/backend/testing/campsites";

import { goOffline, goOnline, neverIdle, restartApp } from "../support/device.js";
import {
  addCrowd,
  addPlaces,
  addValley,
  drag,
  listOf,
  MAP_CALL,
  mapOf,
  pinOf,
  previewOf,
} from "../support/exploring.js";
import { expect, test } from "../support/fixtures.js";
import { pressWhileScrolling } from "../support/scrolling.js";
import { SIZES } from "../support/sizes.js";

const button = (within, name) => within.getByRole("button", { name });
const radio = (page, name) => page.getByRole("radio", { name });
const isMapCall = (call) => call.url().includes("/campsites/map");

/** A trial click fails if anything lies over the credit. */
const expectCreditInView = (page) =>
  page.getByRole("link", { name: "© OpenStreetMap contributors" }).click({ trial: true });

test("a camper finds a campsite on the map and in the List", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  await addValley(server, patch);
  const page = await openApp("/", { position: patch.centre });
  await expect(page.getByText("5 campsites")).toBeVisible();
  await expect(page.getByRole("img", { name: "You are here" })).toBeInViewport();
  await expectCreditInView(page);

  await pinOf(page, t, "Willow Bend").click();
  await expect(previewOf(page, t)).toContainText(/Willow Bend.*4\.7.*2\.4\skm/);
  await expectCreditInView(page);
  await button(page, "See details").click();
  await expect(page.getByRole("heading", { name: "Willow Bend" })).toBeVisible();
  await button(page, "Show on the map").first().click();
  await expect(pinOf(page, t, "Willow Bend")).toBeVisible();
  await expect(pinOf(page, t, "Fern Hollow")).not.toBeInViewport();
  await expect(previewOf(page, t)).toContainText("Willow Bend");
  await button(previewOf(page, t), "Close").click();
  await expect(page.getByText("1 campsite")).toBeVisible();
  await expect(pinOf(page, t, "Willow Bend")).toBeInViewport();
  await button(page, "Zoom out").click();
  await expect(page).not.toHaveURL(/lat=/);

  await restartApp(page);
  await radio(page, "List").press("Space");
  await expect(page).toHaveURL(/view=list/);
  await expect(listOf(page, t)).toContainText(/Fern Hollow.*Willow Bend.*Old Mill.*Heron.*High/);
  await radio(page, "Rating").click();
  await expect(listOf(page, t)).toContainText(/Willow Bend.*Old Mill.*Fern Hollow/);
  await expectCreditInView(page);

  // Each drag starts on a control, which must not take it for a tap.
  await drag(radio(page, "List"), { down: 560 });
  await expect(listOf(page, t)).toBeHidden();
  await drag(radio(page, "Map"), { down: -250 });
  await expect(radio(page, "List")).toBeChecked();
  await expect(radio(page, "Rating")).toBeChecked();
  await expectCreditInView(page);
});

test("clusters open down to campsites that share a spot, and the List pages", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  await addCrowd(server, patch, { count: 300, radiusKm: 10 });
  await addSites(server, [
    { name: "Twin Oaks", ...patch.at(20, 0), tents: true },
    { name: "Twin Oaks Stopover", ...patch.at(20, 0), motorhomes: true },
  ]);
  const page = await openApp(patch.link({ zoom: 10, view: "list" }), {
    position: patch.centre,
    beforeLoad: neverIdle,
  });

  const row = (name) => listOf(page, t).getByText(name, { exact: true });
  await expect(async () => {
    // Only as far as the rows that are built: a wheel can outrun them on a busy machine.
    await row(/^Meadow/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await row("Meadow 40").count()).toBe(1);
  }).toPass({ intervals: [100] });
  await row("Meadow 40").click({ trial: true });
  await pressWhileScrolling(listOf(page, t), row("Meadow 40"));
  await expect(page.getByRole("heading", { name: "Meadow 40" })).toBeVisible();
  await page.goBack();
  await expect(row("Meadow 40")).toBeInViewport();
  await expect(row("Meadow 10")).toHaveCount(0);

  await radio(page, "Map").click();
  await expect(listOf(page, t)).toBeHidden();
  const pairs = await pinOf(page, t, "2 campsites").all();
  const heights = await Promise.all(pairs.map(async (pair) => (await pair.boundingBox()).y));
  await pairs[heights.indexOf(Math.min(...heights))].click();
  const twin = pinOf(page, t, "Twin Oaks");
  await expect(async () => {
    if (await twin.isHidden()) await pinOf(page, t, "2 campsites").click({ timeout: 1000 });
    await expect(twin).toBeVisible({ timeout: 1000 });
  }).toPass();
  await twin.press("Enter");
  await expect(previewOf(page, t)).toContainText("1 of 2 at this spot");
  await button(page, "Next campsite").click();
  await expect(previewOf(page, t)).toContainText("Twin Oaks Stopover");
});

test("search goes to a place, a campsite or coordinates, and remembers them", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  await addPlaces(server, [
    { name: "Brackenford", kind: "town", population: 9000, ...patch.at(6, 2) },
    { name: "Thistlewick", kind: "town", population: 9000, ...patch.at(-24, 2) },
    { name: "Saint-Fougère", kind: "village", ...patch.at(5, 0) },
    { name: "Saint-Fougère", kind: "village", ...patch.at(-25, 0) },
  ]);
  await addSite(server, { name: "Quillwort Farm", ...patch.at(-25, 1), tents: true });
  const page = await openApp("/", { position: patch.centre });
  const [search, field] = [page.getByRole("search"), page.getByRole("searchbox")];

  await field.fill("saint fougere");
  await expect(button(search, "Saint-Fougère")).toContainText([
    /Near Brackenford · \w+.*5\skm/,
    /Near Thistlewick · \w+.*25\skm/,
  ]);
  await button(search, "Near Thistlewick").click();
  await expect(pinOf(page, t, "Quillwort Farm")).toBeInViewport();

  await field.fill("42.5069, 1.5212");
  await field.press("Enter");
  await expect(mapOf(page, t).getByRole("img", { name: "42.5069" })).toBeInViewport();
  await button(page, "My location").click();
  await expect(page.getByRole("img", { name: "You are here" })).toBeInViewport();

  await field.fill("zzzzqq");
  await expect(search).toContainText("Nothing matches");
  await field.fill("quillwort");
  await button(search, "Quillwort Farm").click();
  await expect(previewOf(page, t)).toContainText(/Quillwort Farm.*Tents/);

  await restartApp(page);
  await field.click();
  await expect(search).toContainText(/Recent searches.*Quillwort Farm.*42\.5069.*Saint-Fougère/);
  await field.press("Escape");
  await expectCreditInView(page);
});

test("pins stay through slow, late and failed answers, and offline", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  await addValley(server, patch);
  const hangingTiles = [];
  const page = await openApp(patch.link(), {
    beforeLoad: (opened) => opened.route("**/tiles/**", (route) => hangingTiles.push(route)),
  });
  const pin = await pinOf(page, t, "Willow Bend").elementHandle();
  const waiting = () => hangingTiles.filter((route) => !route.request().failure()).length;
  await expect.poll(waiting, "tiles leave connections free for the API").toBe(4);
  const expectSamePin = async () => expect(await pin.isVisible()).toBe(true);

  const held = new Promise((hold) => page.route(MAP_CALL, hold, { times: 1 }));
  await page.getByRole("checkbox", { name: "Tents" }).click();
  const slowCall = await held;
  await expect(pinOf(page, t, "Old Mill Stopover")).toBeVisible();
  await page.getByRole("checkbox", { name: "Caravans" }).click();
  await expect(page.getByText("1 campsite")).toBeVisible();
  await slowCall.continue();

  await page.route(MAP_CALL, (route) => route.fulfill({ status: 500 }), { times: 1 });
  await button(page, "Zoom out").click();
  await expect(button(page, "Try again")).toBeVisible();
  await expect(pinOf(page, t, "Fern Hollow")).toBeHidden();
  await expectSamePin();
  await button(page, "Try again").click();
  await expect(button(page, "Try again")).toBeHidden();

  await goOffline(page);
  await expect(page.getByText("Offline – cached areas only")).toBeVisible();
  const failure = page.waitForEvent("requestfailed", isMapCall);
  await button(page, "Zoom out").click();
  await failure;
  await expectCreditInView(page);
  const recovery = page.waitForResponse(isMapCall);
  await goOnline(page);
  await recovery;
  await expect(page.getByText("Offline – cached areas only")).toBeHidden();
  await expect(button(page, "Try again")).toBeHidden();
  await expectSamePin();

  await test.step("the offline notice covers no control on the smallest phone", async () => {
    await page.setViewportSize(SIZES[320].viewport);
    await goOffline(page);
    await expect(page.getByText("Offline – cached areas only")).toBeVisible();
    await button(page, "Zoom in").click();
    await button(page, "Zoom in").click({ trial: true });
    await expectCreditInView(page);
  });
});

test("the map works across the date line and out to the whole world", async ({
  server,
  openApp,
  t,
}) => {
  await addSites(server, [
    { name: "Last Light", lat: -16.8, lon: 179.5 },
    { name: "First Light", lat: -16.8, lon: -179.5 },
  ]);
  const page = await openApp("/?lat=-16.8&lon=180&zoom=8");
  await expect(pinOf(page, t, "Last Light")).toBeInViewport();
  await expect(pinOf(page, t, "First Light")).toBeInViewport();

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(listOf(page, t).getByText(/(First|Last) Light/)).toHaveCount(2);
  await pinOf(page, t, "First Light").click();
  await expect(previewOf(page, t)).toContainText("First Light");
  await expectCreditInView(page);

  await restartApp(page, "/?lat=0&lon=170&zoom=0");
  await expect(page.getByRole("status").getByText(/\d campsites/)).toBeVisible();
  await restartApp(page, "/?lat=-40&lon=-130&zoom=9");
  await expect(page.getByText("No campsites here – suggest one")).toBeVisible();
});
