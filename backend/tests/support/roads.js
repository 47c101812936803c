import { buildGraph } from "../../app/services/routing/graph/buildGraph.js";
import { around, node, way, writeOsmFile } from "./osmFiles.js";

// A made-up valley. A road is its nodes, as "north,east" in metres, and its tags.
const ROADS = [
  ["0,0 0,1000", { name: "Mill Street" }],
  // The short way to the lake.
  ["0,1000 900,1000", { name: "Bridge Lane" }],
  ["900,1000 950,1000", { name: "Bridge Lane", maxheight: "2" }],
  ["950,1000 2000,1000", { name: "Bridge Lane" }],
  ["2000,1000 2000,500 2000,0", { name: "Lake Lane", surface: "gravel" }],
  // The long way.
  ["0,1000 0,2980", { name: "Orchard Road" }],
  ["0,2980 -20,3000 0,3020 20,3000 0,2980", { junction: "roundabout" }],
  ["0,3020 0,3500", { name: "Quarry Road" }],
  ["20,3000 2000,3000 2000,1000", { name: "Ridge Road", ref: "D 7", toll: "yes" }],
  ["0,0 2000,0", { name: "Meadow Path", highway: "path", surface: "asphalt" }],
  // The only way to the farm.
  ["0,0 -500,0", { name: "Farm Lane" }],
  ["-500,0 -550,0", { name: "Farm Lane", maxweight: "3", maxwidth: "2.2", maxlength: "7" }],
  ["-550,0 -1000,0", { name: "Farm Lane" }],
  // Dead ends with a limit all along them.
  ["0,0 0,-500 0,-1000", { name: "West Street" }],
  ["0,-500 -500,-500", { name: "Arch Lane", maxheight: "2.5", maxweight: "3" }],
  ["0,-500 500,-500", { maxweight: "3", "maxweight:conditional": "none @ destination" }],
  ["0,6000 500,6000", { name: "Island Road" }],
];

const SPOTS = {
  home: [0, 100],
  lake: [2000, 100],
  farm: [-900, 0],
  behindArch: [-400, -500],
  forAccessOnly: [400, -500],
  island: [200, 6000],
  hillside: [3900, 500],
  wilds: [4100, 500],
};

/** The valley laid out around a position: its `roads`, and the position of each spot by its name. */
export function valleyAt({ lat, lon }) {
  const at = around(lat, lon);
  const nodes = {};
  const nodeAt = (place) => (nodes[place] ??= node(at(...place.split(",").map(Number))));
  return {
    roads: ROADS.map(([line, tags]) =>
      way(line.split(" ").map(nodeAt), { highway: "tertiary", ...tags }),
    ),
    ...Object.fromEntries(Object.entries(SPOTS).map(([name, place]) => [name, at(...place)])),
  };
}

/** Gives the server a road graph of the valley alone, in about a second. */
export async function buildValley({ ctx: { settings } }, position) {
  const valley = valleyAt(position);
  await buildGraph(settings, [await writeOsmFile(settings.dataDir, valley.roads)]);
  return valley;
}

/** A body for POST /me/routes that needs no road graph: 3 km to the campsite, with one turn. */
export const routeTo = ({ id, lat, lon }, more) => ({
  campsiteId: id,
  points: [around(lat, lon)(-2000, -1000), around(lat, lon)(-2000, 0), { lat, lon }].map((point) =>
    [point.lat, point.lon].map((degrees) => Number(degrees.toFixed(6))),
  ),
  distanceM: 3000,
  durationS: 240,
  fromName: "Millbrook",
  steps: [
    { type: "depart", street: "Mill Street", pointIndex: 0, distanceM: 1000, durationS: 80 },
    { type: "left", street: "Lake Lane", pointIndex: 1, distanceM: 2000, durationS: 160 },
    { type: "arrive", pointIndex: 2, distanceM: 0, durationS: 0 },
  ],
  ...more,
});
