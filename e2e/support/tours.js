import { newRoom, say } from "@campfern/backend/testing/chat";
import { addCollection, addRouteTo } from "@campfern/backend/testing/collections";
import { makeOwner, ok } from "@campfern/backend/testing/community";

import { addContributor } from "./contributions.js";
import { addReviewedSite } from "./posts.js";
import { addSampleSites } from "./sampleSites.js";

/**
 * Every screen, by who sees it. A stop is a link, or the role and name of a control to press on the
 * screen before, and then words that show once it has loaded. Names and words are text keys or content.
 */
export const TOURS = {
  guest: [
    ["/", "onboarding.welcome.title"],
    [["button", "ui.continue"], "onboarding.location.title"],
    [["button", "onboarding.location.skip"], "plus.ad"],
    ["{map}&view=list", "Larch Meadow"],
    [["button", "filters.title"], "filters.includeUnknown"],
    ["{map}", "plus.ad"],
    [["button", "Alder Bank"], "explore.preview.open"],
    [["searchbox", "explore.search.label"], "explore.search.promptTitle"],
    ["/campsites/{full}", "Level pitches"],
    [["checkbox", "compare.title"], "compare.pickAnother"],
    ["/campsites/{site}", "reviews.seeAll"],
    [["checkbox", "compare.title"], "Alder Bank"],
    ["/compare", "compare.differences"],
    ["/campsites/{site}/photos", "Alder Bank"],
    ["/campsites/{site}/photos/{photo}", "Tomasz W"],
    ["/route?campsiteId={site}", "route.problems.noStart.title"],
    ["/vehicle", "vehicle.title"],
    ["/profile", "profile.guest.title"],
    ["/sign-in", "signIn.address.title"],
    ["/plus", "plus.subscribe"],
    ["/help", "help.articles.offline.title"],
    ["/help/offline", "help.articles.offline.title"],
    ["/terms", "legal.terms.title"],
    ["/community-rules", "legal.rules.title"],
    ["/privacy", "legal.privacy.title"],
    ["/about", "legal.about.title"],
    ["/nowhere", "errors.noPage.title"],
  ],
  camper: [
    ["/favourites", "Larch Meadow"],
    ["/collections/{collection}", "Larch Meadow"],
    ["/routes", "Larch Meadow"],
    ["/routes/{route}", "route.followSigns"],
    ["/chat/{room}", "Since Monday"],
    ["/campsites/{site}/answers", "answers.why"],
    ["/campsites/{site}/review", "reviews.yours"],
    ["/campsites/{site}/add-photos", "photos.choose"],
    ["/campsites/{site}/correct", "correct.question"],
    ["/campsites/{site}/claim", "claim.role"],
    ["/report/review/{review}", "report.reason"],
    ["/profile", "settings.title"],
    ["/profile/name", "profile.changeName"],
    ["/profile/inbox", "Since Monday"],
    ["/profile/contributions", "Larch Terrace"],
    ["/profile/unsent", "outbox.empty"],
    ["/blocked", "Oda Lindqvist"],
    ["/settings/notifications", "notifications.inboxOnly"],
    ["/delete-account", "settings.delete.stays"],
    ["/settings", "settings.preferences"],
    [["button", "profile.language"], "Deutsch"],
  ],
  moderator: [
    ["/profile/campsites", "Larch Meadow"],
    ["/campsites/{full}/edit", "owner.effect"],
    ["/campsites/{full}/edits", "campsite.facts.wifi"],
    ["/campsites/{site}/reviews", "A bigger boiler"],
    ["/campsites/{site}/reviews/{review}/reply", "Spotless showers"],
    ["/moderation/reports", "Mud everywhere"],
    ["/moderation/suggestions", "Larch Terrace"],
    ["/moderation/corrections", "on the river road"],
    ["/moderation/claims", "moderation.onRecord"],
    ["/moderation/photos/{photo}", "photos.photo"],
    ["/audit-log", "moderation.actions.user_suspended"],
    ["/suspended", "Grumpy Gus"],
    // Last, since a form that has been begun asks before it is left.
    ["/suggest?lat=47&lon=1&zoom=17", "suggest.pin.confirm"],
    [["button", "suggest.pin.confirm"], "suggest.pin.move"],
  ],
};

/** Gives each screen something to show. Resolves to the people, and the values for a link's {gaps}. */
export async function setStage({ server, patch }) {
  const { full } = await addSampleSites(server, patch);
  const { site, reviewers, reviews, photos } = await addReviewedSite(server, patch, 2);
  const { camper, moderator } = await addContributor({ server, patch });
  for (const owned of [site, full]) await makeOwner(server, moderator, owned);
  await ok(moderator.patch(`/campsites/${full.id}`, { wifi: true }));
  await ok(moderator.put(`/suspensions/${(await server.addPerson({ name: "Grumpy Gus" })).id}`));
  await ok(camper.put(`/me/blocks/${reviewers[1].id}`));
  const room = newRoom();
  const { id: replyToId } = await say(camper, room, "Is the pass open?");
  await say(moderator, room, "Since Monday", { replyToId });
  const gaps = {
    map: patch.link(),
    room,
    full: full.id,
    site: site.id,
    review: reviews[0].id,
    photo: photos[0].id,
    collection: (await addCollection(camper, [site, full])).id,
    route: (await addRouteTo(camper, full)).id,
  };
  return { people: { camper, moderator }, gaps };
}
