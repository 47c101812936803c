/** The system beneath the browser. An iPad calls itself a Macintosh. */
export function deviceSystem() {
  if (/Android/.test(navigator.userAgent)) return "android";
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? "ios" : "other";
}
