import { fromPolyline, withPoints } from "@campfern/common/line/polyline";

import { impossible, Refusal, unavailable } from "../../core/errors.js";
import { SECOND } from "../../core/time.js";
import { barsVehicle, readRoute } from "./valhalla/answers.js";
import { createLocalValhalla } from "./valhalla/local.js";
import { createRemoteValhalla } from "./valhalla/remote.js";
import { endRoadsRequest, MAX_OFF_ROAD_M, tripRequest } from "./valhalla/requests.js";

/** The app gives up after ten seconds, and should hear why before that. */
const TIME_LIMIT_MS = 9 * SECOND;

// Valhalla's error codes.
const TOO_FAR = 154;
const UNCONNECTED = 170;
const NO_ROAD_NEARBY = 171;
const NO_PATH = 442;

const noRoute = () =>
  impossible("no_route", "No route joins these places for this mode and vehicle.");

async function whichEndIsOffRoad(ask, trip) {
  const [start] = await ask("locate", tripRequest(trip));
  const end = start.edges?.length ? "end" : "start";
  const message = `The road data has no road within ${MAX_OFF_ROAD_M} m of the ${end}.`;
  return impossible(`no_road_at_${end}`, message);
}

async function findRoute(ask, trip) {
  try {
    return readRoute(await ask("route", tripRequest(trip)));
  } catch (error) {
    if (error.code === NO_ROAD_NEARBY) throw await whichEndIsOffRoad(ask, trip);
    if (error.code === TOO_FAR) throw impossible("too_far", "This is too far for one route.");
    throw [UNCONNECTED, NO_PATH].includes(error.code) ? noRoute() : error;
  }
}

/** Valhalla heeds a limit on every road but the first and the last, such as a campsite's own lane. */
async function findRouteForVehicle(ask, trip) {
  const findsBarredRoad = async (request) =>
    (await ask("locate", { ...request, verbose: true })).some((end) =>
      barsVehicle(end, trip.vehicle),
    );
  // Meanwhile it names the roads that the route could start and end on. Few have a limit at all.
  const [route, mayBeBarred] = await Promise.all([
    findRoute(ask, trip),
    findsBarredRoad(tripRequest(trip)).catch(() => true),
  ]);
  if (mayBeBarred && (await findsBarredRoad(endRoadsRequest(fromPolyline(route.polyline))))) {
    throw noRoute();
  }
  return route;
}

/** Plans on the Valhalla server at VALHALLA_URL, or else in this process from the graph in DATA_DIR. */
export function createRouter({ valhallaUrl, dataDir }, { timeLimitMs = TIME_LIMIT_MS } = {}) {
  const connect = valhallaUrl ? createRemoteValhalla(valhallaUrl) : createLocalValhalla(dataDir);
  return {
    /**
     * Resolves `{ from, to, mode, vehicle?, line? }` to `{ distanceM, durationS, steps }`, with the
     * `points` or the `polyline` that `line` asks for.
     */
    async route(trip) {
      const ask = connect(AbortSignal.timeout(timeLimitMs));
      try {
        const route = await (trip.vehicle ? findRouteForVehicle : findRoute)(ask, trip);
        return trip.line === "polyline" ? route : withPoints(route);
      } catch (error) {
        if (error instanceof Refusal) throw error;
        throw unavailable(
          "routing_down",
          "The route planner does not answer. Try again soon.",
          error,
        );
      }
    },
  };
}
