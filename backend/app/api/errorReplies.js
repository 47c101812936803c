import { invalid, notFound, Refusal, tooLarge, unavailable } from "../core/errors.js";
import { SECOND } from "../core/time.js";
import { isDatabaseOutage, refersToDeletedRow } from "../db/failures.js";

const MAX_FIELDS_NAMED = 20;

/** Checks `input` against a zod schema, and gives `{ value }` or `{ error }`, as Fastify wants. */
export function checkInput(schema, input, partName) {
  const { data, error } = schema.safeParse(input);
  if (!error) return { value: data };
  const issues = error.issues.slice(0, MAX_FIELDS_NAMED);
  const fields = issues.map(({ path, message }) => [path.join(".") || partName, message]);
  return { error: invalid(Object.fromEntries(fields)) };
}

export function asRefusal(error) {
  if (error instanceof Refusal) return error;
  // Fastify and its plugins refuse malformed and oversized requests before a route sees them.
  if (error.statusCode === 413) return tooLarge("The request is too large.");
  if (error.statusCode < 500) return invalid(undefined, error.message);
  if (["ENOSPC", "EDQUOT", "EFBIG"].includes(error.code)) {
    return unavailable("storage_full", "The server has no room for this now. Try again later.");
  }
  if (isDatabaseOutage(error)) {
    return unavailable("database_unavailable", "The database does not answer. Try again soon.");
  }
  if (refersToDeletedRow(error)) return notFound("record any more");
  return new Refusal(500, "internal", "Something went wrong on the server.");
}

export function replyWithError(error, request, reply) {
  const { status, code, message, fields, existingId, retryAfterMs } = asRefusal(error);
  if (status >= 500) request.log.error({ req: request, err: error }, "A request failed");
  if (retryAfterMs) reply.header("Retry-After", Math.ceil(retryAfterMs / SECOND));
  return reply
    .code(status)
    .type("application/json")
    .send({ error: { code, message, fields, existingId } });
}
