import { focusManager } from "@tanstack/react-query";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import App from "../../../App";
import { rememberAccount } from "../../services/account/accountStore";
import { billingWithoutStore } from "../../services/plus/billing";
import { setPreferences } from "../../services/preferences";
import { queryClient } from "../../services/queryClient";
import { CAMPER, fakeServer } from "../support/fakeServer";

jest.mock("expo-linking", () => ({ createURL: () => "campfern://" }));

const signIn = () => rememberAccount({ token: "secret", user: CAMPER });

async function openProductionApp(path, billing = billingWithoutStore) {
  await Promise.all([setPreferences({ onboarded: true, homeCountry: "GB" }), signIn()]);
  Linking.getInitialURL.mockResolvedValue(`campfern://${path}`);
  fakeServer();
  await render(<App apiUrl="https://campfern.example" billing={billing} />);
}

afterAll(async () => {
  await act(signIn);
  queryClient.clear();
});

test("the banner does not promote a Plus that is not on sale", async () => {
  await openProductionApp("");
  await screen.findByText("Get routes that fit your vehicle");
  expect(queryClient.getQueryData(["plus", "plans"])).toEqual([]);
});

test("the Paywall sells nothing, and Restore finds a plan that the operator granted", async () => {
  await openProductionApp("plus");
  await screen.findByText("Campfern Plus is not on sale yet.");
  expect(screen.queryByText(/^(Subscribe|Manage subscription)$/)).toBeNull();

  const entitlement = { userId: CAMPER.id, plan: "yearly", expiresAt: "2099-06-15T12:00:00.000Z" };
  fakeServer({ "GET /me": () => ({ data: { ...CAMPER, entitlement } }) });
  await userEvent.press(screen.getByRole("button", { name: "Restore purchases" }));
  await screen.findByText(/^Yearly · Until .*2099$/);
});

test("Billing is asked for the entitlement at launch and on resume", async () => {
  const getEntitlement = jest.fn();
  const endsIn = (year) =>
    getEntitlement.mockResolvedValue({
      userId: CAMPER.id,
      plan: "yearly",
      expiresAt: `${year}-06-15T12:00:00.000Z`,
    });
  endsIn(2098);
  await openProductionApp("plus", { ...billingWithoutStore, getEntitlement });
  await screen.findByText(/^Yearly · Until .*2098$/);

  endsIn(2099);
  for (const focused of [false, true]) await act(() => focusManager.setFocused(focused));
  await screen.findByText(/^Yearly · Until .*2099$/);
});
