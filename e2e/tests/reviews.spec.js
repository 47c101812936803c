import { addSite } from "@campfern/backend/testing/campsites";
import {
  addPeople,
  addReport,
  addReview,
  itemsAt,
  makeOwner,
  ok,
} from "@campfern/backend/testing/community";

import { press } from "../support/buttons.js";
import { goOffline, goOnline, restartApp } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { countKeptPhotos, drawViews, pickPhotos, writeReview } from "../support/posts.js";

const cardWith = (page, text) => page.getByRole("article").filter({ hasText: text });

async function chooseFromMenu(page, { displayName }, option) {
  await press(page, `Options for the post by ${displayName}`);
  await press(page.getByRole("dialog", { name: displayName }), option);
}

async function deleteFromMenu(page, person, post) {
  await chooseFromMenu(page, person, `Delete ${post}`);
  await press(page.getByRole("dialog", { name: `Delete your ${post}?` }), `Delete ${post}`);
}

test("check 3: the average follows a review that is added, edited and deleted", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  const site = await addSite(server, patch.centre);
  const path = `/campsites/${site.id}`;
  const [camper, ...others] = await addPeople(server, 3);
  await Promise.all([4, 5].map((rating, index) => addReview(others[index], site, { rating })));
  const page = await openApp(path, { as: camper });
  const text = page.getByRole("textbox", { name: "Your review" });

  async function expectRating(ratingAvg, ratingCount) {
    const name = `Rated ${ratingAvg.toFixed(1)} out of 5 ${ratingCount} reviews`;
    await expect(page.getByRole("button", { name })).toBeVisible();
    expect(await ok(camper.get(path))).toMatchObject({ ratingAvg, ratingCount });
  }

  await press(page, "Add review");
  await text.fill("  Damp 🌧 ");
  await press(page, "Post");
  await expect(page.getByText("6 / 2000")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveText([/1 to 5 stars/, /10 to 2000 characters/]);

  await test.step("a draft survives leaving and a restart", async () => {
    await writeReview(page, t, { rating: 3, text: "Damp <b>but</b> friendly." });
    await press(page, "Back");
    await press(page, "Keep draft");
    await expect(page).toHaveURL(path);
    await restartApp(page, path);
    await press(page, "Add review");
    await expect(text).toHaveValue("Damp <b>but</b> friendly.");
  });

  await press(page, "Post");
  await press(page, "Done");
  await expect(cardWith(page, "Damp <b>but</b> friendly.")).toBeVisible();
  await expectRating(4, 3);

  await chooseFromMenu(page, camper, "Edit review");
  await page.getByRole("radio", { name: "5 stars" }).click();
  await press(page, "Save");
  await expect(cardWith(page, "Damp")).toContainText("Edited");
  await expectRating(4.7, 3);

  await deleteFromMenu(page, camper, "review");
  await expectRating(4.5, 2);
  await press(page, "Add review");
  await expect(text).toHaveValue("");
});

test("check 9: a third report hides a review from all but its author", async ({
  server,
  openApp,
  patch,
}) => {
  const site = await addSite(server, patch.centre);
  const path = `/campsites/${site.id}`;
  const [author, third, ...reporters] = await addPeople(server, 4);
  const review = await addReview(author, site);
  await Promise.all(reporters.map((reporter) => addReport(reporter, "review", review)));

  const page = await openApp(path, { as: third });
  await chooseFromMenu(page, author, "Report review");
  await page.getByRole("radio", { name: "Spam" }).click();
  await press(page, "Send report");
  await expect(page.getByText("Be the first", { exact: true })).toBeVisible();

  expect(await itemsAt(await server.addPerson(), `${path}/reviews`)).toEqual([]);
  const authors = await openApp(path, { as: author });
  await expect(cardWith(authors, review.text)).toContainText("Under review");
});

