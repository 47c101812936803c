import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { forgetAccount } from "../../services/account/accountStore";
import { setPreferences } from "../../services/preferences";
import { queryClient } from "../../services/queryClient";
import { fakeServer, refusal } from "../support/fakeServer";
import { ANSWERS, coldStart, press, signInWithPlusFor } from "./phone";

jest.mock("expo-linking", () => ({ createURL: () => "campfern://" }));

const HOUR_MS = 3_600_000;

beforeAll(() => setPreferences({ onboarded: true }));
beforeEach(() => signInWithPlusFor(HOUR_MS));
afterEach(() => act(() => forgetAccount()));
afterAll(() => queryClient.clear());

test("a collection's typed name outlasts its sheet, until it has been used", async () => {
  const nameField = () => screen.queryByLabelText("Name");
  async function reopenAfter(button) {
    await press(button);
    await waitFor(() => expect(nameField()).toBeNull());
    await press("New collection");
  }
  await coldStart("favourites", { online: true, answers: ANSWERS });
  await press("New collection");
  await userEvent.paste(nameField(), "Lakes");

  await reopenAfter("Close");
  await screen.findByDisplayValue("Lakes");

  await reopenAfter("Create");
  expect(screen.getByText("Lakes")).toBeOnTheScreen();
  expect(nameField()).toHaveDisplayValue("");
});

test("saved routes that cannot be loaded offer a retry, and do not look like none", async () => {
  await signInWithPlusFor(-HOUR_MS);
  const answers = { ...ANSWERS, "GET /me/routes/summaries": () => refusal(503) };
  await coldStart("favourites", { online: true, answers });
  await screen.findByText("Saved routes");

  fakeServer(ANSWERS);
  await press("Try again");
  await screen.findByText("From Millbrook");
});
