import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";

import { rememberAccount } from "../../services/account/accountStore";
import {
  aNewCollection,
  removeCollection,
  renameCollection,
  saveCampsite,
  unsaveCampsite,
} from "../../services/favourites";
import { startOutbox } from "../../services/outbox/outbox";
import { outboxRows } from "../../services/outbox/rows";
import { applyWrites } from "../../utils/collectionWrites";
import { markersOf } from "../../utils/map/clusters";
import { CAMPER, fakeServer, refusal } from "../support/fakeServer";

const OLD = { id: "old", name: "Summer", campsiteIds: ["alder"], preview: [] };
const [FERN, WILLOW] = [{ id: "fern" }, { id: "willow" }];

/** Goes online, and resolves to the writes that the outbox then made. */
async function sendAll(answers) {
  const requests = fakeServer(
    new Proxy(answers, { get: (given, call) => given[call] ?? (() => ({ data: OLD })) }),
  );
  onlineManager.setOnline(true);
  await waitFor(() => expect(outboxRows()).toEqual([]));
  return requests.flatMap(({ method, url }) => (method === "get" ? [] : `${method} ${url}`));
}

const listing = (...items) => ({ data: { items } });
const gone = () => refusal(404, { code: "not_found" });

let first;

beforeAll(async () => {
  await rememberAccount({ token: "secret", user: CAMPER });
  await startOutbox();
});
beforeEach(async () => {
  onlineManager.setOnline(false);
  first = aNewCollection("My campsites");
  await saveCampsite(first, FERN);
});

test("first hearts go to a collection that the device had not seen, which keeps its name", async () => {
  await saveCampsite(first, WILLOW);
  await unsaveCampsite(first, FERN);
  await renameCollection(first, "Mine");
  expect(applyWrites([], outboxRows())).toMatchObject([{ name: "Mine", campsiteIds: ["willow"] }]);
  expect(applyWrites([OLD], outboxRows())).toEqual([{ ...OLD, campsiteIds: ["alder", "willow"] }]);

  const renaming = `/collections/${first.id}`;
  expect(
    await sendAll({ "GET /collections": () => listing(OLD), [`PATCH ${renaming}`]: gone }),
  ).toEqual([
    "put /collections/old/campsites/fern",
    "put /collections/old/campsites/willow",
    "delete /collections/old/campsites/fern",
    `patch ${renaming}`,
  ]);
});

test("a first heart survives another device making the free collection at that moment", async () => {
  const answers = {
    "GET /collections": jest.fn(() => listing(OLD)).mockReturnValueOnce(listing()),
    "POST /collections": () => refusal(402, { code: "paid_required" }),
  };
  expect(await sendAll(answers)).toEqual([
    "post /collections",
    "put /collections/old/campsites/fern",
  ]);
});

test("deleting a collection that was never sent touches no other", async () => {
  await removeCollection(first);
  const path = `/collections/${first.id}`;
  expect(await sendAll({ [`DELETE ${path}`]: gone })).toEqual([`delete ${path}`]);
});

test("on a map of many saved campsites, each in view is one pin or in one cluster", () => {
  const sites = Array.from({ length: 1000 }, (_, id) => ({ id, lat: id % 40, lon: id / 10 }));
  const { sites: pins, clusters } = markersOf(sites, { box: [0, 0, 49.95, 40], zoom: 3 });
  expect(clusters.reduce((sum, { count }) => sum + count, pins.length)).toBe(500);
  expect(pins.length + clusters.length).toBeLessThan(40);
});
