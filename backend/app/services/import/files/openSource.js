import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { buffer } from "node:stream/consumers";

import { openJson } from "./json.js";
import { openPbf } from "./pbf.js";
import { FileProblem } from "./problems.js";

const FORMATS = [
  [/^\0\0..\n\tOSMHeader/s, openPbf],
  [/^(\xef\xbb\xbf)?\s*\{/, openJson],
];

const MISTAKES = [
  [/^(\xef\xbb\xbf)?\s*$/, "is empty."],
  [/<(!doctype )?html/i, "is an HTML page, probably a server's error message: download it again."],
  [/<osm[ >]/, "is OSM XML: convert it to .osm.pbf with `osmium cat`, or ask for [out:json]."],
  [/^(.\x8b|BZh|PK)/s, "is compressed: unpack it first."],
  [/^(\xff\xfe|\xfe\xff)/, "is UTF-16 text: save it as UTF-8."],
  [/^/, "is not an .osm.pbf extract, Overpass JSON or GeoJSON."],
];

/**
 * Tells a file's format by its first bytes, and resolves to `{ file, size, readPass }`. In every
 * format, `readPass` works as the one that `openPbf` gives.
 */
export async function openSource(file) {
  const details = await stat(file);
  if (details.isDirectory()) throw new FileProblem("is a folder: name the files in it.");
  if (!details.isFile()) throw new FileProblem("can be read only once: save it as a file first.");
  const start = (await buffer(createReadStream(file, { end: 4095 }))).toString("latin1");
  const choose = (choices) => choices.find(([pattern]) => pattern.test(start))?.[1];
  const open = choose(FORMATS);
  if (!open) throw new FileProblem(choose(MISTAKES));
  return { file, size: details.size, readPass: open(file) };
}
