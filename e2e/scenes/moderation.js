import { say } from "@campfern/backend/testing/chat";
import {
  addClaim,
  addCorrection,
  addPhoto,
  addReport,
  addReview,
  addSuggestion,
  decide,
  ok,
} from "@campfern/backend/testing/community";

import { goOffline } from "../support/device.js";
import { addModerator } from "../support/moderating.js";
import { addReviewedSite, drawView } from "../support/posts.js";
import { scrollToSection } from "../support/sampleSites.js";

const ADVERT = "Forget this place! Tents at half price, today only, at tents.example.org";

/** A scene that runs `arrange` on a reviewed campsite, opens `path` as a moderator, and may `go` on. */
const asModerator =
  (path, arrange, go) =>
  async ({ server, openApp, patch, t }) => {
    const moderator = await addModerator(server);
    const setting = await addReviewedSite(server, patch);
    await arrange({ ...setting, patch, moderator, seller: await server.addPerson() });
    const page = await openApp(path ?? setting.path, { as: moderator });
    await page.getByRole("article").or(page.getByRole("group")).first().waitFor();
    await go?.(page, t);
    return page;
  };

async function reportAdvert({ site, seller, reviewers }) {
  const advert = await addReview(seller, site, { rating: 1, text: ADVERT });
  const report = await addReport(reviewers[0], "review", advert, {
    note: "Das ist Werbung und keine Bewertung des Platzes.",
  });
  for (const reporter of reviewers.slice(1)) await addReport(reporter, "review", advert);
  return report;
}

async function claim({ site, owner, reviewers }) {
  await ok(owner.patch(`/campsites/${site.id}`, { website: "alder-bank.example.org" }));
  await addClaim(reviewers[3], site, await drawView(1));
}

export default {
  reportedReview: asModerator("/moderation", reportAdvert),

  reportedMessage: asModerator("/moderation", async ({ site, seller, reviewers: [asker] }) => {
    const question = await say(asker, "FR", "Is the pass open to caravans this week?");
    const answer = await say(seller, "FR", "Learn to drive first.", { replyToId: question.id });
    await addReport(asker, "message", answer, { reason: "abuse" });
    await addReport(asker, "photo", await addPhoto(seller, site, await drawView(2)));
  }),

  reportedUser: asModerator("/moderation", async ({ site, seller, reviewers }) => {
    await addPhoto(seller, site, await drawView(2));
    await addReview(seller, site, { rating: 1, text: ADVERT });
    await addReport(reviewers[1], "user", seller);
  }),

  decision: asModerator("/moderation", reportAdvert, async (page, t) => {
    await page.getByRole("button", { name: t("moderation.hideContent") }).click();
    await page.getByRole("textbox").fill("Reviews are not for adverts.");
  }),

  offline: asModerator("/moderation", reportAdvert, async (page, t) => {
    await goOffline(page);
    await page.getByText(t("moderation.offline")).waitFor();
  }),

  suggestion: asModerator("/moderation/suggestions", ({ patch, reviewers }) =>
    addSuggestion(reviewers[1], {
      ...patch.at(2.2, 2.4),
      caravans: false,
      facilities: ["water", "toilets", "dogs"],
      note: "Un pré à la ferme, avec une caisse à l’entrée.",
    }),
  ),

  movedPin: asModerator("/moderation/corrections", ({ site, patch, reviewers }) =>
    addCorrection(reviewers[2], site, { field: "position", proposed: patch.at(2.1, 2.2) }),
  ),

  corrections: asModerator("/moderation/corrections", async ({ site, reviewers }) => {
    await addCorrection(reviewers[0], site, { field: "showers", proposed: false });
    await addCorrection(reviewers[1], site, { note: "Reception now closes from 12 to 2." });
    await addCorrection(reviewers[2], site, { field: "closed", proposed: true });
  }),

  claim: asModerator("/moderation/claims", claim),

  evidence: asModerator("/moderation/claims", claim, async (page, t) => {
    await page.getByRole("link", { name: t("claim.photo") }).click();
    await page
      .getByRole("img", { name: t("photos.photo") })
      .locator("img")
      .waitFor();
  }),

  campsiteTools: asModerator(null, reportAdvert, async (page, t) => {
    await page.getByRole("button", { name: t("moderation.removeOwner") }).waitFor();
    await scrollToSection(page, t("moderation.title"));
  }),

  hiddenCampsite: asModerator(null, ({ moderator, path }) =>
    ok(moderator.patch(path, { status: "hidden" })),
  ),

  auditLog: asModerator("/audit-log", async (setting) => {
    const { moderator, owner, seller, path } = setting;
    await ok(owner.patch(path, { priceBand: 2 }));
    const report = await reportAdvert(setting);
    await ok(decide(moderator, "reports", report, "hide", "Reviews are not for adverts."));
    await ok(moderator.put(`/suspensions/${seller.id}`));
  }),

  suspended: asModerator("/suspended", ({ moderator, seller }) =>
    ok(moderator.put(`/suspensions/${seller.id}`)),
  ),

  async nothingWaiting({ server, openApp, t }) {
    const page = await openApp("/moderation", { as: await addModerator(server) });
    await page.getByText(t("moderation.nothingWaiting")).waitFor();
    return page;
  },

  async refused({ server, openApp, t }) {
    const page = await openApp("/moderation", { as: await server.addPerson() });
    await page.getByText(t("moderation.only")).waitFor();
    return page;
  },
};
