import { createReadStream } from "node:fs";
import { getManyValues, none } from "stream-chain/core";
import { Assembler } from "stream-json/assembler.js";
import { jsonParser } from "stream-json/parser.js";

import { elementOfFeature } from "./geojson.js";
import { elementOfOverpass } from "./overpass.js";
import { FileProblem } from "./problems.js";

const LISTS = new Map([
  ["elements", elementOfOverpass],
  ["features", elementOfFeature],
]);

/** Yields a file's JSON tokens, many at a time: a stream of single tokens is several times slower. */
async function* readTokens(file, onRead) {
  const input = createReadStream(file);
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parser = jsonParser({ streamValues: false });

  function tokenise(bytes) {
    try {
      const tokens = parser(bytes === none ? none : decoder.decode(bytes, { stream: true }));
      return tokens === none ? [] : getManyValues(tokens);
    } catch ({ code, message }) {
      if (bytes === none)
        throw new FileProblem("is cut short, so its JSON is incomplete: download it again.");
      if (code === "ERR_ENCODING_INVALID_ENCODED_DATA")
        throw new FileProblem("is not UTF-8 text: save it as UTF-8.");
      throw new FileProblem(`is not valid JSON: ${message.replace(/^Parser [^:]*: /, "")}.`);
    }
  }

  for await (const bytes of input) {
    yield tokenise(bytes);
    onRead?.(input.bytesRead);
  }
  yield tokenise(none);
}

function checkDocument(document) {
  // Overpass answers a time-out with what it had found so far, and a remark at the very end.
  if (document.remark) {
    throw new FileProblem(`is an incomplete reply. Overpass says: ${document.remark}`);
  }
  if (![...LISTS.keys()].some((name) => Array.isArray(document[name]))) {
    throw new FileProblem('has neither the "elements" of Overpass nor the "features" of GeoJSON.');
  }
}

/** Opens Overpass JSON or GeoJSON for any number of passes, as `openPbf` opens an extract. */
export function openJson(file) {
  return async function* readPass({ only, onRead } = {}) {
    const assembler = new Assembler();
    for await (const tokens of readTokens(file, onRead)) {
      const elements = [];
      for (const token of tokens) {
        assembler.consume(token);
        const endsItem = token.name === "endObject" && assembler.depth === 2;
        const toElement =
          endsItem && Array.isArray(assembler.current) && LISTS.get(assembler.path[0]);
        // Taking each finished item out of its list keeps the document small.
        if (toElement) elements.push(toElement(assembler.current.pop()));
      }
      yield only ? elements.filter(({ type }) => type === only) : elements;
    }
    if (assembler.current.type === "Feature") yield [elementOfFeature(assembler.current)];
    else checkDocument(assembler.current);
  };
}
