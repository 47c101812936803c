import { createReadStream } from "node:fs";
import { finished } from "node:stream/promises";
import { inflateSync } from "node:zlib";
import { OSMTransform, parse } from "osm-pbf-parser-node";

import { FileProblem } from "./problems.js";

/** The format's own limit for a block once it is unpacked. */
const MAX_BLOCK_BYTES = 32 * 2 ** 20;

async function* packedBlocks(file, onRead) {
  const input = createReadStream(file, { highWaterMark: 2 ** 20 });
  const splitter = new OSMTransform({ writeRaw: true });
  // The splitter throws from write() on a damaged file. Behind pipe(), that would end the process.
  for await (const chunk of input) {
    splitter.write(chunk);
    for (let block = splitter.read(); block; block = splitter.read()) {
      if (Buffer.isBuffer(block)) yield block;
    }
    onRead?.(input.bytesRead);
  }
  await finished(splitter.end().resume());
}

// The parser's own errors are plain ones, most of which say only "input format error".
const problemOf = ({ message }) =>
  new FileProblem(
    message.startsWith("inflating")
      ? "is not packed with zlib, as extracts usually are: rewrite it with `osmium cat`."
      : "is cut short or damaged: download it again.",
  );

/**
 * Opens an .osm.pbf extract for any number of passes. Each call of the function that it returns
 * streams the file, and yields arrays of `{ type, id, tags? }` with a node's `lat` and `lon`, a
 * way's `refs` or a relation's `members`. `only` names the one type that a pass is after.
 */
export function openPbf(file) {
  // A later pass need not unpack a block that holds nothing of its type.
  const typesInBlock = [];

  return async function* readPass({ only, withTags = true, onRead } = {}) {
    const options = new OSMTransform({ withTags });
    let index = -1;
    try {
      for await (const block of packedBlocks(file, onRead)) {
        index += 1;
        if (only && typesInBlock[index]?.has(only) === false) continue;
        const elements = parse(inflateSync(block, { maxOutputLength: MAX_BLOCK_BYTES }), options);
        typesInBlock[index] ??= new Set(elements.map(({ type }) => type));
        yield only ? elements.filter(({ type }) => type === only) : elements;
      }
    } catch (error) {
      throw error.syscall ? error : problemOf(error);
    }
  };
}
