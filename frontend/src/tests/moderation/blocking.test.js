import { onlineManager } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import useBlockedIds from "../../hooks/useBlockedIds";
import { forgetAccount, rememberAccount } from "../../services/account/accountStore";
import { block, unblock } from "../../services/blocking";
import { discardRow, startOutbox } from "../../services/outbox/outbox";
import { outboxRows } from "../../services/outbox/rows";
import { CAMPER, fakeServer } from "../support/fakeServer";

const GUS = { id: "gus", displayName: "Gus" };
const noContent = () => ({ status: 204, data: "" });

let requests;
let blocked;

beforeAll(startOutbox);

beforeEach(async () => {
  requests = fakeServer({ "PUT /me/blocks/gus": noContent, "DELETE /me/blocks/gus": noContent });
  onlineManager.setOnline(false);
  await rememberAccount({ token: "token", user: CAMPER });
  blocked = (await renderHook(useBlockedIds)).result;
});

async function sendAll() {
  await act(() => onlineManager.setOnline(true));
  await waitFor(() => expect(outboxRows()).toEqual([]));
}

test("a block holds while it waits and once it is sent, but not for the next account", async () => {
  await act(() => block(GUS));
  expect(blocked.current).toEqual(["gus"]);
  await sendAll();
  expect(blocked.current).toEqual(["gus"]);
  await act(() => forgetAccount());
  expect(blocked.current).toEqual([]);
});

test("a discarded block hides nothing, and of several wishes only the last is sent", async () => {
  await act(() => block(GUS));
  await act(() => discardRow(outboxRows()[0]));
  expect(blocked.current).toEqual([]);

  for (const wish of [block, unblock, block, unblock]) await act(() => wish(GUS));
  expect(blocked.current).toEqual([]);
  await sendAll();
  expect(requests.map(({ method }) => method)).toEqual(["delete"]);
});
