import fc from "fast-check";
import * as z from "zod";

const SOME_ID = "00000000-0000-4000-8000-000000000000";

const ODD_TEXTS = [
  ...["", " ", "\0", "Ten letters\0and more", "Half of a pair \ud83d", "\udc00", "\u202e\u200b"],
  ...["%", "\\", "_'\"", "&|!():*", "{}", "__proto__", "constructor", "toString", "é".repeat(1500)],
  ...["0", "-1", "1e999", "1e-320", "NaN", "2147483648", "9007199254740991", "9".repeat(30)],
  ...["90,180", "-180,-90,180,90", "0,0,0,0", "1e308,1e308", ",", "null", "true", SOME_ID],
  ...["0000-01-01T00:00:00.000Z", "9999-12-31T23:59:59.9999999Z", "02-30"],
];

/** As JSON's source, since some of them are more than `JSON.stringify` can write. */
const ODD_JSON = [
  ...ODD_TEXTS.map((text) => JSON.stringify(text)),
  ...["null", "true", "0", "-0", "-1", "0.5", "1e999", "1e308", "1e-320", "2147483648"],
  ...["[]", "{}", "[null]", "[[90,180],[-90,-180]]", "[[0,0],[0,0]]", `["${SOME_ID}"]`],
  ...['{"__proto__":{"role":1}}', '{"constructor":{"prototype":{}}}', '{"toString":1,"length":9}'],
  "[".repeat(20_000) + "]".repeat(20_000),
  `${'{"a":'.repeat(8000)}1${"}".repeat(8000)}`,
];

const oddText = fc.constantFrom(...ODD_TEXTS);
const oddJson = fc.constantFrom(...ODD_JSON);

const placeInList = fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, SOME_ID, "\0");
const forgedCursor = fc
  .oneof(
    placeInList,
    fc.array(placeInList, { minLength: 1, maxLength: 3 }),
    fc.tuple(fc.constantFrom("before", "after"), placeInList),
    fc.record({ sort: fc.constant("rating"), measure: placeInList, number: fc.nat(9) }),
  )
  .map((place) => Buffer.from(JSON.stringify(place)).toString("base64url"));

/** Also the optional fields, which a good request leaves out. */
const fieldsOf = (schema) =>
  schema
    ? Object.keys(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }).properties ?? {})
    : [];

const pathsIn = (value) =>
  Object.entries(value instanceof Object ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((rest) => [key, ...rest]),
  ]);

function jsonWith(body, path, source) {
  const copy = structuredClone(body);
  path.slice(0, -1).reduce((outer, key) => outer[key], copy)[path.at(-1)] = "(here)";
  return JSON.stringify(copy).replace('"(here)"', () => source);
}

function jsonSpoilers(body, schema) {
  const paths = [...pathsIn(body), ...fieldsOf(schema).map((name) => [name])];
  const whole = JSON.stringify(body);
  const sources = [
    ...paths.map((path) => oddJson.map((source) => jsonWith(body, path, source))),
    fc.nat(whole.length - 1).map((length) => whole.slice(0, length)),
    oddJson,
  ];
  return sources.map((source) => source.map((payload) => ({ payload })));
}

/** Each gives the parts of a request to put in place of those of `good`. */
export function spoilersOf(good, schema = {}) {
  const inPart = (part) => (name) =>
    (name === "cursor" ? forgedCursor : oddText).map((text) => ({
      [part]: { ...good[part], [name]: text.toWellFormed() },
    }));
  const types = ["text/plain", "multipart/form-data", "application/json; charset=x", ";", "a/b"];
  return [
    ...fieldsOf(schema.params).map(inPart("params")),
    ...fieldsOf(schema.querystring).map(inPart("query")),
    ...(schema.body ? jsonSpoilers(good.body, schema.body) : []),
    fc.record({ type: fc.constantFrom(...types), payload: oddJson }),
  ];
}

/** `bytes`, cut short or with a stretch replaced. */
export const damaged = (bytes) =>
  fc
    .tuple(fc.nat(bytes.length), fc.constantFrom(0, 1, 8, 60, Infinity), oddText)
    .map(([start, length, text]) =>
      Buffer.concat([bytes.subarray(0, start), Buffer.from(text), bytes.subarray(start + length)]),
    );
