// Where each field starts in a site's bytes.
const [LAT, LON, ID, FACTS] = [0, 8, 16, 52];

/**
 * A campsite as one object of the map gives it. An import holds all of them at once, so their bulk
 * is kept as bytes, outside a JavaScript heap that grows to four times what it holds.
 */
export class MappedSite {
  /** The other objects that map the same campsite. */
  parts;

  // A Buffer for each site would take as much heap as it saves.
  #memory;
  #offset;
  #length;

  constructor(osmId, { kind, leftOut, facts }, { lat, lon, outline }) {
    const bytes = Buffer.from(" ".repeat(FACTS) + JSON.stringify(facts));
    [this.#memory, this.#offset, this.#length] = [bytes.buffer, bytes.byteOffset, bytes.length];
    Object.assign(this, { osmId, kind, leftOut, lat, lon, outline });
  }

  get bytes() {
    return Buffer.from(this.#memory, this.#offset, this.#length);
  }

  get lat() {
    return this.bytes.readDoubleLE(LAT);
  }

  set lat(lat) {
    this.bytes.writeDoubleLE(lat, LAT);
  }

  get lon() {
    return this.bytes.readDoubleLE(LON);
  }

  set lon(lon) {
    this.bytes.writeDoubleLE(lon, LON);
  }

  /** Of the stored campsite that it matches, if any. */
  get id() {
    return this.bytes.toString("ascii", ID, FACTS).trim() || undefined;
  }

  set id(id) {
    this.bytes.write(id, ID);
  }

  get facts() {
    return JSON.parse(this.bytes.toString("utf8", FACTS));
  }
}
