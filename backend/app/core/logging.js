import { DrizzleQueryError } from "drizzle-orm";

const withoutAddresses = (text) => String(text).replace(/[^\s<"']+@[^\s>"']+/g, "(address)");

/** Drizzle's message holds the query's parameters, and a mail server's holds the recipient. */
function describeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    message: error instanceof DrizzleQueryError ? error.query : withoutAddresses(error.message),
    stack: error.stack?.replace(error.message, ""),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** Logs name the route's pattern, never the URL: that holds positions and search words. */
export const loggerOptions = (level, stream) => ({
  level,
  stream,
  serializers: {
    err: describeError,
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  },
});
