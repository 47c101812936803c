import { addSite } from "@campfern/backend/testing/campsites";
import { newRoom } from "@campfern/backend/testing/chat";
import {
  addClaim,
  addCorrection,
  addReview,
  decide,
  itemsAt,
  ok,
  reportThrice,
} from "@campfern/backend/testing/community";
import { pushesTo, registerPhone } from "@campfern/backend/testing/push";

import { pressLike } from "../support/buttons.js";
import { actOn, bubbleOf, openRoom, write } from "../support/chatting.js";
import {
  addContributor,
  MODERATOR_NOTE,
  openWithUnsentReview,
  UNSENT_REVIEW,
} from "../support/contributions.js";
import { goOnline } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { pressAndConfirm } from "../support/moderating.js";
import { enterMailedCode } from "../support/signIn.js";

const button = (scope, name) => scope.getByRole("button", { name });
const openTab = (page, name) => page.getByRole("tab", { name }).click();
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

test("acceptance check 5: with replies off, a reply shows in the chat and sends no push", async ({
  server,
  openApp,
  t,
}) => {
  const [asker, helper] = [await server.addPerson(), await server.addPerson()];
  const phone = await registerPhone(asker);
  const room = newRoom();
  const page = await openRoom({ openApp }, asker, room);
  const theirs = { page: await openRoom({ openApp }, helper, room), t };
  const replies = page.getByRole("switch", { name: "Replies" });
  async function reply(text) {
    await actOn(theirs, "Is the pass open?", "chat.reply");
    await write(theirs, text);
  }

  await test.step("while they are on, a reply is pushed, and the inbox leads to it", async () => {
    await write({ page, t }, "Is the pass open?");
    await reply("Since Monday");
    await openTab(page, "Profile, new: 1");
    await expect
      .poll(() => pushesTo(server, phone))
      .toMatchObject([{ title: `${helper.displayName} replied to you`, body: "Since Monday" }]);
    await pressLike(page, "Inbox 1");
    await pressLike(page, "replied to you");
    await expect(page).toHaveURL(new RegExp(`/chat/${room}`));
    await expect(bubbleOf({ page, t }, "Since Monday")).toBeInViewport();
    await expect(page.getByRole("tab", { name: "Profile", exact: true })).toBeVisible();
  });

  await test.step("a toggle that cannot be saved springs back", async () => {
    await openTab(page, "Profile");
    await pressLike(page, "Settings");
    await pressLike(page, "Notifications");
    await expect(page.getByText(t("notifications.inboxOnly"))).toBeVisible();
    await page.route("**/me/notification-prefs", (route) => route.abort(), { times: 1 });
    await replies.click();
    await expect(button(page, "Try again")).toBeVisible();
    await expect(replies).toBeChecked();
  });

  await pressLike(page, "Try again");
  await expect
    .poll(async () => (await asker.get("/me/notification-prefs")).body.replies)
    .toBe(false);
  await expect(replies).not.toBeChecked();
  await pressLike(page, "Back");
  await pressLike(page, "Back");
  await openTab(page, "Chat");

  const posting = theirs.page.waitForResponse((answer) => answer.status() === 201);
  await reply("Take chains anyway");
  await posting;
  await expect(bubbleOf({ page, t }, "Take chains anyway")).toBeVisible();
  expect(pushesTo(server, phone)).toHaveLength(1);
  expect(await itemsAt(asker, "/me/notifications")).toHaveLength(1);
});

