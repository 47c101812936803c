import { insertAll } from "../../app/db/bulk.js";
import { savedCampsites } from "../../app/models/collections.js";
import { setEntitlement } from "../../app/services/plus/entitlements.js";
import { ok } from "./community.js";
import { routeTo } from "./roads.js";

export const save = (person, { id }, site) => person.put(`/collections/${id}/campsites/${site.id}`);

/** Makes a collection and saves `sites` to it in order. Resolves to the Collection. */
export async function addCollection(person, sites = [], name = "Summer") {
  let collection = await ok(person.post("/collections", { name }));
  for (const site of sites) collection = await ok(save(person, collection, site));
  return collection;
}

/** Saves more campsites than a test could wait for one by one. */
export function fillCollection({ ctx }, collection, sites) {
  const saves = sites.map(({ id }) => ({ collectionId: collection.id, campsiteId: id }));
  return insertAll(ctx, savedCampsites, saves);
}

export const endPlus = ({ ctx }, person, expiresAt = new Date(Date.now() - 1000)) =>
  setEntitlement(ctx, person.id, { plan: "monthly", expiresAt });

export const addRouteTo = (person, site) => ok(person.post("/me/routes", routeTo(site)));
