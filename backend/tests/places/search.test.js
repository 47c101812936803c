import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { distanceM } from "@campfern/common/geo";
import fc from "fast-check";

import { savePlaces } from "../../app/services/places/savePlaces.js";
import { addSites } from "../support/campsites.js";
import { startServer } from "../support/server.js";
import { CAMPSITES, grid, place, PLACES, SAINT_MARTINS } from "./gazetteer.js";

const ANDORRA = "42.55,1.58";

let server, valira;
before(async () => {
  server = await startServer();
  await savePlaces(server.ctx, PLACES);
  [valira] = await addSites(server, CAMPSITES);
});
after(() => server.stop());

async function search(q, more) {
  const { status, body } = await server.guest.get("/geocode", { q, ...more });
  assert.equal(status, 200, JSON.stringify(q));
  return body.items;
}

const first = async (q, more) => (await search(q, more))[0];
const names = async (q, more) => (await search(q, more)).map(({ name }) => name);

const FINDS_FIRST = {
  "Sant Julià de Lòria": [
    "sant julia",
    "SANT JULIÀ DE LÒRIA ",
    "Сант-Жулия",
    "Сант-Жулея",
    "loria",
  ],
  "les Bordes d'Envalira": ["bordes d’envalira", "bordes envalira", "brodes envalria"],
  Canillo: ["canilo", "卡尼略", "cani", "acnillo", "xanillo", "Канилло", "Canilo, Andorra"],
  "Càmping Valira": ["camping valira", "valira camping", "camping valria", "valira"],
  "Baħar iċ-Ċagħaq": ["bahar ic caghaq"],
  "Iż-Żejtun": ["zejtun"],
  Y: ["Y"],
  "New York": ["newyork", "big apple"],
  München: ["munich", "muenchen", "munkeno"],
  "St Ives": ["saint ives"],
  "Sankt Gallen": ["St. Gallen"],
  Созопол: ["sozopol", "созопль"],
  "Camping du Lac Bleu": ["camping lac", "bleu lac", "cmaping lac bleu"],
  "Els Tres Pins": ["three pines", "camping tres pins", "pins canillo"],
  "Càmping Santa Creu": ["camping canillo"],
  富士山キャンプ場: ["富士山", "きゃんぷ"],
};

for (const [name, spellings] of Object.entries(FINDS_FIRST)) {
  test(`${name} comes first for: ${spellings.join("; ")}`, async () => {
    for (const q of spellings) {
      assert.equal((await first(q))?.name, name, q);
      assert.equal((await first(q, { near: ANDORRA }))?.name, name, `${q}, from Andorra`);
    }
  });
}

test("a campsite comes with its id, country, town and distance", async () => {
  const { id, name, lat, lon } = valira;
  assert.deepEqual(await first("camping valira", { near: "42.503,1.515" }), {
    ...{ id, name, kind: "campsite", lat, lon, country: "AD" },
    ...{ nearTown: "Andorra la Vella", distanceM: 0, campsiteId: id },
  });
});

test("of hundreds of Saint-Martins the nearest is first, from among them or from afar", async () => {
  const among = SAINT_MARTINS.filter((_, index) => index % 57 === 0);
  const positions = among.map(({ lat, lon }) => ({ lat: lat + 0.15, lon: lon + 0.15 }));
  const namesakes = PLACES.filter(({ name }) => name === "Saint-Martin");
  for (const position of [...positions, { lat: 52.5, lon: 13.4 }, { lat: 38.7, lon: -9.1 }]) {
    const nearestM = Math.min(...namesakes.map((village) => distanceM(position, village)));
    for (const q of ["saint martin", "st-martin"]) {
      const found = await first(q, { near: `${position.lat},${position.lon}` });
      assert.equal(found.distanceM, Math.round(nearestM), JSON.stringify(position));
    }
  }
});

test("namesakes are told apart by country and nearby town", async () => {
  const { country, nearTown } = await first("saint martin", { near: "48.75,2.35" });
  assert.deepEqual([country, nearTown], ["FR", "Paris"]);
  assert.equal((await first("saint martin, Schweiz", { near: "48.75,2.35" })).country, "CH");
  assert.equal((await first("canillo")).nearTown, "Andorra la Vella");
});

