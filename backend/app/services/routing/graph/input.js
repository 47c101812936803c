import { createReadStream } from "node:fs";
import { symlink } from "node:fs/promises";
import path from "node:path";
import { text } from "node:stream/consumers";

import { openPbf } from "../../import/files/pbf.js";
import { FileProblem, namingFile } from "../../import/files/problems.js";
import { writeOsmPbf } from "./writeOsmPbf.js";

const TYPE_ORDER = { node: 0, way: 1, relation: 2 };

const inFileOrder = (a, b) => TYPE_ORDER[a.type] - TYPE_ORDER[b.type] || a.id - b.id;

async function extensionOf(file, { alone }) {
  const start = await text(createReadStream(file, { end: 4095 }));
  if (start.includes("\tOSMHeader")) return "osm.pbf";
  if (alone && /<osm[ >]/.test(start)) return "osm";
  throw new FileProblem("is not an .osm.pbf extract.");
}

/** A place in an extract: its `batch` of elements, reversed so that the next is the last. */
function openCursor(file) {
  const batches = openPbf(file)();
  return {
    batch: [],
    ended: false,
    async refill() {
      const { value = [], done } = await namingFile(file, () => batches.next());
      Object.assign(this, { batch: value.reverse(), ended: done });
    },
  };
}

/** The elements of sorted extracts, in order. Of one that is in several, the last file's is kept. */
async function* merged(files, signal) {
  const cursors = files.map(openCursor);
  const nextOf = (cursor) => cursor.batch.at(-1);
  while (!signal?.aborted) {
    let first;
    for (const cursor of cursors) {
      while (!nextOf(cursor) && !cursor.ended) await cursor.refill();
      const next = nextOf(cursor);
      if (next && (!first || inFileOrder(next, first) <= 0)) first = next;
    }
    if (!first) return;
    for (const cursor of cursors) {
      if (nextOf(cursor) && inFileOrder(nextOf(cursor), first) === 0) cursor.batch.pop();
    }
    yield first;
  }
}

/**
 * Resolves to one file in `folder` that stands for all of `files`. Valhalla tells a format by the
 * file's name, and doubles the roads of extracts that overlap, or crashes on them.
 */
export async function prepareInput(files, folder, { signal, onProgress }) {
  const alone = files.length === 1;
  const [extension] = await Promise.all(
    files.map((file) => namingFile(file, () => extensionOf(file, { alone }))),
  );
  const input = path.join(folder, `roads.${extension}`);
  if (alone) {
    await symlink(path.resolve(files[0]), input);
  } else {
    onProgress?.({ step: "Merging the extracts" });
    await writeOsmPbf(input, merged(files, signal));
  }
  return input;
}