test("the inbox has words for every outcome, and each contribution shows its state", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const { camper, moderator, site } = await addContributor({ server, patch });
  const settle = async (queue, made, action) => ok(decide(moderator, queue, await made, action));
  const own = await addSite(server, { name: "Home Farm", ...patch.at(5, 5) });
  await settle("corrections", addCorrection(camper, own, { note: "Too steep" }), "reject");
  await settle(
    "reports",
    (await reportThrice(server, "review", await addReview(camper, own))).report,
    "reject",
  );
  await settle("claims", addClaim(camper, own), "reject");
  await settle("claims", addClaim(camper, own), "approve");
  await addReview(moderator, own);
  await ok(moderator.delete(`/campsites/${own.id}/owners/${camper.id}`));
  await ok(moderator.put(`/suspensions/${camper.id}`));
  for (const { id } of (await itemsAt(moderator, "/audit-log")).slice(0, 2)) {
    await ok(moderator.post(`/audit-log/${id}/undo`));
  }

  const page = await openApp("/profile", { as: camper });
  await pressLike(page, "Inbox 14");
  const headlines = t("inbox.entries", { returnObjects: true, name: moderator.displayName });
  for (const headline of [...Object.values(headlines), t("rules.suspended")]) {
    await expect(button(page, headline)).toContainText("New");
  }

  await pressLike(page, "The owner replied to your review");
  await expect(page).toHaveURL(`/campsites/${site.id}/reviews`);
  await pressLike(page, "Back");
  await pressLike(page, "Your suggestion wasn’t accepted");
  await expect(page.getByRole("radio", { name: "My suggestions" })).toBeChecked();

  for (const [list, texts] of Object.entries({
    "My suggestions": ["Pending", "Approved", "Rejected", MODERATOR_NOTE],
    "My corrections": ["Pending", "Applied", "Rejected"],
    "My claims": ["Pending", "Approved", "Rejected"],
    "My photos": ["Removed"],
    "My reviews": ["Under review", "Home Farm"],
  })) {
    await page.getByRole("radio", { name: list }).click();
    await expect(page.getByRole("radio", { name: list })).toBeInViewport({ ratio: 0.99 });
    for (const text of texts) await expect(shown(page, text)).toBeVisible();
  }

  await button(page, "Options").first().click();
  await pressAndConfirm({ page, t }, page, "reviews.delete");
  await expect.poll(() => itemsAt(camper, "/me/reviews")).toHaveLength(2);
  await expect(shown(page, "Home Farm")).toBeHidden();
  await pressLike(page, "Alder Bank");
  await expect(page).toHaveURL(`/campsites/${site.id}`);
});

test("signing out warns of an unsent review, and keeps it for that account alone", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const [camper, next] = [await server.addPerson(), await server.addPerson()];
  const site = await addSite(server, { name: "Alder Bank", ...patch.centre });
  const page = await openWithUnsentReview({ openApp, t }, camper, site);
  const reviews = () => itemsAt(server.guest, `/campsites/${site.id}/reviews`);
  async function expectInMyReviews(text) {
    await pressLike(page, "My contributions");
    await page.getByRole("radio", { name: "My reviews" }).click();
    await expect(shown(page, text)).toBeVisible();
    await pressLike(page, "Back");
  }
  async function signInAs({ email }) {
    await pressLike(page, "Sign in");
    await enterMailedCode({ page, t, server }, email);
  }

  await expect(button(page, "Not sent yet 1")).toBeVisible();
  await expectInMyReviews("Waiting to send");
  await pressLike(page, "Settings");
  await pressLike(page, "Sign out");
  await expect(page.getByRole("dialog")).toContainText("1 item hasn’t been sent yet");
  await pressLike(page.getByRole("dialog"), "Sign out");
  await expect(button(page, "Sign in")).toBeVisible();

  await goOnline(page);
  await signInAs(next);
  await expectInMyReviews("Nothing here yet");
  await expect(button(page, "Not sent yet")).toBeHidden();
  await pressLike(page, "Settings");
  await pressAndConfirm({ page, t }, page, "profile.signOut.action");
  expect(await reviews()).toEqual([]);

  await signInAs(camper);
  await expect.poll(reviews).toMatchObject([{ userId: camper.id, text: UNSENT_REVIEW }]);
});

/** The keys and values in every store that the app has in this browser. */
async function readDeviceStores() {
  const resultOf = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const stored = [{ ...localStorage }];
  for (const { name } of await indexedDB.databases()) {
    const database = await resultOf(indexedDB.open(name));
    for (const table of database.objectStoreNames) {
      const store = database.transaction(table).objectStore(table);
      stored.push(await Promise.all([store.getAllKeys(), store.getAll()].map(resultOf)));
    }
  }
  return JSON.stringify(stored);
}

test("deleting an account needs a connection, and leaves nothing of it on the device", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const camper = await server.addPerson({ plus: true });
  const site = await addSite(server, { name: "Alder Bank", ...patch.centre });
  const page = await openWithUnsentReview({ openApp, t }, camper, site);
  await pressLike(page, "Settings");
  await pressLike(page, "Delete account");
  await expect(page).toHaveURL("/delete-account");
  await page.reload();
  await pressAndConfirm({ page, t }, page, "settings.delete.title");
  await expect(page.getByText(t("errors.offline"))).toBeVisible();
  expect(await page.evaluate(readDeviceStores)).toContain(UNSENT_REVIEW);

  await page.route("**/api/v1/**/reviews", (route) => route.abort());
  await goOnline(page);
  await pressAndConfirm({ page, t }, page, "settings.delete.title");
  await expect(button(page, "Sign in")).toBeVisible();
  expect((await camper.get("/me")).status).toBe(401);
  await expect
    .poll(() => page.evaluate(readDeviceStores))
    .not.toMatch(new RegExp([camper.id, camper.email, camper.token, UNSENT_REVIEW].join("|")));
});
