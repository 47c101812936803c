import { addSites } from "@campfern/backend/testing/campsites";

import { goOffline } from "../support/device.js";
import {
  addCrowd,
  addPlaces,
  addValley,
  listOf,
  MAP_CALL,
  pinOf,
  previewOf,
} from "../support/exploring.js";

async function openValley({ server, openApp, patch, t }, query, device) {
  await addValley(server, patch);
  const page = await openApp(patch.link(query), { position: patch.centre, ...device });
  await pinOf(page, t, "Fern Hollow").waitFor();
  return page;
}

async function openList(fixtures, device) {
  const page = await openValley(fixtures, { view: "list" }, device);
  await listOf(page, fixtures.t).getByText("Willow Bend").waitFor();
  return page;
}

export default {
  map: (fixtures) => openValley(fixtures),

  async clusters({ server, openApp, patch }) {
    await addCrowd(server, patch, { count: 400, radiusKm: 30 });
    const page = await openApp(patch.link({ zoom: 10 }));
    await page.locator(".leaflet-marker-icon").first().waitFor();
    return page;
  },

  async preview(fixtures) {
    const { t } = fixtures;
    const page = await openValley(fixtures);
    await pinOf(page, t, "Willow Bend").press("Enter");
    await previewOf(page, t).getByText(t("campsite.priceBands.2")).waitFor();
    return page;
  },

  async sharedSpot({ server, openApp, patch, t }) {
    await addSites(server, [
      { name: "Twin Oaks", ...patch.centre, tents: true },
      { name: "Twin Oaks", ...patch.centre, motorhomes: true },
    ]);
    const page = await openApp(patch.link({ zoom: 16 }));
    await pinOf(page, t, "Twin Oaks").first().press("Enter");
    await previewOf(page, t)
      .getByRole("checkbox", { name: t("compare.title") })
      .click();
    return page;
  },

  list: (fixtures) => openList(fixtures),

  listWithoutLocation: (fixtures) => openList(fixtures, { position: undefined }),

  filters: (fixtures) => openValley(fixtures, { filters: "open" }),

  async plusFilters(fixtures) {
    const { server, t } = fixtures;
    const device = { as: await server.addPerson({ plus: true }), position: undefined };
    const page = await openValley(fixtures, { filters: "open" }, device);
    const sheet = page.getByRole("dialog");
    await sheet.getByRole("checkbox", { name: t("campsite.facts.showers") }).click();
    await sheet.getByText(t("filters.enableLocation"), { exact: true }).scrollIntoViewIfNeeded();
    return page;
  },

  async searchPrompt({ openApp, patch }) {
    const page = await openApp(patch.link());
    await page.getByRole("searchbox").click();
    return page;
  },

  async search(fixtures) {
    const { server, patch } = fixtures;
    await addPlaces(server, [
      { name: "Willowford", kind: "town", population: 9000, ...patch.at(3, 5) },
      { name: "Willow Green", kind: "village", ...patch.at(-8, 12) },
    ]);
    const page = await openValley(fixtures);
    await page.getByRole("searchbox").fill("willow");
    await page.getByRole("button", { name: "Willow Green" }).first().waitFor();
    return page;
  },

  async empty({ openApp, t }) {
    const page = await openApp("/", { homeCountry: "NZ" });
    await page.getByText(t("explore.empty")).waitFor();
    return page;
  },

  async failed({ openApp, patch, t }) {
    const page = await openApp(patch.link(), {
      beforeLoad: (opened) => opened.route(MAP_CALL, (route) => route.fulfill({ status: 500 })),
    });
    await page.getByRole("button", { name: t("ui.retry") }).waitFor();
    return page;
  },

  async offline(fixtures) {
    const page = await openValley(fixtures);
    await goOffline(page);
    await page.getByText(fixtures.t("map.offline")).waitFor();
    return page;
  },
};
