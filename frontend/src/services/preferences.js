import { createStore } from "zustand";

import { settings } from "../database/settings";
import { applyLanguage } from "../i18n";
import { deviceCountry, deviceLanguage } from "../i18n/deviceLocale";
import { applyDirection } from "../i18n/direction";

const KEY = "preferences";

/** What was chosen on this device, by a guest or by any account. */
export const preferencesStore = createStore(() => ({
  language: deviceLanguage(),
  homeCountry: deviceCountry(),
  onboarded: false,
}));

export async function restorePreferences() {
  preferencesStore.setState((await settings.get(KEY)) ?? {});
  const { language } = preferencesStore.getState();
  await applyLanguage(language);
  await applyDirection(language, { mayRestart: false });
}

export function setPreferences(changes) {
  preferencesStore.setState(changes);
  return settings.set(KEY, preferencesStore.getState());
}

/** Rejects, and changes nothing, when a browser cannot fetch the language. */
export async function chooseLanguage(language) {
  await applyLanguage(language);
  await setPreferences({ language });
  await applyDirection(language, { mayRestart: true });
}
