import { addSampleSites, chooseToCompare } from "../support/sampleSites.js";

async function choose({ server, openApp, patch, t }, count) {
  const sites = Object.values(await addSampleSites(server, patch));
  const page = await openApp(`/campsites/${sites[0].id}`, { position: patch.centre });
  await chooseToCompare(page, t, sites.slice(0, count));
  return { page, sites };
}

const comparing = (count) => async (stage) => {
  const { page } = await choose(stage, count);
  await page.getByRole("button", { name: stage.t("compare.open", { chosen: count }) }).click();
  await page.getByRole("radio", { name: stage.t("compare.differences") }).waitFor();
  return page;
};

export default {
  two: comparing(2),
  three: comparing(3),
  tray: async (stage) => (await choose(stage, 2)).page,

  async full(stage) {
    const { page, sites } = await choose(stage, 3);
    await page.goto(`/campsites/${sites[3].id}`);
    await page.getByRole("checkbox", { name: stage.t("compare.title"), exact: true }).click();
    await page.getByRole("dialog").waitFor();
    return page;
  },

  async empty({ openApp, t }) {
    const page = await openApp("/compare");
    await page.getByText(t("compare.empty.title")).waitFor();
    return page;
  },
};
