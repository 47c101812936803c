import { blockUser } from "@campfern/backend/services/blocks/blocks";
import { saveMessage } from "@campfern/backend/services/chat/posting";
import { decide } from "@campfern/backend/services/moderation/queues";
import { createReport } from "@campfern/backend/services/moderation/reports";
import { setSuspended } from "@campfern/backend/services/moderation/suspensions";
import { changeCampsite } from "@campfern/backend/services/owners/edits";
import { createClaim } from "@campfern/backend/services/proposals/claims";
import { createCorrection } from "@campfern/backend/services/proposals/corrections";
import { createSuggestion } from "@campfern/backend/services/proposals/suggestions";
import { createReply, createReview } from "@campfern/backend/services/reviews/writing";
import { newSuggestion } from "@campfern/common/schemas/proposals";

import { sharePhoto, upload } from "./photos.js";
import { paintPaper } from "./pictures.js";
import { writeReviews } from "./reviews.js";

// One week at three campsites, which gives every test login and every queue something to show.
// Each chapter takes `(ctx, story)`: the dice, the people by name, and the campsites of the `stage`.

const settle = (ctx, { moderator }, queue, { id }, action, note) =>
  decide(ctx, moderator, { queue, id }, { action, note });

async function claim(ctx, person, site, role, evidenceNote) {
  const paper = paintPaper("Campsite licence", [site.name, `Held by ${person.displayName}`]);
  const { id: evidencePhotoId } = await upload(ctx, person, { purpose: "evidence" }, paper);
  return createClaim(ctx, person, { campsiteId: site.id, role, evidenceNote, evidencePhotoId });
}

function suggest(ctx, person, { lat, lon }, { name, north, ...facts }) {
  const place = { name: `${name} (made up)`, lat: lat + north, lon, tents: true };
  return createSuggestion(ctx, person, newSuggestion.parse({ ...place, ...facts }));
}

const correct = (ctx, person, site, correction) =>
  createCorrection(ctx, person, { campsiteId: site.id, ...correction });

/** One report for each of `notes`, each from another camper. Resolves to the last. */
async function report(ctx, { campers }, targetType, { id: targetId }, reason, notes) {
  let last;
  for (const [index, note] of notes.entries()) {
    last = await createReport(ctx, campers[index], { targetType, targetId, reason, note });
  }
  return last;
}

async function ownerMovesIn(ctx, story) {
  const { owner, stage } = story;
  const [home] = stage;
  const claimed = await claim(ctx, owner, home, "owner", "We have run the site since 2019.");
  await settle(ctx, story, "claims", claimed, "approve", "Welcome! The campsite is yours to edit.");
  await changeCampsite(ctx, owner, home.id, {
    description: "Sixty grass pitches in an old orchard. The baker calls at eight.",
    charge: "€22 for two people and a pitch",
    priceBand: 2,
  });
  await changeCampsite(ctx, owner, home.id, {
    seasonStart: "01-01",
    seasonEnd: "12-31",
    maxStay: "21 nights",
  });
}

async function guestsArrive(ctx, { dice, owner, moderator, free, plus, campers, stage: [home] }) {
  const speakerOf = (language) => campers.find((camper) => camper.language === language);
  const visitors = ["nl", "it", "en", "es", "de", "fr"].map(speakerOf);
  for (const [author, text, answer] of [
    [moderator, "A wet week everywhere else, and not one puddle here.", "See you in September!"],
    [
      plus,
      "Easy to reach with seven metres of motorhome, and the terrace is dead level.",
      "Thank you! There will be six more pitches up there by spring.",
    ],
    [
      free,
      "Pitched under a plum tree and woke to warm bread. The best stop of our trip.",
      "It was good to have you. Your lost mallet is waiting at reception.",
    ],
  ]) {
    await writeReviews(ctx, dice, home, visitors.splice(0, 2), [author === plus ? 4 : 5, 5]);
    const review = await createReview(ctx, author, home.id, { rating: 5, text });
    await createReply(ctx, owner, review.id, { text: answer });
  }
  for (const author of [owner, plus, free, ...campers.slice(0, 2)]) {
    await sharePhoto(ctx, dice, author, home);
  }
}

