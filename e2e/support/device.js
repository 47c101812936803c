async function storedItems({ as: person, onboarded = true, language, homeCountry = "FR" }) {
  return {
    ...(onboarded && { preferences: JSON.stringify({ onboarded, language, homeCountry }) }),
    ...(person && { token: person.token, user: JSON.stringify((await person.get("/me")).body) }),
  };
}

/** So that no test runs past the device's midnight. These zones count hours west of Greenwich. */
function zoneAtNoon() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? "" : "+"}${hoursWest}`;
}

/**
 * Playwright's options for one device. It is a guest's unless it is signed in `as` a person, and it
 * refuses to say where it is unless it has a `position`.
 */
export async function describeDevice(origin, { language, position, ...state }) {
  const items = Object.entries(await storedItems({ language, ...state }));
  const localStorage = items.map(([name, value]) => ({ name: `campfern.${name}`, value }));
  return {
    baseURL: origin,
    locale: language,
    timezoneId: zoneAtNoon(),
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    permissions: position ? ["geolocation"] : [],
    geolocation: position && { latitude: position.lat, longitude: position.lon },
  };
}

export const appIsStored = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");

/** Cuts the network, once the app has stored its own files. */
export async function goOffline(page) {
  await appIsStored(page);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);

/** Starts the app afresh at `path`, with only what it has stored on the device. */
export const restartApp = (page, path = "/") => page.goto(path);

/** Grants the page no idle time, as Chromium does while someone keeps scrolling. */
export const neverIdle = (page) => page.addInitScript("window.requestIdleCallback = () => 1");
