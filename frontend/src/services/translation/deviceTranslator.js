import { requireOptionalNativeModule } from "expo";
import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { Platform } from "react-native";

import { settings } from "../../database/settings";
import { TIME_LIMITS } from "./timeLimits";

// The library cannot say which packs a phone has, and Android would fetch one unasked.
const packKey = ({ source, target }) => `languagePack.${source}.${target}`;

const modelCode = (language) => (Platform.OS === "android" && language === "nb" ? "no" : language);

// On iOS all tasks share one hidden view, which the first to end takes away.
const inTurn = pLimit(Platform.OS === "ios" ? 1 : Infinity);

// Importing it throws where its native module is missing, as in Expo Go.
const loadLibrary = () =>
  requireOptionalNativeModule("ExpoTranslateText") && import("@bsky.app/expo-translate-text");

async function runModel({ text, source, target }, timeLimit) {
  const { onTranslateTask } = await loadLibrary();
  const task = {
    input: text,
    sourceLangCode: modelCode(source),
    targetLangCode: modelCode(target),
  };
  const { translatedTexts } = await inTurn(() => pTimeout(onTranslateTask(task), timeLimit));
  return translatedTexts;
}

/** Apple's Translation framework on iOS 18 and later, and Google's ML Kit on Android. */
export const deviceTranslator = {
  maker: Platform.select({ ios: "Apple", android: "Google" }),

  async availability(pair) {
    const library = await loadLibrary();
    if (!library?.isTranslationSupported()) return "unavailable";
    return (await settings.get(packKey(pair))) ?? "needsPack";
  },

  async download(pair) {
    try {
      // The library fetches a pack only in order to translate something.
      await runModel({ ...pair, text: "Campfern" }, TIME_LIMITS.download);
    } catch (error) {
      if (error.code === "INVALID_LANGUAGE") await settings.set(packKey(pair), "unavailable");
      throw error;
    }
    await settings.set(packKey(pair), "ready");
  },

  async translate(request) {
    try {
      return await runModel(request, TIME_LIMITS.translation);
    } catch (error) {
      // The pack may have been removed, so the next try offers it again.
      await settings.remove(packKey(request));
      throw error;
    }
  },
};
