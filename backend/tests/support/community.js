import assert from "node:assert/strict";
import sharp from "sharp";

import { inTransaction } from "../../app/db/transaction.js";
import { addOwner } from "../../app/services/owners/ownership.js";

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

export const itemsAt = async (person, path) => (await ok(person.get(path, { limit: 100 }))).items;

export const addPeople = (server, count, traits) =>
  Promise.all(Array.from({ length: count }, () => server.addPerson(traits)));

export const plainImage = ({ width = 64, height = 48, background = "#3f7d5a" } = {}) =>
  sharp({ create: { width, height, channels: 3, background } });

export function photoForm(fields, files) {
  const form = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) form.append(name, value);
  }
  for (const file of files) form.append("file", new Blob([file]), "photo.jpg");
  return form;
}

async function upload(person, fields, file) {
  const files = [file ?? (await plainImage().jpeg().toBuffer())];
  return (await ok(person.post("/photos", photoForm(fields, files)))).items[0];
}

export const addPhoto = (person, site, file) => upload(person, { campsiteId: site.id }, file);
export const addEvidence = (person, file) => upload(person, { purpose: "evidence" }, file);

export const A_REVIEW = { rating: 4, text: "Level pitches and a quiet night." };
export const A_SUGGESTION = { lat: 42.51, lon: 1.53, name: "Made-up Meadow", tents: true };

export const addReview = (person, site, fields) =>
  ok(person.post(`/campsites/${site.id}/reviews`, { ...A_REVIEW, ...fields }));

export const addReply = (owner, review, text = "Thank you for staying.") =>
  ok(owner.post(`/reviews/${review.id}/reply`, { text }));

export const addSuggestion = (person, fields) =>
  ok(person.post("/suggestions", { ...A_SUGGESTION, ...fields }));

export const addCorrection = (person, site, fields) =>
  ok(person.post("/corrections", { campsiteId: site.id, ...fields }));

export const claimOf = async (person, site, file) => ({
  campsiteId: site.id,
  role: "manager",
  evidenceNote: "The licence hangs in our reception.",
  evidencePhotoId: (await addEvidence(person, file)).id,
});

export const addClaim = async (person, site, file) =>
  ok(person.post("/claims", await claimOf(person, site, file)));

export const addReport = (person, targetType, { id }, fields) =>
  ok(person.post("/reports", { targetType, targetId: id, reason: "spam", ...fields }));

/** Three new people report `post`. Resolves to them and the first report. */
export async function reportThrice(server, type, post) {
  const reporters = await addPeople(server, 3);
  const [report] = await Promise.all(reporters.map((person) => addReport(person, type, post)));
  return { reporters, report };
}

export const decide = (moderator, queue, { id }, action, note) =>
  moderator.post(`/moderation/${queue}/${id}`, { action, note });

export async function makeOwner({ ctx }, person, site) {
  await inTransaction(ctx, (tx) => addOwner(tx, { campsiteId: site.id, userId: person.id }));
  return person;
}
