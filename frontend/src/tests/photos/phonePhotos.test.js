import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Directory, disk, modified, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { version } from "expo-image-picker/package.json";
import { Linking, Platform } from "react-native";

import PrivateImage from "../../components/photos/PrivateImage";
import { DialogProvider } from "../../context/DialogContext";
import { eraseAccountData } from "../../database/accountData";
import useReturnToPick from "../../hooks/useReturnToPick";
import PhotoUploadScreen from "../../screens/photos/PhotoUploadScreen";
import { forgetAccount, rememberAccount } from "../../services/account/accountStore";
import { setServerOrigin } from "../../services/api/client";
import { enqueue, eraseOutbox, startOutbox } from "../../services/outbox/outbox";
import { outboxRows } from "../../services/outbox/rows";
import { queryClient } from "../../services/queryClient";
import { CAMPER, fakeServer } from "../support/fakeServer";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
}));

const KEPT = /^file:\/\/\/documents\/unsent-photos\/camper\/[\w-]+\.jpg$/;

const files = () => [...disk.keys()];
const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));
const saved = jest.fn();

/** As the picker gives it: a copy in the cache. */
function picked(name, { bytes = 100, width = 4032 } = {}) {
  const uri = `file:///cache/ImagePicker/${name}.heic`;
  disk.set(uri, Buffer.alloc(bytes));
  return { uri, width, height: width * 0.75 };
}

async function pick(...assets) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  await press("From library");
}

function manipulate(source) {
  async function saveAsync(options) {
    saved(options);
    if (disk.get(source).length === 0) throw new Error("Could not load the image");
    const uri = `${source}.jpg`;
    disk.set(uri, disk.get(source));
    return { uri, width: 2048, height: 1536 };
  }
  return { release() {}, renderAsync: async () => ({ release() {}, saveAsync }) };
}

const Stack = createNativeStackNavigator();
const formFor = (campsiteId) => ({ name: "PhotoUpload", params: { campsiteId } });

function Home() {
  useReturnToPick();
  return null;
}

