import { Buffer } from "node:buffer";
import { Directory, disk, File, modified, Paths } from "expo-file-system";

import { settings } from "../../database/settings";
import { tileCachePath } from "../../database/tileFiles";
import { clearTiles, keepTilesSwept, sweepTiles, tileBytes } from "../../services/tileCache";

const PNG = Buffer.from("89504e470d0a1a0a" + "0000000049454e44ae426082", "hex");
const MINUTE_MS = 60_000;

/** Stores a tile as react-native-maps does. */
async function cacheTile(path, { content = PNG, minutesAgo = 0 } = {}) {
  const [z, x, y] = path.split("/");
  const column = new Directory(`file://${tileCachePath()}`, z, x);
  column.create({ intermediates: true, idempotent: true });
  const file = new File(column, y);
  await file.write(content);
  modified.set(file.uri, Date.now() - minutesAgo * MINUTE_MS);
}

const cached = () => [...disk.keys()].map((uri) => uri.replace("file:///cache/tiles/", "")).sort();

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  disk.clear();
  await settings.remove("tilesSweptAt");
});

test("the map is given a plain path, with no scheme and no escapes", () => {
  jest.replaceProperty(Paths, "cache", new Directory("file:///data/My%20App/%2540scope/"));
  expect(tileCachePath()).toBe("/data/My App/%40scope/tiles");
});

test("past 500 MB, and not at it, the tiles used longest ago go", async () => {
  jest.spyOn(File.prototype, "size", "get").mockReturnValue(125_000_000);
  const ages = { "9/1/1": 40, "9/1/2": 10, "9/2/1": 30, "12/7/7": 20 };
  for (const [path, minutesAgo] of Object.entries(ages)) await cacheTile(path, { minutesAgo });
  await sweepTiles();
  expect(cached()).toHaveLength(4);

  // The oldest is looked at again, and two more arrive.
  for (const path of ["9/1/1", "3/0/0", "3/0/1"]) await cacheTile(path);
  await sweepTiles();
  expect(cached()).toEqual(["3/0/0", "3/0/1", "9/1/1", "9/1/2"]);
});

test("what is not a whole PNG goes, and a tile is not read again until it is used", async () => {
  await cacheTile("5/0/0", { minutesAgo: 5 });
  const bodies = ["", "<html>Log in to the Wi-Fi</html>", PNG.subarray(0, 12)];
  for (const [y, content] of bodies.entries()) await cacheTile(`5/1/${y}`, { content });
  await sweepTiles();
  expect(cached()).toEqual(["5/0/0"]);

  const read = jest.spyOn(File.prototype, "bytes");
  await cacheTile("5/2/0", { content: "" });
  await sweepTiles();
  expect(cached()).toEqual(["5/0/0"]);
  expect(read).toHaveBeenCalledTimes(1);
  expect(new Directory(Paths.cache, "tiles/5/1").exists).toBe(false);
});

test("a sweep works in short slices, and survives the cache being emptied under it", async () => {
  for (let n = 0; n < 300; n += 1) await cacheTile(`14/${n % 3}/${n}`);
  let reads = 0;
  jest.spyOn(performance, "now").mockImplementation(() => reads);
  jest.spyOn(File.prototype, "bytes").mockImplementation(async function read() {
    reads += 1;
    if (!this.exists) throw new Error("It is gone");
    return PNG;
  });

  const sweep = sweepTiles();
  await new Promise((resolve) => setTimeout(resolve));
  expect(reads).toBeLessThan(20);
  new Directory(Paths.cache, "tiles").delete();
  await sweep;
  expect(await tileBytes()).toBe(0);
});

test("clearing removes the tiles and no other file", async () => {
  await Promise.all([cacheTile("1/0/0"), cacheTile("2/1/1")]);
  await new File(Paths.cache, "Summer.gpx").write("<gpx/>");
  expect(await tileBytes()).toBe(2 * PNG.length);
  await clearTiles();
  expect(cached()).toEqual(["file:///cache/Summer.gpx"]);
});

test("an open map has the cache swept now and then, and a closed one does not", async () => {
  jest.useFakeTimers();
  const leftAfter = async (minutes) => {
    await cacheTile("1/0/0", { content: "" });
    await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
    return cached().length;
  };
  const stop = keepTilesSwept();
  expect([await leftAfter(1), await leftAfter(1), await leftAfter(10)]).toEqual([0, 1, 0]);
  stop();
  expect(await leftAfter(60)).toBe(1);
});
