import { addSite } from "@campfern/backend/testing/campsites";
import { say } from "@campfern/backend/testing/chat";
import { ok } from "@campfern/backend/testing/community";

import { addContributor, openWithUnsentReview } from "../support/contributions.js";
import { goOffline, restartApp } from "../support/device.js";

async function showing(page, text) {
  await page.getByText(text).first().waitFor();
  return page;
}

const newcomerAt =
  (path, key, traits) =>
  async ({ server, openApp, t }) =>
    showing(await openApp(path, { as: await server.addPerson(traits) }), t(key));

const contributorAt = (path, text) => async (stage) => {
  const { camper } = await addContributor(stage);
  return showing(await stage.openApp(path, { as: camper }), text);
};

const offlineAt = (path) => async (stage) => {
  const page = await newcomerAt("/settings", "settings.title")(stage);
  await goOffline(page);
  await restartApp(page, path);
  return showing(page, stage.t("ui.offline"));
};

async function withUnsentAt(stage, path) {
  const { server, patch } = stage;
  const site = await addSite(server, { name: "Alder Bank", ...patch.centre });
  const page = await openWithUnsentReview(stage, await server.addPerson(), site);
  await restartApp(page, path);
  return page;
}

export default {
  guest: async ({ openApp, t }) => showing(await openApp("/profile"), t("profile.guest.title")),

  async moderator({ server, openApp }) {
    const as = await server.addPerson({ name: "Zoë Ann", plus: true, role: "moderator" });
    await say(await server.addPerson(), "NO", "@Zoë Ann hello", { mentions: [as.id] });
    return showing(await openApp("/profile", { as }), /^1$/);
  },

  async suspended({ server, openApp, t }) {
    const [as, moderator] = [
      await server.addPerson(),
      await server.addPerson({ role: "moderator" }),
    ];
    await ok(moderator.put(`/suspensions/${as.id}`));
    return showing(await openApp("/profile", { as }), t("rules.suspended"));
  },

  async inbox(stage) {
    const { camper } = await addContributor(stage);
    const writer = await stage.server.addPerson({ name: "Ylva Berg" });
    const { id: replyToId } = await say(camper, "NO", "Is the old mountain road open yet?");
    await say(writer, "NO", "Since Monday, but it’s icy before nine.", { replyToId });
    return showing(await stage.openApp("/profile/inbox", { as: camper }), "Since Monday");
  },
  inboxEmpty: newcomerAt("/profile/inbox", "inbox.empty"),
  inboxOffline: offlineAt("/profile/inbox"),

  suggestions: contributorAt("/profile/contributions", "Larch Terrace"),
  corrections: contributorAt("/profile/contributions/corrections", "Alder Bank"),
  claims: contributorAt("/profile/contributions/claims", "Heron’s Rest"),
  reviews: contributorAt("/profile/contributions/reviews", "Alder Bank"),
  photos: contributorAt("/profile/contributions/photos", "Alder Bank"),
  contributionsEmpty: newcomerAt("/profile/contributions", "contributions.empty"),
  contributionsOffline: async (stage) =>
    showing(await withUnsentAt(stage, "/profile/contributions/reviews"), stage.t("ui.offlineHint")),
  unsent: async (stage) => showing(await withUnsentAt(stage, "/profile/unsent"), "Alder Bank"),

  settings: newcomerAt("/settings", "settings.preferences"),
  notifications: newcomerAt("/settings/notifications", "notifications.inboxOnly"),
  deleteAccount: newcomerAt("/delete-account", "settings.delete.stays", { plus: true }),

  async signOutWithUnsent(stage) {
    const page = await withUnsentAt(stage, "/profile");
    await showing(page, stage.t("outbox.title"));
    for (const key of ["settings.title", "profile.signOut.action"]) {
      await page.getByRole("button", { name: stage.t(key) }).click();
    }
    return showing(page, stage.t("profile.signOut.question"));
  },
};
