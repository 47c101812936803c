import { press } from "../support/buttons.js";
import { bubbleOf } from "../support/chatting.js";
import { goOffline, goOnline, restartApp } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { enterMailedCode } from "../support/signIn.js";
import {
  addForeignReview,
  answerWith,
  consentDialog,
  MESSAGES,
  openForeignRoom,
  REPLY,
  REVIEW,
  setTranslator,
  translateMessage,
} from "../support/translating.js";

const [FIRST, SECOND, THIRD, FOURTH] = MESSAGES;
const online = (text) => `[Stand-in for online translation into en] ${text}`;
const onDevice = (text) => `[Stand-in for on-device translation into en] ${text}`;

// The app's own files, and its check for a connection, come and go whatever the user taps.
const BACKGROUND = /^\/(?!api\/)|^\/api\/v1\/health$/;

function watchRequests(page, server) {
  const requests = [];
  page.context().on("request", (request) => {
    const { origin, pathname } = new URL(request.url());
    if (origin === server.origin && BACKGROUND.test(pathname)) return;
    requests.push([request.method(), pathname, request.postDataJSON()]);
  });
  return requests;
}

const sending = (text) => ["POST", "/api/v1/translate", { text, target: "en" }];

test("check 8: declining makes no call, and consent lasts just as long as it was given for", async ({
  server,
  openApp,
  t,
}) => {
  const chat = await openForeignRoom({ server, openApp, t }, "unavailable");
  const { page, room } = chat;
  const requests = watchRequests(page, server);

  await test.step("decline", async () => {
    await translateMessage(chat, FIRST);
    await expect(consentDialog(chat)).toContainText(FIRST);
    await answerWith(chat, "ui.cancel");
    await expect(consentDialog(chat)).toBeHidden();
    await expect(bubbleOf(chat, FIRST)).toBeVisible();
    expect(requests).toEqual([]);
  });

  await test.step("once, and back and forth without sending again", async () => {
    await translateMessage(chat, FIRST);
    await answerWith(chat, "translation.consent.once");
    await expect(bubbleOf(chat, online(FIRST))).toBeVisible();
    await expect(page.getByText(t("translation.by.server"))).toBeVisible();
    await press(page, t("translation.showOriginal"));
    await translateMessage(chat, FIRST);
    await expect(bubbleOf(chat, online(FIRST))).toBeVisible();
    expect(requests).toEqual([sending(FIRST)]);
  });

  await test.step("always, after the device's model has failed", async () => {
    await setTranslator(page, "failing");
    await translateMessage(chat, SECOND);
    await answerWith(chat, "translation.consent.always");
    await expect(bubbleOf(chat, online(SECOND))).toBeVisible();
    await translateMessage(chat, THIRD);
    await expect(bubbleOf(chat, online(THIRD))).toBeVisible();
    expect(requests).toEqual([FIRST, SECOND, THIRD].map(sending));
  });

  await test.step("withdraw", async () => {
    await restartApp(page, "/settings");
    const setting = page.getByRole("switch", { name: t("translation.setting.title") });
    await expect(setting).toBeChecked();
    await setting.click();
    await expect(setting).not.toBeChecked();
    await restartApp(page, `/chat/${room}`);
    await setTranslator(page, "unavailable");
    await translateMessage(chat, FOURTH);
    await expect(consentDialog(chat)).toBeVisible();
    expect(requests).not.toContainEqual(sending(FOURTH));
  });

  await test.step("the newest message stays whole as it grows, on a small phone", async () => {
    await page.setViewportSize({ width: 320, height: 568 });
    await restartApp(page, `/chat/${room}`);
    await setTranslator(page, "ready");
    await translateMessage(chat, FOURTH);
    await expect(page.getByText(t("translation.showOriginal"))).toBeInViewport();
  });
});

test("a pack needs a connection and a yes, and then no text leaves the device", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const path = await addForeignReview(server, patch);
  const person = await server.addPerson();
  // As on the device, so that the app has no write of its own to send.
  await person.patch("/me", { homeCountry: "FR" });
  const page = await openApp(path, { as: person });
  const translate = page.getByRole("button", { name: t("translation.translate"), exact: true });
  await expect(translate).toHaveCount(2);
  await setTranslator(page, "needsPack");
  const requests = watchRequests(page, server);

  await goOffline(page);
  await page.waitForFunction(() => !navigator.onLine);
  await translate.first().click();
  await expect(page.getByText("Connect to download language")).toBeVisible();

  const noticed = page.waitForResponse("**/api/v1/config");
  await goOnline(page);
  await noticed;
  await press(page.getByRole("article"), t("ui.retry"));
  await answerWith({ page, t }, "translation.pack.download");
  await expect(page.getByText(onDevice(REVIEW))).toHaveAttribute("lang", "en");
  await expect(page.getByText(t("translation.by.device"))).toBeVisible();

  await goOffline(page);
  await translate.click();
  await expect(page.getByText(onDevice(REPLY))).toBeVisible();
  expect(requests.filter(([method]) => method !== "GET")).toEqual([]);
});

test("a guest signs in first, and with no translation server is offered only the link", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  const translateLink = `${server.origin}/api/v1/health?to={target}&text={text}`;
  const json = { translatesOnline: false, translateLink };
  const page = await openApp(await addForeignReview(server, patch), {
    beforeLoad: (opening) => opening.route("**/api/v1/config", (route) => route.fulfill({ json })),
  });
  await page.waitForFunction(() => localStorage.getItem("campfern.serverConfig"));
  await setTranslator(page, "unavailable");
  await page
    .getByRole("button", { name: t("translation.translate") })
    .first()
    .click();
  await enterMailedCode({ page, t, server }, (await server.addPerson()).email);

  const site = new URL(server.origin).hostname;
  const dialog = consentDialog({ page, t });
  await expect(dialog).toContainText(t("translation.consent.linkShares", { site }));
  await expect(dialog).not.toContainText(t("translation.consent.once"));

  const opened = page.context().waitForEvent("page");
  await answerWith({ page, t }, "translation.consent.openLink", { site });
  const query = `to=en&text=${encodeURIComponent(REVIEW)}`;
  await expect(await opened).toHaveURL(`${server.origin}/api/v1/health?${query}`);
  await expect(dialog).toBeHidden();
  await expect(page.getByText(REVIEW, { exact: true })).toBeVisible();
});
