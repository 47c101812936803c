import { SECOND } from "../core/time.js";

/**
 * Shows `{ step, done?, total? }` until `clear` is called. A terminal gets one line that is rewritten.
 * A log gets a line for each step, and another every few seconds while the step lasts.
 */
export function createProgress(output) {
  let [latest, timer] = [];

  function write(line) {
    if (!output.isTTY) return output.write(`${line}\n`);
    output.cursorTo(0);
    output.clearLine(0);
    // A line that wraps cannot be rewritten.
    output.write(line.slice(1 - (output.columns || Infinity)));
  }

  function writeAdvance(startedAt) {
    const { step, done, total } = latest;
    const seconds = Math.round((Date.now() - startedAt) / SECOND);
    write(`${step}: ${total ? `${Math.floor((100 * done) / total)}%` : `${seconds} s`}`);
  }

  function show(progress) {
    const isNewStep = progress.step !== latest?.step;
    latest = progress;
    if (!isNewStep) return;
    clearInterval(timer);
    timer = setInterval(writeAdvance, output.isTTY ? SECOND / 5 : 5 * SECOND, Date.now());
    write(progress.step);
  }

  function clear() {
    clearInterval(timer);
    if (output.isTTY) write("");
  }

  return { show, clear };
}
