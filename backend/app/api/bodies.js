import { finished } from "node:stream";

import { rateLimited, unavailable } from "../core/errors.js";
import { SECOND } from "../core/time.js";
import { networkOf } from "./networks.js";

const MIB = 2 ** 20;

/** Guests have a room of their own, so that they cannot crowd out anyone's photos. */
export const BYTES_UNDER_WAY = {
  users: { each: 82 * MIB, all: 205 * MIB },
  guests: { each: 32 * MIB, all: 64 * MIB },
};
const LEAST_BYTES_COUNTED = MIB / 4;

/** Makes `reserve(who, bytes)`, which refuses or returns a function that gives the bytes back. */
function createRoom({ each, all }) {
  const bytesOf = new Map();
  let total = 0;

  function count(who, bytes) {
    total += bytes;
    bytesOf.set(who, (bytesOf.get(who) ?? 0) + bytes);
    if (bytesOf.get(who) === 0) bytesOf.delete(who);
  }

  return (who, bytes) => {
    if ((bytesOf.get(who) ?? 0) + bytes > each) throw rateLimited(5 * SECOND);
    if (total + bytes > all) throw unavailable("busy", "Too much is arriving. Try again soon.");
    count(who, bytes);
    return () => count(who, -bytes);
  };
}

/** Bodies are held in memory. This bounds the total for the routes that raise their `bodyLimit`. */
export function boundLargeBodies(api) {
  const [forUser, forGuest] = [BYTES_UNDER_WAY.users, BYTES_UNDER_WAY.guests].map(createRoom);

  async function reserveRoom(request, reply) {
    const { user, headers, routeOptions } = request;
    const stated = Math.min(headers["content-length"] ?? Infinity, routeOptions.bodyLimit);
    const bytes = Math.max(stated, LEAST_BYTES_COUNTED);
    finished(reply.raw, user ? forUser(user.id, bytes) : forGuest(networkOf(request), bytes));
  }

  api.addHook("onRoute", (route) => {
    if (route.bodyLimit) route.preParsing = reserveRoom;
  });
}

/** Many clients give every request a content type, also a DELETE that has no content. */
export function acceptEmptyBodies(api) {
  api.addHook("onRequest", ({ headers }, _reply, done) => {
    const hasBody = headers["content-length"] > 0 || headers["transfer-encoding"];
    if (!hasBody) delete headers["content-type"];
    done();
  });
}
