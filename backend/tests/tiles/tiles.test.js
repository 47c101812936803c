import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdir, readdir, rm, stat, truncate, utimes, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";
import { after, before, beforeEach, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import sharp from "sharp";

import { ago, DAY, fromNow, HOUR, SECOND } from "../../app/core/time.js";
import { MAX_FETCHES_AT_ONCE } from "../../app/services/tiles/tileCache.js";
import { cacheFolder } from "../../app/services/tiles/tileFiles.js";
import { trimTileCache } from "../../app/services/tiles/trimTileCache.js";
import { createUpstreamTiles } from "../../app/services/tiles/upstreamTiles.js";
import { createClient } from "../support/client.js";
import { startServer } from "../support/server.js";

const noise = (side) =>
  sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } })
    .png()
    .toBuffer();

const [PICTURE, NEWER_PICTURE] = await Promise.all([noise(128), noise(8)]);

const sending =
  (body, headers, status = 200) =>
  (response) =>
    response.writeHead(status, headers).end(body);

const FAILURES = {
  "an error": sending("Blocked", {}, 403),
  "an error drawn as a picture": sending(NEWER_PICTURE, {}, 429),
  "a web page": sending("<h1>Sign in to the Wi-Fi</h1>", { "Content-Type": "image/png" }),
  "half a picture": sending(PICTURE.subarray(0, 500)),
  "no content": sending("", {}, 204),
  "a huge answer": sending(Buffer.concat([PICTURE, Buffer.alloc(3_000_000), PICTURE])),
  "a cut connection": (response) => response.destroy(),
};

let server, folder, answer, asked;
const upstream = createServer((request, response) => {
  asked.push(request);
  answer(response);
});

before(async () => {
  await once(upstream.listen(0, "127.0.0.1"), "listening");
  server = await startServer({
    env: {
      TILE_URL: `http://127.0.0.1:${upstream.address().port}/map/{z}/{x}/{y}.png`,
      TILE_CACHE_MB: "1",
      PUBLIC_URL: "https://campfern.example",
    },
    parts: (settings) => ({ tileSource: createUpstreamTiles(settings) }),
  });
  folder = cacheFolder(server.ctx.settings);
});

beforeEach(async () => {
  [answer, asked] = [sending(PICTURE), []];
  await rm(folder, { recursive: true, force: true });
});

after(async () => {
  upstream.close().closeAllConnections();
  await server.stop();
});

const getTile = (tile) => server.guest.get(`/tiles/${tile}.png`);
const row = (length) => Array.from({ length }, (_, x) => `10/${x}/0`);

async function cachedFiles() {
  const names = await readdir(folder, { recursive: true });
  return names.filter((name) => name.includes(".png")).map((name) => path.join(folder, name));
}

const fileOf = async (tile) =>
  (await cachedFiles()).find((file) => file.endsWith(`-${tile.replaceAll("/", "-")}.png`));

async function keepExpired(tile) {
  await getTile(tile);
  await utimes(await fileOf(tile), new Date(), ago(SECOND));
}

const daysFresh = ({ headers }) =>
  Math.round((headers.get("cache-control").match(/max-age=(\d+)/)[1] * SECOND) / DAY);

test("a tile is fetched once, under our own name, however many ask for it", async () => {
  const replies = await Promise.all(Array.from({ length: 20 }, () => getTile("12/2065/1512")));
  replies.push(await createClient(server.origin, "a-stale-token").get("/tiles/12/2065/1512.png"));
  for (const { status, headers, body } of replies) {
    assert.deepEqual([status, headers.get("content-type"), body], [200, "image/png", PICTURE]);
  }
  assert.deepEqual(
    asked.map(({ url, headers }) => [url, headers["user-agent"]]),
    [["/map/12/2065/1512.png", "Campfern/1.0 (+https://campfern.example/)"]],
  );
});

test("a tile is kept as long as its headers say, and at least seven days", async () => {
  const lifetimes = [
    [{}, 7],
    [{ "Cache-Control": "no-cache", Expires: "0" }, 7],
    [{ "Cache-Control": "max-age=60" }, 7],
    [{ "Cache-Control": "public, max-age=2592000, stale-if-error=60" }, 30],
    [{ "Cache-Control": "max-age=60, s-maxage=864000" }, 10],
    [{ Expires: fromNow(20 * DAY).toUTCString() }, 20],
    [{ "Cache-Control": `max-age=${"9".repeat(30)}` }, 365],
  ];
  for (const [x, [headers, days]] of lifetimes.entries()) {
    answer = sending(PICTURE, headers);
    const [fetched, kept] = [await getTile(`5/${x}/0`), await getTile(`5/${x}/0`)];
    assert.deepEqual([daysFresh(fetched), daysFresh(kept)], [days, days], JSON.stringify(headers));
  }
  assert.equal(asked.length, lifetimes.length);
});

