import { SECOND } from "../core/time.js";

/**
 * Shows `{ step, done?, total? }`. A terminal gets one line that is rewritten. A log gets a line for
 * each step, and another every few seconds while the step lasts.
 */
export function createProgress(output) {
  const pauseMs = output.isTTY ? SECOND / 10 : 5 * SECOND;
  let shown = {};

  function clear() {
    if (!output.isTTY) return;
    output.cursorTo(0);
    output.clearLine(0);
  }

  function show({ step, done, total }) {
    if (step === shown.step && Date.now() - shown.at < pauseMs) return;
    shown = { step, at: Date.now() };
    const line = total ? `${step}: ${Math.floor((100 * done) / total)}%` : step;
    clear();
    // A line that wraps cannot be rewritten.
    output.write(output.isTTY ? line.slice(1 - (output.columns || Infinity)) : `${line}\n`);
  }

  return { show, clear };
}
