import { goOffline } from "../support/device.js";
import {
  addForeignReview,
  answerWith,
  consentDialog,
  MESSAGES,
  openForeignRoom,
  setTranslator,
  translateMessage,
} from "../support/translating.js";

const shown = ({ page, t }, key) => page.getByText(t(key), { exact: true }).waitFor();

async function afterTranslate(stage, state) {
  const chat = await openForeignRoom(stage, state);
  await translateMessage(chat, MESSAGES[0]);
  return chat;
}

export default {
  async consent(stage) {
    const chat = await afterTranslate(stage, "unavailable");
    await consentDialog(chat).waitFor();
    return chat.page;
  },

  async pack(stage) {
    const chat = await afterTranslate(stage, "needsPack");
    await shown(chat, "translation.pack.title");
    return chat.page;
  },

  async messages(stage) {
    const chat = await afterTranslate(stage, "ready");
    const { page } = chat;
    await shown(chat, "translation.by.device");
    await setTranslator(page, "unavailable");

    const json = { error: { code: "translation_unavailable" } };
    await page.route("**/api/v1/translate", (route) => route.fulfill({ status: 503, json }));
    await translateMessage(chat, MESSAGES[1]);
    await answerWith(chat, "translation.consent.always");
    await shown(chat, "translation.errors.translation_unavailable");

    await page.route("**/api/v1/translate", () => {});
    await translateMessage(chat, MESSAGES.at(-1));
    await shown(chat, "translation.translating");
    return page;
  },

  async review({ server, patch, openApp, t }) {
    const path = await addForeignReview(server, patch);
    const page = await openApp(path, { as: await server.addPerson() });
    await setTranslator(page, "ready");
    await page
      .getByRole("button", { name: t("translation.translate") })
      .first()
      .click();
    await shown({ page, t }, "translation.by.device");
    return page;
  },

  async offline(stage) {
    const chat = await openForeignRoom(stage, "needsPack");
    await goOffline(chat.page);
    await translateMessage(chat, MESSAGES.at(-1));
    await shown(chat, "translation.pack.connect");
    return chat.page;
  },

  async setting({ server, openApp, t }) {
    const page = await openApp("/settings", { as: await server.addPerson() });
    await page.getByRole("switch", { name: t("translation.setting.title") }).click();
    await page.getByRole("switch", { checked: true }).waitFor();
    return page;
  },
};
