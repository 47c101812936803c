import { allAnswer, answer } from "@campfern/backend/testing/answers";
import { addSite } from "@campfern/backend/testing/campsites";
import { A_REVIEW, addPeople, ok } from "@campfern/backend/testing/community";

import { choiceOf, openFact } from "../support/answering.js";
import { press } from "../support/buttons.js";
import { goOffline, goOnline, restartApp } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { writeReview } from "../support/posts.js";
import { enterMailedCode } from "../support/signIn.js";

test("two campers fill in a fact, one as a guest and one after a review with no signal", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  const site = await addSite(server, { name: "Bare Field", tents: true, ...patch.centre });
  await addSite(server, { name: "Walkers' Rest", caravans: false, ...patch.at(1, 1) });
  const path = `/campsites/${site.id}`;
  const [first, second] = await addPeople(server, 2);
  const answersOf = async (person) => (await ok(person.get(path))).myAnswers;

  await test.step("a guest's tap is kept through signing in", async () => {
    const page = await openApp(path);
    await choiceOf(page, t, "caravans", "Yes").click();
    await enterMailedCode({ page, t, server }, first.email);
    await expect(choiceOf(page, t, "caravans", "Yes")).toBeChecked();
    await choiceOf(page, t, "motorhomes", "Not sure").click();
    await press(page, "More questions");
    await choiceOf(page, t, "showers", "No").click();
    const given = { caravans: true, motorhomes: null, showers: false };
    await expect.poll(() => answersOf(first)).toEqual(given);

    await restartApp(page, path);
    await expect(page.getByText(/(here|allowed)\?$/)).toHaveText([
      "Been here?",
      "Drinking water here?",
      "Toilets here?",
      "Electricity here?",
    ]);
    await press(page, "Your answers");
    await choiceOf(page, t, "showers", "Yes").click();
    await expect.poll(() => answersOf(first)).toEqual({ ...given, showers: true });
  });

  const page = await openApp(patch.link({ view: "list" }), { as: second });
  const compared = page.getByRole("group", { name: "Caravans", exact: true }).getByRole("group");
  async function expectCompared(values) {
    await press(page, "Compare (2)");
    await expect(compared).toHaveText(values);
    await press(page, "Back");
  }
  for (const name of ["Compare Bare Field", "Compare Walkers' Rest"]) {
    await page.getByRole("checkbox", { name }).check();
  }
  await expectCompared([/Not known$/, /No$/]);
  const listed = page.getByText("Bare Field");
  await listed.click();

  await test.step("questions follow a review, and wait in the outbox", async () => {
    await expect(page.getByText("Be the first")).toBeVisible();
    await goOffline(page);
    await press(page, "Add review");
    await writeReview(page, t, A_REVIEW);
    await press(page, "Post");
    await expect(page.getByRole("heading", { name: "Thanks for your review" })).toBeVisible();
    await choiceOf(page, t, "caravans", "No").click();
    await choiceOf(page, t, "caravans", "Yes").click();
    await expect(page.getByRole("main").getByText("Waiting to send")).toBeVisible();
    await press(page, "Done");
    await goOnline(page);
  });

  await test.step("the fact says who filled it in, and Compare and the filter follow", async () => {
    const sheet = await openFact(page, t, "caravans");
    await expect(sheet).toContainText("2 campers, today");
    await press(sheet, "Close");
    await expect(page.getByRole("button", { name: "Caravans Yes" })).toBeVisible();
    await press(page, "Back");
    await expectCompared([/Yes$/, /No$/]);
    const filtered = page.waitForResponse(/campsites\?.*caravans=true/);
    await page.getByRole("checkbox", { name: "Caravans" }).click();
    expect((await (await filtered).json()).items).toMatchObject([{ id: site.id }]);
    await expect(listed).toBeVisible();
  });
});

test("two campers against a known fact leave it to a moderator", async ({
  server,
  openApp,
  patch,
  t,
}) => {
  const site = await addSite(server, { name: "Dear Meadow", priceBand: 1, ...patch.centre });
  const path = `/campsites/${site.id}`;
  const [first, second, ...others] = await addPeople(server, 4);
  await allAnswer(others, site, "priceBand", 1);
  await answer(first, site, "priceBand", 3);

  const page = await openApp(path);
  const sheet = await openFact(page, t, "priceBand");
  await expect(sheet).toContainText(/OpenStreetMap, imported today.*2 campers, today/);
  await choiceOf(sheet, t, "priceBand", "Over €30").click();
  const sent = page.waitForResponse(/answers\/priceBand/);
  await enterMailedCode({ page, t, server }, second.email);
  await sent;
  await expect(choiceOf(sheet, t, "priceBand", "Over €30")).toBeChecked();
  expect((await ok(second.get(path))).priceBand).toBe(1);

  const moderator = await server.addPerson({ role: "moderator" });
  const desk = await openApp("/moderation/corrections", { as: moderator });
  const card = desk.getByRole("article").filter({ hasText: "Dear Meadow" });
  await expect(card).toContainText("2 campers disagree");
  await press(card, "Apply change");
  await press(desk.getByRole("dialog"), "Apply change");
  await expect(desk.getByText("Correction applied")).toBeVisible();
  await restartApp(desk, "/audit-log");
  await expect(card.first()).toContainText("2 campers disagree");

  await restartApp(page, path);
  await expect(await openFact(page, t, "priceBand")).toContainText(/Over €30.*A moderator, today/);
});