test("size and nearness both count", async () => {
  assert.equal((await first("paris")).kind, "city");
  assert.equal((await first("paris", { near: "44.6,4.6" })).kind, "city");
  assert.equal((await first("paris", { near: "33.6,-95.5" })).country, "US");
  assert.deepEqual(await names("pari", { near: "44.3,1.9", limit: 2 }), ["Paris", "Parisot"]);
});

test("a crowd of matches hides neither a city, nor a site nearby, nor a rare pair of words", async () => {
  const crowd = grid(1200).flatMap(({ lat, lon }, index) => [
    place(`Mun ${index}`, "hamlet", lat, lon),
    place(`Moulin ${index}`, "hamlet", lat, lon),
    place(`Vieux ${index}`, "hamlet", lat, lon),
  ]);
  await savePlaces(server.ctx, [...crowd, place("Vieux Pont du Moulin Bas", "hamlet", 5, -53)]);
  await addSites(server, [{ name: "Munia Beach", lat: -16.8, lon: -179.9 }]);

  assert.equal((await first("mun")).name, "München");
  assert.ok((await names("mun", { near: "-16.8,179.95", limit: 2 })).includes("Munia Beach"));
  assert.deepEqual(await names("moulin vieux"), ["Vieux Pont du Moulin Bas"]);
});

test("cities' names in other languages do not crowd out a village's own", async () => {
  const city = ({ lat, lon }, index) =>
    place(`Borgo ${index}`, "city", lat, lon, { names: { fi: `Trulinna ${index}` } });
  await savePlaces(server.ctx, [...grid(40).map(city), place("Truro", "village", 50.26, -5.05)]);
  assert.equal((await first("tru", { language: "en" })).name, "Truro");
  assert.match((await first("tru", { language: "fi" })).name, /^Trulinna/);
});

test("a crowd of campsites does not hide a mistyped town", async () => {
  await savePlaces(server.ctx, [place("Dover", "town", 51.13, 1.31, { population: 30_000 })]);
  await addSites(
    server,
    grid(30).map((position) => ({ name: "Dovre Fjell", ...position })),
  );
  const found = await names("dovr");
  assert.deepEqual([found[0], found.includes("Dover")], ["Dovre Fjell", true]);
});

test("names are in the asked language, where a place has one", async () => {
  const nameIn = async (language) => (await first("munich", { language })).name;
  assert.deepEqual([await nameIn("it"), await nameIn("sv")], ["Monaco di Baviera", "München"]);
  assert.equal((await first("canillo", { language: "fr" })).nearTown, "Andorre-la-Vieille");
});

test("coordinates give that position", async () => {
  const name = "42.5069, 1.5212";
  assert.deepEqual(await search(name), [
    {
      ...{ id: name, name, kind: "position", lat: 42.5069, lon: 1.5212 },
      ...{ country: "AD", nearTown: "Andorra la Vella" },
    },
  ]);
  assert.equal((await first("-90.0, 180.0", { near: "90,-180" })).nearTown, undefined);
});

test("signs alone find nothing, and no text or position is a server error", async () => {
  for (const q of ["%", "_", "'", "\\", "\0", "", "  ", "#", "⛺", "constructor"]) {
    assert.deepEqual(await search(q), []);
  }
  const unit = fc.oneof(
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
    fc.constantFrom(" ", "st ", "camping ", " france", "canillo", "ﷺ", "ퟻ", "1.5", ",", "°"),
  );
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const anySearch = [fc.string({ unit, maxLength: 20 }), degrees(90), degrees(180)];
  const answers = async (q, lat, lon) => Array.isArray(await search(q, { near: `${lat},${lon}` }));
  await fc.assert(fc.asyncProperty(...anySearch, answers), { seed: 2, numRuns: 200 });
  await Promise.all(["ﷺ", "a ", "略", "𐐨"].map((letter) => search(letter.repeat(250))));
});

test("a bad parameter is refused by name", async () => {
  const bad = { q: "a".repeat(501), near: "91,0", language: "xx", limit: "101" };
  const { status, body } = await server.guest.get("/geocode", bad);
  assert.deepEqual([status, Object.keys(body.error.fields)], [400, Object.keys(bad)]);
});
