// Writes the format of https://wiki.openstreetmap.org/wiki/PBF_Format. The numbers are its fields'.
import { writeFile } from "node:fs/promises";
import { deflateSync } from "node:zlib";
import Pbf from "pbf";

const BLOCK_SIZE = 8000;
const TYPES = ["node", "way", "relation"];

function message(write) {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

const deltas = (numbers) => numbers.map((number, index) => number - (numbers[index - 1] ?? 0));

function frame(type, content) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
}

function writeNodes(pbf, nodes, indexOf) {
  const column = (key, scale) => deltas(nodes.map((node) => Math.round(node[key] * scale)));
  const tagsOf = ({ tags }) => (tags ? [...Object.entries(tags).flat().map(indexOf), 0] : 0);
  pbf.writePackedSVarint(1, column("id", 1));
  pbf.writePackedSVarint(8, column("lat", 1e7));
  pbf.writePackedSVarint(9, column("lon", 1e7));
  pbf.writePackedVarint(10, nodes.flatMap(tagsOf));
}

function writeWayOrRelation(pbf, { id, tags = {}, refs, members }, indexOf) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
  pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
  if (refs) return pbf.writePackedSVarint(8, deltas(refs));
  const column = (key) => members.map((member) => member[key]);
  pbf.writePackedVarint(8, column("role").map(indexOf));
  pbf.writePackedSVarint(9, deltas(column("ref")));
  pbf.writePackedVarint(
    10,
    column("type").map((type) => TYPES.indexOf(type)),
  );
}

function dataBlock(elements) {
  const strings = new Map([["", 0]]);
  const indexOf = (text) => strings.get(text) ?? strings.set(text, strings.size).get(text);
  const [{ type }] = elements;
  const items =
    type === "node"
      ? [message((pbf) => writeNodes(pbf, elements, indexOf))]
      : elements.map((element) => message((pbf) => writeWayOrRelation(pbf, element, indexOf)));
  const group = message((pbf) =>
    items.forEach((item) => pbf.writeBytesField(2 + TYPES.indexOf(type), item)),
  );
  const table = message((pbf) => strings.forEach((_, text) => pbf.writeStringField(1, text)));
  return frame(
    "OSMData",
    message((pbf) => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    }),
  );
}

async function* frames(elements) {
  const features = ["OsmSchema-V0.6", "DenseNodes"];
  yield frame(
    "OSMHeader",
    message((pbf) => features.forEach((name) => pbf.writeStringField(4, name))),
  );
  let block = [];
  for await (const element of elements) {
    if (block.length === BLOCK_SIZE || (block.length > 0 && block[0].type !== element.type)) {
      yield dataBlock(block);
      block = [];
    }
    block.push(element);
  }
  if (block.length > 0) yield dataBlock(block);
}

/**
 * Writes an .osm.pbf extract of elements as `openPbf` reads them. They may come from a generator,
 * so that an extract can be larger than memory.
 */
export const writeOsmPbf = (file, elements) => writeFile(file, frames(elements));
