import { serveTestLogins } from "./logins/serveTestLogins.js";

/** What development and the browser tests hand to buildServer in place of the outside world. */
export function createStandIns() {
  return { parts: {}, plugins: [serveTestLogins] };
}
