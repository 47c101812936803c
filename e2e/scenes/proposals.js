import { addSite } from "@campfern/backend/testing/campsites";
import { addClaim, addPhoto, makeOwner, ok } from "@campfern/backend/testing/community";

import { press } from "../support/buttons.js";
import { goOffline } from "../support/device.js";
import { addPlaces } from "../support/exploring.js";
import { drawViews } from "../support/posts.js";
import { answerOf, fieldOf, fillInClaim, suggestAt } from "../support/proposing.js";
import { addSampleSites, scrollToSection } from "../support/sampleSites.js";

async function showing(page, text) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  return page;
}

/** Opens a screen of a campsite that states everything, after `prepare(person, site)`. */
async function openSite({ server, patch, openApp }, screen, prepare) {
  const [{ full }, person] = [await addSampleSites(server, patch), await server.addPerson()];
  await prepare?.(person, full);
  return openApp(`/campsites/${full.id}${screen}`, { as: person });
}

const openOwnSite = (scene, screen) =>
  openSite(scene, screen, async (owner, site) => {
    await makeOwner(scene.server, owner, site);
    for (const view of await drawViews(3)) await addPhoto(owner, site, view);
  });

async function openSuggestion({ server, patch, openApp, t }) {
  await addSampleSites(server, patch);
  const page = await openApp(suggestAt(patch.at(3.1, 4.15)), { as: await server.addPerson() });
  await page.getByRole("button", { name: t("suggest.pin.confirm"), disabled: false }).waitFor();
  return page;
}

const correcting = (key) => async (scene) => {
  const page = await openSite(scene, "/correct");
  await page.getByText(scene.t(key), { exact: true }).click();
  return page;
};

const editing = (section) => async (scene) =>
  scrollToSection(await openOwnSite(scene, "/edit"), scene.t(section));

export default {
  async offerAtListEnd({ server, patch, openApp, t }) {
    await addSite(server, { name: "Alder Bank", tents: true, ...patch.centre });
    return showing(await openApp(patch.link({ view: "list" })), t("suggest.title"));
  },

  offerOnEmptyMap: async ({ patch, openApp, t }) =>
    showing(await openApp(patch.link()), t("suggest.title")),

  pinNearCampsite: openSuggestion,

  async pinFarOut({ server, openApp, t }) {
    const page = await openApp("/suggest", { as: await server.addPerson() });
    return showing(page, t("suggest.pin.zoomIn"));
  },

  async pinSearch({ server, patch, openApp, t }) {
    await addPlaces(server, [{ name: "Pinewick", kind: "village", ...patch.centre }]);
    const page = await openApp(suggestAt(patch.centre), { as: await server.addPerson() });
    await page.getByRole("searchbox", { name: t("explore.search.label") }).fill("pinew");
    return showing(page, "Pinewick");
  },

  async suggestion(scene) {
    const page = await openSuggestion(scene);
    await press(page, scene.t("suggest.pin.confirm"));
    await press(page, scene.t("suggest.send"));
    return showing(page, scene.t("rules.campsiteName"));
  },

  async suggestionDraft(scene) {
    const page = await openSuggestion(scene);
    for (const key of ["suggest.pin.confirm", "ui.back", "outbox.keepDraft"])
      await press(page, scene.t(key));
    await page.goto("/suggest");
    return showing(page, scene.t("suggest.draft"));
  },

  async correctionChoices(scene) {
    return showing(await openSite(scene, "/correct"), scene.t("correct.question"));
  },
  correctionOfSeason: correcting("campsite.facts.season"),
  correctionOfFacility: correcting("campsite.facts.water"),
  correctionClosed: correcting("correct.closed"),
  correctionOfPin: correcting("owner.facts.position"),

  async dayPicker(scene) {
    const page = await correcting("campsite.facts.season")(scene);
    await page.getByRole("button", { name: scene.t("owner.season.seasonEnd") }).click();
    await page.getByRole("dialog").waitFor();
    return page;
  },

  async claim(scene) {
    const page = await openSite(scene, "/claim");
    await fillInClaim(page, scene.t);
    return page;
  },

  async claimInvalid(scene) {
    const page = await openSite(scene, "/claim");
    await press(page, scene.t("claim.send"));
    return showing(page, scene.t("rules.evidencePhoto"));
  },

  async claimWaiting(scene) {
    const page = await showing(await openSite(scene, "", addClaim), scene.t("claim.waiting"));
    return scrollToSection(page, scene.t("correct.section"));
  },

  editor: async (scene) => showing(await openOwnSite(scene, "/edit"), scene.t("owner.effect")),
  editorFacilities: editing("campsite.sections.suitability"),
  editorStay: editing("campsite.sections.stay"),
  editorCover: editing("owner.limits"),

  async editorForOthers(scene) {
    return showing(await openSite(scene, "/edit"), scene.t("rules.ownersOnly"));
  },

  async editWaiting(scene) {
    const { t } = scene;
    const page = await showing(await openOwnSite(scene, ""), t("owner.edit"));
    await goOffline(page);
    await press(page, t("owner.edit"));
    await fieldOf(page, t("owner.facts.name")).fill("Larch Meadow Farm");
    await answerOf(page, t, "wifi", "yes").click();
    await press(page, t("owner.save", { count: 2 }));
    await page.getByText(t("outbox.waiting")).scrollIntoViewIfNeeded();
    return page;
  },

  async editRefused({ server, patch, openApp, t }) {
    const site = await addSite(server, { name: "Alder Bank", ...patch.centre });
    const owner = await makeOwner(server, await server.addPerson(), site);
    const moderator = await server.addPerson({ role: "moderator" });
    const page = await openApp(`/campsites/${site.id}`, { as: owner });
    await press(page, t("owner.edit"));
    await answerOf(page, t, "wifi", "yes").click();
    await ok(moderator.delete(`/campsites/${site.id}/owners/${owner.id}`));
    await press(page, t("owner.save", { count: 1 }));
    await page.getByText(t("outbox.discard")).scrollIntoViewIfNeeded();
    return page;
  },

  logEmpty: async (scene) =>
    showing(await openOwnSite(scene, "/edits"), scene.t("owner.log.empty")),

  async log({ server, patch, openApp, t }) {
    const { full } = await addSampleSites(server, patch);
    const owner = await makeOwner(server, await server.addPerson(), full);
    const cover = await addPhoto(owner, full, (await drawViews(1))[0]);
    const path = `/campsites/${full.id}`;
    await ok(owner.patch(path, { description: "Level pitches.", coverPhotoId: cover.id }));
    await ok(owner.patch(path, { wifi: true, seasonEnd: "09-30", ...patch.at(3.1, 4) }));
    const page = await openApp(`${path}/edits`, {
      as: await server.addPerson({ role: "moderator" }),
    });
    return showing(page, t("moderation.undo"));
  },

  async myCampsites({ server, patch, openApp }) {
    const [{ full, stopover }, owner] = [
      await addSampleSites(server, patch),
      await server.addPerson(),
    ];
    for (const site of [full, stopover]) await makeOwner(server, owner, site);
    return showing(await openApp("/profile/campsites", { as: owner }), full.name);
  },

  async myCampsitesEmpty({ server, openApp, t }) {
    const page = await openApp("/profile/campsites", { as: await server.addPerson() });
    return showing(page, t("owner.none"));
  },
};
