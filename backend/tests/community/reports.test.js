import assert from "node:assert/strict";
import { after, test } from "node:test";

import { addSite } from "../support/campsites.js";
import { say } from "../support/chat.js";
import {
  A_REVIEW,
  addPeople,
  addPhoto,
  addReply,
  addReport,
  addReview,
  decide,
  itemsAt,
  makeOwner,
  ok,
  reportThrice,
} from "../support/community.js";
import { startServer } from "../support/server.js";

const server = await startServer();
const { guest } = server;
const moderator = await server.addPerson({ role: "moderator" });
after(server.stop);

async function aReview() {
  const [site, author] = [await addSite(server), await server.addPerson()];
  const shownTo = async (person) =>
    (await itemsAt(person, `/campsites/${site.id}/reviews`)).map((one) => one.hiddenAs ?? "shown");
  return { site, author, shownTo, review: await addReview(author, site) };
}

const queued = async ({ id }) =>
  (await itemsAt(moderator, "/moderation/reports")).filter(({ targetId }) => targetId === id);

const lastLogEntry = async () => (await itemsAt(moderator, "/audit-log"))[0];

test("the third different reporter hides a review from all but its author", async () => {
  const { site, author, review, shownTo } = await aReview();
  const [one, two, three] = await addPeople(server, 3);
  for (const person of [one, one, one, two]) await addReport(person, "review", review);
  assert.deepEqual(await shownTo(guest), ["shown"]);

  await addReport(three, "review", review);
  assert.deepEqual([await shownTo(guest), await shownTo(author)], [[], ["under_review"]]);
  assert.equal((await ok(guest.get(`/campsites/${site.id}`))).ratingCount, 0);
  const [item, ...others] = await queued(review);
  assert.deepEqual([item.post.text, item.reports.length, others], [review.text, 3, []]);
});

test("editing, re-posting or a reporter leaving does not bring a hidden review back", async () => {
  const { site, author, review, shownTo } = await aReview();
  const { reporters } = await reportThrice(server, "review", review);
  await ok(author.patch(`/reviews/${review.id}`, { text: "Something else entirely." }));
  for (const reporter of reporters) await ok(reporter.delete("/me"));
  assert.deepEqual(await shownTo(guest), []);
  assert.equal((await queued(review)).length, 1);

  await ok(author.delete(`/reviews/${review.id}`));
  const again = await addReview(author, site);
  assert.deepEqual([await shownTo(guest), await queued(review)], [[], []]);
  await ok(decide(moderator, "reports", (await queued(again))[0], "reject"));
  assert.deepEqual(await shownTo(guest), ["shown"]);
});

test("once their reports are dismissed, the same people cannot hide it again", async () => {
  const { site, review, shownTo } = await aReview();
  const { reporters, report } = await reportThrice(server, "review", review);
  await ok(decide(moderator, "reports", report, "reject"));
  for (const reporter of reporters) await addReport(reporter, "review", review);
  assert.deepEqual(await shownTo(guest), ["shown"]);
  assert.equal((await ok(guest.get(`/campsites/${site.id}`))).ratingCount, 1);

  await reportThrice(server, "review", review);
  assert.deepEqual(await shownTo(guest), []);
});

test("the first decision wins, the author hears of it, and it can be undone once", async () => {
  const { author, review, shownTo } = await aReview();
  const report = await addReport(await server.addPerson(), "review", review);
  const answers = await Promise.all([1, 2].map(() => decide(moderator, "reports", report, "hide")));
  const outcomes = answers.map(({ body }) => body.status ?? body.error.message);
  assert.deepEqual(outcomes.sort(), ["Already decided", "actioned"]);
  assert.deepEqual(await shownTo(author), ["removed"]);
  const [told] = await itemsAt(author, "/me/notifications");
  assert.deepEqual([told.type, told.actor], ["content_hidden", null]);

  const undo = `/audit-log/${(await lastLogEntry()).id}/undo`;
  await ok(moderator.post(undo));
  assert.deepEqual(await shownTo(guest), ["shown"]);
  assert.equal((await moderator.post(undo)).status, 409);
});

test("a hidden review leaves the owner's inbox and its unread count", async () => {
  const site = await addSite(server);
  const [owner, one, two, three] = await addPeople(server, 4);
  await makeOwner(server, owner, site);
  await addReview(one, site);
  const [seen] = await itemsAt(owner, "/me/notifications");
  await reportThrice(server, "review", await addReview(two, site));
  await addReview(three, site);
  assert.equal((await itemsAt(owner, "/me/notifications")).length, 2);
  const left = await ok(owner.post("/me/notifications/read", { until: seen.createdAt }));
  assert.deepEqual(left, { unread: 1 });
});

