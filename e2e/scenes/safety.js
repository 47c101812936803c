import { ok } from "@campfern/backend/testing/community";

import { openPostMenu } from "../support/moderating.js";
import { addReviewedSite } from "../support/posts.js";

/** A scene that opens a review's menu, and presses the buttons with the texts `keys` in turn. */
const fromMenu =
  (...keys) =>
  async ({ server, openApp, patch, t }) => {
    const { path, reviewers } = await addReviewedSite(server, patch);
    const page = await openApp(`${path}/reviews`, { as: await server.addPerson() });
    await (await openPostMenu({ page, t }, reviewers[3])).waitFor();
    for (const key of keys) await page.getByRole("button", { name: t(key), exact: true }).click();
    return page;
  };

export default {
  menu: fromMenu(),
  blockQuestion: fromMenu("report.block"),
  reportInvalid: fromMenu("report.title.review", "report.send"),

  async reportPhoto({ server, openApp, patch, t }) {
    const { path, reviewers, photos } = await addReviewedSite(server, patch, 1);
    const page = await openApp(`${path}/photos/${photos[0].id}`, { as: await server.addPerson() });
    const menu = await openPostMenu({ page, t }, reviewers[0]);
    await menu.getByRole("button", { name: t("report.title.photo") }).click();
    await page.getByRole("radio", { name: t("report.reasons.spam") }).click();
    return page;
  },

  async blocked({ server, openApp, patch, t }) {
    const { reviewers } = await addReviewedSite(server, patch);
    const reader = await server.addPerson();
    for (const { id } of reviewers) await ok(reader.put(`/me/blocks/${id}`));
    const page = await openApp("/blocked", { as: reader });
    await page.getByText(t("report.blockEffect")).waitFor();
    return page;
  },

  async noneBlocked({ server, openApp, t }) {
    const page = await openApp("/blocked", { as: await server.addPerson() });
    await page.getByText(t("report.noBlocks")).waitFor();
    return page;
  },
};
