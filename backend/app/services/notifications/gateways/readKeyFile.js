import { readFileSync } from "node:fs";

import { OperatorError } from "../../../core/errors.js";

/** Gives `parse(text)`. Its failure is not passed on, since a parser's message may quote the key. */
export function readKeyFile(file, parse, advice) {
  try {
    return parse(readFileSync(file, "utf8"));
  } catch (error) {
    const problem = error.syscall ? `cannot be read (${error.code})` : "holds something else";
    throw new OperatorError(`${advice}: ${file} ${problem}.`);
  }
}
