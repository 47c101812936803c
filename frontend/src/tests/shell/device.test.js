import { COUNTRIES } from "@campfern/common/countries";
import { LANGUAGES } from "@campfern/common/languages";
import { act, renderHook } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { getLocales } from "expo-localization";
import * as Location from "expo-location";
import { t } from "i18next";
import { I18nManager, Linking } from "react-native";

import { settings } from "../../database/settings";
import useLocation from "../../hooks/useLocation";
import { applyLanguage } from "../../i18n";
import { countryName, countryOptions } from "../../i18n/countries";
import { deviceCountry, deviceLanguage } from "../../i18n/deviceLocale";
import { locationStore, refreshLocation } from "../../services/location";
import { chooseLanguage, restorePreferences } from "../../services/preferences";
import { dotted } from "../../utils/format";
import { inInterfaceDirection } from "../../utils/textDirection";

const mockDialogs = { confirm: jest.fn(async () => true), toast: jest.fn() };
jest.mock("../../context/DialogContext", () => ({ useDialogs: () => mockDialogs }));
jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));

describe("location", () => {
  const GRANTED = { status: "granted", canAskAgain: true };
  const BLOCKED = { status: "denied", canAskAgain: false };

  async function request() {
    const { result } = await renderHook(useLocation);
    return act(() => result.current.request());
  }

  beforeEach(() => {
    locationStore.setState(locationStore.getInitialState());
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 42.5, longitude: 1.5 },
    });
  });
  afterEach(() => jest.useRealTimers());

  test("a launch or resume shows no dialog, and notices a withdrawn permission", async () => {
    Location.getForegroundPermissionsAsync
      .mockResolvedValueOnce(GRANTED)
      .mockResolvedValueOnce(BLOCKED);
    await refreshLocation();
    expect(locationStore.getState().position).toEqual({ lat: 42.5, lon: 1.5 });
    expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);

    await refreshLocation();
    expect(locationStore.getState()).toEqual({ status: "denied", position: null, locating: false });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("a fix a few steps from the last is no move", async () => {
    const latAfter = async (latitude) => {
      Location.getForegroundPermissionsAsync.mockResolvedValueOnce(GRANTED);
      Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude, longitude: 1.5 } });
      await refreshLocation();
      return locationStore.getState().position.lat;
    };
    expect(await latAfter(42.5)).toBe(42.5);
    expect(await latAfter(42.5003)).toBe(42.5);
    expect(await latAfter(42.501)).toBe(42.501);
  });

  test("a refusal is accepted, and asking again leads to the system's settings", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(BLOCKED);
    expect(await request()).toBeNull();
    expect(mockDialogs.confirm).not.toHaveBeenCalled();

    await request();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("a fix that never comes ends in a message", async () => {
    jest.useFakeTimers();
    Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    Location.getCurrentPositionAsync.mockImplementation(
      () => new Promise(() => jest.advanceTimersByTime(15_000)),
    );
    expect(await request()).toBeNull();
    expect(mockDialogs.toast).toHaveBeenCalledWith(t("errors.location.noFix"));
    expect(locationStore.getState().locating).toBe(false);
  });
});

describe("language and country", () => {
  afterEach(() => applyLanguage("en"));

  test("the defaults are the device's first language that we have and its first country", () => {
    getLocales.mockReturnValue([
      { languageTag: "qu-419", regionCode: "419" },
      { languageTag: "pt-BR", regionCode: "BR" },
    ]);
    expect([deviceLanguage(), deviceCountry()]).toEqual(["pt", "BR"]);
  });

  test.each(LANGUAGES)(
    "%s has a likely country, and a name for every country",
    async (language) => {
      getLocales.mockReturnValue([{ languageTag: language, regionCode: null }]);
      expect(COUNTRIES).toContain(deviceCountry());
      await applyLanguage(language);
      expect(countryOptions(language).filter(({ label }) => !label)).toEqual([]);
    },
  );

  test("countries go by their everyday names", () => {
    const names = ["CN", "MD", "TW", "GB"].map((code) => countryName(code, "en"));
    expect(names).toEqual(["China", "Moldova", "Taiwan", "United Kingdom"]);
  });

  test("choosing Arabic restarts the app mirrored, and a launch never restarts it", async () => {
    const forceRTL = jest.spyOn(I18nManager, "forceRTL");
    await chooseLanguage("de");
    expect(reloadAppAsync).not.toHaveBeenCalled();

    await chooseLanguage("ar");
    await restorePreferences();
    expect(forceRTL).toHaveBeenLastCalledWith(true);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test("leaving Arabic restarts too, once the choice is saved, even on an Arabic phone", async () => {
    const mirrored = jest.replaceProperty(I18nManager, "isRTL", true);
    const allowRTL = jest.spyOn(I18nManager, "allowRTL");
    reloadAppAsync.mockImplementationOnce(() => settings.get("preferences"));
    await chooseLanguage("ar");
    expect(reloadAppAsync).not.toHaveBeenCalled();

    await chooseLanguage("en");
    expect(allowRTL).toHaveBeenLastCalledWith(false);
    expect(await reloadAppAsync.mock.results[0].value).toMatchObject({ language: "en" });
    mirrored.restore();
  });

  test.each([
    ["en", ["Andorra", "5 km"], "Andorra · 5 km"],
    ["en", ["الرباط", "5 km"], "\u200eالرباط · \u200e5 km"],
    ["ar", ["الرباط", "5 كم"], "الرباط · 5 كم"],
    ["ar", ["Andorra", "5 كم"], "\u200fAndorra · \u200f5 كم"],
    ["ar", ["Fir & Fern <North>"], "Fir & Fern <North>"],
  ])("in %s, a line of %j keeps its order", async (language, parts, line) => {
    await applyLanguage(language);
    expect(inInterfaceDirection(dotted(...parts))).toBe(line);
  });
});
