import rateLimit, { normalizeIP } from "@fastify/rate-limit";

import { rateLimited } from "../core/errors.js";
import { MINUTE } from "../core/time.js";

/** Generous, since a whole campsite or a mobile carrier may be behind one address. */
export const COSTLY_CALLS = { max: 5000, timeWindow: 5 * MINUTE };

/** The caller's IPv4 address or IPv6 /64. A connection that has closed by now has neither. */
export const networkOf = (request) => normalizeIP(request.ip ?? "");

/** Limits each network's calls to routes with `config.costly`. Counting in memory takes no query. */
export async function limitCostlyRoutes(api) {
  await api.register(rateLimit, { global: false, keyGenerator: networkOf, ...COSTLY_CALLS });
  const countCall = api.createRateLimit();

  async function refuseExcess(request) {
    const { isExceeded, ttl } = await countCall(request);
    if (isExceeded) throw rateLimited(ttl);
  }

  api.addHook("onRoute", (route) => {
    if (route.config.costly) route.onRequest = refuseExcess;
  });
}
