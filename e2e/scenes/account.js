import { askForCode, enterMailedCode, newAddress } from "../support/signIn.js";

async function pageAt({ openApp }, path, device) {
  const page = await openApp(path, device);
  await page.getByRole("heading", { level: 1 }).waitFor();
  return page;
}

export default {
  address: (stage) => pageAt(stage, "/sign-in"),

  async addressUnsent({ openApp, t }) {
    const page = await openApp("/sign-in");
    await page.route("**/auth/code", (route) => route.abort());
    await page.getByRole("textbox").fill(newAddress());
    await page.keyboard.press("Enter");
    await page.getByRole("button", { name: t("ui.retry") }).waitFor();
    return page;
  },

  async wrongCode({ openApp, t }) {
    const page = await openApp("/sign-in");
    await askForCode({ page, t }, newAddress());
    await page.getByRole("textbox").fill("204816");
    await page.getByText(t("validation.wrongCode")).waitFor();
    return page;
  },

  async newcomer({ openApp, server, t }) {
    const page = await openApp("/sign-in");
    await enterMailedCode({ page, t, server }, newAddress());
    await page.getByRole("checkbox").waitFor();
    return page;
  },

  displayName: async (stage) =>
    pageAt(stage, "/profile/name", { as: await stage.server.addPerson() }),
  notFound: (stage) => pageAt(stage, "/no/such/page"),
};
