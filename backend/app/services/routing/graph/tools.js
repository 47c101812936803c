import path from "node:path";
import { execa } from "execa";

import { OperatorError } from "../../../core/errors.js";

/** The lines of Valhalla's log at which something new begins. */
const STAGES = {
  "Running valhalla_build_tiles": "Reading the roads",
  "Creating graph edges": "Joining the roads up",
  "Enhancing local graph": "Working out speeds and turns",
  "Creating shortcuts": "Preparing for long routes",
  "Validating, finishing": "Checking the road graph",
};
const NO_ROADS = "Finished with 0 routable ways";

/** The package's own launcher reports a tool that crashed as a success, so we only ask it the way. */
export async function findTools() {
  try {
    await import("@valhallajs/valhallajs");
  } catch (error) {
    throw new OperatorError(
      `Valhalla cannot run on this machine (${error.message.split("\n")[0]}). It needs Linux with libbsd0, or Apple silicon. Elsewhere, set VALHALLA_URL.`,
    );
  }
  const launcher = execa({ preferLocal: true, localDir: import.meta.dirname });
  return (await launcher`valhalla print_bin_path`).stdout;
}

function explain({ signal, stderr, exitCode }) {
  if (signal === "SIGKILL") return "it was killed, probably for want of memory";
  const lastWords = stderr.trim().split("\n").at(-1);
  return lastWords.replace(/^\s*what\(\):\s*/, "") || (signal ?? `exit code ${exitCode}`);
}

/** Runs one of Valhalla's builders on `input`, in that file's folder. */
export async function runTool(tool, input, mjolnir, { signal, onProgress }) {
  const config = JSON.stringify({ logging: { type: "std_out", color: false }, mjolnir });
  // Paths are relative because the tools split an argument at each comma.
  const running = execa(tool, ["--inline-config", config, path.basename(input)], {
    cwd: path.dirname(input),
    cancelSignal: signal,
    buffer: { stdout: false },
    reject: false,
  });
  let hasRoads = true;
  for await (const line of running) {
    hasRoads &&= !line.includes(NO_ROADS);
    const begun = Object.keys(STAGES).find((words) => line.includes(words));
    if (begun) onProgress?.({ step: STAGES[begun] });
  }
  const result = await running;
  if (signal?.aborted) throw new OperatorError("The build was stopped.");
  if (!hasRoads) throw new OperatorError("There are no roads in this data.");
  if (result.failed) throw new OperatorError(`Valhalla failed: ${explain(result)}.`);
}
