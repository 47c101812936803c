import { fillRoom, letTimePass, newRoom, readRoom, say } from "@campfern/backend/testing/chat";
import { addPeople, itemsAt, ok, reportThrice } from "@campfern/backend/testing/community";
import { pushesTo, registerPhone } from "@campfern/backend/testing/push";

import { actOn, bubbleOf, composerOf, openRoom, write } from "../support/chatting.js";
import { goOffline, goOnline, restartApp } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { waitUntilStill } from "../support/scenes.js";
import { pressWhileScrolling, scrollUpWithoutPause } from "../support/scrolling.js";

const lastIn = async (person, room) => (await readRoom(person, room)).items.at(-1);

test("a blocked person's message is not shown, and their mention notifies nobody", async ({
  server,
  openApp,
  t,
}) => {
  const [[blocker, pest, friend], room] = [await addPeople(server, 3), newRoom()];
  const phone = await registerPhone(blocker);
  const page = await openRoom({ openApp }, blocker, room);
  const pestering = { page: await openRoom({ openApp }, pest, room), t };
  await write({ page, t }, "Good evening");
  await write(pestering, "A first jeer");
  await expect(bubbleOf(pestering, "Good evening")).toBeVisible();

  await page.getByRole("button", { name: pest.displayName }).click();
  const block = page.getByRole("dialog").getByRole("button", { name: t("report.block") });
  await block.click();
  await expect(page.getByText(t("report.blockEffect"))).toBeVisible();
  await block.click();
  await expect.poll(() => itemsAt(blocker, "/me/blocks")).toHaveLength(1);

  const posted = pestering.page.waitForResponse(
    (response) =>
      response.status() === 201 && response.request().postData().includes("second jeer"),
  );
  await composerOf(pestering).fill(`@${blocker.displayName} a second jeer`);
  await composerOf(pestering).press("Enter");
  const { id, mentions } = (await posted).request().postDataJSON();
  expect(mentions).toEqual([blocker.id]);

  // A later mention that does arrive shows that the earlier one is not merely slow.
  await say(friend, room, "Never mind them", { replyToId: id, mentions });
  const withItsMention = `Never mind them @${blocker.displayName}`;
  await expect(bubbleOf({ page, t }, withItsMention)).toBeVisible();
  await expect(page.getByText("jeer")).toHaveCount(0);
  await expect.poll(() => JSON.stringify(pushesTo(server, phone))).toContain("Never mind them");
  expect(pushesTo(server, phone)).toHaveLength(1);
  expect(await itemsAt(blocker, "/me/notifications")).toMatchObject([{ actorId: friend.id }]);

  await actOn({ page, t }, withItsMention, "report.title.message");
  await expect(
    page.getByRole("heading", { level: 1, name: t("report.title.message") }),
  ).toBeVisible();
});

