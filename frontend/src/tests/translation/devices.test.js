const PAIR = { source: "nb", target: "en" };
const REQUEST = { ...PAIR, text: "Dusjen er kald" };

const mockLibrary = { isTranslationSupported: jest.fn(), onTranslateTask: jest.fn() };
const { isTranslationSupported, onTranslateTask } = mockLibrary;
const never = () => new Promise(() => {});

/** The Translator of a freshly installed app. */
async function onPhone(system, { hasNativeModule = true } = {}) {
  jest.resetModules();
  jest.doMock("expo", () => ({ requireOptionalNativeModule: () => (hasNativeModule ? {} : null) }));
  jest.doMock("@bsky.app/expo-translate-text", () => {
    if (!hasNativeModule) throw new Error("Cannot find native module");
    return mockLibrary;
  });
  const { Platform } = jest.requireActual("react-native");
  Object.assign(Platform, { OS: system, select: (choices) => choices[system] });
  return (await import("../../services/translation/deviceTranslator")).deviceTranslator;
}

beforeEach(() => {
  isTranslationSupported.mockReturnValue(true);
  onTranslateTask.mockResolvedValue({ translatedTexts: "The shower is cold" });
});
afterEach(() => jest.useRealTimers());

test("it is unavailable without the native module, and on an old system", async () => {
  const inExpoGo = await onPhone("android", { hasNativeModule: false });
  expect(await inExpoGo.availability(PAIR)).toBe("unavailable");
  isTranslationSupported.mockReturnValue(false);
  expect(await (await onPhone("ios")).availability(PAIR)).toBe("unavailable");
});

test.each([
  ["android", "no", "Google"],
  ["ios", "nb", "Apple"],
])("on %s, no pack is fetched until it is asked for", async (system, norwegian, maker) => {
  const translator = await onPhone(system);
  expect(await translator.availability(PAIR)).toBe("needsPack");
  expect(onTranslateTask).not.toHaveBeenCalled();

  await translator.download(PAIR);
  expect(await translator.availability(PAIR)).toBe("ready");
  expect(await translator.availability({ ...PAIR, source: "fr" })).toBe("needsPack");
  expect(await translator.translate(REQUEST)).toBe("The shower is cold");
  expect(onTranslateTask).toHaveBeenLastCalledWith({
    input: REQUEST.text,
    sourceLangCode: norwegian,
    targetLangCode: "en",
  });
  expect(translator.maker).toBe(maker);
});

test("a failed download is offered again, unless the phone lacks the language", async () => {
  const translator = await onPhone("android");
  const outcomes = { MODEL_DOWNLOAD_FAILED: "needsPack", INVALID_LANGUAGE: "unavailable" };
  for (const [code, availability] of Object.entries(outcomes)) {
    onTranslateTask.mockRejectedValueOnce(Object.assign(new Error("Refused"), { code }));
    await expect(translator.download(PAIR)).rejects.toThrow("Refused");
    expect(await translator.availability(PAIR)).toBe(availability);
  }
});

test("iOS runs one task at a time, and one that stalls does not hold up the next", async () => {
  const translator = await onPhone("ios");
  await translator.download(PAIR);
  jest.useFakeTimers();
  onTranslateTask.mockClear().mockImplementationOnce(never);
  const both = Promise.allSettled([translator.translate(REQUEST), translator.translate(REQUEST)]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(onTranslateTask).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(30_000);
  expect((await both).map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  expect(await translator.availability(PAIR)).toBe("needsPack");
});

test("a browser uses its Translator API where it has one", async () => {
  const { deviceTranslator } = await import("../../services/translation/deviceTranslator.web");
  expect(await deviceTranslator.availability(PAIR)).toBe("unavailable");

  const model = { translate: async (text) => text.toUpperCase(), destroy: jest.fn() };
  const create = jest.fn(async () => model);
  globalThis.Translator = { create, availability: async () => "downloadable" };
  expect(await deviceTranslator.availability(PAIR)).toBe("needsPack");
  await deviceTranslator.download(PAIR);
  expect(await deviceTranslator.translate(REQUEST)).toBe("DUSJEN ER KALD");
  expect(create).toHaveBeenLastCalledWith({ sourceLanguage: "nb", targetLanguage: "en" });
  expect(model.destroy).toHaveBeenCalledTimes(2);
});
