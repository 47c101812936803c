import { allAnswer, answer } from "@campfern/backend/testing/answers";
import { addSite } from "@campfern/backend/testing/campsites";
import { A_REVIEW, addPeople, ok } from "@campfern/backend/testing/community";

import { choiceOf, openFact } from "../support/answering.js";
import { press } from "../support/buttons.js";
import { goOffline } from "../support/device.js";
import { addModerator } from "../support/moderating.js";
import { writeReview } from "../support/posts.js";
import { scrollToSection } from "../support/sampleSites.js";

/** A sparse campsite, where three campers have filled in one fact and confirmed another. */
async function addAnsweredSite({ server, patch }) {
  const facts = { name: "Alder Bank", tents: true, caravans: true, priceBand: 1 };
  const site = await addSite(server, { ...facts, ...patch.centre });
  const campers = await addPeople(server, 3);
  await allAnswer(campers, site, "water", true);
  await allAnswer(campers, site, "priceBand", 1);
  return { site, campers, path: `/campsites/${site.id}` };
}

/** Answers one question on Campsite Detail, once `prepare` has run. */
const answering = (prepare, awaitedText) => async (fixtures) => {
  const { openApp, t } = fixtures;
  const { campers, path } = await addAnsweredSite(fixtures);
  const page = await openApp(path, { as: campers[0] });
  const yes = choiceOf(page, t, "toilets", t("ui.yes"));
  await yes.waitFor();
  await prepare?.({ ...fixtures, page, camper: campers[0] });
  await yes.click();
  if (awaitedText) await page.getByText(t(awaitedText)).waitFor();
  return scrollToSection(page, t("answers.title"));
};

const sheetOf = (fact) => async (fixtures) => {
  const { campers, path } = await addAnsweredSite(fixtures);
  const page = await fixtures.openApp(path, { as: campers[0] });
  await openFact(page, fixtures.t, fact);
  return page;
};

async function suspend({ server, camper }) {
  const moderator = await server.addPerson({ role: "moderator" });
  await ok(moderator.put(`/suspensions/${camper.id}`, {}));
}

async function disputed(fixtures) {
  const { server, openApp, t } = fixtures;
  const moderator = await addModerator(server);
  const { site, campers } = await addAnsweredSite(fixtures);
  await allAnswer(campers, site, "caravans", false);
  const page = await openApp("/moderation/corrections", { as: moderator });
  await page.getByText(t("answers.disagree", { count: 3 })).waitFor();
  return page;
}

export default {
  questions: answering(),
  waiting: answering(({ page }) => goOffline(page), "outbox.waiting"),
  refused: answering(suspend, "rules.suspended"),
  filledIn: sheetOf("water"),
  confirmed: sheetOf("priceBand"),
  notKnown: sheetOf("showers"),
  disputed,

  async deciding(fixtures) {
    const page = await disputed(fixtures);
    await press(page, fixtures.t("moderation.apply"));
    await page.getByRole("dialog").waitFor();
    return page;
  },

  async afterReview(fixtures) {
    const { server, openApp, t } = fixtures;
    const { path } = await addAnsweredSite(fixtures);
    const page = await openApp(path, { as: await server.addPerson() });
    await press(page, t("reviews.add"));
    await writeReview(page, t, A_REVIEW);
    await press(page, t("reviews.post"));
    await page.getByRole("button", { name: t("ui.done") }).waitFor();
    return page;
  },

  async yours(fixtures) {
    const { site, campers, path } = await addAnsweredSite(fixtures);
    await answer(campers[0], site, "motorhomes", null);
    const page = await fixtures.openApp(`${path}/answers`, { as: campers[0] });
    await page.getByRole("radiogroup").first().waitFor();
    return page;
  },
};