test("two people talk, with a reply, mentions and a colour, until one of them leaves", async ({
  server,
  openApp,
  t,
}) => {
  const asker = await server.addPerson({ name: "Noël Ann" });
  const helper = await server.addPerson({ plus: true });
  const room = newRoom();
  const greeting = await say(await server.addPerson({ name: "ليلى" }), room, "مرحبا بالجميع!");
  const asking = { page: await openRoom({ openApp }, asker, room), t };
  const page = await openRoom({ openApp }, helper, room);
  const helping = { page, t };
  await expect(page.getByText(greeting.text)).toHaveCSS("direction", "rtl");

  await page.getByRole("button", { name: "Chat colour" }).click();
  await page.getByRole("radio", { name: "Plum" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await write(asking, "Is the pass <b>open</b>?");
  await actOn(helping, "Is the pass <b>open</b>?", "chat.reply");
  await expect(page.getByRole("dialog")).toBeHidden();
  await composerOf(helping).click();
  const suggestions = page.getByRole("group", { name: t("chat.mention") }).getByRole("button");
  await composerOf(helping).pressSequentially("Yes @noel a");
  await suggestions.filter({ hasText: "Noël Ann" }).click();
  await page.keyboard.type("and @ليلى");
  await page.keyboard.press("Enter");

  await expect(asking.page.getByText("@Noël Ann", { exact: true })).toBeVisible();
  await expect(composerOf(helping)).toHaveValue("");
  expect(await lastIn(asker, room)).toMatchObject({
    text: "Yes @Noël Ann and @ليلى",
    mentions: [asker.id, greeting.userId],
    replyTo: { userId: asker.id },
    colour: "plum",
  });

  await ok(asker.delete("/me"));
  await expect(page.getByText("Message deleted")).toBeVisible();
  await expect(page.getByText("Is the pass")).toHaveCount(0);
  await expect(asking.page.getByText(t("chat.guest.title"))).toBeVisible();
});

test("a bad connection loses nothing: drafts, unsent text and missed messages", async ({
  server,
  openApp,
  t,
}) => {
  const [[camper, other], room] = [await addPeople(server, 2), newRoom()];
  const [spam, own] = [await say(other, room, "Spam"), await say(camper, room, "Disputed")];
  const page = await openRoom({ openApp }, camper, room);
  const chat = { page, t };
  await expect(bubbleOf(chat, "Spam")).toBeVisible();

  await goOffline(page);
  await expect(page.getByText(t("chat.offline"))).toBeVisible();
  await say(other, room, "While you were away");
  for (const message of [spam, own]) await reportThrice(server, "message", message);
  await goOnline(page);
  await expect(bubbleOf(chat, "While you were away")).toBeVisible();
  await expect(bubbleOf(chat, "Spam")).toHaveCount(0);
  await expect(page.getByText("Under review")).toBeVisible();

  await goOffline(page);
  const unsent = ["One", "Two", "Three", "Four", "Five", "Six"];
  for (const text of unsent) await write(chat, text);
  await composerOf(chat).fill("Half a thought");
  await page.getByRole("button", { name: /^Country/ }).click();
  await page.getByRole("dialog").getByLabel("Search").fill("zimb");
  await page.getByRole("radio", { name: "Zimbabwe" }).click();
  await expect(composerOf(chat)).toHaveValue("");
  await restartApp(page, `/chat/${room}`);
  await expect(page.getByText("Waiting to send")).toHaveCount(unsent.length);
  await expect(composerOf(chat)).toHaveValue("Half a thought");

  await letTimePass(server, camper, 30);
  await goOnline(page);
  await expect(page.getByRole("timer")).toContainText(/Sending in \d+\ss/);
  await letTimePass(server, camper, 30);
  await restartApp(page, "/chat");
  await expect(page.getByRole("button", { name: "Country: Zimbabwe" })).toBeVisible();
  const lastTexts = async () =>
    (await readRoom(other, room, { limit: 6 })).items.map(({ text }) => text);
  await expect.poll(lastTexts).toEqual(unsent);
});

test("a long room opens at a message, pages both ways and keeps the reader's place", async ({
  server,
  openApp,
  t,
}) => {
  const [[reader, other], room] = [await addPeople(server, 2), newRoom()];
  const all = await fillRoom(server, room, [reader, other], 1000);
  const page = await openRoom({ openApp }, reader, room, `?messageId=${all[59].id}`);
  const bubble = (text) => bubbleOf({ page, t }, text);
  const list = page.getByRole("region", { name: "Messages" });
  const scrollUntil = (pixels, target) =>
    expect(async () => {
      // Once its row is built, another step could pass it.
      if (await target.count()) await target.scrollIntoViewIfNeeded({ timeout: 1000 });
      else await list.evaluate((element, top) => element.scrollBy({ top }), pixels);
      await expect(target).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50] });

  await expect(bubble("Message 60")).toBeInViewport();
  await scrollUntil(-1500, page.getByText(t("chat.beginning")));
  await expect(bubble("Message 1")).toBeInViewport();
  expect(await list.getByText(/^Message \d+$/).count()).toBeLessThan(60);

  await page.getByRole("button", { name: t("chat.newest") }).click();
  await expect(bubble("Message 1000")).toBeInViewport();
  // For its first 100 ms, a list holds on to the place where it opened.
  await waitUntilStill(page);
  await say(other, room, "The list follows");
  await expect(bubble("The list follows")).toBeInViewport();

  await scrollUntil(-400, bubble("Message 985"));
  await say(other, room, "The list stays", { replyToId: all[899].id });
  const unseen = page.getByRole("button", { name: "1 new message" });
  await expect(unseen).toBeVisible();
  await pressWhileScrolling(list, page.getByRole("tab", { name: "Profile" }));
  await expect(list).toBeHidden();
  await page.getByRole("tab", { name: "Chat" }).click();
  await expect(bubble("Message 985")).toBeInViewport();

  await unseen.click();
  await list.getByText("Message 900").click();
  await expect(bubble("Message 900")).toBeInViewport();
  await scrollUntil(1500, bubble("The list stays"));
});

test("messages are drawn while the list is still scrolling", async ({ server, openApp, t }) => {
  const [[reader, other], room] = [await addPeople(server, 2), newRoom()];
  await fillRoom(server, room, [reader, other], 45);
  const page = await openRoom({ openApp }, reader, room);
  await expect(bubbleOf({ page, t }, "Message 45")).toBeInViewport();

  await scrollUpWithoutPause(page.getByRole("region", { name: "Messages" }), () =>
    expect(bubbleOf({ page, t }, "Message 1")).toBeInViewport(),
  );
});
