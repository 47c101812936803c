import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

const ADDRESS = /[^\s<"']{1,64}@[^\s>"']+/g;
const COORDINATE = /(?<![\d.])\d{1,3}\.\d{4,}/g;

/** Errors quote what they failed on: a query's values, a piece of JSON, a mail's recipient. */
function messageOf(error) {
  if (error instanceof DrizzleQueryError) return error.query;
  // Class 22 is a value that PostgreSQL cannot take.
  if (error instanceof pg.DatabaseError && error.code.startsWith("22")) return error.routine;
  if (error instanceof SyntaxError) return "A text could not be parsed";
  return error.message.replace(ADDRESS, "(address)").replace(COORDINATE, "(number)");
}

function describeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    message: messageOf(error),
    stack: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).+/gm),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** Logs name the route's pattern, never the URL: that holds positions and search words. */
export const loggerOptions = (level, stream) => ({
  level,
  stream,
  // The WebSocket plugin logs the URL of a socket that was opened at the wrong route.
  redact: { paths: ["path"], remove: true },
  serializers: {
    err: describeError,
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  },
});