const openApp = (...routes) =>
  render(
    <QueryClientProvider client={queryClient}>
      <DialogProvider>
        <NavigationContainer initialState={{ routes: [{ name: "Home" }, ...routes] }}>
          <Stack.Navigator>
            <Stack.Screen name="Home" component={Home} />
            <Stack.Screen name="PhotoUpload" component={PhotoUploadScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </DialogProvider>
    </QueryClientProvider>,
  );

beforeAll(() => {
  jest.useFakeTimers();
  setServerOrigin("https://campfern.example");
  return startOutbox();
});

beforeEach(async () => {
  fakeServer();
  ImageManipulator.manipulate.mockImplementation(manipulate);
  await rememberAccount({ token: "secret", user: CAMPER });
  await openApp(formFor("alder"));
});

afterEach(async () => {
  await forgetAccount();
  await eraseOutbox(CAMPER.id);
  await eraseAccountData(CAMPER.id);
  queryClient.clear();
  expect(files()).toEqual([]);
});

test("check 10: six photos stop at five, which are compressed, kept, sent and freed", async () => {
  await pick(...[..."abcdef"].map((name) => picked(name)));
  await screen.findByText("You can add up to 5 photos at a time, so the rest were left out.");
  expect(screen.getAllByRole("button", { name: /^Remove photo/ })).toHaveLength(5);
  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(5);
  expect(ImageManipulator.manipulate.mock.lastCall[1]).toEqual({ maxWidth: 2048, maxHeight: 2048 });
  expect(saved).toHaveBeenLastCalledWith({ format: "jpeg", compress: 0.8 });
  await waitFor(() => expect(files()).toEqual(Array(5).fill(expect.stringMatching(KEPT))));

  await press("Remove photo 5");
  await pick(picked("g"));
  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(1);
  await screen.findByText("You can add up to 5 photos at a time.");

  // Node's FormData turns a phone's file part into a string.
  const append = jest.spyOn(FormData.prototype, "append");
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  fakeServer({
    async "POST /photos"({ data, onUploadProgress }) {
      onUploadProgress({ progress: 0.4 });
      await held;
      return { data: { items: [{ id: data.get("id") }] } };
    },
  });
  await press("Upload");
  await screen.findByRole("progressbar", { value: { now: 40 } });
  await act(letThrough);
  await waitFor(() => expect(files()).toEqual([]));
  const file = { uri: expect.stringMatching(KEPT), type: "image/jpeg" };
  const sent = append.mock.calls.filter(([name]) => name === "file");
  expect(sent).toMatchObject(Array(5).fill(["file", file]));
});

test.each([
  ["android", "image/png", "webp"],
  ["android", "image/jpeg", "jpeg"],
  ["ios", "image/png", "jpeg"],
])("on %s an %s is saved as %s", async (system, mimeType, format) => {
  const phone = jest.replaceProperty(Platform, "OS", system);
  await pick({ ...picked("logo"), mimeType });
  await screen.findByRole("button", { name: "Remove photo 1" });
  phone.restore();
  expect(saved).toHaveBeenLastCalledWith({ format, compress: 0.8 });
});

test("a photo that is too large, absurd or unreadable is refused and leaves nothing", async () => {
  for (const [traits, reason] of [
    [{ bytes: 8 * 1024 * 1024 + 1 }, /over 8 MB/],
    [{ width: 40_000 }, /too many pixels/],
    [{ bytes: 0 }, /couldn’t be read/],
  ]) {
    await pick(picked("bad", traits));
    await screen.findByText(reason);
    await waitFor(() => expect(files()).toEqual([]));
  }
});

test("a denied camera is explained, with a link to the settings", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press("Take a photo");
  await screen.findByText(/allow the camera/);
  await press("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [picked("snap")] });
  await press("Take a photo");
  await screen.findByRole("button", { name: "Remove photo 1" });
});

describe("when Android ends the app behind the camera", () => {
  const PICKER_FOLDER = new Directory(Paths.cache, "ImagePicker");
  const photosInForm = () => screen.queryAllByRole("button", { name: /^Remove photo/ });
  const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
  let android;

  /** The draft has one photo, and the camera writes a second of `bytes` and never answers. */
  async function shootAndDie(bytes) {
    await pick(picked("first", { bytes: 1 }));
    await screen.findByRole("button", { name: "Remove photo 1" });
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
    await press("Take a photo");
    await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
    await screen.unmount();
    modified.set(picked("shot", { bytes }).uri, Date.now());
  }

  async function expectKept(sizes) {
    await waitFor(() => expect(photosInForm()).toHaveLength(sizes.length));
    await waitFor(() => expect(files()).toEqual(sizes.map(() => expect.stringMatching(KEPT))));
    expect([...disk.values()].map(({ length }) => length)).toEqual(sizes);
  }

  beforeEach(() => {
    android = jest.replaceProperty(Platform, "OS", "android");
    PICKER_FOLDER.create();
  });
  afterEach(() => {
    android.restore();
    PICKER_FOLDER.delete();
  });

  test("this is the expo-image-picker whose native source says where the camera writes", () => {
    expect(version).toMatch(/^58\./);
  });

  test("the form comes back, and the picker's pending result joins its draft", async () => {
    await shootAndDie(2);
    ImagePicker.getPendingResultAsync.mockImplementationOnce(async () => ({
      assets: [picked("copy", { bytes: 3 })],
    }));
    await openApp();
    await expectKept([1, 3]);
  });

  test("with no pending result the camera's own file does, and only once", async () => {
    await shootAndDie(2);
    await openApp();
    await expectKept([1, 2]);

    await screen.unmount();
    await openApp();
    await settle();
    expect(screen.queryByRole("button", { name: "Upload" })).toBeNull();
  });

  test("a camera that was closed adds nothing, whatever older picks left behind", async () => {
    modified.set(picked("older").uri, Date.now() - 1);
    await shootAndDie(0);
    await openApp();
    await waitFor(() => expect(ImagePicker.getPendingResultAsync).toHaveBeenCalled());
    await settle();
    expect(photosInForm()).toHaveLength(1);
    expect(screen.queryByText(/couldn’t be read/)).toBeNull();
  });

  test("a day later, the photo waits until its own form is opened", async () => {
    await shootAndDie(2);
    jest.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
    await openApp(formFor("birch"));
    await settle();
    expect(photosInForm()).toEqual([]);

    await screen.unmount();
    await openApp(formFor("alder"));
    await expectKept([1, 2]);
  });
});

test("an upload may crawl for any time, but one that stands still is tried again", async () => {
  await pick(picked("a"));
  const uploads = [];
  fakeServer({
    "POST /photos": (request) =>
      new Promise((resolve) => {
        uploads.push(request);
        request.signal.addEventListener("abort", () => resolve());
      }),
  });
  await act(() => onlineManager.setOnline(false));
  await press("Upload");
  await screen.findByText("Waiting to send");

  const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  await act(() => onlineManager.setOnline(true));
  for (const progress of [0.1, 0.2, 0.3]) {
    await pass(100);
    await act(() => uploads[0].onUploadProgress({ progress }));
  }
  expect(uploads).toHaveLength(1);
  await pass(125);
  expect(uploads).toHaveLength(2);
});

test("a photo whose file has gone is refused, not tried for ever", async () => {
  const payload = { id: "lost", campsiteId: "alder" };
  await act(() => enqueue({ kind: "addPhoto", lane: "photos", payload }));
  await waitFor(() => expect(outboxRows()[0].refusal.fields.reason).toBe("rules.photoGone"));
});

test("a private image is asked for with the token in a header", async () => {
  await screen.rerender(<PrivateImage path="/api/v1/photos/1/full.jpg" />);
  expect(screen.container.queryAll(({ type }) => type === "Image")[0].props.source).toEqual({
    uri: "https://campfern.example/api/v1/photos/1/full.jpg",
    headers: { Authorization: "Bearer secret" },
  });
});
