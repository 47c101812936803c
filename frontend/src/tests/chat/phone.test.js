import "@shopify/flash-list/jestSetup";

import { fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import App from "../../../App";
import { rememberAccount } from "../../services/account/accountStore";
import { setPreferences } from "../../services/preferences";
import { queryClient } from "../../services/queryClient";
import { CAMPER, fakeServer, refusal } from "../support/fakeServer";

jest.mock("expo-linking", () => ({ createURL: () => "campfern://" }));

const LAYLA = { id: "layla", displayName: "ليلى" };
const GREETING = {
  id: "greeting",
  position: 1,
  userId: LAYLA.id,
  author: LAYLA,
  text: "مرحبا!",
  createdAt: 0,
};

afterAll(() => queryClient.clear());

test("on a phone, text runs its own way, @ completes a name, and a refused message can be edited", async () => {
  globalThis.WebSocket = jest.fn(() => ({ close() {} }));
  const requests = fakeServer({
    "GET /chat/MA": () => ({
      data: { items: [GREETING], revision: 1, revised: [], blockedIds: [] },
    }),
    "POST /chat/MA": () => refusal(403, { code: "forbidden" }),
  });
  await setPreferences({ onboarded: true, pushOffered: true });
  await rememberAccount({ token: "secret", user: CAMPER });
  Linking.getInitialURL.mockResolvedValue("campfern://chat/ma");
  await render(<App apiUrl="https://campfern.example" />);
  const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

  expect(await screen.findByText(GREETING.text)).toHaveStyle({
    direction: "rtl",
    writingDirection: "rtl",
  });

  const composer = screen.getByLabelText("Message");
  await fireEvent.changeText(composer, "Hello @!");
  await fireEvent(composer, "selectionChange", {
    nativeEvent: { selection: { start: 7, end: 7 } },
  });
  await userEvent.press(screen.getAllByRole("button", { name: LAYLA.displayName }).at(-1));
  expect(composer).toHaveProp("selection", { start: 12, end: 12 });
  await press("Send");
  await waitFor(() => expect(composer).toHaveDisplayValue(""));

  await press("Edit");
  expect(composer).toHaveDisplayValue("Hello @ليلى !");
  expect(screen.queryByRole("button", { name: "Discard" })).toBeNull();
  expect(JSON.parse(requests.find(({ method }) => method === "post").data).mentions).toEqual([
    LAYLA.id,
  ]);
});
