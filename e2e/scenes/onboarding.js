async function afterPressing({ openApp }, name) {
  const page = await openApp("/", { onboarded: false });
  await page.getByRole("button", { name }).click();
  return page;
}

export default {
  async welcome({ openApp, t }) {
    const page = await openApp("/", { onboarded: false });
    await page.getByRole("heading", { name: t("onboarding.welcome.title") }).waitFor();
    return page;
  },
  language: (stage) => afterPressing(stage, stage.t("profile.language")),
  homeCountry: (stage) => afterPressing(stage, stage.t("profile.homeCountry")),
  location: (stage) => afterPressing(stage, stage.t("ui.continue")),
};
