import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { fromNow, DAY } from "../../app/core/time.js";
import { allowances } from "../../app/models/allowances.js";
import { addSite } from "../support/campsites.js";
import {
  A_REVIEW,
  addPeople,
  addReply,
  addReview,
  itemsAt,
  makeOwner,
  ok,
} from "../support/community.js";
import { startServer } from "../support/server.js";

const server = await startServer();
const { guest } = server;
after(server.stop);

const reviewsOf = (site) => `/campsites/${site.id}/reviews`;

async function ratingOf(site) {
  const { ratingAvg, ratingCount } = await ok(guest.get(`/campsites/${site.id}`));
  return [ratingAvg, ratingCount];
}

test("the average follows each create, edit and delete, in the list's filter too", async () => {
  const site = await addSite(server, { lat: 10, lon: 10 });
  const [one, two, three] = await addPeople(server, 3);
  await addReview(one, site, { rating: 4 });
  await addReview(two, site, { rating: 5 });
  const review = await addReview(three, site, { rating: 3 });
  assert.deepEqual(await ratingOf(site), [4, 3]);

  const edited = await ok(three.patch(`/reviews/${review.id}`, { rating: 1 }));
  assert.ok(edited.editedAt);
  assert.deepEqual(await ratingOf(site), [3.3, 3]);
  const wellRated = async () =>
    (await ok(guest.get("/campsites", { bbox: "9,9,11,11", minRating: 4.5 }))).items.length;
  assert.equal(await wellRated(), 0);

  await ok(three.delete(`/reviews/${review.id}`));
  assert.deepEqual(await ratingOf(site), [4.5, 2]);
  assert.equal(await wellRated(), 1);
});

test("twenty reviews at once are all counted, 87 over 20 is 4.4, and pages miss none", async () => {
  const site = await addSite(server);
  const people = await addPeople(server, 20);
  await Promise.all(
    people.map((one, index) => addReview(one, site, { rating: index < 7 ? 5 : 4 })),
  );
  assert.deepEqual(await ratingOf(site), [4.4, 20]);

  const first = await ok(people[0].get(reviewsOf(site), { limit: 12 }));
  const second = await ok(guest.get(reviewsOf(site), { cursor: first.nextCursor }));
  assert.deepEqual(first.spread, { 1: 0, 2: 0, 3: 0, 4: 13, 5: 7 });
  assert.deepEqual(first.mine.author, { id: people[0].id, displayName: people[0].displayName });
  assert.equal(new Set([...first.items, ...second.items].map(({ id }) => id)).size, 20);
  assert.equal(second.nextCursor, null);
});

test("one id sent many times at once makes one review; a second review is refused", async () => {
  const site = await addSite(server);
  const [author, stranger] = await addPeople(server, 2);
  const id = randomUUID();
  const answers = await Promise.all([1, 2, 3].map(() => addReview(author, site, { id })));
  assert.deepEqual(answers, [answers[0], answers[0], answers[0]]);
  assert.deepEqual(await ratingOf(site), [4, 1]);

  const refusal = async (person, body) =>
    (await person.post(reviewsOf(site), body)).body.error.code;
  assert.equal(await refusal(author, A_REVIEW), "already_reviewed");
  assert.equal(await refusal(stranger, { ...A_REVIEW, id }), "id_taken");
});

test("the refusal of a second post names the first, but only to its author", async () => {
  const site = await addSite(server);
  const [author, owner, partner] = await addPeople(server, 3);
  for (const person of [owner, partner]) await makeOwner(server, person, site);
  const review = await addReview(author, site);
  const reply = await addReply(owner, review);

  async function refusal(person, path) {
    const { code, existingId } = (await person.post(path, A_REVIEW)).body.error;
    return [code, existingId];
  }
  const replyPath = `/reviews/${review.id}/reply`;
  assert.deepEqual(await refusal(author, reviewsOf(site)), ["already_reviewed", review.id]);
  assert.deepEqual(await refusal(owner, replyPath), ["already_replied", reply.id]);
  assert.deepEqual(await refusal(partner, replyPath), ["already_replied", undefined]);
});

test("text stays text, and its language is noted", async () => {
  const text =
    "Sehr ruhiger Platz, <b>saubere</b> Duschen und nette Leute'); drop table reviews; --";
  const review = await addReview(await server.addPerson(), await addSite(server), { text });
  assert.deepEqual([review.text, review.language], [text, "de"]);
});

test("an owner hears of reviews and replies once to each, but cannot review", async () => {
  const site = await addSite(server);
  const [owner, partner, camper] = await addPeople(server, 3);
  await addReview(owner, site);
  await Promise.all([owner, partner].map((person) => makeOwner(server, person, site)));
  assert.equal((await partner.post(reviewsOf(site), A_REVIEW)).status, 403);

  const review = await addReview(camper, site);
  const [entry] = await itemsAt(owner, "/me/notifications");
  assert.deepEqual([entry.type, entry.reviewId], ["review_received", review.id]);

  const reply = await addReply(owner, review);
  assert.equal((await partner.post(`/reviews/${review.id}/reply`, { text: "Hi" })).status, 409);
  await ok(owner.patch(`/replies/${reply.id}`, { text: "Come again!" }));
  const shown = (await itemsAt(guest, reviewsOf(site))).map((one) => [
    one.byOwner,
    one.reply?.text,
  ]);
  assert.deepEqual(shown, [
    [false, "Come again!"],
    [true, undefined],
  ]);

  await ok(camper.delete(`/reviews/${review.id}`));
  for (const person of [owner, camper]) {
    assert.deepEqual(await itemsAt(person, "/me/notifications"), []);
  }
});

test("with no allowance left a write is refused, but a resend is still answered", async () => {
  const [site, other] = [await addSite(server), await addSite(server)];
  const author = await server.addPerson();
  const review = await addReview(author, site);
  await ok(author.patch("/me", { language: "fr" }));
  await server.ctx.db.update(allowances).set({ refilledAt: fromNow(DAY) });

  assert.equal((await author.post(reviewsOf(other), A_REVIEW)).status, 429);
  assert.equal((await author.patch(`/reviews/${review.id}`, { rating: 1 })).status, 429);
  assert.deepEqual(await addReview(author, site, { id: review.id }), review);
});
