import { setEntitlement } from "@campfern/backend/services/plus/entitlements";
import { addSite } from "@campfern/backend/testing/campsites";
import { boxCentre, boxWidth, distanceM } from "@campfern/common/geo";

import { pressLike } from "../support/buttons.js";
import { restartApp } from "../support/device.js";
import { addValley, listOf, pinOf } from "../support/exploring.js";
import { expect, test } from "../support/fixtures.js";

const MIDDLE_OF_GERMANY = { lat: 51.2, lon: 10.4 };

const sheetOf = (page) => page.getByRole("dialog", { name: "Filters" });
const chip = (page, name) => sheetOf(page).getByRole("checkbox", { name });

test("with location denied, the map centres on the home country and distances are disabled", async ({
  server,
  openApp,
  patch,
}) => {
  const camper = await server.addPerson({ plus: true });
  // An empty List has no order to choose.
  await addSite(server, { name: "Beech Clearing", ...MIDDLE_OF_GERMANY });
  const page = await openApp("/", { as: camper, homeCountry: "DE" });

  const listCall = page.waitForRequest("**/api/v1/campsites?*");
  await page.getByRole("radio", { name: "List" }).click();
  const box = new URL((await listCall).url()).searchParams.get("bbox").split(",").map(Number);
  expect(distanceM(boxCentre(box), MIDDLE_OF_GERMANY)).toBeLessThan(100_000);
  expect(boxWidth(box)).toBeLessThan(20);

  const byDistance = page.getByRole("radio", { name: "Distance" });
  await expect(byDistance).toBeDisabled();
  await expect(page.getByRole("radio", { name: "Rating" })).toBeChecked();
  await pressLike(page, "Filters");
  await expect(chip(page, "10 km")).toBeDisabled();
  await expect(sheetOf(page).getByRole("button", { name: "Enable location" })).toBeVisible();
  await pressLike(page, "Done");
  await expect(sheetOf(page)).toBeHidden();

  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation({ latitude: patch.centre.lat, longitude: patch.centre.lon });
  await pressLike(page, "Enable location");
  await expect(byDistance).toBeChecked();
});

test("free filters narrow the map and the List, and paid ones open the Paywall", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  await addValley(server, patch);
  const page = await openApp(patch.link({ filters: "open" }));
  const sheet = sheetOf(page);
  await expect(sheet).toContainText("5 campsites");

  await chip(page, "Caravans").click();
  await expect(sheet).toContainText("2 campsites");
  await sheet.getByRole("switch", { name: "not known" }).click();
  await expect(sheet).toContainText("3 campsites");

  await chip(page, "Showers, locked").click();
  await expect(page.getByRole("heading", { name: "Campfern Plus" })).toBeVisible();
  await pressLike(page, "Back");
  await expect(chip(page, "Showers")).not.toBeChecked();

  await sheet.getByRole("radio", { name: "4.5+" }).click();
  await pressLike(page, "Done");
  await expect(pinOf(page, t, "High Pasture")).toBeHidden();
  await expect(pinOf(page, t, "Willow Bend")).toBeVisible();

  await restartApp(page, patch.link({ view: "list" }));
  await expect(page.getByRole("button", { name: "Filters (2)" })).toBeVisible();
  await expect(listOf(page, t)).toContainText("Willow Bend");
  await expect(listOf(page, t)).not.toContainText("Fern Hollow");

  await restartApp(page, patch.link({ ...patch.at(4.6, -2.8), zoom: 15 }));
  await expect(page.getByText("No campsites here – suggest one")).toBeVisible();
  await pressLike(page, "Clear filters");
  await expect(pinOf(page, t, "High Pasture")).toBeVisible();
});

test("paid filters apply with Plus, and stop when it lapses", async ({
  server,
  openApp,
  patch,
}) => {
  await addValley(server, patch);
  const camper = await server.addPerson({ plus: true });
  const page = await openApp(patch.link({ filters: "open" }), {
    as: camper,
    position: patch.at(-8, 0),
  });
  const sheet = sheetOf(page);

  await chip(page, "10 km").click();
  await expect(sheet).toContainText("3 campsites");
  await chip(page, "Showers").click();
  await sheet.getByRole("switch", { name: "Open now" }).click();
  await expect(sheet).toContainText("2 campsites");
  await chip(page, "€15–30").click();
  await expect(sheet).toContainText("1 campsite");

  await setEntitlement(server.ctx, camper.id, { plan: "yearly", expiresAt: new Date(0) });
  await chip(page, "Tents").click();
  await expect(sheet).toContainText("3 campsites");
  await expect(chip(page, "Showers, locked")).not.toBeChecked();
});
