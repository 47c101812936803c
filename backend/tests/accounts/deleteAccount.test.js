import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { after, test } from "node:test";
import { eq, sql } from "drizzle-orm";

import { lockRow } from "../../app/db/rows.js";
import { users } from "../../app/models/accounts.js";
import { reviews } from "../../app/models/posts.js";
import { lockRows } from "../../app/services/campsites/rows.js";
import { addSite } from "../support/campsites.js";
import {
  A_REVIEW,
  addClaim,
  addCorrection,
  addPeople,
  addPhoto,
  addReply,
  addReport,
  addReview,
  addSuggestion,
  decide,
  makeOwner,
  ok,
} from "../support/community.js";
import { queueBehind } from "../support/locks.js";
import { startServer } from "../support/server.js";

const server = await startServer();
const { guest, ctx } = server;
after(server.stop);

async function tablesHolding(text) {
  const { rows } = await ctx.db.execute(sql`
    select tablename from pg_tables where schemaname = 'public' and tablename <> 'spatial_ref_sys'
      and query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text like ${`%${text}%`}`);
  return rows.map(({ tablename }) => tablename);
}

test("deleting an account leaves no trace of it but the campsites that it suggested", async () => {
  const [leaver, other] = await addPeople(server, 2, { plus: true });
  const moderator = await server.addPerson({ role: "moderator" });
  const site = await addSite(server);
  const ownReview = await addReview(leaver, site, { rating: 1, text: "Words of the leaver" });
  const otherReview = await addReview(other, site, { rating: 5 });
  await addPhoto(leaver, site);
  await ok(decide(moderator, "claims", await addClaim(leaver, site), "approve"));
  await addReply(leaver, otherReview, "Words of the leaver");
  await ok(leaver.patch(`/campsites/${site.id}`, { dogs: true }));
  await addReport(leaver, "review", otherReview, { note: "Words of the leaver" });
  await addReport(other, "review", ownReview);
  await ok(other.put(`/me/blocks/${leaver.id}`));
  await ok(guest.post("/auth/code", { email: leaver.email }));
  const approved = await ok(
    decide(moderator, "suggestions", await addSuggestion(leaver), "approve"),
  );
  assert.ok((await tablesHolding(leaver.id)).length > 10);

  await ok(leaver.delete("/me"));

  for (const trace of [leaver.id, leaver.email, leaver.displayName, "Words of the leaver"]) {
    assert.deepEqual(await tablesHolding(trace), []);
  }
  const files = await readdir(ctx.settings.dataDir, { recursive: true });
  assert.ok(!files.some((file) => file.endsWith(".jpg")));
  const { ratingAvg, ownerUserIds } = await ok(guest.get(`/campsites/${site.id}`));
  assert.deepEqual([ratingAvg, ownerUserIds], [5, []]);
  assert.equal((await guest.get(`/campsites/${approved.campsiteId}`)).status, 200);
  assert.equal((await leaver.get("/me")).status, 401);
});

test("an owner's deletion and a review of their campsite do not wait for each other", async () => {
  const [[leaver, camper], site] = [await addPeople(server, 2), await addSite(server)];
  await addReview(leaver, site);
  await makeOwner(server, leaver, site);
  const [deleted, reviewed] = await queueBehind(
    server,
    (tx) => lockRow(tx, users, eq(users.id, leaver.id)),
    [() => leaver.delete("/me"), () => camper.post(`/campsites/${site.id}/reviews`, A_REVIEW)],
  );
  assert.deepEqual([deleted.status, reviewed.status], [204, 201]);
});

test("nor do a deletion and a moderator's decision on that person's correction", async () => {
  const [leaver, site] = [await server.addPerson(), await addSite(server)];
  const moderator = await server.addPerson({ role: "moderator" });
  const correction = await addCorrection(leaver, site, { field: "dogs", proposed: true });
  const [decided, deleted] = await queueBehind(server, (tx) => lockRows(tx, [site.id]), [
    () => decide(moderator, "corrections", correction, "approve"),
    () => leaver.delete("/me"),
  ]);
  assert.deepEqual([decided.status, deleted.status], [200, 204]);
});

test("nor do the deletions of two people who reported each other", async () => {
  const [leavers, site] = [await addPeople(server, 2), await addSite(server)];
  for (const [author, reporter] of [leavers, leavers.toReversed()]) {
    await addReport(reporter, "review", await addReview(author, site));
  }
  const [one, other] = await queueBehind(
    server,
    (tx) => lockRow(tx, reviews, eq(reviews.campsiteId, site.id)),
    leavers.map((leaver) => () => leaver.delete("/me")),
  );
  assert.deepEqual([one.status, other.status], [204, 204]);
});
