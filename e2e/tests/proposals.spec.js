import { addSite } from "@campfern/backend/testing/campsites";
import { itemsAt, ok } from "@campfern/backend/testing/community";
import { distanceM } from "@campfern/common/geo";

import { press } from "../support/buttons.js";
import { goOffline, goOnline, restartApp } from "../support/device.js";
import { drag, mapOf } from "../support/exploring.js";
import { expect, test } from "../support/fixtures.js";
import { addModerator, cardWith, decideCard } from "../support/moderating.js";
import { answerOf, fieldOf, optionOf, suggestAt } from "../support/proposing.js";

test("acceptance check 1: a suggestion is pending under My suggestions, and in the queue", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const [camper, moderator] = [await server.addPerson(), await addModerator(server)];
  const known = await addSite(server, { name: "Alder Bank", ...patch.centre });
  const spot = patch.at(1, 1);
  const page = await openApp(patch.link(patch.at(20, 0)), { as: camper });
  async function searchFor({ lat, lon }) {
    await page.getByRole("searchbox").fill(`${lat.toFixed(5)}, ${lon.toFixed(5)}`);
    await page.keyboard.press("Enter");
  }

  await expect(page.getByText("No campsites here – suggest one")).toBeVisible();
  await press(page, "Suggest a campsite");
  await press(page, "Zoom in to place the pin");
  await expect(page.getByRole("button", { name: "Put the pin here" })).toBeEnabled();

  await searchFor(patch.at(0.1, 0));
  await expect(page.getByText("Alder Bank is 100 m from your pin")).toBeVisible();
  await press(page, "See details");
  await expect(page).toHaveURL(`/campsites/${known.id}`);
  await press(page, "Back");

  await searchFor(spot);
  await expect(page.getByRole("searchbox")).toBeEmpty();
  await expect(page.getByText("from your pin")).toBeHidden();
  await press(page, "Put the pin here");
  await press(page, "Send suggestion");
  await expect(page.getByText("Use 2 to 100 characters")).toBeVisible();
  await fieldOf(page, "Name").fill("  Heron  Field ");
  await answerOf(page, t, "tents", "yes").click();
  await answerOf(page, t, "water", "yes").click();
  await answerOf(page, t, "dogs", "no").click();
  await press(page, "Send suggestion");

  await expect(page).toHaveURL("/profile/contributions/suggestions");
  await expect(page.getByText("My suggestions")).toBeVisible();
  await expect(page.getByText("Heron Field")).toBeVisible();
  await expect(page.getByText("Pending")).toBeVisible();
  const [sent] = await itemsAt(camper, "/me/suggestions");
  expect(sent).toMatchObject({ tents: true, caravans: null });
  expect(sent).toMatchObject({ facilities: ["water"], missingFacilities: ["dogs"] });
  expect(distanceM(sent, spot)).toBeLessThan(5);

  const queue = await openApp("/moderation/suggestions", { as: moderator });
  await expect(cardWith(queue, "Heron Field")).toBeVisible();
});

test("a suggestion outlasts no signal, restarts and a refusal, and arrives once", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const [camper, moderator] = [await server.addPerson(), await addModerator(server)];
  const page = await openApp("/suggest", { as: camper, position: patch.centre });
  await expect(page.getByRole("button", { name: "Put the pin here" })).toBeEnabled();
  await goOffline(page);
  await press(page, "Put the pin here");
  await fieldOf(page, "Name").fill("False start");
  await press(page, "Back");
  await press(page, "Keep draft");

  await restartApp(page, suggestAt(patch.at(2, 0)));
  await expect(fieldOf(page, "Name")).toHaveValue("False start");
  await press(page, "Start again");
  await press(page, "Put the pin here");
  await expect(fieldOf(page, "Name")).toBeEmpty();
  await fieldOf(page, "Name").fill("Lark Rise");
  await answerOf(page, t, "showers", "no").click();
  await press(page, "Send suggestion");
  await expect(page.getByText("Waiting to send")).toBeVisible();

  await ok(moderator.put(`/suspensions/${camper.id}`));
  await restartApp(page, "/profile/contributions/suggestions");
  await goOnline(page);
  await expect(page.getByText(t("rules.suspended"))).toBeVisible();
  await ok(moderator.delete(`/suspensions/${camper.id}`));
  await press(page, "Edit");
  await expect(answerOf(page, t, "showers", "no")).toBeChecked();
  await press(page, "Send suggestion");

  await expect(page.getByText("Pending")).toBeVisible();
  await expect(page.getByText("Lark Rise")).toHaveCount(1);
  const sent = await itemsAt(camper, "/me/suggestions");
  expect(sent).toMatchObject([{ name: "Lark Rise", missingFacilities: ["showers"] }]);
  expect(distanceM(sent[0], patch.at(2, 0))).toBeLessThan(5);
});

test("a camper corrects a season and a pin, and a moderator applies the season", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const [camper, moderator] = [await server.addPerson(), await addModerator(server)];
  const season = { seasonStart: "04-01", seasonEnd: "10-31" };
  const site = await addSite(server, { name: "Otter Holt", ...season, ...patch.centre });
  const page = await openApp(`/campsites/${site.id}`, { as: camper });
  const sent = async () => (await itemsAt(camper, "/me/corrections")).reverse();
  async function report(name) {
    await press(page, "Report incorrect info");
    await page.getByRole("button", { name }).click();
  }

  await report("Season");
  await press(page, "Send correction");
  await expect(page.getByText(t("rules.unchanged"))).toBeVisible();
  await page.getByRole("button", { name: "Last day" }).click();
  await optionOf(page, "Month", "Sep").click();
  await optionOf(page, "Day", "15").click();
  await press(page, "Send correction");

  await report("Pin on the map");
  await expect(page.getByRole("button", { name: "Put the pin here" })).toBeEnabled();
  await expect(mapOf(page, t).locator(".leaflet-tile").first()).toBeAttached();
  await drag(mapOf(page, t), { down: -80 });
  await expect(page.getByText(/^Moved \d/)).toBeVisible();
  await press(page, "Put the pin here");
  await press(page, "Send correction");

  await report("Something else");
  await press(page, "Send correction");
  await expect(page.getByText("Fill this in")).toBeVisible();
  await fieldOf(page, "What needs correcting?").fill("The lane floods in spring.");
  await press(page, "Send correction");

  await expect
    .poll(sent)
    .toMatchObject([
      { field: "season", proposed: { seasonStart: "04-01", seasonEnd: "09-15" } },
      { field: "position" },
      { field: null, note: "The lane floods in spring." },
    ]);
  expect((await sent())[1].proposed.lat).toBeLessThan(site.lat);

  const queue = await openApp("/moderation/corrections", { as: moderator });
  await decideCard({ page: queue, t }, "Apr 1 – Sep 15", "moderation.apply");
  await page.reload();
  await expect(page.getByText("Apr 1 – Sep 15")).toBeVisible();
});
