import { newRoom, say } from "@campfern/backend/testing/chat";
import { itemsAt } from "@campfern/backend/testing/community";

import { actOn, bubbleOf, openRoom } from "../support/chatting.js";
import { goOffline, goOnline, restartApp } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { addModerator, openPostMenu, pressAndConfirm } from "../support/moderating.js";
import { addReviewedSite } from "../support/posts.js";

const blockedBy = async (person) => (await itemsAt(person, "/me/blocks")).map(({ id }) => id);

test("a report and a block made offline take effect at once, and arrive after a restart", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const moderator = await addModerator(server);
  const {
    path,
    reviewers: [author],
    reviews: [review],
  } = await addReviewedSite(server, patch);
  const reader = await server.addPerson();
  const page = await openApp(`${path}/reviews`, { as: reader });
  await expect(page.getByRole("article")).toHaveCount(4);
  await goOffline(page);

  const menu = await openPostMenu({ page, t }, author);
  await menu.getByRole("button", { name: "Report review" }).click();
  await page.getByRole("button", { name: "Send report" }).click();
  await expect(page.getByText("Choose a reason")).toBeVisible();
  await page.getByRole("radio", { name: "Spam" }).click();
  await page.getByRole("textbox").fill("  An <b>advert</b> ");
  await page.getByRole("checkbox", { name: `Also block ${author.displayName}` }).check();
  await page.getByRole("button", { name: "Send report" }).click();
  await expect(page.getByText(t("report.kept"))).toBeVisible();
  await expect(page.getByRole("article")).toHaveCount(3);
  await expect(page.getByText(review.text)).toBeHidden();

  await restartApp(page, "/blocked");
  const blocked = page.getByRole("group", { name: author.displayName });
  await expect(blocked).toContainText("Waiting to send");
  await goOnline(page);
  await expect(blocked).not.toContainText(/Waiting to send|Sending/);
  expect(await blockedBy(reader)).toEqual([author.id]);
  await expect
    .poll(() => itemsAt(moderator, "/moderation/reports"))
    .toMatchObject([
      { targetId: review.id, reports: [{ reason: "spam", note: "An <b>advert</b>" }] },
    ]);

  await blocked.getByRole("button", { name: "Unblock" }).click();
  await expect(page.getByText(t("report.noBlocks"))).toBeVisible();
  await expect.poll(() => blockedBy(reader)).toEqual([]);
});

test("a reply, a photo, a user and a message can be reported, and a block hides a reply", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const moderator = await addModerator(server);
  const {
    path,
    owner,
    reviewers: [author],
    photos,
  } = await addReviewedSite(server, patch, 1);
  const [reader, room] = [await server.addPerson(), newRoom()];
  await say(author, room, "Cheap tents here");
  const page = await openRoom({ openApp }, reader, room);
  const app = { page, t };

  async function send() {
    await page.getByRole("radio", { name: "Something else" }).click();
    await page.getByRole("button", { name: "Send report" }).click();
    await expect(page).not.toHaveURL(/\/report\//);
  }
  async function report(person, name) {
    await (await openPostMenu(app, person)).getByRole("button", { name }).click();
    await send();
  }

  await actOn(app, "Cheap tents here", "report.title.message");
  await send();
  await expect(bubbleOf(app, "Cheap tents here")).toBeVisible();
  await page.goto(`${path}/photos/${photos[0].id}`);
  await report(author, "Report photo");
  await page.goto(`${path}/reviews`);
  await report(author, "Report user");
  await report(owner, "Report reply");
  await expect
    .poll(async () =>
      (await itemsAt(moderator, "/moderation/reports")).map((one) => one.targetType),
    )
    .toEqual(["message", "photo", "user", "reply"]);

  await pressAndConfirm(app, await openPostMenu(app, owner), "report.block");
  await expect(page.getByText(t("reviews.reply.fromOwner"))).toBeHidden();
  await expect(page.getByRole("article")).toHaveCount(4);
  await expect.poll(() => blockedBy(reader)).toEqual([owner.id]);
});