test("a review with a photo is written offline, outlives a restart and is posted once", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  const path = `/campsites/${(await addSite(server, patch.centre)).id}`;
  const camper = await server.addPerson();
  const page = await openApp(path, { as: camper });
  await expect(page.getByText("Be the first")).toBeVisible();
  await goOffline(page);

  await press(page, "Add review");
  await writeReview(page, t, { rating: 4, text: "No signal, and all the beter for it." });
  await pickPhotos(page, t, await drawViews(1));
  await expect(page.getByRole("button", { name: "Remove photo 1" })).toBeVisible();
  await press(page, "Post");
  await press(page, "Done");
  await expect(page.getByRole("article")).toContainText("Waiting to send");
  await expect(page.getByRole("button", { name: /^Photo by/ })).toContainText("Waiting to send");

  await restartApp(page, `${path}/reviews`);
  await expect(cardWith(page, "beter")).toContainText("Waiting to send");
  await press(page, "Edit review");
  const corrected = { rating: 5, text: "No signal, and all the better for it." };
  await writeReview(page, t, corrected);
  await press(page, "Save");
  await expect(cardWith(page, "better")).toContainText("Waiting to send");

  // The signal comes back weakly: each first attempt arrives, and its answer is lost.
  const posted = [];
  await page.route(/api\/v1\/.*(reviews|photos)$/, async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    const isFirst = !posted.includes(route.request().url());
    posted.push(route.request().url());
    return isFirst ? route.fetch().then(() => route.abort()) : route.continue();
  });
  await goOnline(page);
  await expect(page.getByRole("article")).not.toContainText(/Waiting|Sending/);
  await expect.poll(() => countKeptPhotos(page)).toBe(0);
  expect(posted).toHaveLength(4);
  expect(await itemsAt(camper, `${path}/reviews`)).toMatchObject([
    { ...corrected, editedAt: null },
  ]);
  expect(await itemsAt(camper, `${path}/photos`)).toHaveLength(1);
});

test("an owner replies once, and their own earlier review is labelled", async ({
  server,
  openApp,
  patch,
}) => {
  const site = await addSite(server, patch.centre);
  const path = `/campsites/${site.id}/reviews`;
  const [owner, latest, ...others] = await addPeople(server, 17);
  await addReview(owner, site, { text: "Liked it so much that I bought it." });
  await makeOwner(server, owner, site);
  await Promise.all(others.map((person) => addReview(person, site)));
  await addReview(latest, site, { rating: 2, text: "The gate was locked." });
  const page = await openApp(path, { as: owner });
  const card = cardWith(page, "The gate was locked.");
  const text = page.getByRole("textbox", { name: "Your reply" });
  const storedReply = async () => (await itemsAt(latest, path))[0].reply?.text;

  await expect(page.getByRole("img", { name: "4 stars · 16 reviews" })).toBeVisible();
  await press(card, "Reply");
  await text.fill("Sorry! Ring the bel.");
  await press(page, "Post");
  await expect(card).toContainText("Sorry! Ring the bel.");
  await expect(card.getByRole("button", { name: "Reply" })).toBeHidden();

  await press(card, `Options for the post by ${owner.displayName}`);
  await press(page, "Edit reply");
  await text.fill("Sorry! Ring the bell.");
  await press(page, "Save");
  await expect.poll(storedReply).toBe("Sorry! Ring the bell.");

  await expect(cardWith(page, "bought it").getByText("Owner", { exact: true })).toBeVisible();
  await press(page, "Edit review");
  await press(page, "Delete review");
  await press(page.getByRole("dialog"), "Delete review");
  await expect(card).toBeVisible();
  await expect(page.getByRole("button", { name: /^(Add|Edit) review/ })).toBeHidden();

  await deleteFromMenu(page, owner, "reply");
  await expect.poll(storedReply).toBeUndefined();

  const oldest = (await itemsAt(owner, path)).at(-1);
  await expect(async () => {
    await page.getByRole("article").last().scrollIntoViewIfNeeded();
    await expect(cardWith(page, oldest.author.displayName)).toBeVisible({ timeout: 500 });
  }).toPass();
});
