import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { disk, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import sqliteStorage from "expo-sqlite/kv-store";

import { forgetAccount } from "../../services/account/accountStore";
import { clearOfflineStore, offlineBytes } from "../../services/offline/store";
import { setPreferences } from "../../services/preferences";
import { queryClient } from "../../services/queryClient";
import { fakeServer } from "../support/fakeServer";
import { ANSWERS, coldStart, COLLECTION, press, REVIEW, signInWithPlusFor, SITES } from "./phone";
import { readGpx } from "./readGpx";

jest.mock("expo-linking", () => ({ createURL: () => "campfern://" }));

const DAY_MS = 86_400_000;
const ENDED = "Subscription ended – offline access unavailable";
const INCOMPLETE = "Not everything is saved for offline use yet.";
const FOLDER = "file:///documents/offline/camper";

const downloadsAmong = (requests) =>
  requests.map(({ url }) => url).filter((url) => /offline|routes\/route|thumbnail/.test(url));

async function fillStore(answers = ANSWERS, until = "Available offline") {
  const requests = await coldStart("favourites", { online: true, answers });
  await waitFor(() => expect(downloadsAmong(requests)).not.toEqual([]));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await screen.findByText(until);
  return downloadsAmong(requests);
}

beforeEach(async () => {
  fakeServer();
  await setPreferences({ onboarded: true });
  await signInWithPlusFor(30 * DAY_MS);
});
afterEach(() => act(() => forgetAccount()));
afterAll(() => queryClient.clear());

test("with Plus, a cold start with no network has the campsites and the route", async () => {
  await fillStore();
  expect([...disk.keys()]).toEqual([`${FOLDER}/route-route.json`, `${FOLDER}/cover-photo.jpg`]);

  await coldStart("favourites");
  expect(await screen.findByText("Old Mill")).toBeOnTheScreen();
  await press(/Millbrook/);
  const measured = { nativeEvent: { layout: { y: 80, width: 390, height: 760 } } };
  await fireEvent(await screen.findByTestId("route-room"), "layout", measured);
  await fireEvent(screen.getByLabelText("Map"), "layout", measured);
  expect((await screen.findAllByTestId("polyline"))[0].props.coordinates).toHaveLength(2);
  expect(screen.getByTestId("url-tile").props.offlineMode).toBe(true);

  await coldStart("collections/summer");
  await press(/^Fern Hollow/);
  expect(await screen.findByText(REVIEW.text)).toBeOnTheScreen();
  const isKeptCover = ({ props }) => props.source?.uri === `${FOLDER}/cover-photo.jpg`;
  await waitFor(() => expect(screen.container.queryAll(isKeptCover)).not.toEqual([]));
});

test("expiry locks the store while offline, at once and from cold, and renewing unlocks it", async () => {
  await fillStore();
  await coldStart("favourites");
  await screen.findByText(COLLECTION.name);
  await signInWithPlusFor(200);
  expect(await screen.findByText(ENDED)).toBeOnTheScreen();

  for (const path of ["campsites/site-0", "collections/summer", "routes/route", "favourites"]) {
    await coldStart(path);
    expect(await screen.findByText(ENDED)).toBeOnTheScreen();
    expect(screen.queryByText(/Fern Hollow|Summer/)).toBeNull();
  }

  await signInWithPlusFor(30 * DAY_MS);
  expect(await screen.findByText(COLLECTION.name)).toBeOnTheScreen();
});

test("a phone that claims a network, but cannot reach the server, shows the lock too", async () => {
  await signInWithPlusFor(-DAY_MS);
  await coldStart("favourites", { online: true });
  expect(await screen.findByText(ENDED)).toBeOnTheScreen();
});

test("on a connection that passes nothing, the campsites show and GPX is shared", async () => {
  await fillStore();
  const silence = new Proxy({}, { get: () => () => new Promise(() => {}) });
  await coldStart("collections/summer", { online: true, answers: silence });
  expect(await screen.findByText("Fern Hollow")).toBeOnTheScreen();

  await press(`Options for ${COLLECTION.name}`);
  await press(/Export GPX/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri, mimeType]).toEqual([
    "file:///cache/Campfern-Summer-26-27.gpx",
    "application/gpx+xml",
  ]);
  const gpx = readGpx(await new File(uri).text());
  expect(gpx.all("wpt").map((each) => each.textOf("name"))).toEqual(SITES.map(({ name }) => name));
  expect(gpx.all("trk")).toHaveLength(1);
  disk.delete(uri);
});

test("a refresh that is cut short keeps what it got, and the next fetches only the rest", async () => {
  await fillStore({ ...ANSWERS, "GET /me/offline/campsites-2": undefined }, INCOMPLETE);
  await coldStart("campsites/site-0");
  expect(await screen.findByText(REVIEW.text)).toBeOnTheScreen();

  expect(await fillStore()).toEqual([
    "/me/offline",
    "/me/offline/campsites-2",
    "/me/offline/campsites-3",
    "/me/routes/route",
    "https://campfern.example/thumbnail.jpg",
  ]);

  await new File(FOLDER, "cover-old.jpg.part").write("half a picture");
  expect(await fillStore()).toEqual(["/me/offline"]);
  expect(disk.size).toBe(2);
});

test("a full phone is not told that its campsites are safe", async () => {
  const write = jest.spyOn(sqliteStorage, "setItem").mockRejectedValue(new Error("Disk full"));
  await fillStore(ANSWERS, INCOMPLETE);
  write.mockRestore();
  await press("Try again");
  await screen.findByText("Available offline");
  await coldStart("favourites");
  expect(await screen.findByText(COLLECTION.name)).toBeOnTheScreen();
});

test.each([
  ["clearing", clearOfflineStore],
  ["signing out", forgetAccount],
])("%s leaves nothing of the store on the phone", async (_, empty) => {
  await fillStore();
  expect(await offlineBytes()).toBeGreaterThan(1000);
  await act(() => empty());
  await waitFor(async () => expect(await sqliteStorage.getAllKeys()).toEqual([]));
  expect([disk.size, await offlineBytes()]).toEqual([0, 0]);
});
