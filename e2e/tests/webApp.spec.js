import { goOffline, restartApp } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";

test("after one visit the app starts offline, also on a new screen", async ({ openApp, t }) => {
  const page = await openApp("/terms");
  await goOffline(page);
  await restartApp(page, "/profile");

  await expect(page.getByText(t("profile.guest.title"))).toBeVisible();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  await expect(page.evaluate(() => fetch("/api/v1/health"))).rejects.toThrow();
});

test("a test login takes one tap", async ({ openApp, t }) => {
  const page = await openApp("/sign-in");
  await page.getByRole("button", { name: "Plus camper" }).click();
  await expect(page).not.toHaveURL(/sign-in/);

  await restartApp(page, "/profile");
  await expect(page.getByText("Sam Juniper").first()).toBeVisible();
  await expect(page.getByText(t("profile.plus")).first()).toBeVisible();
});
