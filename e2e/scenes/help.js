const pageAt =
  (path, typed) =>
  async ({ openApp, t }) => {
    const page = await openApp(path);
    await page.getByText(t("help.contact"), { exact: true }).waitFor();
    if (typed) await page.getByRole("searchbox").fill(typed);
    return page;
  };

export default {
  topics: pageAt("/help"),
  matches: pageAt("/help", "Plus"),
  noMatches: pageAt("/help", "xylophone"),
  article: pageAt("/help/offline"),
  terms: pageAt("/terms"),
  communityRules: pageAt("/community-rules"),
  privacy: pageAt("/privacy"),
  about: pageAt("/about"),
};
