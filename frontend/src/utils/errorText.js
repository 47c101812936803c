const MINUTE_MS = 60_000;

/** What to tell the user about any failure. */
export function errorText(t, error) {
  if (error?.fields?.reason) return t([error.fields.reason, "errors.unknown"]);
  if (error?.retryAfterMs > MINUTE_MS) {
    return t("errors.waitMinutes", { count: Math.ceil(error.retryAfterMs / MINUTE_MS) });
  }
  const general = error?.status >= 500 ? "errors.internal" : "errors.unknown";
  return t([`errors.${error?.code}`, general]);
}
