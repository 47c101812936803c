import { addSite } from "@campfern/backend/testing/campsites";
import { reportThrice } from "@campfern/backend/testing/community";

import { addReviewedSite, drawViews, pickPhotos } from "../support/posts.js";

async function openUpload({ server, openApp, patch, t }) {
  const { id } = await addSite(server, { name: "Alder Bank", ...patch.centre });
  const page = await openApp(`/campsites/${id}/add-photos`, { as: await server.addPerson() });
  await page.getByText(t("photos.choose")).waitFor();
  return page;
}

/** Of four photos, one is sent, one is refused, one hangs and one waits behind it. */
async function uploading(fixtures) {
  const { t } = fixtures;
  const page = await openUpload(fixtures);
  const answers = [(route) => route.continue(), (route) => route.fulfill({ status: 413 })];
  await page.route("**/api/v1/photos", (route) => answers.shift()?.(route));
  await pickPhotos(page, t, await drawViews(4));
  await page.getByRole("button", { name: t("photos.remove", { number: 4 }) }).waitFor();
  await page.getByRole("button", { name: t("photos.upload"), exact: true }).click();
  await page.getByText(t("errors.too_large")).waitFor();
  return page;
}

export default {
  async hero({ server, openApp, patch, t }) {
    const page = await openApp((await addReviewedSite(server, patch, 3)).path);
    await page.getByText(t("photos.count", { count: 3 })).waitFor();
    return page;
  },

  async gallery({ server, openApp, patch, t }) {
    const { path, reviewers, photos } = await addReviewedSite(server, patch, 11);
    await reportThrice(server, "photo", photos[8]);
    const page = await openApp(`${path}/photos`, { as: reviewers[0] });
    await page.getByText(t("reviews.hidden.under_review")).waitFor();
    return page;
  },

  async none({ server, openApp, patch, t }) {
    const page = await openApp(`/campsites/${(await addSite(server, patch.centre)).id}/photos`);
    await page.getByText(t("photos.none")).waitFor();
    return page;
  },

  async viewer({ server, openApp, patch, t }) {
    const { path, reviewers, photos } = await addReviewedSite(server, patch, 3);
    const page = await openApp(`${path}/photos/${photos[1].id}`, { as: reviewers[1] });
    await page.getByRole("button", { name: t("photos.zoomIn") }).waitFor();
    return page;
  },

  upload: openUpload,

  async sixChosen(fixtures) {
    const page = await openUpload(fixtures);
    await pickPhotos(page, fixtures.t, await drawViews(6));
    await page.getByText(fixtures.t("photos.leftOut")).waitFor();
    return page;
  },

  uploading,
};