async function campersContribute(ctx, story) {
  const { dice, free, plus, owner, moderator, stage } = story;
  const [, second, third] = stage;
  const text = "We run a campsite ourselves, and this is where we go on holiday.";
  await createReview(ctx, owner, second.id, { rating: 4, text });
  await sharePhoto(ctx, dice, moderator, second);
  for (const [person, site, [found, doubled, waiting]] of [
    [free, second, ["Badger Field", "The Old Mill", "Cider Orchard"]],
    [plus, third, ["Kestrel Ridge", "Lakeside Halt", "Willow Stopover"]],
  ]) {
    const added = await suggest(ctx, person, site, { name: found, north: 0.012 });
    await settle(ctx, story, "suggestions", added, "approve", "A good find. Thank you!");
    const twin = await suggest(ctx, person, site, { name: doubled, north: 0.0003 });
    await settle(ctx, story, "suggestions", twin, "reject", `It is on the map as ${site.name}.`);
    const price = await correct(ctx, person, site, { field: "charge", proposed: "€19 a night" });
    await settle(ctx, story, "corrections", price, "approve");
    await suggest(ctx, person, site, {
      name: waiting,
      north: 0.005,
      caravans: false,
      facilities: ["water", "toilets", "dogs"],
      missingFacilities: ["electricity"],
      note: "A farm field with an honesty box. We stayed last week.",
    });
  }
  const refused = await claim(ctx, free, second, "staff", "I help out here in the summer.");
  await settle(ctx, story, "claims", refused, "reject", "Please ask the manager to claim it.");
  await claim(ctx, plus, third, "manager", "I took over in May. Ring the office and ask for Sam.");
}

async function correctionsWait(ctx, { free, plus, campers, stage: [, second, third] }) {
  await correct(ctx, free, second, {
    field: "position",
    proposed: { lat: second.lat + 0.0008, lon: second.lon + 0.0015 },
    note: "The entrance is on the other side.",
  });
  await correct(ctx, plus, third, {
    field: "maxHeightM",
    proposed: 2.8,
    note: "There is a new barrier at the gate.",
  });
  await correct(ctx, campers[0], third, { note: "Reception now closes for lunch, from 12 to 2." });
}

async function troubleIsDealtWith(ctx, story) {
  const { heckler, stage } = story;
  const text = "Only fools stay here, and whoever gave it five stars is the biggest of them.";
  const rant = await createReview(ctx, heckler, stage[0].id, { rating: 1, text });
  const reported = await report(ctx, story, "review", rant, "abuse", [null, null]);
  await settle(ctx, story, "reports", reported, "hide", "Review the campsite, not its guests.");
  await setSuspended(ctx, story.moderator, heckler.id, true);
  for (const person of [story.free, story.plus, story.owner, story.moderator]) {
    await blockUser(ctx, person, heckler.id);
  }
}

async function reportsWait(ctx, story) {
  const { free, seller, stage } = story;
  const [, second, third] = stage;
  const text = "Forget this place! Tents at HALF PRICE, today only, at tents.example.org";
  const advert = await createReview(ctx, seller, second.id, { rating: 1, text });
  await report(ctx, story, "review", advert, "spam", ["An advert, not a review.", null, null]);

  const paper = paintPaper("HALF PRICE TENTS", ["Today only", "tents.example.org"], "#ffe14d");
  const flyer = await upload(ctx, seller, { campsiteId: second.id }, paper);
  await report(ctx, story, "photo", flyer, "spam", ["This is not the campsite."]);

  const message = await saveMessage(ctx, seller, "FR", { text: "Cheap tents! tents.example.org" });
  await report(ctx, story, "message", message, "spam", [null, null, null]);
  await report(ctx, story, "user", seller, "spam", ["Posts the same advert everywhere.", null]);

  const frank = "The ground was waterlogged, and nobody answered the bell after six.";
  const disputed = await createReview(ctx, free, third.id, { rating: 2, text: frank });
  await report(ctx, story, "review", disputed, "other", ["It was dry when we went.", null, null]);
}

export const CHAPTERS = [
  ownerMovesIn,
  guestsArrive,
  troubleIsDealtWith,
  campersContribute,
  correctionsWait,
  reportsWait,
];
