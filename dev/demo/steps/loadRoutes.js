import { OperatorError } from "@campfern/backend/core/errors";
import { listCampsites } from "@campfern/backend/services/listings/list";
import { buildGraph } from "@campfern/backend/services/routing/graph/buildGraph";
import { createRouter } from "@campfern/backend/services/routing/router";
import { saveRoute } from "@campfern/backend/services/routing/savedRoutes";
import { listQuery } from "@campfern/common/schemas/campsites";
import { newRoute } from "@campfern/common/schemas/routes";

import { ensureTestAccount } from "../../logins/ensureTestAccount.js";
import { buildRoads } from "../roads.js";
import { isWithin } from "../world/plane.js";

const IN_THE_ALPS = { lat: 45.57, lon: 5.92 };
const REACH_KM = 150;
const ROUTE_ID = "de300000-0000-4000-8000-000000000001";
const BY_MOTORHOME = {
  mode: "car",
  vehicle: { heightM: 3.1, widthM: 2.3, lengthM: 7, weightT: 3.5 },
};

async function saveFirstRoute(ctx) {
  const router = createRouter({ dataDir: ctx.settings.dataDir });
  const near = [IN_THE_ALPS.lat, IN_THE_ALPS.lon];
  const { items } = await listCampsites(
    ctx,
    null,
    listQuery.parse({ near, sort: "distance", limit: 10 }),
  );
  const [to, ...others] = items.filter(({ name }) => name);
  for (const from of others.reverse()) {
    // In real data, not every campsite can be reached from every other.
    const route = await router.route({ from, to, ...BY_MOTORHOME }).catch(() => null);
    if (!route) continue;
    const input = newRoute.parse({ ...route, ...BY_MOTORHOME, id: ROUTE_ID, campsiteId: to.id });
    return saveRoute(ctx, await ensureTestAccount(ctx, "plus"), input);
  }
}

/**
 * A road graph, and a saved route for the Plus camper, which it resolves to. Of the made-up world it
 * builds only the part around that route, since the whole takes long enough to do in the background.
 */
export async function loadRoutes(ctx, { osmFile, world, onProgress }) {
  const isNear = ({ centre }) => isWithin(REACH_KM, centre, [IN_THE_ALPS.lon, IN_THE_ALPS.lat]);
  try {
    if (osmFile) await buildGraph(ctx.settings, [osmFile], { onProgress });
    else await buildRoads(ctx.settings, world.towns.filter(isNear));
  } catch (error) {
    // Valhalla does not run on every machine, and the rest of the app does.
    if (!(error instanceof OperatorError)) throw error;
    return ctx.log.warn(`There will be no routes. ${error.message}`);
  }
  return saveFirstRoute(ctx);
}
