import { routeTo } from "@campfern/backend/testing/roads";

import { addLongDrive, alongListOf } from "../support/along.js";
import { goOffline, restartApp } from "../support/device.js";
import { addValley, pinOf, previewOf } from "../support/exploring.js";
import { addSavingCamper, openKeptFavourites } from "../support/favourites.js";

const linkTo = (route) => `/routes/${route.id}?show=campsites`;

async function openList(fixtures) {
  const { camper, route } = await addSavingCamper(fixtures, { plus: false });
  const page = await fixtures.openApp(linkTo(route), { as: camper });
  await alongListOf(page, fixtures.t).getByText(fixtures.t("campsite.priceBands.2")).waitFor();
  return page;
}

export default {
  async wayIn({ server, patch, openApp, t }) {
    const [site] = await addValley(server, patch);
    const page = await openApp(patch.link());
    await pinOf(page, t, site.name).waitFor();
    return page;
  },

  async whereTo({ openApp, t }) {
    const page = await openApp("/");
    await page.getByRole("button", { name: t("along.plan") }).click();
    await page.getByText(t("along.planHint")).waitFor();
    return page;
  },

  list: openList,

  async preview(fixtures) {
    const page = await openList(fixtures);
    await pinOf(page, fixtures.t, "Willow Bend").click();
    await previewOf(page, fixtures.t).waitFor();
    return page;
  },

  async filters(fixtures) {
    const page = await openList(fixtures);
    await page.getByRole("button", { name: fixtures.t("filters.title"), exact: true }).click();
    await page
      .getByRole("radiogroup", { name: fixtures.t("along.radius") })
      .scrollIntoViewIfNeeded();
    return page;
  },

  async none({ server, patch, openApp, t }) {
    const camper = await server.addPerson();
    const { body } = await camper.post(
      "/me/routes",
      routeTo(patch.centre, { toName: "Lonely Fell" }),
    );
    const page = await openApp(linkTo(body), { as: camper });
    await alongListOf(page, t).getByRole("status").waitFor();
    return page;
  },

  async longDrive({ server, openApp, t }) {
    const camper = await server.addPerson();
    const link = await addLongDrive(server, camper, { from: { lat: 51, lon: 14 }, lengthKm: 600 });
    const page = await openApp(link, { as: camper });
    await page
      .getByRole("radiogroup", { name: t("along.skipTo") })
      .getByRole("radio")
      .nth(2)
      .click();
    return page;
  },

  async offline(fixtures) {
    const { camper, route } = await addSavingCamper(fixtures);
    const page = await openKeptFavourites(fixtures, camper);
    await goOffline(page);
    await restartApp(page, linkTo(route));
    await alongListOf(page, fixtures.t).getByText(fixtures.t("offline.savedOnly")).waitFor();
    return page;
  },

  async offlineWithoutPlus(fixtures) {
    const page = await openList(fixtures);
    await goOffline(page);
    await page
      .getByRole("checkbox", { name: fixtures.t("campsite.facts.tents"), exact: true })
      .click();
    await page.getByText(fixtures.t("offline.plusAdds")).waitFor();
    return page;
  },
};
