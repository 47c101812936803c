import { readdir } from "node:fs/promises";

import { API_PREFIX } from "../../app/core/apiPrefix.js";
import { addSite } from "../support/campsites.js";

const FOLDER = new URL("table/", import.meta.url);
const files = await Promise.all(
  (await readdir(FOLDER)).map((file) => import(new URL(file, FOLDER))),
);

/**
 * Every route, as `"METHOD /path": [statuses, prepare?]`. The statuses are what a guest, a stranger,
 * the author and a moderator get. `prepare({ server, site, author })` makes what the route acts on,
 * as the author, and resolves to a good request for it: `{ params?, query?, body? }`.
 */
export const ROUTE_TABLE = Object.assign({}, ...files.map((file) => file.default));

/** The outside parts that those routes call. Each file of the table may export its `parts`. */
export const PARTS = Object.assign({}, ...files.map((file) => file.parts));

/** A plugin for `startServer` that puts each API route's options in the map `routes`, by name. */
export const listingRoutes = (routes) => (app) =>
  app.addHook("onRoute", ({ method, url, ...options }) => {
    if (method !== "HEAD" && url.startsWith(API_PREFIX)) {
      routes.set(`${method} ${url.slice(API_PREFIX.length)}`, options);
    }
  });

export async function goodRequest(server, route, author) {
  const [method, pattern] = route.split(" ");
  const prepare = ROUTE_TABLE[route][1];
  return { method, pattern, ...(await prepare?.({ server, author, site: await addSite(server) })) };
}

export function addressOf({ pattern, params, query }) {
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  return `${path}?${new URLSearchParams(query)}`;
}

export const send = (person, request) =>
  person.call(request.method, addressOf(request), request.body);
