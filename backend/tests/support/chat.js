import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { COUNTRIES } from "@campfern/common/countries";
import { eq, sql } from "drizzle-orm";
import WebSocket from "ws";

import { API_PREFIX } from "../../app/core/apiPrefix.js";
import { ago, MINUTE } from "../../app/core/time.js";
import { insertAll } from "../../app/db/bulk.js";
import { messages, rooms } from "../../app/models/chat.js";
import { ok } from "./community.js";

const unusedRooms = [...COUNTRIES];

/** A room that no other test of this process has been given. */
export const newRoom = () => unusedRooms.shift();

export const say = (person, country, text, fields) =>
  ok(person.post(`/chat/${country}`, { text, ...fields }));

export const readRoom = (person, country, query) => ok(person.get(`/chat/${country}`, query));

/** Makes a person's messages older, as if they had waited. */
export const letTimePass = ({ ctx }, person, seconds) =>
  ctx.db
    .update(messages)
    .set({ createdAt: sql`${messages.createdAt} - make_interval(secs => ${seconds})` })
    .where(eq(messages.userId, person.id));

/** Gives an empty room "Message 1" and onwards, ten minutes apart, by each of `people` in turn. */
export async function fillRoom({ ctx }, country, people, count) {
  const rows = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    country,
    position: index + 1,
    userId: people[index % people.length].id,
    text: `Message ${index + 1}`,
    language: "en",
    createdAt: ago((count - index) * 10 * MINUTE),
  }));
  await insertAll(ctx, messages, rows);
  await ctx.db.insert(rooms).values({ country, revision: count });
  return rows;
}

export const socketAddress = ({ origin }) =>
  `${origin.replace("http", "ws")}${API_PREFIX}/chat/socket`;

/**
 * A socket as a phone opens one. It keeps the `frames` that it has received; `next(type)` waits for
 * one and takes it out, and `closed` resolves to the close code.
 */
export async function connect(server, { token }, options) {
  const headers = { Authorization: `Bearer ${token}` };
  const socket = new WebSocket(socketAddress(server), { headers, ...options });
  const frames = [];
  socket.on("message", (data) => frames.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  async function next(type) {
    for (;;) {
      const index = frames.findIndex((frame) => frame.type === type);
      if (index >= 0) return frames.splice(index, 1)[0];
      if (socket.readyState === WebSocket.CLOSED)
        throw new Error(`Closed before a "${type}" frame`);
      await Promise.race([once(socket, "message"), closed]);
    }
  }

  return { socket, frames, closed, next, send: (frame) => socket.send(JSON.stringify(frame)) };
}

export async function joinRoom(server, person, country, options) {
  const client = await connect(server, person, options);
  client.send({ type: "join", country });
  await client.next("joined");
  return client;
}

export const nextMessage = async (client) => (await client.next("message")).message;

/** Resolves to the first truthy result of `attempt()`. It waits long enough for a very busy machine. */
export async function until(attempt) {
  const patience = AbortSignal.timeout(2 * MINUTE);
  while (!patience.aborted) {
    const result = await attempt();
    if (result) return result;
    await sleep(25);
  }
  throw new Error(`This never came true: ${attempt}`);
}