test("a reported user is suspended only by a moderator, and can then read but not post", async () => {
  const { author, review, shownTo } = await aReview();
  const { report } = await reportThrice(server, "user", author);
  assert.equal((await ok(author.get("/me"))).suspended, false);
  assert.equal((await queued(author))[0].recentPosts[0].id, review.id);

  await ok(decide(moderator, "reports", report, "hide"));
  const post = async () =>
    author.post(`/campsites/${(await addSite(server)).id}/reviews`, A_REVIEW);
  assert.deepEqual((await post()).body.error.fields, { reason: "rules.suspended" });
  assert.equal((await author.patch("/me", { displayName: "Buy my things" })).status, 403);
  assert.deepEqual(await shownTo(author), ["shown"]);

  await ok(moderator.post(`/audit-log/${(await lastLogEntry()).id}/undo`));
  assert.equal((await post()).status, 201);
});

test("a block hides that person's reviews and photos, and neither side notifies the other", async () => {
  const { site, author, shownTo } = await aReview();
  await addPhoto(author, site);
  const reader = await server.addPerson();
  await ok(reader.put(`/me/blocks/${author.id}`));
  assert.deepEqual(await shownTo(reader), []);
  assert.deepEqual(await itemsAt(reader, `/campsites/${site.id}/photos`), []);
  assert.equal((await itemsAt(reader, "/me/blocks"))[0].displayName, author.displayName);

  for (const [owner, reviewer] of [
    [reader, author],
    [author, reader],
  ]) {
    const owned = await addSite(server);
    await makeOwner(server, owner, owned);
    await addReview(reviewer, owned);
    assert.deepEqual(await itemsAt(owner, "/me/notifications"), []);
  }
  await ok(reader.delete(`/me/blocks/${author.id}`));
  assert.deepEqual(await shownTo(reader), ["shown"]);
});

test("a reported reply or message comes with what it answers, and its notes' languages", async () => {
  const { site, author, review } = await aReview();
  const owner = await makeOwner(server, await server.addPerson(), site);
  const question = await say(author, "AD", "Is the pass open?");
  const answer = await say(owner, "AD", "Not to you.", { replyToId: question.id });
  for (const [type, post, answered] of [
    ["reply", await addReply(owner, review), review],
    ["message", answer, question],
  ]) {
    await addReport(author, type, post, {
      note: "Das ist wirklich sehr unfreundlich geschrieben.",
    });
    const [item] = await queued(post);
    assert.deepEqual([item.answered.text, item.reports[0].language], [answered.text, "de"]);
  }
  const { counts } = await ok(moderator.get("/moderation/claims"));
  assert.deepEqual(counts, await ok(moderator.get("/moderation")));
});

test("the log offers no undo for a post that has gone, or a suspension that has ended", async () => {
  const { author, review } = await aReview();
  await ok(decide(moderator, "reports", await addReport(moderator, "review", review), "hide"));
  assert.equal((await lastLogEntry()).canUndo, true);
  await ok(author.delete(`/reviews/${review.id}`));
  assert.equal((await lastLogEntry()).canUndo, false);

  for (const method of ["put", "delete", "put"])
    await ok(moderator[method](`/suspensions/${author.id}`));
  const [second, , first] = await itemsAt(moderator, "/audit-log");
  assert.deepEqual([first.canUndo, second.canUndo], [false, true]);
  assert.equal((await moderator.post(`/audit-log/${first.id}/undo`)).status, 409);
  assert.equal((await ok(author.get("/me"))).suspended, true);
});

test("upholding a report of someone who is suspended already is logged, and not told twice", async () => {
  const [author, reporter] = await addPeople(server, 2);
  const report = await addReport(reporter, "user", author);
  await ok(moderator.put(`/suspensions/${author.id}`));
  await ok(decide(moderator, "reports", report, "hide", "Spam again."));
  const { action, note } = await lastLogEntry();
  assert.deepEqual([action, note], ["user_suspended", "Spam again."]);
  assert.equal((await itemsAt(author, "/me/notifications")).length, 1);
});

test("a removed reply gives way to another owner's, but not to its own author's", async () => {
  const { site, review } = await aReview();
  const [former, present] = await addPeople(server, 2);
  for (const owner of [former, present]) await makeOwner(server, owner, site);
  const { report } = await reportThrice(server, "reply", await addReply(former, review));
  const reply = async (owner) =>
    (await owner.post(`/reviews/${review.id}/reply`, { text: "We are sorry." })).status;
  assert.equal(await reply(present), 409);
  await ok(decide(moderator, "reports", report, "hide"));
  assert.deepEqual([await reply(former), await reply(present)], [409, 201]);
});
