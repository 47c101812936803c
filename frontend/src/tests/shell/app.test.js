import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { AppState, BackHandler, Button, Linking, Platform } from "react-native";

import App from "../../../App";
import useAccountAction from "../../hooks/useAccountAction";
import { accountStore, forgetAccount, rememberAccount } from "../../services/account/accountStore";
import { addToComparison, comparisonStore } from "../../services/comparison";
import { preferencesStore, setPreferences } from "../../services/preferences";
import { queryClient } from "../../services/queryClient";
import { CAMPER, fakeServer } from "../support/fakeServer";

jest.mock("expo-linking", () => ({ createURL: () => "campfern://" }));
jest.mock("../../navigation/tabs", () => ({
  TABS: [
    {
      name: "Explore",
      path: "",
      title: "tabs.explore",
      icon: "map",
      useBadge: () => 120,
      load: async () => mockTab,
    },
  ],
}));

const save = jest.fn();
const mockTab = {
  default: function TabWithHeart() {
    const saveWithAccount = useAccountAction(save);
    return <Button title="Heart" onPress={() => saveWithAccount("campsite")} />;
  },
};

const appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
const setAppState = (state) => act(() => appStateListeners.forEach((listener) => listener(state)));
const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

function launch(link = null) {
  Linking.getInitialURL.mockResolvedValue(link);
  return render(<App apiUrl="https://campfern.example" />);
}

async function signInByCode() {
  await userEvent.paste(await screen.findByLabelText("E-mail address"), CAMPER.email);
  await press("Send code");
  await userEvent.paste(await screen.findByLabelText("Code"), "123456");
}

beforeEach(async () => {
  await forgetAccount();
  await setPreferences({ onboarded: true });
  fakeServer({
    "POST /auth/code": () => ({ status: 204 }),
    "POST /auth/verify": () => ({ data: { token: "secret", user: CAMPER } }),
  });
});
afterAll(() => queryClient.clear());

test("a first launch goes through onboarding to the tabs", async () => {
  await setPreferences({ onboarded: false });
  await launch();
  expect(await screen.findByText("United Kingdom")).toBeOnTheScreen();
  await press("Continue");
  await press("Not now");
  expect(await screen.findByRole("tab", { name: "Explore, new: 120" })).toHaveTextContent(/99\+/);
});

test("a guest's tap goes on after signing in, and not after giving up", async () => {
  await launch();
  await press("Heart");
  await press("Back");
  await press("Heart");
  expect(save).not.toHaveBeenCalled();

  await signInByCode();
  await waitFor(() => expect(save.mock.calls).toEqual([["campsite"]]));
});

test("a link to a screen that needs an account lands there after signing in", async () => {
  await launch("campfern://profile/name");
  await signInByCode();
  expect(await screen.findByDisplayValue("Robin")).toBeOnTheScreen();
  await press("Back");
  expect(await screen.findByRole("tab")).toBeOnTheScreen();
});

test("Android's back button goes from the code to the address, as the arrow does", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await launch("campfern://sign-in");
  await userEvent.paste(await screen.findByLabelText("E-mail address"), CAMPER.email);
  const android = jest.replaceProperty(Platform, "OS", "android");
  await press("Send code");
  await screen.findByLabelText("Code");
  await act(listen.mock.lastCall[1]);
  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(CAMPER.email);
  android.restore();
});

test("a launch does not wait for the server, and a resume asks it again", async () => {
  await rememberAccount({ token: "secret", user: CAMPER });
  const requests = fakeServer({ "GET /me": () => new Promise(() => {}) });
  await launch("campfern://profile/name");
  expect(await screen.findByDisplayValue("Robin")).toBeOnTheScreen();
  expect(requests[0].url).toBe("/me");

  fakeServer({ "GET /me": () => ({ data: { ...CAMPER, role: "moderator" } }) });
  await setAppState("background");
  await setAppState("active");
  await waitFor(() => expect(accountStore.getState().user.role).toBe("moderator"));
});

test("a guest's plans outlast their sign-in, but not their sign-out", async () => {
  const plans = () => [
    comparisonStore.getState().sites.length,
    preferencesStore.getState().chatCountry,
  ];
  await launch();
  await screen.findByRole("button", { name: "Heart" });
  await act(() =>
    Promise.all([addToComparison({ id: "site" }), setPreferences({ chatCountry: "NO" })]),
  );

  await act(() => rememberAccount({ token: "secret", user: CAMPER }));
  expect(plans()).toEqual([1, "NO"]);
  await act(() => forgetAccount());
  expect(plans()).toEqual([0, undefined]);
});
