import { press } from "../support/buttons.js";
import { mapOf } from "../support/exploring.js";
import { expect, test } from "../support/fixtures.js";
import { SIZES } from "../support/sizes.js";

/** Each starts a move on a page whose clock stands still, so the move is left half done. */
const MOVES = {
  async "a pan that another waits for"(page, t) {
    await press(page, t("route.largerMap"));
    await page.clock.runFor(100);
    await press(page, t("route.showDirections"));
  },
  async "a zoom"(page) {
    await page.addStyleTag({ content: ".leaflet-proxy { transition-duration: 999s !important }" });
    await press(page, "Zoom in");
    await page.clock.runFor(20);
  },
  async "a turn of the wheel"(page) {
    await page.locator(".leaflet-container").dispatchEvent("wheel", { deltaY: 240 });
  },
  async "a fling"(page) {
    await page.mouse.move(60, 200);
    await page.mouse.down();
    for (const x of [80, 100, 120]) {
      await page.clock.runFor(10);
      await page.mouse.move(x, 200);
    }
    await page.mouse.up();
  },
};

for (const [move, start] of Object.entries(MOVES)) {
  test(`the screen can be turned during ${move}`, async ({ patch, openApp, t }) => {
    const link = `/route?${new URLSearchParams({ ...patch.centre, name: "The Farm" })}`;
    const page = await openApp(link, { beforeLoad: (opening) => opening.clock.install() });
    const farm = mapOf(page, t).getByRole("img", { name: "The Farm" });
    await expect(farm).toBeInViewport();
    await expect(page.getByRole("button", { name: "Zoom in" })).toBeVisible();

    await page.clock.pauseAt(Date.now() + 60_000);
    await start(page, t);
    await page.setViewportSize(SIZES.wide.viewport);
    await expect(farm).toBeHidden();
    await page.clock.runFor(1000);
    await page.clock.resume();

    await expect(farm).toBeInViewport();
  });
}
