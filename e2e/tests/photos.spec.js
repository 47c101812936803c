import { addSite } from "@campfern/backend/testing/campsites";
import { itemsAt, plainImage } from "@campfern/backend/testing/community";
import sharp from "sharp";

import { press } from "../support/buttons.js";
import { expect, test } from "../support/fixtures.js";
import { addReviewedSite, countKeptPhotos, drawViews, pickPhotos } from "../support/posts.js";

test("check 10: a choice of six photos stops at five, with a notice", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  const path = `/campsites/${(await addSite(server, patch.centre)).id}/photos`;
  const camper = await server.addPerson();
  const page = await openApp(path, { as: camper });
  const chosen = page.getByRole("button", { name: /^Remove photo/ });

  await test.step("a file that is no picture is refused, and discarding leaves nothing", async () => {
    await press(page, "Add photo");
    await pickPhotos(page, t, [Buffer.from("A shopping list"), ...(await drawViews(1))]);
    await expect(page.getByRole("alert")).toContainText("couldn’t be read");
    await expect(chosen).toHaveCount(1);
    expect(await countKeptPhotos(page)).toBe(1);
    await press(page, "Back");
    await press(page, "Discard");
    await expect.poll(() => countKeptPhotos(page)).toBe(0);
  });

  const onItsSide = plainImage({ width: 3000, height: 1500 }).withMetadata({ orientation: 6 });
  const clear = plainImage().ensureAlpha(0).png();
  const awkward = [await onItsSide.jpeg().toBuffer(), await clear.toBuffer()];
  await press(page, "Add photo");
  await pickPhotos(page, t, [...awkward, ...(await drawViews(4))]);
  await expect(page.getByText("up to 5 photos at a time, so the rest were left out")).toBeVisible();
  await expect(chosen).toHaveCount(5);
  await expect(page.getByRole("button", { name: "From library" })).toBeHidden();

  await press(page, "Upload");
  await expect(page.getByRole("button", { name: /^Photo by/ })).toHaveCount(5);
  await expect.poll(() => countKeptPhotos(page)).toBe(0);
  const [tall, small, ...rest] = (await itemsAt(camper, path)).reverse();
  expect(rest).toHaveLength(3);
  expect([tall.width, tall.height, small.width]).toEqual([1024, 2048, 64]);
  const { channels } = await sharp(await (await page.request.get(small.url)).body()).stats();
  expect(channels[0].min, "what was transparent is white").toBeGreaterThan(250);
});

/** Moves fingers along the middle of the screen, each from one x to another. */
async function touch(page, ...fingers) {
  const device = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    device.send("Input.dispatchTouchEvent", { type, touchPoints });
  const after = (share) =>
    fingers.map(([from, to], id) => ({ id, x: from + (to - from) * share, y: 430 }));
  await send("touchStart", after(0));
  for (let step = 1; step <= 10; step += 1) await send("touchMove", after(step / 10));
  await send("touchEnd", []);
}

test("the viewer moves by swipe, button and key, zooms, and deletes one's own", async ({
  server,
  openApp,
  patch,
}) => {
  const { path, reviewers, photos } = await addReviewedSite(server, patch, 3);
  const [oldest, own, newest] = reviewers;
  const page = await openApp(path, { as: own });
  const photoBy = ({ displayName }) => page.getByRole("img", { name: `Photo by ${displayName}` });
  const boxOf = (person) => expect.poll(() => photoBy(person).boundingBox());
  const expectShown = (person) => boxOf(person).toMatchObject({ x: 0, width: 390 });

  await press(page, "3 photos");
  await press(page, `Photo by ${newest.displayName}`);
  await expectShown(newest);
  await expect(page.getByRole("main")).toBeFocused();
  await touch(page, [330, 60]);
  await expectShown(own);
  await press(page, "Next photo");
  await expectShown(oldest);
  await expect(page.getByRole("status")).toHaveText("3 of 3");
  await page.keyboard.press("ArrowLeft");
  await expectShown(own);
  await expect(page).toHaveURL(`${path}/photos/${photos[1].id}`);

  await test.step("a zoomed photo is dragged as far as its edge", async () => {
    await press(page, "Zoom in");
    await boxOf(own).toMatchObject({ width: 975 });
    await touch(page, [10, 380]);
    await boxOf(own).toMatchObject({ x: 0, width: 975 });
    await page.keyboard.press("-");
    await expectShown(own);
    await touch(page, [160, 40], [230, 350]);
    await press(page, "Zoom out");
    await expectShown(own);
  });

  await press(page, `Options for the post by ${own.displayName}`);
  await press(page, "Delete photo");
  await press(page.getByRole("dialog", { name: "Delete your photo?" }), "Delete photo");
  await expectShown(oldest);
  await expect.poll(() => itemsAt(own, `${path}/photos`)).toHaveLength(2);
  await expect(page.getByRole("button", { name: /^Options for the post/ })).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("button", { name: /^Photo by/ })).toHaveCount(2);

  await page.goto(`${path}/photos/${photos[1].id}`);
  await expect(page.getByText("This is no longer here.")).toBeVisible();
});
