// A record's `version` is a digest of its content. A device says which versions it has, and the
// server sends just `{ version }` in the place of each of those records.

/** So many fit in a URL that any proxy accepts. */
export const MAX_KNOWN_VERSIONS = 500;

export const versionsOf = (records) =>
  [...new Set(records.flatMap(({ version }) => version ?? []))].slice(0, MAX_KNOWN_VERSIONS);

export function withoutKnown(records, versions) {
  const known = new Set(versions);
  return records.map((record) =>
    known.has(record.version) ? { version: record.version } : record,
  );
}

export function withKnown(records, knownRecords) {
  const known = new Map(knownRecords.map((record) => [record.version, record]));
  return records.map((record) => known.get(record.version) ?? record);
}
