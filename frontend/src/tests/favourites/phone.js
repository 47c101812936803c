import { partOfCampsite } from "@campfern/common/offline";
import NetInfo from "@react-native-community/netinfo";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import App from "../../../App";
import { rememberAccount } from "../../services/account/accountStore";
import { openOfflineStore } from "../../services/offline/store";
import { queryClient } from "../../services/queryClient";
import { aSite } from "../campsite/aSite";
import { CAMPER, fakeServer } from "../support/fakeServer";

const createdAt = "2026-05-01T10:00:00.000Z";
const cover = { id: "photo", url: "/full.jpg", thumbnailUrl: "/thumbnail.jpg" };

export const SITES = ["Fern Hollow", "Willow Bend", "High Pasture", "Old Mill"].map((name, index) =>
  aSite({
    ...{ id: `site-${index}`, name, lat: 42.5 + index / 100, lon: 1.5 },
    ...{ ownerUserIds: [], updatedAt: createdAt, cover: index === 0 ? cover : null },
  }),
);

export const COLLECTION = {
  id: "summer",
  name: "Summer 26/27",
  campsiteIds: SITES.map(({ id }) => id),
  preview: SITES.slice(1).reverse(),
};

const points = [
  [42.4, 1.4],
  [42.5, 1.5],
];
const ROUTE = {
  ...{ id: "route", campsiteId: SITES[0].id, campsite: SITES[0], fromName: "Millbrook" },
  ...{ mode: "car", distanceM: 3000, sketch: points, createdAt },
};

export const REVIEW = {
  ...{ id: "review", userId: "sam", author: { id: "sam", displayName: "Sam" }, reply: null },
  ...{ rating: 4, text: "Level pitches and a quiet night.", language: "en", createdAt },
};

const spread = { 1: 0, 2: 0, 3: 0, 4: 1, 5: 0 };
const reviews = { items: [REVIEW], nextCursor: null, mine: null, spread };
const PARTS = [
  ["collections", COLLECTION],
  ["routes", ROUTE],
  ...SITES.map((site) => [partOfCampsite(site.id), { id: site.id, campsite: site, reviews }]),
];

const giving = (data) => () => ({ data });

/** What the server answers for an account with one collection and one route. */
export const ANSWERS = {
  "GET /collections": giving({ items: [COLLECTION] }),
  "GET /me/routes/summaries": giving({ items: [ROUTE] }),
  "GET /me/routes/route": giving({ ...ROUTE, points, steps: [] }),
  "GET https://campfern.example/thumbnail.jpg": giving(new Uint8Array([255, 216, 255]).buffer),
  "GET /me/offline": giving({ parts: Object.fromEntries(PARTS.map(([name]) => [name, "1"])) }),
  ...Object.fromEntries(
    PARTS.map(([name, item]) => [
      `GET /me/offline/${name}`,
      giving({ version: "1", items: [{ ...item, version: name }] }),
    ]),
  ),
};

export function signInWithPlusFor(milliseconds) {
  const entitlement = { expiresAt: new Date(Date.now() + milliseconds).toISOString() };
  return act(() => rememberAccount({ token: "secret", user: { ...CAMPER, entitlement } }));
}

let running;

/** Starts the app at `path` with nothing in memory. Resolves to the requests that it goes on to make. */
export async function coldStart(path, { online = false, answers } = {}) {
  await running?.unmount();
  await openOfflineStore(null);
  for (const query of queryClient.getQueryCache().getAll()) query.reset();

  const requests = fakeServer(answers);
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: online, isInternetReachable: online });
    return () => {};
  });
  Linking.getInitialURL.mockResolvedValue(`campfern://${path}`);
  running = await render(<App apiUrl="https://campfern.example" />);
  return requests;
}

export const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));
