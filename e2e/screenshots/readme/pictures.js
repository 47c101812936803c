import { mkdir } from "node:fs/promises";
import path from "node:path";
import { createClient } from "@campfern/backend/testing/client";
import { ok } from "@campfern/backend/testing/community";
import { loadDemo } from "@campfern/dev/demo/loadDemo.js";
import sharp from "sharp";

import { pinOf, previewOf } from "../../support/exploring.js";
import { test } from "../../support/fixtures.js";
import { chooseToCompare } from "../../support/sampleSites.js";
import { waitUntilStill } from "../../support/scenes.js";

const FOLDER = path.join(import.meta.dirname, "../../../docs/screenshots");
const WIDTH = 520;
const FRANCE = [-2, 43.5, 6, 49.5];

const isInviting = ({ ratingCount, restrictions, openNow }) =>
  ratingCount > 0 && restrictions.length === 0 && openNow !== false;

test("the README's pictures, from the demo", async ({ server, openApp, t }) => {
  const { routes: route } = await loadDemo(server.ctx);
  const { token } = await ok(server.guest.post("/dev/logins/plus"));
  const camper = createClient(server.origin, token);
  const { items } = await ok(camper.get("/campsites", { bbox: FRANCE, sort: "rating", limit: 15 }));
  const sites = items.filter(isInviting).sort((a, b) => b.facilities.length - a.facilities.length);
  const [{ id, name, lat, lon }] = sites;

  const page = await openApp(`/?${new URLSearchParams({ lat: lat - 0.08, lon, zoom: 9 })}`, {
    as: camper,
    position: { lat: lat - 0.05, lon: lon - 0.08 },
  });
  await mkdir(FOLDER, { recursive: true });

  async function photograph(picture, awaited) {
    await awaited.first().waitFor();
    await waitUntilStill(page);
    const shot = sharp(await page.screenshot({ animations: "disabled" }));
    await shot
      .resize(WIDTH)
      .webp({ quality: 86 })
      .toFile(path.join(FOLDER, `${picture}.webp`));
  }

  await pinOf(page, t, name).first().press("Enter");
  await photograph("explore", previewOf(page, t).getByRole("img"));

  await page.goto(`/campsites/${id}`);
  await photograph("campsite", page.getByRole("article"));

  await page.goto(`/routes/${route.id}`);
  await photograph("route", page.getByText(t("route.followSigns")));

  await page.goto("/chat/GB");
  await photograph("chat", page.getByRole("article"));

  await chooseToCompare(page, t, sites.slice(0, 3));
  await page.getByRole("button", { name: t("compare.open", { chosen: 3 }) }).click();
  await page.getByRole("radio", { name: t("compare.differences") }).click();
  await photograph("compare", page.getByText(t("compare.differs")));
});
