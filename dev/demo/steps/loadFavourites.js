import { createCollection, saveCampsite } from "@campfern/backend/services/collections/writing";
import { listCampsites } from "@campfern/backend/services/listings/list";
import { listRouteSummaries } from "@campfern/backend/services/routing/savedRoutes";
import { listQuery } from "@campfern/common/schemas/campsites";

import { ensureTestAccount } from "../../logins/ensureTestAccount.js";

const idOf = (number) => `de300000-0000-4000-8000-00000000010${number}`;

async function namedSitesNear(ctx, near, count) {
  const { items } = await listCampsites(ctx, null, listQuery.parse({ near, sort: "distance" }));
  return items.flatMap(({ id, name }) => (name ? id : [])).slice(0, count);
}

/** Two collections for the Plus camper. One holds the campsite that their saved route leads to. */
export async function loadFavourites(ctx) {
  const camper = await ensureTestAccount(ctx, "plus");
  const { items: routes } = await listRouteSummaries(ctx, camper);
  const destinations = routes.flatMap(({ campsiteId }) => campsiteId ?? []);
  const collections = {
    "One day": await namedSitesNear(ctx, [60.39, 5.32], 3),
    "Summer trip": [...(await namedSitesNear(ctx, [45.9, 6.13], 6)), ...destinations],
  };
  for (const [index, [name, campsiteIds]] of Object.entries(collections).entries()) {
    const { id } = await createCollection(ctx, camper, { id: idOf(index), name });
    for (const campsiteId of campsiteIds) await saveCampsite(ctx, camper, { id, campsiteId });
  }
}
