import { getSystemErrorMap } from "node:util";

import { OperatorError } from "../../../core/errors.js";

/** What is wrong with a file, as the end of a sentence that starts with the file's name. */
export class FileProblem extends Error {}

function describe(error) {
  if (error instanceof FileProblem) return error.message;
  if (error.code === "ENOENT") return "is missing: there is no such file.";
  if (error.syscall) return `cannot be read: ${getSystemErrorMap().get(error.errno)[1]}.`;
}

/** Runs `work`, and turns a problem with the file into a sentence for the operator. */
export async function namingFile(file, work) {
  try {
    return await work();
  } catch (error) {
    const problem = describe(error);
    throw problem ? new OperatorError(`${file} ${problem}`, { cause: error }) : error;
  }
}
