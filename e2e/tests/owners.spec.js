import { addSite } from "@campfern/backend/testing/campsites";
import { addPhoto, itemsAt, makeOwner, ok } from "@campfern/backend/testing/community";

import { press } from "../support/buttons.js";
import { goOffline, goOnline, restartApp } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { addModerator, cardWith, decideCard, pressAndConfirm } from "../support/moderating.js";
import { countKeptPhotos } from "../support/posts.js";
import { answerOf, EVIDENCE_NOTE, fieldOf, fillInClaim, refuseNext } from "../support/proposing.js";

/** The server takes the first claim, but its answer never arrives. */
const loseFirstAnswer = (page) =>
  page.context().route(
    "**/api/v1/claims",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

test("a claim is approved, its owner edits the campsite, and a moderator undoes the edit", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const [owner, moderator] = [await server.addPerson(), await addModerator(server)];
  const site = await addSite(server, { name: "Rowan Farm", wifi: false, ...patch.centre });
  const path = `/campsites/${site.id}`;
  await addPhoto(moderator, site);
  const newer = await addPhoto(owner, site);
  const page = await openApp(path, { as: owner, beforeLoad: loseFirstAnswer });

  await press(page, "I own this");
  await expect(page.getByText("Your evidence is private")).toBeVisible();
  await press(page, "Send claim");
  await expect(page.getByText("Add a photo as evidence")).toBeVisible();
  await fillInClaim(page, t);
  await press(page, "Send claim");
  await expect(page.getByText("Waiting for a moderator")).toBeVisible();
  expect(await itemsAt(owner, "/me/claims")).toMatchObject([{ role: "manager" }]);

  const staff = { page: await openApp("/moderation/claims", { as: moderator }), t };
  await decideCard(staff, EVIDENCE_NOTE, "moderation.makeOwner");

  await restartApp(page, "/profile");
  await press(page, "My campsites");
  await press(page, "Edit Rowan Farm");
  await answerOf(page, t, "wifi", "yes").click();
  await fieldOf(page, "Height limit").fill("320");
  await page.getByRole("radio", { name: `Photo by ${owner.displayName}` }).click();
  await press(page, "Save 3 changes");
  await expect(page.getByText("Enter 1.5 to 6 metres")).toBeVisible();
  await expect(fieldOf(page, "Height limit")).toBeFocused();
  await fieldOf(page, "Height limit").fill("3,2");
  const edit = page.waitForRequest((request) => request.method() === "PATCH");
  await press(page, "Save 3 changes");
  const changes = { wifi: true, maxHeightM: 3.2, coverPhotoId: newer.id };
  expect((await edit).postDataJSON()).toEqual(changes);

  await page.getByRole("button", { name: /^Rowan Farm/ }).click();
  await press(page, "Edit log");
  const entry = cardWith(page, owner.displayName);
  await expect(entry).toContainText(/Wi-Fi\W*No\W*Yes/);
  await expect(entry).toContainText(/Height limit\W*Not known\W*3\.2/);
  await expect(entry.getByRole("button")).toHaveCount(0);

  await staff.page.goto(`${path}/edits`);
  await pressAndConfirm(staff, cardWith(staff.page, owner.displayName), "moderation.undo");
  await expect(cardWith(staff.page, "Undid an edit")).toContainText(/Wi-Fi\W*Yes\W*No/);
  expect(await ok(owner.get(path))).toMatchObject({ facilities: [], maxHeightM: null });
});

test("an owner's draft leaves newer facts alone, and an edit made offline shows at once", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const site = await addSite(server, { name: "Sedge End", ...patch.centre });
  const path = `/campsites/${site.id}`;
  const owner = await makeOwner(server, await server.addPerson(), site);
  const partner = await makeOwner(server, await server.addPerson(), site);
  const page = await openApp(`${path}/edit`, { as: owner });
  await fieldOf(page, "Name").fill("Sedge End Farm");
  await press(page, "Back");
  await press(page, "Keep draft");

  await ok(partner.patch(path, { dogs: true }));
  await restartApp(page, path);
  await press(page, "Edit campsite");
  await expect(fieldOf(page, "Name")).toHaveValue("Sedge End Farm");
  await expect(answerOf(page, t, "dogs", "yes")).toBeChecked();

  await goOffline(page);
  await press(page, "Save 1 change");
  await expect(page.getByRole("heading", { name: "Sedge End Farm" })).toBeVisible();
  await expect(page.getByText("Waiting to send")).toBeVisible();

  await goOnline(page);
  await expect(page.getByText("Your changes", { exact: true })).toBeHidden();
  expect(await ok(owner.get(path))).toMatchObject({ name: "Sedge End Farm", facilities: ["dogs"] });
});

test("a refused claim and a refused edit open as they were written, and arrive once", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const site = await addSite(server, { name: "Teasel Green", ...patch.centre });
  const path = `/campsites/${site.id}`;
  const owner = await server.addPerson();
  const page = await openApp(path, { as: owner });

  await test.step("the claim keeps its photo through a restart", async () => {
    await press(page, "I own this");
    await fillInClaim(page, t);
    await refuseNext(page, "POST", "/claims");
    await press(page, "Send claim");
    await expect(page.getByText("Not sent", { exact: true })).toBeVisible();
    await page.getByRole("button", { name: /^Your claim/ }).click();
    await expect(page.getByRole("button", { name: "Edit", exact: true })).toBeVisible();
    expect(await countKeptPhotos(page)).toBe(1);

    await restartApp(page, "/profile/unsent");
    await press(page, "Edit");
    await expect(fieldOf(page, "How can we check?")).toHaveValue(EVIDENCE_NOTE);
    await expect(page.getByRole("button", { name: "Remove photo 1" })).toBeVisible();
    const evidenceNote = "Ring the number on our website.";
    await fieldOf(page, "How can we check?").fill(evidenceNote);
    await press(page, "Send claim");
    await expect(page.getByText("Everything is sent")).toBeVisible();
    expect(await itemsAt(owner, "/me/claims")).toMatchObject([{ role: "manager", evidenceNote }]);
    await expect.poll(() => countKeptPhotos(page)).toBe(0);
  });

  await test.step("the edit keeps the changes that are not touched again", async () => {
    await makeOwner(server, owner, site);
    await restartApp(page, path);
    await press(page, "Edit campsite");
    await fieldOf(page, "Name").fill("Teasel Grene Farm");
    await answerOf(page, t, "dogs", "yes").click();
    await refuseNext(page, "PATCH", path);
    await press(page, "Save 2 changes");

    await press(page, "Edit");
    await expect(fieldOf(page, "Name")).toHaveValue("Teasel Grene Farm");
    await fieldOf(page, "Name").fill("Teasel Green Farm");
    await press(page, "Save 2 changes");
    await expect(page.getByRole("heading", { name: "Teasel Green Farm" })).toBeVisible();
    await expect(page.getByText("Your changes", { exact: true })).toBeHidden();
    const edited = await ok(owner.get(path));
    expect(edited).toMatchObject({ name: "Teasel Green Farm", facilities: ["dogs"] });
    expect(await itemsAt(owner, `${path}/edits`)).toHaveLength(1);
  });
});
