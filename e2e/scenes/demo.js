export default {
  async testLogins({ openApp }) {
    const page = await openApp("/sign-in");
    await page.getByRole("button", { name: "Plus camper" }).scrollIntoViewIfNeeded();
    return page;
  },
};
