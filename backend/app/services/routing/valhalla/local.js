import pLimit from "p-limit";

import { unavailable } from "../../../core/errors.js";
import { listGraphs } from "../graph/folders.js";
import config from "./config.json" with { type: "json" };

/** Valhalla works in Node's pool of four threads, which file reads and compression need too. */
const AT_ONCE = 2;
export const MAX_WAITING = 250;

const notSetUp = (why, cause) =>
  unavailable("routing_not_set_up", `Routing is not set up: ${why}, or set VALHALLA_URL.`, cause);

export async function openActor(graph) {
  const { Actor } = await import("@valhallajs/valhallajs").catch((error) => {
    throw notSetUp("run this server where Valhalla can load", error);
  });
  return new Actor({ ...config, mjolnir: { ...config.mjolnir, tile_dir: graph } });
}

/** Like `createRemoteValhalla`, but in this process, on the newest graph in `dataDir`. */
export function createLocalValhalla(dataDir) {
  const inTurn = pLimit(AT_ONCE);
  // An old graph's actor is never let go. The bindings know an actor by its address in memory, so
  // one that was given a freed address would answer from the old graph.
  const actors = new Map();

  async function newestActor() {
    const [graph] = await listGraphs(dataDir);
    if (!graph) throw notSetUp("run the build-routing command");
    if (!actors.has(graph)) actors.set(graph, openActor(graph));
    return actors.get(graph);
  }

  async function queued(work, signal) {
    signal.throwIfAborted();
    if (inTurn.pendingCount >= MAX_WAITING) {
      throw unavailable("routing_busy", "Too many routes are being planned. Try again soon.");
    }
    // A search cannot be stopped, so it keeps its turn after its caller has been answered.
    return new Promise((resolve, reject) => {
      signal.addEventListener("abort", () => reject(signal.reason));
      inTurn(() => signal.aborted || work()).then(resolve, reject);
    });
  }

  return (signal) => {
    // Every question about one route goes to the same graph.
    let actor;
    return (action, request) =>
      queued(async () => (actor ??= await newestActor())[action](request), signal);
  };
}
