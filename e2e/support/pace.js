// PACE changes what comes first in the browser tests, to find the faults that depend on it.
import { setTimeout as sleep } from "node:timers/promises";
import { API_PREFIX } from "@campfern/backend/core/apiPrefix";

const paces = process.env.PACE?.split(",") ?? [];
if (!paces.every((pace) => ["hasty", "laggy"].includes(pace))) {
  throw new Error('PACE is "hasty", "laggy" or "hasty,laggy".');
}

const STRETCH = 4;
const LONGEST_LAG_MS = 500;

/** Runs in the page. Timers of over a second are time-outs, which tests wait for. */
function stretchTime(factor) {
  const hasFakeClock = !String(setTimeout).includes("[native code]");
  if (hasFakeClock) return;
  const { Date: RealDate, setTimeout: realTimeout } = window;
  const start = RealDate.now();
  const now = () => Math.round(start + (RealDate.now() - start) / factor);
  window.Date = new Proxy(RealDate, {
    construct: (_, given) => new RealDate(...(given.length > 0 ? given : [now()])),
    get: (_, name) => (name === "now" ? now : RealDate[name]),
  });
  window.setTimeout = (work, ms = 0, ...rest) =>
    realTimeout(work, ms <= 1000 ? ms * factor : ms, ...rest);
  const slowDown = ({ target }) =>
    target.getAnimations().forEach((animation) => (animation.playbackRate = 1 / factor));
  for (const begun of ["transitionrun", "animationstart"]) addEventListener(begun, slowDown, true);
}

/** "hasty" draws out a page's animations and short timers, as if the machine were much faster. */
export async function pacePage(page) {
  if (paces.includes("hasty")) await page.addInitScript(stretchTime, STRETCH);
}

/** "laggy" holds up API calls on their way in and out, so that they overtake each other. */
export function paceServer(app) {
  if (!paces.includes("laggy")) return;
  async function lag({ url, headers }) {
    const isFromApp = url.startsWith(API_PREFIX) && headers["user-agent"]?.includes("Chrome");
    if (isFromApp) await sleep(LONGEST_LAG_MS * Math.random() ** 3);
  }
  app.addHook("onRequest", lag).addHook("onSend", lag);
}
