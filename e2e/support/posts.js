import { addSite } from "@campfern/backend/testing/campsites";
import { addPhoto, addReply, addReview, makeOwner } from "@campfern/backend/testing/community";
import sharp from "sharp";

import { pressLike } from "./buttons.js";

const SKIES = [0xa9d3ee, 0xf6c99a, 0xd9c7ee, 0xbfe3dc, 0xf3b3a4];

function colourAt(x, y, number) {
  const camp = 0.25 + ((number * 0.21) % 0.5);
  if (y < 0.88 && y > 0.7 + Math.abs(x - camp) * 2) return 0xf0a23c;
  if (y > 0.68 + Math.sin(x * 5 + number) * 0.04) return 0x4c8a5c;
  if (y > 0.3 + Math.abs(x - camp) * 0.8) return 0x6f8f9b;
  return SKIES[number % SKIES.length];
}

/** A JPEG of a tent below a hill, which differs with `number`. */
export function drawView(number, width = 640, height = 480) {
  const pixels = Buffer.alloc(width * height * 3);
  for (let at = 0; at < width * height; at += 1) {
    pixels.writeUIntBE(colourAt((at % width) / width, at / width / height, number), at * 3, 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
}

export const drawViews = (count) =>
  Promise.all(Array.from({ length: count }, (_, number) => drawView(number)));

export const countKeptPhotos = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open("keyval-store"));
    const keys = await resultOf(database.transaction("keyval").objectStore("keyval").getAllKeys());
    return keys.filter((key) => key.startsWith("unsent-photos/")).length;
  });

/** Picks `images` from the library, in the form that is open. */
export async function pickPhotos(page, t, images) {
  const opened = page.waitForEvent("filechooser");
  await pressLike(page, t("photos.sources.library"));
  const asFile = (buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer });
  await (await opened).setFiles(images.map(asFile));
}

export async function writeReview(page, t, { rating, text }) {
  await page.getByRole("radio", { name: t("reviews.stars", { count: rating }) }).click();
  await page.getByRole("textbox", { name: t("reviews.yours") }).fill(text);
}

const SAMPLE_REVIEWS = [
  ["Tomasz W", 5, "Spotless showers and a baker’s van every morning."],
  ["Oda Lindqvist", 4, "Quiet, shady and level. ".repeat(24).trim()],
  ["Marit and Joop", 3, "Lovely spot by the stream, but the hot water ran out by nine."],
  [
    "Inès Moreau",
    5,
    "We came for one night and stayed for five. Ask for a pitch on the top terrace.",
  ],
];

let reviewers;

/** A made-up campsite with four reviews, an owner's reply and `photoCount` photos. */
export async function addReviewedSite(server, patch, photoCount = 0) {
  // A display name can be taken only once, and a worker's tests share a database.
  reviewers ??= await Promise.all(SAMPLE_REVIEWS.map(([name]) => server.addPerson({ name })));
  const facts = { name: "Alder Bank", tents: true, caravans: true, water: true, showers: true };
  const site = await addSite(server, { ...facts, ...patch.at(2, 2) });
  const owner = await makeOwner(server, await server.addPerson(), site);
  const [reviews, photos] = [[], []];
  for (const [index, [, rating, text]] of SAMPLE_REVIEWS.entries()) {
    reviews.push(await addReview(reviewers[index], site, { rating, text }));
  }
  await addReply(owner, reviews[2], "Sorry about that. A bigger boiler goes in this spring.");
  for (const [index, view] of (await drawViews(photoCount)).entries()) {
    photos.push(await addPhoto(reviewers[index % reviewers.length], site, view));
  }
  return { site, path: `/campsites/${site.id}`, owner, reviewers, reviews, photos };
}
