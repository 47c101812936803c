import { fireEvent, screen } from "@testing-library/react-native";

import { rememberAccount } from "../../services/account/accountStore";
import { setPreferences } from "../../services/preferences";
import { queryClient } from "../../services/queryClient";
import { coldStart } from "../favourites/phone";
import { CAMPER } from "../support/fakeServer";

jest.mock("expo-linking", () => ({ createURL: () => "campfern://" }));

const SENT = { author: { id: "sam", displayName: "Sam" }, createdAt: "2026-05-01T10:00:00.000Z" };
const SITE = { id: "site", name: "Alder Bank", lat: 45, lon: 6, phone: null, website: null };

const SUGGESTION = {
  ...{ ...SENT, id: "suggestion", name: "Heron Field", lat: 45.002, lon: 6, note: "" },
  ...{ facilities: [], missingFacilities: [], nearby: [{ ...SITE, distanceM: 220 }] },
};
const CLAIM = {
  ...{ ...SENT, id: "claim", role: "staff", campsite: SITE, owners: [] },
  evidenceNote: "Ring us",
  evidencePhoto: { id: "licence", thumbnailUrl: "/api/v1/photos/licence/thumbnail.jpg" },
};

const counts = { reports: 0, suggestions: 1, corrections: 0, claims: 1 };
const pageOf = (item) => () => ({ data: { items: [item], nextCursor: null, counts } });

afterAll(() => queryClient.clear());

test("on a phone the queue draws its pins, and fetches evidence with the token", async () => {
  await setPreferences({ onboarded: true });
  await rememberAccount({ token: "token", user: { ...CAMPER, role: "moderator" } });
  await coldStart("moderation/suggestions", {
    online: true,
    answers: {
      "GET /moderation": () => ({ data: counts }),
      "GET /moderation/suggestions": pageOf(SUGGESTION),
      "GET /moderation/claims": pageOf(CLAIM),
    },
  });

  const measured = { nativeEvent: { layout: { width: 320, height: 200 } } };
  await fireEvent(await screen.findByLabelText("Map"), "layout", measured);
  for (const name of ["Heron Field", "Alder Bank"]) {
    expect(screen.getByRole("img", { name })).toBeOnTheScreen();
  }

  await fireEvent.press(screen.getByRole("tab", { name: /Claims/ }));
  await fireEvent.press(await screen.findByRole("link", { name: "Evidence photo" }));
  await screen.findByRole("button", { name: "Zoom in" });
  const [full] = screen.container.queryAll(({ props }) => /licence\/full/.test(props.source?.uri));
  expect(full.props.source.headers).toEqual({ Authorization: "Bearer token" });
});
