/** What they set stands against OpenStreetMap. Anyone else only fills in what it does not say. */
const AUTHORITIES = ["owner", "moderator"];

export const knownFacts = (facts) =>
  Object.fromEntries(Object.entries(facts).filter(([, value]) => value != null));

/** The facts that a campsite shows. A missing key is a fact that is not known. */
export function deriveFacts({ imported, edited }) {
  const facts = { status: "active", ...imported };
  for (const [field, { value, by }] of Object.entries(edited)) {
    if (field in imported && !AUTHORITIES.includes(by)) continue;
    if (value === null) delete facts[field];
    else facts[field] = value;
  }
  return facts;
}

/** Entries for a campsite's `edited`. A change to null makes the fact not known. */
export function toEdits(changes, by) {
  const at = new Date().toISOString();
  const made = Object.entries(changes).filter(([, value]) => value !== undefined);
  return Object.fromEntries(made.map(([field, value]) => [field, { value, by, at }]));
}
