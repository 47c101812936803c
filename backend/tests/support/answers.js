import { ok } from "./community.js";

/** Resolves to the campsite's detail. */
export const answer = (person, site, fact, value) =>
  ok(person.put(`/campsites/${site.id}/answers/${fact}`, { value }));

export const allAnswer = (people, site, fact, value) =>
  Promise.all(people.map((person) => answer(person, site, fact, value)));
