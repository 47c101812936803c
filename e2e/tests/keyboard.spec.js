import { fillRoom, newRoom } from "@campfern/backend/testing/chat";

import { bubbleOf } from "../support/chatting.js";
import { addValley, listOf, mapOf, pinOf, previewOf } from "../support/exploring.js";
import { expect, test } from "../support/fixtures.js";

test.use({ contextOptions: { reducedMotion: "reduce" } });

/** From now on, notes each place that a sheet is drawn at. */
const watchSheets = (page) =>
  page.evaluateHandle(() => {
    const places = new Set();
    new MutationObserver(() => {
      const sheet = document.querySelector("[aria-modal] [tabindex='-1']");
      if (sheet) places.add(sheet.style.transform);
    }).observe(document.body, { subtree: true, attributeFilter: ["style"] });
    return places;
  });

test("the app works by keyboard alone, and holds still when asked to", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const [camper, room] = [await server.addPerson({ plus: true }), newRoom()];
  await addValley(server, patch);
  await fillRoom(server, room, [camper], 45);
  const page = await openApp(patch.link(), { as: camper });
  const { keyboard } = page;
  const focused = page.locator(":focus");

  async function tabTo(control, key = "Tab") {
    await control.waitFor();
    for (let presses = 0; presses < 30 && !(await control.and(focused).count()); presses += 1) {
      await keyboard.press(key);
    }
    await expect(control).toBeFocused();
    await expect(control).toHaveCSS("outline-style", "auto");
  }

  await test.step("Tab passes the search, and a sheet holds the focus and gives it back", async () => {
    const filters = page.getByRole("button", { name: t("filters.title") });
    const sheet = page.getByRole("dialog");
    const places = await watchSheets(page);
    await tabTo(filters);
    await keyboard.press("Enter");
    const tents = sheet.getByRole("checkbox", { name: t("campsite.facts.tents") });
    await tabTo(tents);
    await keyboard.press("Space");
    await expect(tents).toBeChecked();
    for (let presses = 0; presses < 5; presses += 1) {
      await keyboard.press("Shift+Tab");
      await expect(sheet.locator(focused)).toHaveCount(1);
    }
    await keyboard.press("Escape");
    await expect(filters).toBeFocused();
    expect(await places.evaluate(({ size }) => size), "open and shut").toBeLessThanOrEqual(2);
  });

  await test.step("a pin opens its preview, and Escape goes back to the pin", async () => {
    const pin = pinOf(page, t, "Willow Bend");
    await tabTo(pin);
    await keyboard.press("Enter");
    await expect(previewOf(page, t)).toBeFocused();
    await expect(pin).not.toHaveCSS("height", "44px");
    await keyboard.press("Escape");
    await expect(pin).toBeFocused();
  });

  await test.step("the arrow keys move the map", async () => {
    const placeOfPin = async () => (await pinOf(page, t, "Fern Hollow").boundingBox()).x;
    await tabTo(mapOf(page, t).locator(".leaflet-container"), "Shift+Tab");
    const before = await placeOfPin();
    await keyboard.press("ArrowLeft");
    await expect.poll(placeOfPin).toBeGreaterThan(before);
  });

  const row = listOf(page, t).getByRole("button", { name: /^Fern Hollow/ });

  await test.step("a row of the List keeps the focus when the map's view changes", async () => {
    await tabTo(page.getByRole("radio", { name: t("explore.list") }), "Shift+Tab");
    await keyboard.press("Space");
    await tabTo(row);
    const listedAgain = page.waitForResponse("**/api/v1/campsites?*");
    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width: width + 20, height });
    await listedAgain;
    await expect(row).toBeFocused();
  });

  await test.step("going back returns to the same row", async () => {
    await keyboard.press("Enter");
    await page.getByRole("button", { name: t("campsite.share") }).waitFor();
    await tabTo(page.getByRole("button", { name: t("ui.back") }));
    await keyboard.press("Enter");
    await expect(row).toBeFocused();
  });

  await test.step("Tab follows the chat's order, though its rows are recycled", async () => {
    const bubble = (number) => bubbleOf({ page, t }, `Message ${number}`);
    await page.goto(`/chat/${room}`);
    await tabTo(bubble(45), "Shift+Tab");
    for (let number = 44; number > 5; number -= 1) {
      await bubble(number).waitFor();
      await keyboard.press("Shift+Tab");
      await expect(bubble(number)).toBeFocused();
    }
  });
});
