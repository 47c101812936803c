import { Buffer } from "node:buffer";

/** The phone's files by URI, each a Buffer. Like the real module, this throws where one is missing. */
export const disk = new Map();
/** When each was last modified, for a test to set. */
export const modified = new Map();
const folders = new Set(["file:///documents", "file:///cache"]);

const joined = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).join("/");
const parentOf = (path) => path.slice(0, path.lastIndexOf("/"));
const filesUnder = (folder) => [...disk.keys()].filter((uri) => uri.startsWith(folder.uri));

function mustExist({ exists, uri }) {
  if (!exists) throw new Error(`${uri} does not exist`);
}

export class File {
  constructor(...parts) {
    this.uri = joined(parts);
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  get lastModified() {
    return modified.get(this.uri) ?? null;
  }
  async write(content) {
    mustExist(new Directory(parentOf(this.uri)));
    disk.set(this.uri, Buffer.from(content));
  }
  async bytes() {
    mustExist(this);
    return disk.get(this.uri);
  }
  async text() {
    return (await this.bytes()).toString();
  }
  async move(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} exists already`);
    mustExist(this);
    mustExist(new Directory(parentOf(destination.uri)));
    disk.set(destination.uri, disk.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
  delete() {
    mustExist(this);
    disk.delete(this.uri);
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = `${joined(parts)}/`;
  }
  get exists() {
    return folders.has(joined([this]));
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists already`);
    const parent = new Directory(parentOf(joined([this])));
    if (intermediates && !parent.exists) parent.create({ intermediates });
    mustExist(parent);
    folders.add(joined([this]));
  }
  list() {
    mustExist(this);
    const inside = [...folders, ...disk.keys()].filter((uri) => parentOf(uri) === joined([this]));
    return inside.map((uri) => (folders.has(uri) ? new Directory(uri) : new File(uri)));
  }
  get size() {
    return filesUnder(this).reduce((sum, uri) => sum + disk.get(uri).length, 0);
  }
  delete() {
    mustExist(this);
    for (const uri of filesUnder(this)) disk.delete(uri);
    for (const path of folders) if (`${path}/`.startsWith(this.uri)) folders.delete(path);
  }
}

export const Paths = {
  document: new Directory("file:///documents"),
  cache: new Directory("file:///cache"),
};
