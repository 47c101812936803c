import { randomUUID } from "node:crypto";

import { addSampleSites, scrollToSection } from "../support/sampleSites.js";

/** One of the sample sites, scrolled to a `section` if one is named. */
const detailOf =
  (sample, section) =>
  async ({ server, openApp, patch, t }) => {
    const sites = await addSampleSites(server, patch);
    const page = await openApp(`/campsites/${sites[sample].id}`, { position: patch.centre });
    await page.getByRole("button", { name: t("campsite.share") }).waitFor();
    return section ? scrollToSection(page, t(`campsite.sections.${section}`)) : page;
  };

export default {
  full: detailOf("full"),
  facilities: detailOf("full", "facilities"),
  contact: detailOf("full", "contact"),
  longName: detailOf("stopover"),
  restricted: detailOf("winter"),
  sparse: detailOf("sparse"),

  async unlisted({ openApp, t }) {
    const page = await openApp(`/campsites/${randomUUID()}`);
    await page.getByText(t("campsite.gone.title")).waitFor();
    return page;
  },

  async failed({ openApp, t }) {
    const id = randomUUID();
    const page = await openApp(`/campsites/${id}`, {
      beforeLoad: (opening) =>
        opening.route(`**/api/v1/campsites/${id}`, (route) => route.fulfill({ status: 503 })),
    });
    await page.getByRole("button", { name: t("ui.retry") }).waitFor();
    return page;
  },
};
