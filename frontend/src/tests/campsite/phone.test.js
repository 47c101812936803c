import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking, Platform, Share } from "react-native";

import Cover from "../../components/campsite/Cover";
import { DialogProvider } from "../../context/DialogContext";
import useCampsiteActions from "../../hooks/useCampsiteActions";
import { setServerOrigin } from "../../services/api/client";
import { queryClient } from "../../services/queryClient";
import { aSite } from "./aSite";

jest.mock("@react-navigation/native", () => ({ useNavigation: jest.fn() }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const site = aSite({ name: "Larch Meadow", phone: "+44 1632 960 123" });
const link = `https://campfern.example/campsites/${site.id}`;

beforeAll(() => setServerOrigin("https://campfern.example"));
afterEach(() => jest.restoreAllMocks());
afterAll(() => queryClient.clear());

async function perform(action) {
  const { result } = await renderHook(() => useCampsiteActions(site), { wrapper: DialogProvider });
  await act(() => result.current[action]());
}

test.each([
  ["ios", { message: "Larch Meadow", url: link }],
  ["android", { title: "Larch Meadow", message: `Larch Meadow\n${link}` }],
])("the share sheet of %s gets the link where it looks for it", async (system, content) => {
  jest.replaceProperty(Platform, "OS", system);
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await perform("share");
  expect(Share.share).toHaveBeenCalledWith(content);
});

test("a device that cannot dial copies the number and says so", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("Unable to open URL"));
  await perform("call");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+441632960123");
  expect(setStringAsync).toHaveBeenCalledWith(site.phone);
  expect(screen.getByText(/has been copied/)).toBeOnTheScreen();
});

test("a cover loads its photo from the server, and draws the landscape if that fails", async () => {
  const cover = { url: "/photos/1", thumbnailUrl: "/photos/1/thumbnail" };
  await render(
    <QueryClientProvider client={queryClient}>
      <Cover site={{ ...site, cover }} thumbnail />
    </QueryClientProvider>,
  );
  const drawn = (name) => screen.container.queryAll(({ type }) => type === name);

  const [photo] = drawn("Image");
  expect(photo.props.source).toEqual({ uri: "https://campfern.example/photos/1/thumbnail" });
  await fireEvent(photo, "error");
  expect(drawn("RNSVGSvgView")).toHaveLength(1);
});
