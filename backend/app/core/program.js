import { OperatorError } from "./errors.js";

/** Runs an entry point. What the operator can fix ends it with a sentence, not a stack trace. */
export async function runProgram(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
