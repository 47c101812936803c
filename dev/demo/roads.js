import { mkdir, rm } from "node:fs/promises";
import path from "node:path";
import { buildGraph } from "@campfern/backend/services/routing/graph/buildGraph";
import { writeOsmPbf } from "@campfern/backend/services/routing/graph/writeOsmPbf";

// So that a tall vehicle has something to go round.
const LOW_BRIDGE = { oneHighwayIn: 8, tags: { maxheight: "2.8" } };

/** A highway as one way, or as three of which the short middle one passes under a low bridge. */
function waysOfHighway({ from, to, way }) {
  if (!way()) return [];
  const line = way().nodes();
  const part = (start, end, more) => ({
    tags: { ...way().tags, ...more },
    nodes: () => line.slice(start, end),
  });
  if ((from.id + to.id) % LOW_BRIDGE.oneHighwayIn || line.length < 4) return [part()];
  const middle = Math.floor(line.length / 2);
  return [part(0, middle), part(middle - 1, middle + 1, LOW_BRIDGE.tags), part(middle)];
}

function* waysOf(towns) {
  for (const highway of new Set(towns.flatMap((town) => town.highways)))
    yield* waysOfHighway(highway);
  for (const { roads, settlements } of towns.map((town) => town.district())) {
    yield* roads;
    yield* settlements.flatMap((settlement) => settlement.mainStreets());
  }
}

function* asOsmElements(towns) {
  const ids = new Map();
  const idOf = (node) => ids.get(node) ?? ids.set(node, ids.size + 1).size;
  const ways = Array.from(waysOf(towns), ({ tags, nodes }) => ({ tags, refs: nodes().map(idOf) }));
  for (const [[lon, lat], id] of ids) yield { type: "node", id, lat, lon };
  for (const [index, way] of ways.entries()) yield { type: "way", id: index + 1, ...way };
}

/** Builds the road graph of these towns' highways and districts, leaving out the side streets. */
export async function buildRoads(settings, towns, options) {
  const file = path.join(settings.dataDir, "made-up-roads.osm.pbf");
  await mkdir(settings.dataDir, { recursive: true });
  await writeOsmPbf(file, asOsmElements(towns));
  await buildGraph(settings, [file], options).finally(() => rm(file));
}
