import { mapValues } from "es-toolkit";

/** What they set stands against OpenStreetMap. Anyone else only fills in what it does not say. */
const AUTHORITIES = ["owner", "moderator"];

export const knownFacts = (facts) =>
  Object.fromEntries(Object.entries(facts).filter(([, value]) => value != null));

/** Each known fact as `{ value, by, at }`, from the layer that has the say. */
export function traceFacts({ imported, importedAt, edited, answered }) {
  const traced = mapValues(imported, (value) => ({ value, by: "osm", at: importedAt }));
  for (const [field, edit] of Object.entries(edited)) {
    if (field in imported && !AUTHORITIES.includes(edit.by)) continue;
    if (edit.value === null) delete traced[field];
    else traced[field] = edit;
  }
  for (const [field, { fills, ...agreed }] of Object.entries(answered ?? {})) {
    if (fills) traced[field] ??= { ...agreed, by: "campers" };
  }
  return traced;
}

/** The facts that a campsite shows. A missing key is a fact that is not known. */
export const deriveFacts = (layers) => ({
  status: "active",
  ...mapValues(traceFacts(layers), ({ value }) => value),
});

/** Entries for a campsite's `edited`. A change to null makes the fact not known. */
export function toEdits(changes, by) {
  const at = new Date().toISOString();
  const made = Object.entries(changes).filter(([, value]) => value !== undefined);
  return Object.fromEntries(made.map(([field, value]) => [field, { value, by, at }]));
}
