let lastNumber = 0;

export const place = (name, kind, lat, lon, more) => ({
  osmId: `node/${(lastNumber += 1)}`,
  ...{ name, kind, lat, lon, ...more },
});

/** `count` positions a third of a degree apart, over France. */
export const grid = (count) =>
  Array.from({ length: count }, (_, index) => ({
    lat: 43.4 + Math.floor(index / 24) / 3,
    lon: -1 + (index % 24) / 3,
  }));

export const SAINT_MARTINS = grid(400).map(({ lat, lon }, index) =>
  place("Saint-Martin", "village", lat, lon, { population: 50 + ((index * 7919) % 9000) }),
);

export const PLACES = [
  place("Sant Julià de Lòria", "town", 42.465, 1.491, { names: { ru: "Сант-Жулия-де-Лория" } }),
  place("Sant Joan de Caselles", "hamlet", 42.57, 1.607),
  place("les Bordes d'Envalira", "hamlet", 42.56, 1.683),
  place("Port d'Envalira", "locality", 42.54, 1.72),
  place("Canillo", "town", 42.567, 1.6, { names: { zh: "卡尼略" } }),
  place("Forn de Canillo", "hamlet", 42.56, 1.61),
  place("Andorra la Vella", "town", 42.507, 1.521, {
    population: 22_000,
    names: { fr: "Andorre-la-Vieille" },
  }),
  place("Baħar iċ-Ċagħaq", "village", 35.939, 14.453),
  place("Iż-Żejtun", "town", 35.855, 14.533),
  place("Y", "village", 49.803, 2.993, { population: 90 }),
  place("York", "city", 53.96, -1.08, { population: 200_000 }),
  place("New York", "city", 40.71, -74, { population: 8_000_000, otherNames: ["Big Apple"] }),
  place("Yokohama", "city", 35.44, 139.64, { population: 3_700_000 }),
  place("Paris", "city", 48.857, 2.352, { population: 2_100_000 }),
  place("Paris", "town", 33.66, -95.55, { population: 25_000 }),
  place("Paris", "hamlet", 44.5, 4.5),
  place("Parisot", "village", 44.26, 1.86),
  place("München", "city", 48.137, 11.575, {
    population: 1_500_000,
    names: { en: "Munich", it: "Monaco di Baviera", eo: "Munkeno" },
  }),
  place("St Ives", "town", 50.21, -5.48),
  place("Sankt Gallen", "town", 47.42, 9.37),
  place("Созопол", "town", 42.42, 27.69),
  place("Saint-Martin", "village", 46.17, 7.45),
  place("Saint-Martin-de-Ré", "village", 46.2, -1.37),
  ...SAINT_MARTINS,
];

export const CAMPSITES = [
  { name: "Càmping Valira", lat: 42.503, lon: 1.515 },
  { name: "Càmping Santa Creu", lat: 42.566, lon: 1.599 },
  { name: "Els Tres Pins", otherNames: ["Three Pines"], lat: 42.568, lon: 1.602 },
  { name: "Camping du Lac Bleu", lat: 45.79, lon: 6.22 },
  { name: "富士山キャンプ場", lat: 35.4, lon: 138.6 },
  { lat: 42.567, lon: 1.601 },
];
