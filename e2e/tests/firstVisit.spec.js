import { addSite } from "@campfern/backend/testing/campsites";

import { restartApp } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";

const mapTab = (page) => page.getByRole("tab", { name: "Explore", selected: true });

test("onboarding starts from the device's language and region, and leads to the map", async ({
  openApp,
  patch,
}) => {
  const page = await openApp("/", { onboarded: false, language: "de-AT", position: patch.centre });
  await expect(page.getByRole("button", { name: "Österreich" })).toBeVisible();

  await page.getByRole("button", { name: "Deutsch" }).click();
  await page.getByRole("searchbox").fill("العر");
  await page.getByRole("radio", { name: "العربية" }).click();
  await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
  await page.getByRole("button", { name: "العربية" }).click();
  await page.getByRole("radio", { name: "English" }).click();

  await page.getByRole("button", { name: "Austria" }).click();
  await page.getByRole("searchbox").fill("usa");
  await page.getByRole("radio", { name: "United States of America" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Use my location" }).click();
  await expect(mapTab(page)).toBeVisible();

  await restartApp(page, "/settings");
  await expect(page.getByRole("button", { name: "Home country" })).toContainText("United States");
});

test("a shared link opens its campsite on a first visit, and back leads into the app", async ({
  server,
  openApp,
  patch,
}) => {
  const site = await addSite(server, { name: "Heron Meadow", ...patch.centre });
  const page = await openApp(`/campsites/${site.id}`, { onboarded: false });
  await expect(page).toHaveTitle("Heron Meadow · Campfern");

  for (const name of ["Back", "Continue", "Not now"])
    await page.getByRole("button", { name }).click();
  await expect(mapTab(page)).toBeVisible();
});

test("a link that leads nowhere offers the map, and the browser's back button follows the tabs", async ({
  openApp,
}) => {
  const page = await openApp("/no/such/page");
  await expect(page).toHaveTitle("Page not found · Campfern");
  await page.getByRole("button", { name: "Go to the map" }).click();
  await expect(mapTab(page)).toBeVisible();

  const credit = page.getByText("© OpenStreetMap contributors");
  await expect(credit).toBeVisible();
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page).toHaveURL("/profile");
  await expect(credit).toBeHidden();
  await page.goBack();
  await expect(credit).toBeVisible();
});

test.describe("before the app has stored its own files", () => {
  test.use({ serviceWorkers: "block" });

  test("a screen that fails to download can be tried again", async ({ openApp }) => {
    const page = await openApp("/terms", {
      beforeLoad: (page) => page.route("**/laterParts-*", (route) => route.abort(), { times: 1 }),
    });
    await page.getByRole("button", { name: "Try again" }).click();
    await expect(page.getByRole("heading", { name: "Terms of use" })).toBeVisible();
  });
});
