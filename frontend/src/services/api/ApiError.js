const TIMEOUT_CODES = ["ECONNABORTED", "ETIMEDOUT"];

// A proxy in front of the server answers with a page of its own, which has no code of ours.
const CODE_BY_STATUS = { 413: "too_large", 429: "rate_limited" };

/** A failed call. With no answer, `status` is null and `code` is "timeout" or "offline". */
export class ApiError extends Error {
  name = "ApiError";

  constructor({ status = null, code, message = code, fields, existingId, retryAfterMs }) {
    super(message);
    const unanswered = status === null;
    Object.assign(this, { status, code, fields, existingId, retryAfterMs, unanswered });
  }

  /** Keeps nothing of the request, whose headers hold the token. */
  static fromAxios({ response, code }) {
    if (!response) {
      return new ApiError({ code: TIMEOUT_CODES.includes(code) ? "timeout" : "offline" });
    }
    const { status, data, headers } = response;
    return new ApiError({
      code: CODE_BY_STATUS[status] ?? "internal",
      ...data?.error,
      status,
      retryAfterMs: Number(headers["retry-after"]) * 1000 || undefined,
    });
  }
}
