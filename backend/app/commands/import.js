import { OperatorError } from "../core/errors.js";
import { isDatabaseOutage } from "../db/failures.js";
import { importFiles } from "../services/import/importFiles.js";
import { createProgress } from "./progress.js";

const REASONS = {
  private: "private",
  disused: "disused or closed",
  residents: "for residents only",
  refugees: "for refugees",
  joined: "mapped twice, such as a point and its outline",
  repeated: "listed more than once",
  unplaced: "with no usable position",
  unnamed: "with no name",
};

function describe(title, { added, updated, unchanged, hidden, skipped }) {
  const reasons = Object.entries(skipped).sort(([, a], [, b]) => b - a);
  const total = reasons.reduce((sum, [, count]) => sum + count, 0);
  const counts = { added, updated, unchanged, ...(hidden > 0 && { hidden }), skipped: total };
  return [
    `${title}: ${Object.entries(counts)
      .map(([outcome, count]) => `${count} ${outcome}`)
      .join(", ")}`,
    ...reasons.map(([reason, count]) => `  ${count} ${REASONS[reason]}`),
  ].join("\n");
}

function explained(error) {
  const isOurs = error instanceof OperatorError;
  if (!isOurs && !isDatabaseOutage(error)) return error;
  const problem = isOurs
    ? error.message
    : `The database failed: ${(error.cause ?? error).message}.`;
  return new OperatorError(`${problem}\nNothing was imported.`);
}

export default async function importCommand(ctx, files) {
  const progress = createProgress(process.stdout);
  const { campsites, places, emptyFiles } = await importFiles(ctx, files, {
    onProgress: progress.show,
  })
    .catch((error) => Promise.reject(explained(error)))
    .finally(progress.clear);

  for (const file of emptyFiles) {
    console.warn(`${file} holds nothing tagged tourism=camp_site, tourism=caravan_site or place.`);
  }
  if (campsites.skipped.unplaced) {
    console.warn(
      'Some campsites have no position. Ask Overpass for "out geom", and write GeoJSON in degrees (WGS 84).',
    );
  }
  console.log(describe("Campsites", campsites));
  console.log(describe("Places", places));
}
