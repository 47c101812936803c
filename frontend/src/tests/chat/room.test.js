import { HEARTBEAT_MS } from "@campfern/common/chat";
import fc from "fast-check";

import { accountStore, rememberAccount } from "../../services/account/accountStore";
import { setServerOrigin } from "../../services/api/client";
import { linkRoom } from "../../services/chat/link";
import { createRoom, showSent } from "../../services/chat/room";
import { queryClient } from "../../services/queryClient";
import { CAMPER, fakeServer, refusal } from "../support/fakeServer";

const settle = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

let sockets;

beforeEach(async () => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = jest.fn(function () {
    sockets.push(Object.assign(this, { send: jest.fn(), close: jest.fn() }));
  });
  setServerOrigin("https://campfern.example");
  await rememberAccount({ token: "secret", user: CAMPER });
  queryClient.clear();
});

/** A room as the server keeps one, with pages of three. Each change returns its frame. */
function modelRoom() {
  const all = [];
  let revision = 0;
  const present = ({ id, position }) => ({ id, position, userId: CAMPER.id, country: "FR" });
  const frameOf = (row) =>
    row.hidden ? { type: "hidden", id: row.id } : { type: "updated", message: present(row) };
  const visible = () => all.filter(({ hidden }) => !hidden).map(present);

  function page({ after, before, revision: known }) {
    const beyond = visible().filter(({ position }) =>
      after ? position > after : position < (before ?? Infinity),
    );
    return {
      items: after ? beyond.slice(0, 3) : beyond.slice(-3),
      nextCursor: beyond.length > 3 ? "more" : null,
      revised: all.filter((row) => row.position <= after && row.revision > known).map(frameOf),
      revision,
      blockedIds: [],
    };
  }

  function post() {
    revision += 1;
    all.push({ id: String(revision), position: revision });
    return { type: "message", message: present(all.at(-1)) };
  }

  function hideOrRestore(fromEnd) {
    const row = all.at(-1 - (fromEnd % all.length));
    revision += 1;
    return { ...frameOf(Object.assign(row, { hidden: !row.hidden, revision })), revision };
  }

  return { page, post, hideOrRestore, visible };
}

test("however frames, pages and drops interleave, the app ends with the server's room", async () => {
  const step = fc.constantFrom(
    "post",
    "send",
    "revise",
    "frame",
    "frame",
    "answer",
    "drop",
    "join",
    "older",
  );
  const anySteps = fc.array(fc.tuple(step, fc.nat(6)), { minLength: 30 });

  const property = fc.asyncProperty(anySteps, async (steps) => {
    queryClient.clear();
    const [server, room] = [modelRoom(), createRoom(CAMPER.id, "FR")];
    const held = () => queryClient.getQueryData(room.queryKey);
    const answers = [];
    let wire = null;
    fakeServer({
      "GET /chat/FR"({ params }) {
        const data = server.page(params);
        return new Promise((resolve) => answers.push(() => resolve({ data })));
      },
    });
    function fanOut(frame) {
      wire?.push(frame);
      return frame;
    }
    const moves = {
      post: () => fanOut(server.post()),
      send: () => showSent(fanOut(server.post()).message),
      revise: (which) => fanOut(server.hideOrRestore(which)),
      frame: () => wire?.length && room.hear(wire.shift()),
      answer: () => answers.shift()?.(),
      older: () => held()?.hasOlder && room.loadOlder(),
      drop() {
        wire = null;
        room.loseStep();
      },
      join() {
        wire = [];
        room.fallInStep();
      },
    };
    async function drain() {
      for (await settle(); answers.length + wire.length > 0; await settle()) {
        moves.answer();
        moves.frame();
      }
    }

    for (let count = 0; count < 5; count += 1) server.post();
    room.catchUp();
    for (const [name, which] of steps) {
      moves[name](which);
      await settle();
    }
    if (!wire) moves.join();
    for (await drain(); held().hasNewer || held().hasOlder; await drain()) {
      (held().hasNewer ? room.catchUp : room.loadOlder)();
    }
    expect(held().messages).toEqual(server.visible());
  });
  await fc.assert(property, { seed: 5, numRuns: 1200 });
});

describe("the link", () => {
  const receive = (frame) => sockets.at(-1).onmessage({ data: JSON.stringify(frame) });
  const onState = jest.fn();
  let link;

  beforeEach(() => {
    fakeServer({ "GET /chat/FR": () => ({ data: modelRoom().page({}) }) });
    link = linkRoom(createRoom(CAMPER.id, "FR"), onState);
  });
  afterEach(() => link.stop());

  test("sends the token as a header, joins, and is live once it has caught up", async () => {
    expect(WebSocket).toHaveBeenCalledWith("wss://campfern.example/api/v1/chat/socket", null, {
      headers: { Authorization: "Bearer secret" },
    });
    sockets[0].onopen();
    expect(sockets[0].send).toHaveBeenCalledWith('{"type":"join","country":"FR"}');
    await receive({ type: "joined" });
    expect(onState).toHaveBeenLastCalledWith("live");
  });

  test("gives up a socket whose heartbeats stop", async () => {
    await receive({ type: "joined" });
    await settle(HEARTBEAT_MS);
    await receive({ type: "heartbeat" });
    await settle(HEARTBEAT_MS);
    expect(sockets[0].close).not.toHaveBeenCalled();
    await settle(HEARTBEAT_MS);
    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
  });

  test("waits longer after each failure, up to a limit", async () => {
    for (const seconds of [1, 2, 4, 8, 16, 30, 30]) {
      const failed = sockets.at(-1);
      failed.onclose();
      await settle(seconds * 500 - 1);
      expect(sockets.at(-1)).toBe(failed);
      for (let half = 0; half <= seconds && sockets.at(-1) === failed; half += 1) await settle(500);
      expect(sockets.at(-1)).not.toBe(failed);
    }
  });

  test("tries again when the catch-up fails", async () => {
    fakeServer({ "GET /chat/FR": () => refusal(503) });
    await receive({ type: "joined" });
    await settle(1000);
    expect(sockets).toHaveLength(2);
  });

  test("signs out when a refused handshake turns out to be a 401", async () => {
    fakeServer({ "GET /chat/FR": () => refusal(401, { code: "unauthenticated" }) });
    sockets[0].onclose();
    await settle(60_000);
    expect(accountStore.getState().user).toBeNull();
    expect(sockets).toHaveLength(1);
  });
});
