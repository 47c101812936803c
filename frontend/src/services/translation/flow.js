import { ApiError } from "../api/ApiError";
import { requestTranslation } from "../api/translation";
import { isOnline } from "../connection";
import { alwaysConsents, setAlwaysConsents } from "./consent";

const DECLINED = { status: "original" };
const NEEDS_CONNECTION = { status: "needsConnection" };

/** Resolves to null where the device cannot translate this, or the user prefers another way. */
async function onDevice({ text, ...pair }, { translator, ask, report }) {
  // A text taken to be in the reader's own language was too short to tell: only a server can try.
  if (pair.source === pair.target) return null;
  const availability = await translator.availability(pair);
  if (availability === "unavailable") return null;
  if (availability === "needsPack") {
    if (!isOnline()) return NEEDS_CONNECTION;
    const answer = await ask.toDownload();
    if (!answer) return DECLINED;
    if (answer === "anotherWay") return null;
    report("downloading");
    try {
      await translator.download(pair);
    } catch {
      return isOnline() ? null : NEEDS_CONNECTION;
    }
  }
  report("translating");
  const translated = await translator.translate({ text, ...pair });
  if (!translated) return null;
  return { status: "translated", result: { text: translated, maker: translator.maker } };
}

async function online(request, { userId, serverTranslates, ask, report, signal }) {
  if (!isOnline()) throw new ApiError({ code: "offline" });
  const hasConsent = serverTranslates && (await alwaysConsents(userId));
  if (signal.aborted) return DECLINED;
  if (!hasConsent) {
    report("original");
    const answer = await ask.toSend(request.text);
    if (!answer || signal.aborted) return DECLINED;
    if (answer === "always") await setAlwaysConsents(userId, true);
  }
  report("translating");
  const { text } = await requestTranslation(request, signal);
  return { status: "translated", result: { text, isOnline: true } };
}

/**
 * Tries the device first, then the server if the user consents, and resolves to the text's new
 * state. On the way it calls `report(status)`, and puts the questions in `ask` to the user.
 */
export async function runFlow(request, means) {
  try {
    return (await onDevice(request, means).catch(() => null)) ?? (await online(request, means));
  } catch (error) {
    return { status: "failed", error };
  }
}
