import { onlineManager, QueryObserver } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { eraseAccountData } from "../../database/accountData";
import useDraft from "../../hooks/useDraft";
import { forgetAccount, rememberAccount } from "../../services/account/accountStore";
import { api } from "../../services/api/client";
import { KINDS } from "../../services/outbox/kinds";
import { discardRow, enqueue, startOutbox } from "../../services/outbox/outbox";
import { outboxRows } from "../../services/outbox/rows";
import { queryClient } from "../../services/queryClient";
import { CAMPER, fakeServer, refusal } from "../support/fakeServer";

KINDS.note = {
  send: (payload, request) => api.post("/notes", payload, request),
  invalidates: () => [["notes"]],
};

const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const write = (text, more) => enqueue({ kind: "note", lane: "notes", payload: { text }, ...more });
const states = () => outboxRows().map(({ payload, state }) => `${payload.text} ${state}`);

async function signInAs(id) {
  await forgetAccount();
  await rememberAccount({ token: id, user: { ...CAMPER, id } });
  await pass();
}

/** Answers each note with `answer(text)`, and returns the texts in the order they arrived. */
function serveNotes(answer = () => ({})) {
  const arrived = [];
  fakeServer({
    "POST /notes"({ data }) {
      arrived.push(JSON.parse(data).text);
      return answer(arrived.at(-1));
    },
  });
  return arrived;
}

beforeAll(() => {
  jest.useFakeTimers();
  startOutbox();
});

beforeEach(async () => {
  onlineManager.setOnline(true);
  await eraseAccountData("robin");
  await signInAs("robin");
});

test("what is written offline stays with its account, and goes in order when online", async () => {
  const arrived = serveNotes();
  onlineManager.setOnline(false);
  await write("one");
  jest.setSystemTime(Date.now() - 60_000);
  await write("two");

  await signInAs("someone else");
  onlineManager.setOnline(true);
  await pass();
  expect([arrived, states()]).toEqual([[], []]);

  await signInAs("robin");
  expect([arrived, states()]).toEqual([["one", "two"], []]);
  await signInAs("robin");
  expect(arrived).toHaveLength(2);
});

test("a slow row holds up its own lane and no other", async () => {
  const arrived = serveNotes((text) => (text === "photo" ? new Promise(() => {}) : {}));
  await write("photo", { lane: "uploads" });
  await write("next photo", { lane: "uploads" });
  await write("message");
  await pass();
  expect(arrived).toEqual(["photo", "message"]);
  expect(states()).toEqual(["photo sending", "next photo waiting"]);
});

test("no answer, a 5xx and a 429 are tried again, the last no sooner than asked", async () => {
  const answers = [undefined, refusal(503), refusal(429, {}, { "retry-after": "30" }), {}];
  const arrived = serveNotes(() => answers.shift());
  await write("one");
  await pass(3000);
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await pass(29_000);
  expect([arrived.length, states()]).toEqual([3, ["one waiting"]]);
  await pass(1000);
  expect(states()).toEqual([]);
});

test("a 401 signs out and keeps the row for the next sign-in", async () => {
  serveNotes(() => refusal(401, { code: "unauthenticated" }));
  await write("one");
  await pass();
  expect(states()).toEqual([]);
  const arrived = serveNotes();
  await signInAs("robin");
  expect(arrived).toEqual(["one"]);
});

test("a refused row keeps its reason and holds nothing up, until edited or discarded", async () => {
  const arrived = serveNotes((text) => (text === "bad" ? refusal(400, { code: "invalid" }) : {}));
  for (const text of ["bad", "bad", "good"]) await write(text);
  await pass();
  await signInAs("robin");
  const [first, second] = outboxRows();
  expect([first.refusal.code, arrived]).toEqual(["invalid", ["bad", "bad", "good"]]);

  await discardRow(second);
  await write("better", { replaces: first.id });
  await pass();
  await signInAs("robin");
  expect([arrived.at(-1), states()]).toEqual(["better", []]);
});

test("a row that replaces one under way waits for it, and its refusal is not kept", async () => {
  let answerFirst;
  const arrived = serveNotes((text) =>
    text === "old" ? new Promise((resolve) => (answerFirst = resolve)) : {},
  );
  await write("old");
  await pass();
  await write("new", { replaces: outboxRows()[0].id });
  await pass();
  expect([arrived, states()]).toEqual([["old"], ["new waiting"]]);

  answerFirst(refusal(400, { code: "invalid" }));
  await pass();
  await signInAs("robin");
  expect([arrived, states()]).toEqual([["old", "new"], []]);
});

test("a conflict marks the device's data as out of date", async () => {
  serveNotes(() => refusal(409, { code: "already_reviewed" }));
  queryClient.setQueryData(["notes"], []);
  await write("second");
  await pass();
  expect(queryClient.getQueryState(["notes"]).isInvalidated).toBe(true);
});

test("a sent row stays until the data that replaces it has come", async () => {
  serveNotes();
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 500, []));
  const stopWatching = new QueryObserver(queryClient, { queryKey: ["notes"], queryFn }).subscribe(
    () => {},
  );
  await write("one");
  await pass(300);
  await write("two");
  await pass(400);
  expect(states()).toEqual(["one sent", "two sent"]);
  await pass(200);
  expect(states()).toEqual([]);
  stopWatching();
});

test("a draft comes back when its form opens again, until it is sent", async () => {
  async function openForm() {
    const { result, unmount } = await renderHook(() => {
      const form = useForm({ defaultValues: { text: "" } });
      return { ...form, forgetDraft: useDraft(form, "note") };
    });
    await act(pass);
    return { ...result.current, unmount };
  }
  const first = await openForm();
  await act(() => first.setValue("text", "Half a thought"));
  await first.unmount();

  const second = await openForm();
  expect(second.getValues()).toEqual({ text: "Half a thought" });
  await second.forgetDraft();
  await second.unmount();
  expect((await openForm()).getValues()).toEqual({ text: "" });
});
