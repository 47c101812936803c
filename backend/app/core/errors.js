/** An answer that the caller can act on. Anything else that is thrown is our own fault. */
export class Refusal extends Error {
  constructor(status, code, message, { fields, existingId, retryAfterMs, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { status, code, fields, existingId, retryAfterMs });
  }
}

/** A problem that the operator can fix. Commands print its message alone, with no stack. */
export class OperatorError extends Error {}

/** `fields` maps a path to a text key. */
export const invalid = (fields, message = `Check ${Object.keys(fields).join(", ")}.`) =>
  new Refusal(400, "invalid", message, { fields });

export const unauthenticated = () => new Refusal(401, "unauthenticated", "Sign in first.");

export const paidRequired = () => new Refusal(402, "paid_required", "This needs Campfern Plus.");

/** `reason` is the key of a text that tells the user why. */
export const forbidden = (message, reason) =>
  new Refusal(403, "forbidden", message, { fields: reason && { reason } });

export const notFound = (what) => new Refusal(404, "not_found", `There is no such ${what}.`);

/** `existingId` names a record of the caller's own that is in the way. */
export const conflict = (code, message, fields, existingId) =>
  new Refusal(409, code, message, { fields, existingId });

export const tooLarge = (message) => new Refusal(413, "too_large", message);

export const impossible = (code, message, fields) => new Refusal(422, code, message, { fields });

export const rateLimited = (retryAfterMs) =>
  new Refusal(429, "rate_limited", "Too many requests. Wait, then try again.", { retryAfterMs });

export const unavailable = (code, message, cause) => new Refusal(503, code, message, { cause });
