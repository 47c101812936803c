import { on } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";

import { SECOND } from "../core/time.js";
import { preparedText } from "./prepared.js";

const CHANNEL = "campfern";
const ANSWER_WITHIN_MS = 5 * SECOND;
const PROBE_EVERY_MS = 10 * SECOND;
const RETRY_AFTER_MS = SECOND;

const notify = preparedText("announce", "select pg_notify($1, $2)");

/**
 * Tells every instance of `event`, in the order of commits, if and when the transaction commits.
 * An event holds ids and no text: PostgreSQL takes 8,000 bytes at most.
 */
export const announce = (ctx, event) => notify(ctx, [CHANNEL, JSON.stringify(event)]);

async function listenUntilLost(url, { onListening, onEvent, onLost }, signal) {
  const client = new pg.Client({
    connectionString: url,
    application_name: "campfern listener",
    connectionTimeoutMillis: ANSWER_WITHIN_MS,
    query_timeout: ANSWER_WITHIN_MS,
  });
  // The first error ends the loop below. A later one must not end the process.
  client.on("error", () => {});
  let probes;
  try {
    await client.connect();
    const notifications = on(client, "notification", { signal });
    await client.query(`listen ${CHANNEL}`);
    // A connection that only listens would never notice that it has died silently.
    const probe = () => client.query("select").catch((error) => client.emit("error", error));
    probes = setInterval(probe, PROBE_EVERY_MS);
    onListening();
    for await (const [{ payload }] of notifications) await onEvent(JSON.parse(payload));
  } catch (error) {
    if (!signal.aborted) onLost(error);
  } finally {
    clearInterval(probes);
    await client.end();
  }
}

/**
 * Calls `onEvent(event)` for one announcement after another, from `onListening()` until
 * `onLost(error)`, and then connects again. Resolves, after the first attempt, to a function that stops.
 */
export async function listenForAnnouncements(url, { onListening, onEvent, onLost }) {
  const stopping = new AbortController();
  const { signal } = stopping;
  let loop;

  async function keepListening(attempted) {
    const listener = {
      onEvent,
      onListening: () => attempted(onListening()),
      onLost: (error) => attempted(onLost(error)),
    };
    while (!signal.aborted) {
      await listenUntilLost(url, listener, signal);
      await sleep(RETRY_AFTER_MS, null, { signal }).catch(() => {});
    }
  }

  await new Promise((attempted) => (loop = keepListening(attempted)));
  return async () => {
    stopping.abort();
    await loop;
  };
}
