import { addSite } from "@campfern/backend/testing/campsites";
import { routeTo } from "@campfern/backend/testing/roads";
import { MANOEUVRES } from "@campfern/common/route";
import { buildRoads } from "@campfern/dev/demo/roads.js";
import { createWorld } from "@campfern/dev/demo/world/createWorld.js";

import { goOffline } from "../support/device.js";
import { addPlaces } from "../support/exploring.js";

const MOTORHOME = { heightM: 3.1, widthM: 2.3, lengthM: 7, weightT: 3.5 };

const positionOf = ([lon, lat]) => ({ lat, lon });
const button = (page, name) => page.getByRole("button", { name, exact: true });

/** One district of the demo's world, so that a route follows the roads that the tiles show. */
async function addDistrict(server) {
  const town = createWorld().towns.find(({ name }) => name === "Ljubljana");
  const { settlements, campsites } = town.district();
  await buildRoads(server.ctx.settings, [town]);
  await addPlaces(
    server,
    settlements.map(({ name, centre }) => ({ name, kind: "town", ...positionOf(centre) })),
  );
  const names = ["Fern Hollow", "Heron Lake Caravan Park", "High Pasture"];
  const sites = names.map((name, index) =>
    addSite(server, { name, ...positionOf(campsites.at(-1 - index).centre) }),
  );
  return { from: positionOf(town.centre), sites: await Promise.all(sites) };
}

let district;

async function openRoute({ server, openApp }, awaited, device) {
  const { from, sites } = await (district ??= addDistrict(server));
  const page = await openApp(`/route?campsiteId=${sites[0].id}`, { position: from, ...device });
  await page.getByText(awaited).waitFor();
  return page;
}

async function openSavedRoutes({ server, openApp }) {
  const { from, sites } = await (district ??= addDistrict(server));
  const person = await server.addPerson();
  const ways = [{ mode: "foot" }, { mode: "car", vehicle: MOTORHOME }, { mode: "bike" }];
  for (const [index, way] of ways.entries()) {
    const trip = { campsiteId: sites[index].id, ...way };
    await person.post("/me/routes", {
      ...trip,
      ...(await person.post("/routes", { from, ...trip })).body,
    });
  }
  const page = await openApp("/routes", { as: person });
  await page.getByText("High Pasture").waitFor();
  return page;
}

const openPlanned = (fixtures) => openRoute(fixtures, fixtures.t("route.followSigns"));
const openWithNoStart = (fixtures) =>
  openRoute(fixtures, fixtures.t("route.problems.noStart.title"), { position: undefined });

export default {
  planned: openPlanned,

  async largerMap(fixtures) {
    const page = await openPlanned(fixtures);
    await page
      .getByRole("button", { name: fixtures.t("route.largerMap") })
      .or(button(page, fixtures.t("route.wholeRoute")))
      .first()
      .click();
    return page;
  },

  async turn(fixtures) {
    const page = await openPlanned(fixtures);
    await page.getByRole("button").and(page.locator("[aria-current]")).nth(2).click();
    return page;
  },

  noStart: openWithNoStart,

  async chooseStart(fixtures) {
    const page = await openWithNoStart(fixtures);
    await button(page, fixtures.t("route.chooseStart")).click();
    await page.getByRole("dialog").getByRole("searchbox").waitFor();
    return page;
  },

  async offline(fixtures) {
    const page = await openPlanned(fixtures);
    await goOffline(page);
    await page.getByRole("radio", { name: fixtures.t("route.modes.bike") }).click();
    return page;
  },

  savedRoutes: openSavedRoutes,

  async savedRoute(fixtures) {
    const page = await openSavedRoutes(fixtures);
    await page.getByText("Heron Lake Caravan Park").click();
    await page.getByText(fixtures.t("route.followSigns")).waitFor();
    return page;
  },

  async everyTurn({ server, patch, openApp, t }) {
    const [person, site] = await Promise.all([server.addPerson(), addSite(server, patch.centre)]);
    const road = { street: "Lake Lane", pointIndex: 1, distanceM: 150, durationS: 12 };
    const more = { roundabout: { exit: 2 }, exitRight: { towards: "Millbrook", toll: true } };
    const steps = MANOEUVRES.map((type) => ({ type, ...road, ...more[type] }));
    const { body } = await person.post(
      "/me/routes",
      routeTo({ ...site, ...patch.at(-0.4, 0.3) }, { steps }),
    );
    const page = await openApp(`/routes/${body.id}`, { as: person });
    await page.getByText(t("route.steps.roundabout", more.roundabout)).scrollIntoViewIfNeeded();
    return page;
  },

  async noSavedRoutes({ server, openApp, t }) {
    const page = await openApp("/routes", { as: await server.addPerson() });
    await page.getByText(t("route.saved.none")).waitFor();
    return page;
  },

  async vehicle({ openApp, t }) {
    const page = await openApp("/vehicle");
    for (const [index, typed] of ["3,2", "2.3", "700", "3.5"].entries()) {
      await page.getByRole("textbox").nth(index).fill(typed);
    }
    await page.getByRole("radio", { name: t("vehicle.units.ft") }).click();
    await button(page, t("ui.save")).click();
    await page.getByRole("alert").waitFor();
    return page;
  },
};
