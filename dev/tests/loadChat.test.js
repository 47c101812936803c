import assert from "node:assert/strict";
import { test } from "node:test";
import { readRoom } from "@campfern/backend/testing/chat";
import { startServer } from "@campfern/backend/testing/server";

import { loadChat } from "../demo/steps/loadChat.js";

test("the demo's rooms say that they are made up, show what chat can do, and load once", async (t) => {
  const server = await startServer();
  t.after(server.stop);
  assert.equal(await loadChat(server.ctx), await loadChat(server.ctx));

  const reader = await server.addPerson();
  assert.match((await readRoom(reader, "FJ")).items[0].text, /made up/);
  const { items } = await readRoom(reader, "FR");
  assert.deepEqual(
    new Set(items.map(({ language }) => language)),
    new Set(["en", "fr", "de", "nl"]),
  );
  for (const shows of [(one) => one.replyTo, (one) => one.colour, (one) => one.mentions[0]]) {
    assert.ok(items.some(shows));
  }
});
