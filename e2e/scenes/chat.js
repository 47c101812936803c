import { fillRoom, letTimePass, newRoom, say } from "@campfern/backend/testing/chat";
import { ok, reportThrice } from "@campfern/backend/testing/community";

import { pressLike } from "../support/buttons.js";
import { actOn, bubbleOf, composerOf, openRoom, write } from "../support/chatting.js";
import { goOffline } from "../support/device.js";

const QUESTION = "Is the road over the pass open for caravans?";
const LAST = "Thank you all, see you at the lake!";

let serial = 0;
const named = (server, name, traits) =>
  server.addPerson({ name: `${name} ${++serial}`, ...traits });

async function conversation(stage, traits) {
  const { server } = stage;
  const [me, zoe, layla, leaver] = await Promise.all([
    named(server, "Robin", traits),
    named(server, "Zoë Ann", { plus: true }),
    named(server, "ليلى"),
    server.addPerson(),
  ]);
  const room = newRoom();
  await ok(zoe.patch("/me", { chatColour: "plum" }));
  const gone = await say(leaver, room, "Goodbye");
  const question = await say(me, room, QUESTION);
  await letTimePass(server, me, 24 * 3600);
  await say(zoe, room, "Yes, since Monday. The last bends are tight.", { replyToId: question.id });
  await say(zoe, room, "Safe travels", { replyToId: gone.id });
  await say(layla, room, `@${me.displayName} يوجد مخيم هادئ قرب البحيرة، والماء فيه ساخن!`, {
    mentions: [me.id],
  });
  const last = await say(me, room, LAST);
  await ok(leaver.delete("/me"));
  const page = await openRoom(stage, me, room);
  await bubbleOf({ ...stage, page }, LAST).waitFor();
  return { ...stage, page, me, zoe, room, last };
}

const inConversation = (act, traits) => async (stage) => {
  const scene = await conversation(stage, traits);
  await act(scene);
  return scene.page;
};

export default {
  async guest({ openApp, t }) {
    const page = await openApp("/chat");
    await page.getByText(t("chat.guest.title")).waitFor();
    return page;
  },

  empty: async (stage) => openRoom(stage, await stage.server.addPerson(), "VC"),

  async failed({ openApp, server, t }) {
    const beforeLoad = (page) =>
      page.route("**/api/v1/chat/*", (route) => route.fulfill({ status: 503 }));
    const page = await openApp("/chat", { as: await server.addPerson(), beforeLoad });
    await page.getByRole("button", { name: t("ui.retry") }).waitFor();
    return page;
  },

  room: inConversation(() => {}),
  countries: inConversation(({ page }) => page.locator("[aria-haspopup]").first().click()),
  menu: inConversation((scene) => bubbleOf(scene, "Safe travels").click()),

  replying: inConversation(async (scene) => {
    await actOn(scene, "Safe travels", "chat.reply");
    await scene.page.getByRole("dialog").waitFor({ state: "detached" });
    await composerOf(scene).pressSequentially(
      "Good to know. Is there a shop near the top, or should we stock up first? @",
    );
    await scene.page.getByRole("group", { name: scene.t("chat.mention") }).waitFor();
  }),

  colours: inConversation(async (scene) => {
    await pressLike(scene.page, scene.t("chat.colour.title"));
    await scene.page.getByRole("radio", { name: scene.t("chat.colour.teal") }).click();
  }),

  offline: inConversation(async (scene) => {
    await reportThrice(scene.server, "message", scene.last);
    await scene.page.getByText(scene.t("reviews.hidden.under_review")).waitFor();
    await goOffline(scene.page);
    await write(scene, "No signal up here");
  }),

  tooFast: inConversation(async (scene) => {
    for (const text of ["One", "Two", "Three", "Four", "Five"]) await write(scene, text);
    await scene.page.getByRole("timer").waitFor();
  }),

  suspended: inConversation(async (scene) => {
    const moderator = await scene.server.addPerson({ role: "moderator" });
    await ok(moderator.put(`/suspensions/${scene.me.id}`));
    await write(scene, "One more thing");
    await scene.page.getByRole("button", { name: scene.t("outbox.discard") }).waitFor();
  }),

  async oldMessage(stage) {
    const people = [await named(stage.server, "Robin"), await named(stage.server, "Mika")];
    const room = newRoom();
    const all = await fillRoom(stage.server, room, people, 400);
    const page = await openRoom(stage, people[0], room, `?messageId=${all[119].id}`);
    await bubbleOf({ ...stage, page }, "Message 120").waitFor();
    return page;
  },
};
