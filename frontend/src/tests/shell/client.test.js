import NetInfo from "@react-native-community/netinfo";
import { AxiosError } from "axios";
import { t } from "i18next";

import { accountStore, forgetAccount, rememberAccount } from "../../services/account/accountStore";
import { api, apiAddress, setServerOrigin } from "../../services/api/client";
import { isOnline, watchConnection } from "../../services/connection";
import { errorText } from "../../utils/errorText";
import { CAMPER, fakeServer, refusal } from "../support/fakeServer";

const SIGNED_OUT = refusal(401, { code: "unauthenticated" });

function failureOf(answer) {
  fakeServer({ "GET /thing": answer });
  return api.get("/thing").catch((error) => error);
}

beforeEach(async () => {
  setServerOrigin("https://campfern.example/");
  await forgetAccount();
});

test("a call carries the bearer token and plain parameters, and gives the body", async () => {
  const requests = fakeServer({ "GET /campsites": () => ({ data: { items: [] } }) });
  await rememberAccount({ token: "secret", user: CAMPER });
  const params = { priceBands: [0, 1], q: "a&b", zoom: 0, cursor: null, facilities: [] };

  expect(await api.get("/campsites", { params })).toEqual({ items: [] });
  expect(requests[0].headers.Authorization).toBe("Bearer secret");
  expect(api.getUri(requests[0])).toBe(
    "https://campfern.example/api/v1/campsites?priceBands=0%2C1&q=a%26b&zoom=0",
  );
});

test("a call gives up after 10 s, which is told apart from having no network", async () => {
  let limit;
  const slow = await failureOf((request) => {
    limit = request.timeout;
    throw new AxiosError("timeout", AxiosError.ECONNABORTED, request);
  });

  expect(limit).toBe(10_000);
  expect(slow).toMatchObject({ status: null, code: "timeout", unanswered: true });
  expect(await failureOf()).toMatchObject({ status: null, code: "offline", unanswered: true });
});

test("a refusal keeps its details and nothing of the token", async () => {
  await rememberAccount({ token: "secret", user: CAMPER });
  const fields = { email: "validation.email" };
  const error = await failureOf(() =>
    refusal(429, { code: "rate_limited", fields }, { "retry-after": "450" }),
  );

  expect(error).toMatchObject({ status: 429, code: "rate_limited", fields, retryAfterMs: 450_000 });
  expect(error.unanswered).toBe(false);
  expect(JSON.stringify(error)).not.toContain("secret");
  expect(errorText(t, error)).toBe("Too many tries. Try again in 8 minutes.");
});

test.each([
  ["its code", refusal(402, { code: "paid_required" }), "errors.paid_required"],
  [
    "its reason",
    refusal(403, { code: "forbidden", fields: { reason: "validation.terms" } }),
    "validation.terms",
  ],
  ["a code that is newer than the app", refusal(409, { code: "new" }), "errors.unknown"],
  ["an outage", refusal(503, { code: "database_unavailable" }), "errors.internal"],
  ["a proxy's error page", { status: 502, data: "<html>" }, "errors.internal"],
  ["a proxy's size limit", { status: 413, data: "<html>" }, "errors.too_large"],
])("a failure is put in words by %s", async (name, answer, key) => {
  expect(errorText(t, await failureOf(() => answer))).toBe(t(key));
});

test("a Wi-Fi's own sign-in page is not taken for the server's answer", async () => {
  const portal = { data: "<html>", headers: { "content-type": "text/html; charset=utf-8" } };
  expect(await failureOf(() => portal)).toMatchObject({ code: "offline", unanswered: true });
});

test("a 401 signs the user out", async () => {
  await rememberAccount({ token: "stale", user: CAMPER });
  await failureOf(() => SIGNED_OUT);
  expect(accountStore.getState()).toMatchObject({ token: null, user: null, endedByServer: true });
});

test("a late 401 for an earlier token leaves the next account signed in", async () => {
  await rememberAccount({ token: "stale", user: CAMPER });
  await failureOf(async () => {
    await rememberAccount({ token: "fresh", user: CAMPER });
    return SIGNED_OUT;
  });
  expect(accountStore.getState().token).toBe("fresh");
});

test("the connection is probed on our own server, and a probe under way changes nothing", () => {
  watchConnection(apiAddress("/health"));
  const [report] = NetInfo.addEventListener.mock.lastCall;
  const onlineAfter = (isConnected, isInternetReachable) => {
    report({ isConnected, isInternetReachable });
    return isOnline();
  };

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: "https://campfern.example/api/v1/health",
    useNativeReachability: false,
  });
  expect(onlineAfter(null, null)).toBe(true);
  expect(onlineAfter(false, null)).toBe(false);
  expect(onlineAfter(true, null)).toBe(false);
  expect(onlineAfter(true, true)).toBe(true);
  expect(onlineAfter(true, false)).toBe(false);
});
