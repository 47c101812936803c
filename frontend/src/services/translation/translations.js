import { createStore } from "zustand";

import { onAccountChange } from "../account/accountStore";
import { runFlow } from "./flow";

const UNTOUCHED = { status: "original" };

/** Kept by text, not by row, so that a translation outlives scrolling. Nothing goes to disk. */
export const translationsStore = createStore(() => ({}));

const keyOf = ({ text, source, target }) => `${source} ${target} ${text}`;

export const translationOf = (request, all = translationsStore.getState()) =>
  all[keyOf(request)] ?? UNTOUCHED;

const put = (request, translation) => translationsStore.setState({ [keyOf(request)]: translation });

export async function showTranslation(request, means) {
  const { result, attempt: earlier } = translationOf(request);
  if (result) return put(request, { status: "translated", result });

  earlier?.abort();
  const attempt = new AbortController();
  const { signal } = attempt;
  const update = (translation) => signal.aborted || put(request, translation);
  const report = (status) => update({ status, attempt });
  report("original");
  update(await runFlow(request, { ...means, report, signal }));
}

/** Also gives up on a translation that is under way. A finished one is kept for the next tap. */
export function showOriginal(request) {
  const { result, attempt } = translationOf(request);
  attempt?.abort();
  put(request, { status: "original", result });
}

onAccountChange(() => {
  for (const { attempt } of Object.values(translationsStore.getState())) attempt?.abort();
  translationsStore.setState({}, true);
});
