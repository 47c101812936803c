import { BEARER_PROTOCOL } from "@campfern/common/chat";

import { forbidden, Refusal, unauthenticated } from "../core/errors.js";
import { isDatabaseOutage } from "../db/failures.js";
import { readToken } from "../services/accounts/sessions.js";
import { isModerator, requirePoster } from "../services/accounts/roles.js";
import { spendAllowance } from "../services/limits/allowances.js";

function requireUser(user) {
  if (!user) throw unauthenticated();
}

const GUARDS = {
  // Like `anyone`, but the answer is the same for all, so the token is not even read.
  public: () => {},
  anyone: () => {},
  signedIn: requireUser,
  poster(user) {
    requireUser(user);
    requirePoster(user);
  },
  moderator(user) {
    requireUser(user);
    if (!isModerator(user)) throw forbidden("This is for moderators.");
  },
};

function tokenAmong(protocols = "") {
  const offered = protocols.split(",").map((protocol) => protocol.trim());
  if (offered.includes(BEARER_PROTOCOL)) return offered.find((one) => one !== BEARER_PROTOCOL);
}

export const tokenOf = (headers) =>
  headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ??
  tokenAmong(headers["sec-websocket-protocol"]);

/** Sets `request.user`, and holds every route to the `config.access` that it must declare. */
export function guardRoutes(api, ctx) {
  api.decorateRequest("user", null);

  api.addHook("onRoute", ({ method, url, config }) => {
    if (!GUARDS[config?.access]) throw new Error(`${method} ${url} must say who may call it`);
  });

  api.addHook("onRequest", async (request, reply) => {
    const { access, creates } = request.routeOptions.config;
    const token = tokenOf(request.headers);
    if (token && access !== "public") {
      request.user = await readToken(ctx, token);
      // Also on an open route: the app must learn that it was signed out.
      requireUser(request.user);
    }
    GUARDS[access](request.user);
    if (creates) {
      // `createOnce` spends the allowance itself, once it knows that this is not a resend.
      reply.code(201);
    } else if (request.user && !["GET", "HEAD"].includes(request.method)) {
      await spendAllowance(ctx, "writes", request.user.id);
    }
  });

  // An account may be deleted after its request has passed the guard, and then any query may fail.
  api.setErrorHandler(async (error, { user, headers }) => {
    const isUnforeseen = !(error instanceof Refusal || isDatabaseOutage(error));
    if (user && isUnforeseen) requireUser(await readToken(ctx, tokenOf(headers)));
    throw error;
  });
}
