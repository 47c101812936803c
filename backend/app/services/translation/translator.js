import { baseLanguage } from "@campfern/common/languages";
import * as z from "zod";

import { impossible, Refusal, unavailable } from "../../core/errors.js";
import { SECOND } from "../../core/time.js";

const ANSWERS = {
  languages: z.array(z.object({ code: z.string() })),
  translate: z.object({
    translatedText: z.string().min(1),
    detectedLanguage: z.object({ language: z.string(), confidence: z.number() }).optional(),
  }),
};

// LibreTranslate's refusals have no codes.
const LACKS_MODEL = /not supported|not available as a target/;

const unsupported = () =>
  impossible("language_unsupported", "The translator lacks one of these languages.");

/** LibreTranslate's code for one of ours: `pt` rather than `pt-BR`, `zh-Hans` before `zh-Hant`. */
function codeFor(language, offered) {
  const codes = offered.map(({ code }) => code).sort();
  return codes.find((code) => baseLanguage(code) === language);
}

/** The client of the operator's LibreTranslate server, or null when there is none. */
export function createTranslator({ translateUrl }, { timeLimitMs = 25 * SECOND } = {}) {
  if (!translateUrl) return null;

  async function ask(action, request) {
    const url = new URL(translateUrl);
    url.pathname = url.pathname.replace(/\/*$/, `/${action}`);
    // A redirect would take the text to a server that the user did not agree to.
    const response = await fetch(url, { ...request, redirect: "error" });
    // An answer may quote the text, so nothing of it goes into an error.
    const answer = await response.json().catch(() => null);
    const { data } = ANSWERS[action].safeParse(answer);
    if (response.ok && data) return data;
    if (response.status === 400 && LACKS_MODEL.test(answer?.error)) throw unsupported();
    throw new Error(`LibreTranslate's answer to /${action} is of no use (${response.status})`);
  }

  async function translate({ text, target }) {
    const signal = AbortSignal.timeout(timeLimitMs);
    const code = codeFor(target, await ask("languages", { signal }));
    if (!code) throw unsupported();
    const { translatedText, detectedLanguage: detected } = await ask("translate", {
      method: "POST",
      headers: { "Content-Type": "application/json", "Accept-Language": "en" },
      body: JSON.stringify({ q: text, source: "auto", target: code, format: "text" }),
      signal,
    });
    // It takes a language that it lacks for English, with no confidence.
    if (detected?.confidence === 0) throw unsupported();
    return { text: translatedText, source: detected ? baseLanguage(detected.language) : null };
  }

  return {
    translate: (request) =>
      translate(request).catch((error) => {
        if (error instanceof Refusal) throw error;
        throw unavailable("translation_unavailable", "The translator failed. Try again.", error);
      }),
  };
}
