import { addSite } from "@campfern/backend/testing/campsites";
import { A_REVIEW, addReview, reportThrice } from "@campfern/backend/testing/community";

import { press } from "../support/buttons.js";
import { goOffline, restartApp } from "../support/device.js";
import { addReviewedSite, drawViews, pickPhotos, writeReview } from "../support/posts.js";
import { scrollToSection } from "../support/sampleSites.js";

/** Posts a review with a photo while offline, and lands back on Campsite Detail. */
async function waiting({ server, openApp, patch, t }) {
  const { path } = await addReviewedSite(server, patch, 2);
  const page = await openApp(path, { as: await server.addPerson() });
  await page.getByRole("article").first().waitFor();
  await goOffline(page);
  await press(page, t("reviews.add"));
  await writeReview(page, t, A_REVIEW);
  await pickPhotos(page, t, await drawViews(1));
  await page.getByRole("button", { name: t("photos.remove", { number: 1 }) }).waitFor();
  await press(page, t("reviews.post"));
  await press(page, t("ui.done"));
  await page.getByText(t("outbox.waiting")).last().waitFor();
  return scrollToSection(page, t("photos.title"));
}

async function refused({ server, openApp, patch, t }) {
  const [{ site, path }, camper] = [await addReviewedSite(server, patch), await server.addPerson()];
  const page = await openApp(`${path}/reviews`, { as: camper });
  await page.getByRole("article").first().waitFor();
  await press(page, t("reviews.add"));
  await writeReview(page, t, A_REVIEW);
  await addReview(camper, site);
  await press(page, t("reviews.post"));
  await press(page, t("ui.done"));
  await page.getByText(t("rules.alreadyReviewed")).waitFor();
  return page;
}

export default {
  async section({ server, openApp, patch, t }) {
    const page = await openApp((await addReviewedSite(server, patch, 3)).path);
    await page.getByRole("article").first().waitFor();
    return scrollToSection(page, t("photos.title"));
  },

  async none({ server, openApp, patch, t }) {
    const page = await openApp(`/campsites/${(await addSite(server, patch.centre)).id}`);
    await page.getByText(t("reviews.first")).waitFor();
    return scrollToSection(page, t("photos.title"));
  },

  async listForOwner({ server, openApp, patch }) {
    const { path, owner } = await addReviewedSite(server, patch);
    const page = await openApp(`${path}/reviews`, { as: owner });
    await page.getByRole("article").first().waitFor();
    return page;
  },

  async underReview({ server, openApp, patch, t }) {
    const { path, reviewers, reviews } = await addReviewedSite(server, patch);
    await reportThrice(server, "review", reviews[1]);
    const page = await openApp(`${path}/reviews`, { as: reviewers[1] });
    await page.getByText(t("reviews.hidden.under_review")).waitFor();
    return page;
  },

  async menu({ server, openApp, patch, t }) {
    const { path, reviewers } = await addReviewedSite(server, patch);
    const page = await openApp(`${path}/reviews`, { as: reviewers[3] });
    await press(page, t("reviews.options", { name: reviewers[3].displayName }));
    await page.getByRole("dialog").waitFor();
    return page;
  },

  async editorInvalid({ server, openApp, patch, t }) {
    const { id } = await addSite(server, patch.centre);
    const page = await openApp(`/campsites/${id}/review`, { as: await server.addPerson() });
    await press(page, t("reviews.post"));
    await page.getByText(t("rules.rating")).waitFor();
    return page;
  },

  async editor({ server, openApp, patch, t }) {
    const { path, reviewers } = await addReviewedSite(server, patch);
    const page = await openApp(`${path}/review`, { as: reviewers[2] });
    await pickPhotos(page, t, await drawViews(2));
    await page.getByRole("button", { name: t("photos.remove", { number: 2 }) }).waitFor();
    return page;
  },

  async replyEditor({ server, openApp, patch }) {
    const { path, owner, reviews } = await addReviewedSite(server, patch);
    const page = await openApp(`${path}/reviews/${reviews[2].id}/reply`, { as: owner });
    await page.getByText(reviews[2].text).waitFor();
    return page;
  },

  waiting,

  async unsent(fixtures) {
    const page = await waiting(fixtures);
    await restartApp(page, "/profile/unsent");
    await page.getByText(A_REVIEW.text).waitFor();
    return page;
  },

  async failed({ server, openApp, patch, t }) {
    const page = await openApp((await addReviewedSite(server, patch)).path, {
      beforeLoad: (opening) =>
        opening.route(/api\/v1\/campsites\/.*\/(reviews|photos)/, (route) =>
          route.fulfill({ status: 503 }),
        ),
    });
    await page
      .getByRole("button", { name: t("ui.retry") })
      .nth(1)
      .waitFor();
    return scrollToSection(page, t("photos.title"));
  },

  refused,

  async replacing({ server, openApp, patch, t }) {
    const page = await refused({ server, openApp, patch, t });
    await press(page, t("outbox.edit"));
    await page.getByText(t("reviews.replacesOwn")).waitFor();
    return page;
  },
};
