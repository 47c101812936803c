import { addSite } from "@campfern/backend/testing/campsites";
import {
  addClaim,
  addCorrection,
  addPeople,
  addReport,
  addReview,
  addSuggestion,
  decide,
  itemsAt,
  makeOwner,
  ok,
  reportThrice,
} from "@campfern/backend/testing/community";

import { goOffline, goOnline } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import {
  addModerator,
  cardWith,
  decideCard,
  openPostMenu,
  pressAndConfirm,
} from "../support/moderating.js";

const inboxOf = (person) => itemsAt(person, "/me/notifications");
const isSuspended = async (person) => (await ok(person.get("/me"))).suspended;

test("a moderator works through all four queues, and the authors hear", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const moderator = await addModerator(server);
  const site = await addSite(server, {
    name: "Alder Bank",
    phone: "+33 1 99 00 12 34",
    ...patch.centre,
  });
  const [seller, camper] = await addPeople(server, 2);
  const advert = await addReview(seller, site, { text: "Cheap tents at my shop." });
  await addReport(camper, "review", advert, { note: "Not a review" });
  await reportThrice(
    server,
    "review",
    await addReview(camper, site, { text: "Muddy after rain." }),
  );
  await addSuggestion(camper, { name: "Heron Field", ...patch.at(0.3, 0) });
  await addCorrection(camper, site, { field: "name", proposed: "Alder Meadow" });
  await addCorrection(camper, site, {
    field: "position",
    proposed: patch.at(0, 0.2),
    note: "By the gate",
  });
  await addClaim(camper, site);

  const page = await openApp("/profile", { as: moderator });
  const app = { page, t };
  const openTab = (name) => page.getByRole("tab", { name }).click();
  await page.getByRole("button", { name: "Moderator queue 6" }).click();
  await expect(page.getByRole("article")).toContainText(["Not a review", "Under review"]);
  await decideCard(app, advert.text, "moderation.hideContent", "No adverts, please.");
  await expect(page.getByRole("tab", { name: "1 Reports" })).toBeVisible();
  await decideCard(app, "Muddy after rain.", "moderation.keepContent");
  await expect(page.getByText("Nothing is waiting")).toBeVisible();

  await openTab("1 Suggestions");
  await expect(page.getByRole("img", { name: "Heron Field" })).toBeAttached();
  await expect(page.getByRole("link", { name: "Alder Bank 300 m" })).toBeVisible();
  await decideCard(app, "Heron Field", "moderation.addCampsite");

  await openTab("2 Corrections");
  await decideCard(app, "By the gate", "moderation.reject", "The pin is right.");
  await decideCard(app, "Alder Meadow", "moderation.apply");

  await openTab("1 Claims");
  await expect(page.getByRole("article")).toContainText("+33 1 99 00 12 34");
  const fullSize = page.waitForResponse(/full\.jpg$/);
  await page.getByRole("link", { name: "Evidence photo" }).click();
  expect((await fullSize).status()).toBe(200);
  await page.getByRole("button", { name: "Back" }).click();
  await decideCard(app, "Alder Meadow", "moderation.makeOwner");

  expect(await ok(server.guest.get(`/campsites/${site.id}`))).toMatchObject({
    name: "Alder Meadow",
    lon: site.lon,
    ratingCount: 1,
    ownerUserIds: [camper.id],
  });
  expect(await inboxOf(seller)).toMatchObject([
    { type: "content_hidden", note: "No adverts, please." },
  ]);
  expect(await inboxOf(camper)).toMatchObject([
    { type: "claim_approved" },
    { type: "correction_applied" },
    { type: "correction_rejected", note: "The pin is right." },
    { type: "suggestion_approved" },
    { type: "content_restored" },
  ]);
});

test("decisions need a connection, and the second moderator is told “Already decided”", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const [first, second] = [await addModerator(server), await addModerator(server)];
  const camper = await server.addPerson();
  const suggestion = await addSuggestion(camper, patch.centre);
  const page = await openApp("/moderation/suggestions", { as: second });
  const reject = cardWith(page, suggestion.name).getByRole("button", { name: "Reject" });
  await reject.waitFor();

  await goOffline(page);
  await expect(page.getByText(t("moderation.offline"))).toBeVisible();
  await expect(reject).toBeDisabled();
  await goOnline(page);

  await reject.click();
  await ok(decide(first, "suggestions", suggestion, "approve"));
  await page.getByRole("dialog").getByRole("button", { name: "Reject" }).click();
  await expect(page.getByText("Already decided")).toBeVisible();
  await expect(page.getByText("Nothing is waiting")).toBeVisible();
  expect(await itemsAt(camper, "/me/suggestions")).toMatchObject([{ status: "approved" }]);
});

test("each of a moderator's tools is undone from the audit log", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const moderator = await addModerator(server);
  const site = await addSite(server, { name: "Alder Bank", ...patch.centre });
  const path = `/campsites/${site.id}`;
  const [owner, author] = await addPeople(server, 2);
  await makeOwner(server, owner, site);
  await addReview(author, site);
  await ok(owner.patch(path, { name: "Best Camp Ever" }));

  const page = await openApp(path, { as: moderator });
  const app = { page, t };
  await pressAndConfirm(app, await openPostMenu(app, author), "moderation.suspend");
  await expect.poll(() => isSuspended(author)).toBe(true);
  await pressAndConfirm(app, await openPostMenu(app, author), "moderation.hideContent");
  await expect(page.getByText("Be the first")).toBeVisible();
  await pressAndConfirm(app, page, "moderation.removeOwner");
  await expect(page.getByRole("button", { name: "Remove owner" })).toBeHidden();
  await pressAndConfirm(app, page, "moderation.hideCampsite");
  await expect(page.getByRole("button", { name: "Show campsite" })).toBeVisible();
  expect((await server.guest.get(path)).status).toBe(404);

  await page.goto("/audit-log");
  for (const title of [
    "Campsite hidden",
    "Owner removed",
    "Content hidden",
    "User suspended",
    "Campsite edited",
  ]) {
    const entry = cardWith(page, title).first();
    await pressAndConfirm(app, entry, "moderation.undo");
    await expect(entry).toContainText("Undone");
  }
  expect(await ok(server.guest.get(path))).toMatchObject({
    name: "Alder Bank",
    ratingCount: 1,
    ownerUserIds: [owner.id],
  });
  expect(await isSuspended(author)).toBe(false);
});

test("a reported user is suspended from the queue, and let back in from the list", async ({
  server,
  openApp,
  t,
}) => {
  const moderator = await addModerator(server);
  const [reporter, seller] = await addPeople(server, 2);
  await addReport(reporter, "user", seller);
  const page = await openApp("/moderation", { as: moderator });
  await decideCard({ page, t }, seller.displayName, "moderation.suspend");
  expect(await isSuspended(seller)).toBe(true);

  await page.goto("/suspended");
  const listed = page.getByRole("group", { name: seller.displayName });
  await listed.getByRole("button", { name: "End suspension" }).click();
  await expect(listed).toBeHidden();
  expect(await isSuspended(seller)).toBe(false);
});

test("links to the moderators' screens are refused to a camper", async ({ server, openApp, t }) => {
  const page = await openApp("/moderation/claims", { as: await server.addPerson() });
  const refusal = page.getByText(t("moderation.only"));
  await expect(refusal).toBeVisible();
  for (const path of ["/audit-log", "/suspended"]) {
    await page.goto(path);
    await expect(refusal).toBeVisible();
  }
});
