import { boxAround } from "@campfern/common/geo";
import { listQuery } from "@campfern/common/schemas/campsites";

import { insertRow } from "../../db/rows.js";
import { suggestions } from "../../models/proposals.js";
import { addCampsite } from "../campsites/store.js";
import { listCampsites } from "../listings/list.js";
import { createOnce } from "../records/createOnce.js";
import { proposalQueue } from "./proposalQueue.js";

const NEARBY = { count: 5, withinM: 2000 };

export const createSuggestion = (ctx, user, input) =>
  createOnce(ctx, user, { table: suggestions, id: input.id }, (tx, id) =>
    insertRow(tx, suggestions, { ...input, id, userId: user.id }),
  );

async function approve(tx, moderator, suggestion) {
  const { lat, lon, name, tents, caravans, motorhomes } = suggestion;
  const facilities = Object.fromEntries([
    ...suggestion.facilities.map((facility) => [facility, true]),
    ...suggestion.missingFacilities.map((facility) => [facility, false]),
  ]);
  const facts = { lat, lon, name, tents, caravans, motorhomes, ...facilities };
  return { status: "approved", campsiteId: await addCampsite(tx, facts) };
}

async function likelyDuplicates(ctx, moderator, { lat, lon }) {
  const bbox = boxAround({ lat, lon }, NEARBY.withinM);
  const query = listQuery.parse({ bbox, near: [lat, lon], sort: "distance", limit: NEARBY.count });
  const { items } = await listCampsites(ctx, moderator, query);
  return items.filter(({ distanceM }) => distanceM <= NEARBY.withinM);
}

async function withContext(ctx, moderator, rows) {
  const items = [];
  for (const row of rows)
    items.push({ ...row, nearby: await likelyDuplicates(ctx, moderator, row) });
  return items;
}

export const suggestionQueue = proposalQueue({
  kind: "suggestion",
  table: suggestions,
  approve,
  withContext,
});
