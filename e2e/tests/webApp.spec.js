import { textsIn } from "@campfern/backend/core/texts";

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

test("only the chosen language is loaded, and it still works offline", async ({ openApp }) => {
  const loaded = new Set();
  const noteLanguage = (request) =>
    loaded.add(request.url().match(/\/([a-z]{2})-\w{32}\.js$/)?.[1]);
  const beforeLoad = (page) => page.context().on("request", noteLanguage);
  const page = await openApp("/profile", { language: "fi", beforeLoad });
  const invitation = page.getByText(textsIn("fi")("profile.guest.title"));
  await expect(invitation).toBeVisible();

  const countKept = async () => (await (await caches.open("languages")).keys()).length;
  await expect.poll(() => page.evaluate(countKept)).toBe(1);
  await goOffline(page);
  await restartApp(page, "/profile");
  await expect(invitation).toBeVisible();
  expect([...loaded].filter(Boolean)).toEqual(["fi"]);
});

test("a test login takes one tap", async ({ openApp, t }) => {
  const page = await openApp("/sign-in");
  await page.getByRole("button", { name: "Plus camper" }).click();
  await expect(page).not.toHaveURL(/sign-in/);

  await restartApp(page, "/profile");
  await expect(page.getByText("Sam Juniper").first()).toBeVisible();
  await expect(page.getByText(t("profile.plus")).first()).toBeVisible();
});
