import { addSite } from "@campfern/backend/testing/campsites";
import {
  addPeople,
  addReply,
  addReview,
  itemsAt,
  makeOwner,
} from "@campfern/backend/testing/community";

import { press } from "../support/buttons.js";
import { goOffline, goOnline, restartApp } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { writeReview } from "../support/posts.js";

const WARNING = "This will replace what you posted here before.";

/** Leaves a device offline, with an edit of a refused second review waiting. It never saw the first. */
async function editSecondReview({ server, openApp, patch, t }) {
  const site = await addSite(server, patch.centre);
  const path = `/campsites/${site.id}`;
  const camper = await server.addPerson();
  const lastYears = await addReview(camper, site);
  const page = await openApp("/profile/unsent", { as: camper });
  await goOffline(page);
  await restartApp(page, `${path}/review`);
  await writeReview(page, t, { rating: 2, text: "Noisy since the new road." });
  await press(page, "Post");
  await expect(page.getByText("Thanks for your review")).toBeVisible();

  await restartApp(page, "/profile/unsent");
  await expect(page.getByText("Waiting to send")).toBeVisible();
  await goOnline(page);
  await expect(page.getByRole("alert")).toContainText("You have already reviewed this campsite.");
  await goOffline(page);
  await press(page, "Edit");
  const text = page.getByRole("textbox", { name: "Your review" });
  await expect(text).toHaveValue("Noisy since the new road.");
  await expect(page.getByText(WARNING)).toBeVisible();
  await text.fill("Noisier than last year.");
  await press(page, "Save");
  await expect(page.getByText("Waiting to send")).toBeVisible();
  return { page, path, lastYears, stored: () => itemsAt(camper, `${path}/reviews`) };
}

test("a refused review keeps its text and its reason, and is edited and sent", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  const { page, lastYears, stored } = await editSecondReview({ server, openApp, patch, t });
  await goOnline(page);

  await expect(page.getByText("Everything is sent")).toBeVisible();
  expect(await stored()).toMatchObject([
    { id: lastYears.id, rating: 2, text: "Noisier than last year." },
  ]);
});

test("deleting a review that replaces an earlier one leaves neither", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  const { page, path, stored } = await editSecondReview({ server, openApp, patch, t });
  await restartApp(page, `${path}/review`);
  await press(page, "Delete review");
  await press(page.getByRole("dialog"), "Delete review");
  await expect(page).not.toHaveURL(/review$/);
  await goOnline(page);

  await expect.poll(stored).toEqual([]);
});

test("an owner's refused second reply is edited, and takes the place of their first", async ({
  server,
  openApp,
  patch,
}) => {
  const site = await addSite(server, patch.centre);
  const path = `/campsites/${site.id}/reviews`;
  const [owner, camper] = await addPeople(server, 2);
  await makeOwner(server, owner, site);
  const review = await addReview(camper, site);
  const page = await openApp(path, { as: owner });
  const text = page.getByRole("textbox", { name: "Your reply" });

  await press(page, "Reply");
  await text.fill("Come again!");
  const fromElsewhere = await addReply(owner, review);
  await press(page, "Post");
  await press(page, "Edit");
  await expect(text).toHaveValue("Come again!");
  await expect(page.getByText(WARNING)).toBeVisible();
  await press(page, "Save");

  await expect
    .poll(() => itemsAt(camper, path))
    .toMatchObject([{ reply: { id: fromElsewhere.id, text: "Come again!" } }]);
});
