import { OperatorError } from "../core/errors.js";
import { buildGraph } from "../services/routing/graph/buildGraph.js";
import { createProgress } from "./progress.js";

function explained(error) {
  if (!(error instanceof OperatorError) && !error.syscall) return error;
  const problem = error.syscall
    ? `DATA_DIR cannot be written to (${error.message}).`
    : error.message;
  return new OperatorError(`${problem}\nThe road graph was not changed.`);
}

/** A half-built graph is large, so Ctrl-C stops the build and lets it clear that away. */
export function stopSignal() {
  const stopping = new AbortController();
  for (const name of ["SIGINT", "SIGTERM"]) process.on(name, () => stopping.abort());
  return stopping.signal;
}

export default async function buildRouting(settings, files) {
  const progress = createProgress(process.stdout);
  const graph = await buildGraph(settings, files, {
    signal: stopSignal(),
    onProgress: progress.show,
  })
    .catch((error) => Promise.reject(explained(error)))
    .finally(progress.clear);

  console.log(`The road graph is in ${graph}.`);
  console.log(
    settings.valhallaUrl
      ? "Servers do not use it while VALHALLA_URL is set."
      : "Running servers use it from their next route.",
  );
}