test("an expired or damaged tile is fetched again", async () => {
  await keepExpired("3/1/1");
  await getTile("3/2/2");
  await truncate(await fileOf("3/2/2"), 100);
  await utimes(await fileOf("3/2/2"), new Date(), fromNow(DAY));

  answer = sending(NEWER_PICTURE);
  for (const tile of ["3/1/1", "3/2/2", "3/1/1", "3/2/2"]) {
    assert.deepEqual((await getTile(tile)).body, NEWER_PICTURE);
  }
  assert.equal(asked.length, 4);
});

for (const [failure, fail] of Object.entries(FAILURES)) {
  test(`after ${failure} from upstream, the old tile is served, or else no body`, async () => {
    await keepExpired("4/1/1");
    answer = fail;
    const [old, missing] = [await getTile("4/1/1"), await getTile("4/2/2")];
    assert.deepEqual([old.status, old.body, daysFresh(old)], [200, PICTURE, 0]);
    assert.deepEqual(
      [missing.status, missing.body.length, missing.headers.get("cache-control")],
      [503, 0, "no-store"],
    );
    assert.equal((await cachedFiles()).length, 1);

    answer = sending(PICTURE);
    assert.equal((await getTile("4/2/2")).status, 200);
  });
}

test("while upstream hangs the old tile is served, and a fetch has a time limit", async () => {
  await keepExpired("6/1/1");
  answer = (response) => response.write(PICTURE.subarray(0, 100));
  assert.deepEqual((await getTile("6/1/1")).body, PICTURE);

  const impatient = createUpstreamTiles(server.ctx.settings, { timeLimitMs: 50 });
  await assert.rejects(impatient.fetchTile({ z: 6, x: 2, y: 2 }), /aborted/);
});

test("only a few tiles are fetched at a time", async () => {
  let [open, most] = [0, 0];
  answer = async (response) => {
    most = Math.max(most, (open += 1));
    await sleep(30);
    open -= 1;
    response.end(NEWER_PICTURE);
  };
  const replies = await Promise.all(row(40).map(getTile));
  assert.ok(replies.every(({ status }) => status === 200));
  assert.ok(most <= MAX_FETCHES_AT_ONCE, `${most} at once`);
});

test("a tile that cannot exist gets no body, and upstream is not asked", async () => {
  const outside = ["20/0/0", "2/4/0", "2/0/4", "2/-1/0", "1.5/0/0", "a/b/c", "1/0/1e0"];
  const misshapen = ["1/0", "1/0/0/0", "1/..%2F..%2F/0", `1/0/${"9".repeat(400)}`];
  for (const tile of [...outside, ...misshapen]) {
    const { status, body } = await getTile(tile);
    assert.ok([400, 404].includes(status), `${tile} gave ${status}`);
    assert.equal(body.length, 0, tile);
  }
  assert.deepEqual(asked, []);
});

test("tiles are served while the disk refuses them, and no part of one is left", async () => {
  await getTile("7/1/1");
  const file = await fileOf("7/1/1");
  await rm(file);
  await mkdir(file);
  assert.deepEqual((await getTile("7/1/1")).body, PICTURE);
  assert.deepEqual(await cachedFiles(), [file]);

  await rm(folder, { recursive: true });
  await writeFile(folder, "");
  assert.deepEqual((await getTile("7/2/2")).body, PICTURE);
});

test("the cache is trimmed to its limit, and keeps the tiles that were read last", async () => {
  const trim = () => trimTileCache(server.ctx, new AbortController().signal);
  const tiles = row(30);
  for (const [hours, tile] of tiles.entries()) {
    await getTile(tile);
    await utimes(await fileOf(tile), ago(hours * HOUR), fromNow(DAY));
  }
  await trim();

  const left = await cachedFiles();
  const bytes = left.length * (await stat(left[0])).size;
  assert.ok(bytes > 700_000 && bytes < 1_000_000, `${bytes} bytes are left`);
  const latest = await Promise.all(tiles.slice(0, left.length).map(fileOf));
  assert.deepEqual(new Set(left), new Set(latest));

  await trim();
  assert.deepEqual(await cachedFiles(), left);
});
