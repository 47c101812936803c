import { SHAPES } from "./style.js";

// For each kind of shape, the OpenStreetMap tags that make one. The first kind that fits is taken.
const TAGS_OF_KINDS = {
  trunk: { highway: "motorway trunk" },
  primary: { highway: "primary motorway_link trunk_link" },
  secondary: { highway: "secondary primary_link secondary_link" },
  lane: { highway: "tertiary tertiary_link unclassified" },
  street: { highway: "residential living_street road" },
  service: { highway: "service pedestrian", aeroway: "taxiway" },
  path: { highway: "track path footway cycleway bridleway steps" },
  railway: { railway: "rail light_rail narrow_gauge" },
  runway: { aeroway: "runway" },
  river: { waterway: "river canal" },
  stream: { waterway: "stream" },
  water: { natural: "water", waterway: "riverbank dock", landuse: "reservoir basin" },
  campsite: { tourism: "camp_site caravan_site" },
  park: {
    leisure: "park garden pitch golf_course playground",
    landuse: "cemetery recreation_ground village_green",
  },
  wood: { natural: "wood", landuse: "forest" },
  grass: {
    natural: "grassland heath scrub wetland fell",
    landuse: "grass meadow orchard vineyard",
  },
  farmland: { landuse: "farmland farmyard allotments" },
  rock: { natural: "bare_rock scree glacier", landuse: "quarry" },
  sand: { natural: "beach sand" },
  builtUp: { landuse: "residential" },
  works: { landuse: "industrial commercial retail", amenity: "parking", aeroway: "apron" },
};

const MAIN_ROADS = ["trunk", "primary", "secondary"];

const RULES = Object.entries(TAGS_OF_KINDS).flatMap(([kind, tags]) =>
  Object.entries(tags).map(([key, values]) => ({ kind, key, values: new Set(values.split(" ")) })),
);

/** The kind of shape that an object with these tags is drawn as, if it is drawn. */
export function shapeKind(tags) {
  if (tags.building && tags.building !== "no") return "building";
  if (tags.boundary === "administrative" && tags.admin_level === "2") return "border";
  const kind = RULES.find(({ key, values }) => values.has(tags[key]))?.kind;
  return tags.tunnel === "yes" && MAIN_ROADS.includes(kind) ? "tunnel" : kind;
}

const PLACES = new Map([
  ["city", { kind: "city", minZoom: 7 }],
  ["town", { kind: "town", minZoom: 9 }],
  ["village", { kind: "village", minZoom: 10 }],
  ["suburb", { kind: "hamlet", minZoom: 13 }],
  ["hamlet", { kind: "hamlet", minZoom: 13 }],
  ["neighbourhood", { kind: "hamlet", minZoom: 15 }],
  ["locality", { kind: "hamlet", minZoom: 15 }],
]);

// The people that a place needs to be named earlier than its kind is, by zoom.
const POPULATIONS = { 4: 3_000_000, 5: 900_000, 6: 250_000, 7: 70_000, 8: 20_000 };

/** What is written on the map for a place with these tags: a list of one name, or of none. */
export function placeNames(point, tags) {
  const place = PLACES.get(tags.place);
  if (!place || !tags.name) return [];
  const weight = Number(tags.population) || 0;
  const early = Object.keys(POPULATIONS).filter((zoom) => weight >= POPULATIONS[zoom]);
  const minZoom = Math.min(place.minZoom, ...early);
  return [{ kind: place.kind, text: tags.name, point, weight, minZoom, maxZoom: 15 }];
}

/** Likewise for a line of the given kind of shape. */
export function roadNames(line, kind, text) {
  const { nameZoom } = SHAPES[kind];
  if (!nameZoom || !text) return [];
  return [{ kind: "road", text, line, weight: -nameZoom, minZoom: nameZoom, maxZoom: Infinity }];
}
