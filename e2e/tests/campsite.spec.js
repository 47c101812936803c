import { editCampsite } from "@campfern/backend/services/campsites/store";
import { addSite } from "@campfern/backend/testing/campsites";

import { goOffline, goOnline, restartApp } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { addSampleSites, chooseToCompare } from "../support/sampleSites.js";
import { SIZES } from "../support/sizes.js";
import { findMisfits } from "../support/textFit.js";

/** Keeps what the page would hand to another app or tab in `window.opened`. */
const recordOpenedLinks = (page) =>
  page.addInitScript(() => {
    window.opened = [];
    window.open = (url) => window.opened.push(url);
  });

const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());

test("a shared link shows a campsite's facts, and can be passed on", async ({
  server,
  openApp,
  patch,
}) => {
  const { full } = await addSampleSites(server, patch);
  const page = await openApp(`/campsites/${full.id}`, {
    position: patch.centre,
    beforeLoad: recordOpenedLinks,
  });
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);

  await expect(page.getByRole("heading", { name: "Larch Meadow" })).toBeVisible();
  await expect(page).toHaveTitle(/Larch Meadow/);
  await expect(page.getByText(/· 5\skm$/)).toBeVisible();
  await expect(page.getByRole("img", { name: "Rated 4.6 out of 5" })).toBeVisible();
  const tile = (name) => page.getByRole("listitem").filter({ hasText: name });
  await expect(tile("Showers")).toContainText("Yes");
  await expect(tile("Wi-Fi")).toHaveText(/No$/);
  await expect(tile("Laundry")).toContainText("Not known");

  await page.getByRole("button", { name: "Website" }).click();
  await expect.poll(() => page.evaluate(() => window.opened)).toEqual([full.website]);

  await page.getByRole("button", { name: "Share" }).click();
  await expect(page.getByRole("alert")).toHaveText("Link copied");
  expect(await clipboardOf(page)).toBe(`${server.origin}/campsites/${full.id}`);

  await page.getByRole("button", { name: "Coordinates" }).click();
  await expect.poll(() => clipboardOf(page)).toBe(`${full.lat.toFixed(5)}, ${full.lon.toFixed(5)}`);

  await page.getByRole("button", { name: "Show on the map" }).click();
  await expect(page.getByText("© OpenStreetMap contributors")).toBeVisible();
  await expect(page.getByRole("button", { name: "Larch Meadow" }).first()).toBeInViewport();
});

test("a slow or missing connection ends in a retry, and a dead link says so", async ({
  server,
  openApp,
  patch,
}) => {
  const { winter } = await addSampleSites(server, patch);
  const path = `/campsites/${winter.id}`;
  const page = await openApp(path, {
    beforeLoad: (opening) => opening.route(`**/api/v1${path}`, () => {}),
  });
  const heading = page.getByRole("heading", { name: "Fir & Fern <North>" });

  await expect(page.getByRole("progressbar", { name: "Loading" }).first()).toBeVisible();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible({ timeout: 40_000 });
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await page.unrouteAll();

  await goOffline(page);
  await restartApp(page, path);
  await expect(page.getByRole("alert")).toContainText("You’re offline");
  await goOnline(page);
  await expect(heading).toBeVisible();
  await expect(page.getByText("Members only")).toBeVisible();

  await page.goto("/campsites/no-such-site");
  await expect(page.getByText("This campsite isn’t listed")).toBeVisible();
});

test("up to three campsites are compared, and the rows that differ are marked", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  const { full, stopover, winter, sparse } = await addSampleSites(server, patch);
  const page = await openApp(`/campsites/${full.id}`);
  await chooseToCompare(page, t, [full, sparse, stopover]);
  await page.goto(`/campsites/${winter.id}`);
  const toggle = page.getByRole("checkbox", { name: "Compare", exact: true });
  const dialog = page.getByRole("dialog", { name: "Replace which one?" });

  await test.step("the question about a fourth can be dismissed in every way", async () => {
    await toggle.press("Space");
    await expect(dialog.locator(":focus")).toBeVisible();
    await page.keyboard.press("Escape");
    await expect(toggle).toBeFocused();

    async function pullDown() {
      await dialog.getByRole("heading").hover();
      await page.mouse.down();
      await page.mouse.move(100, page.viewportSize().height - 5, { steps: 8 });
      await page.mouse.up();
    }
    const tapOutside = () => page.mouse.click(200, 150);
    const tapClose = () => dialog.getByRole("button", { name: "Close" }).click();
    for (const dismiss of [tapClose, tapOutside, pullDown]) {
      await toggle.click();
      await expect(dialog).toBeVisible();
      await dismiss();
      await expect(dialog).toBeHidden();
    }
    await expect(toggle).not.toBeChecked();
  });

  await toggle.click();
  await dialog.getByRole("button", { name: /^Campsite/ }).click();
  await page.getByRole("button", { name: "Compare (3)" }).click();

  const row = (name) => page.getByRole("group", { name, exact: true });
  await expect(row("Dogs")).toContainText("Differs");
  await expect(row("Dogs").getByRole("group")).toHaveText([/Yes$/, /Not known$/, /No$/]);
  await expect(row("Toilets")).not.toContainText("Differs");
  await page.getByRole("radio", { name: "Differences" }).click();
  await expect(row("Toilets")).toBeHidden();
  await expect(row("Height limit")).toContainText("3.2 m");

  await test.step("the choice survives a restart, less a campsite that has closed", async () => {
    await editCampsite(server.ctx, stopover.id, { status: "hidden" }, { by: "moderator" });
    await restartApp(page, "/compare");
    await expect(row("Dogs").getByRole("group")).toHaveText([/Yes$/, /No$/]);
  });

  await page.getByRole("button", { name: "Remove Larch Meadow" }).click();
  await expect(page.getByRole("button", { name: "Pick a campsite" })).toBeVisible();
  await expect(row("Dogs")).toBeHidden();
});

test("on a small phone a long web address is shortened, and not broken", async ({
  server,
  openApp,
  patch,
}) => {
  const domain = "naturcampingplatzamsee.example.org";
  const site = await addSite(server, { ...patch.centre, website: `https://www.${domain}/en` });
  const page = await openApp(`/campsites/${site.id}`, {
    beforeLoad: (opening) => opening.setViewportSize(SIZES[320].viewport),
  });
  await expect(page.getByRole("link", { name: domain })).toBeVisible();
  const misfits = async () => (await findMisfits(page)).filter((text) => text.includes(domain));
  await expect.poll(misfits).toEqual([`"${domain}" ends in an ellipsis`]);
});
