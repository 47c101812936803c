import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdir, readdir, readFile, utimes, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";
import { json } from "node:stream/consumers";
import { after, describe, test } from "node:test";
import { distanceM } from "@campfern/common/geo";
import { toPolyline } from "@campfern/common/line/polyline";
import { positionAt } from "@campfern/common/route";

import { createRouter } from "../../app/services/routing/router.js";
import { createLocalValhalla, MAX_WAITING } from "../../app/services/routing/valhalla/local.js";
import { tripRequest } from "../../app/services/routing/valhalla/requests.js";
import { addSite } from "../support/campsites.js";
import { node, writeAnyFile, writeOsmFile } from "../support/osmFiles.js";
import { buildValley, valleyAt } from "../support/roads.js";
import { runCli, startServer } from "../support/server.js";

const server = await startServer({ parts: (settings) => ({ router: createRouter(settings) }) });
after(server.stop);
const { dataDir } = server.ctx.settings;
const valley = await buildValley(server, { lat: 45.1, lon: 5.1 });

const plan = (to, more) => server.guest.post("/routes", { from: valley.home, to, ...more });

/** A route's length in kilometres, or the code of its refusal. */
async function outcome(to, more) {
  const { status, body } = await plan(to, more);
  return status === 200 ? Math.round(body.distanceM / 100) / 10 : `${status} ${body.error.code}`;
}

describe("planning", () => {
  test("a route to a campsite has its line, length, time and turns", async () => {
    const site = await addSite(server, valley.lake);
    const { body } = await plan(undefined, { campsiteId: site.id });

    assert.ok(distanceM(positionAt(body.points[0]), valley.home) < 2);
    assert.ok(distanceM(positionAt(body.points.at(-1)), valley.lake) < 2);
    assert.ok(Math.abs(body.distanceM - 3800) < 20 && body.durationS > 120);
    assert.deepEqual(
      body.steps.map(({ type, street, unpaved }) => [type, street, unpaved]),
      [
        ["depart", "Mill Street", undefined],
        ["left", "Bridge Lane", undefined],
        ["left", "Lake Lane", true],
        ["arrive", undefined, undefined],
      ],
    );
    assert.equal(body.steps.at(-1).pointIndex, body.points.length - 1);
  });

  test("asked for as a polyline, it is the same route", async () => {
    const [{ body: plain }, { body: compact }] = await Promise.all(
      [undefined, "polyline"].map((line) => plan(valley.lake, { line })),
    );
    const { points, ...rest } = plain;
    assert.deepEqual(compact, { ...rest, polyline: toPolyline(points) });
  });

  test("a roundabout is one step, and whatever is planned can be saved", async () => {
    const { body } = await plan(valley.lake, { vehicle: { heightM: 3.2 } });
    const { type, exit, street, toll } = body.steps[1];
    assert.deepEqual([type, exit, street, toll], ["roundabout", 2, "Ridge Road / D 7", true]);
    const stepsM = body.steps.reduce((sum, step) => sum + step.distanceM, 0);
    assert.ok(Math.abs(stepsM - body.distanceM) < 5);

    const saved = (await (await server.addPerson()).post("/me/routes", body)).body;
    assert.deepEqual([saved.points, saved.steps], [body.points, body.steps]);
  });

  test("a vehicle goes round a limit, or gets no route, but never the car's", async () => {
    const cases = [
      ["lake", {}, 3.8],
      ["lake", { heightM: 2, widthM: null }, 3.8],
      ["lake", { heightM: 2.01 }, 7.9],
      ["lake", { heightM: "3,2" }, 7.9],
      ["lake", { heightM: 6, widthM: 4, lengthM: 30, weightT: 60 }, 7.9],
      ["farm", { widthM: 2.2, lengthM: 7, weightT: 3 }, 1],
      ["farm", { weightT: 3.5 }, "422 no_route"],
      ["farm", { widthM: 4 }, "422 no_route"],
      ["farm", { lengthM: 30 }, "422 no_route"],
      ["farm", { weightT: 60 }, "422 no_route"],
      ["behindArch", { heightM: 2.5, weightT: 3 }, 1],
      ["behindArch", { heightM: 2.6 }, "422 no_route"],
      ["behindArch", { weightT: 3.5 }, "422 no_route"],
      ["forAccessOnly", { weightT: 3.5 }, 1],
    ];
    for (const [spot, vehicle, expected] of cases) {
      const note = `${spot} with ${JSON.stringify(vehicle)}`;
      assert.equal(await outcome(valley[spot], { vehicle }), expected, `To ${note}`);
      if (spot === "lake") continue;
      assert.equal(
        await outcome(valley.home, { from: valley[spot], vehicle }),
        expected,
        `From ${note}`,
      );
    }
  });

  test("a bike and a walker take the path, whatever their vehicle", async () => {
    const ways = ["bike", "foot"].map((mode) =>
      plan(valley.lake, { mode, vehicle: { heightM: 3 } }),
    );
    const [bike, foot] = (await Promise.all(ways)).map(({ body }) => body);
    for (const { steps } of [bike, foot]) assert.equal(steps[1].street, "Meadow Path");
    assert.ok(foot.durationS > 2 * bike.durationS);
    assert.equal(await outcome(valley.behindArch, { mode: "foot", vehicle: { heightM: 3 } }), 1);
  });

  test("each reason for having no route has its own code", async () => {
    const elsewhere = { lat: 48, lon: 2 };
    assert.equal(await outcome(valley.hillside), 3.4);
    assert.equal(await outcome(valley.home, { vehicle: { heightM: 3 } }), 0);
    for (const spot of [valley.wilds, elsewhere]) {
      assert.equal(await outcome(spot), "422 no_road_at_end");
      assert.equal(await outcome(valley.lake, { from: spot }), "422 no_road_at_start");
    }
    assert.equal(await outcome(valley.island), "422 no_route");
    assert.equal(await outcome(elsewhere, { mode: "foot" }), "422 too_far");
    for (const lat of [90, -90]) {
      assert.equal(
        await outcome({ lat, lon: 180 }, { from: { lat, lon: -180 } }),
        "422 no_road_at_start",
      );
    }
    const hidden = await addSite(server, { ...valley.lake, status: "hidden" });
    for (const campsiteId of [hidden.id, randomUUID()]) {
      assert.equal(await outcome(undefined, { campsiteId }), "404 not_found");
    }
  });

  test("a request that would quietly give another route is refused", async () => {
    const cases = [
      [{ vehicle: { heightM: 320 } }, "vehicle.heightM"],
      [{ vehicle: { heightM: 0 } }, "vehicle.heightM"],
      [{ vehicle: { weightT: "3500" } }, "vehicle.weightT"],
      [{ vehicle: { height: 3.2 } }, "vehicle"],
      [{ mode: "boat" }, "mode"],
      [{ from: { lat: 91, lon: 0 } }, "from.lat"],
      [{ to: undefined }, "to"],
      [{ campsiteId: randomUUID() }, "to"],
    ];
    for (const [change, field] of cases) {
      const { status, body } = await plan(valley.lake, change);
      assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]]);
    }
  });
});

const trip = { from: valley.home, to: valley.lake, mode: "car" };
const codeOf = (routing) =>
  routing.then(
    () => "routed",
    ({ code }) => code,
  );

describe("the router", () => {
  async function serve(t, handle) {
    const valhalla = createServer(handle).listen(0, "127.0.0.1");
    t.after(() => valhalla.close().closeAllConnections());
    await once(valhalla, "listening");
    return `http://127.0.0.1:${valhalla.address().port}`;
  }

  test("turns away what its queue cannot hold, and goes on", async () => {
    const router = createRouter({ dataDir }, { timeLimitMs: 120_000 });
    const flood = Array.from({ length: MAX_WAITING + 20 }, () => codeOf(router.route(trip)));
    const codes = await Promise.all(flood);
    assert.deepEqual([codes[MAX_WAITING - 1], codes.at(-1)], ["routed", "routing_busy"]);
    assert.equal(await codeOf(router.route(trip)), "routed");
  });

  test("answers at its time limit, without waiting for the search", async () => {
    const limit = new AbortController();
    const asked = createLocalValhalla(dataDir)(limit.signal)("route", tripRequest(trip));
    limit.abort();
    await assert.rejects(asked, { name: "AbortError" });
  });

  test("gives the same answers through a Valhalla server", async (t) => {
    const connect = createLocalValhalla(dataDir);
    const origin = await serve(t, async (request, response) => {
      const action = request.url.replace("/behind/proxy/", "");
      const [status, body] = await connect(t.signal)(action, await json(request)).then(
        (answer) => [200, answer],
        (error) => [error.httpCode, { error_code: error.code, error: error.message }],
      );
      response.writeHead(status).end(JSON.stringify(body));
    });
    const router = createRouter({ valhallaUrl: `${origin}/behind/proxy/` });

    const tall = { ...trip, vehicle: { heightM: 3.2 } };
    assert.deepEqual(await router.route(tall), await server.ctx.router.route(tall));
    assert.equal(await codeOf(router.route({ ...trip, to: valley.wilds })), "no_road_at_end");
    assert.equal(await codeOf(router.route({ ...tall, to: valley.behindArch })), "no_route");
  });

  test("is down when that server hangs, fails or talks nonsense", async (t) => {
    const faults = [
      () => {},
      (request) => request.destroy(),
      (_, response) => response.writeHead(502).end("<html>"),
      (_, response) => response.end("{}"),
    ];
    for (const fault of faults) {
      const router = createRouter({ valhallaUrl: await serve(t, fault) }, { timeLimitMs: 200 });
      await assert.rejects(router.route(trip), { status: 503, code: "routing_down" });
    }
  });
});

describe("build-routing", () => {
  const DATA_DIR = path.join(dataDir, "odd, name");
  const home = path.join(DATA_DIR, "routing");
  const router = createRouter({ dataDir: DATA_DIR });
  const build = (...files) => runCli({ DATA_DIR, DATABASE_URL: "" }, ["build-routing", ...files]);
  const other = valleyAt({ lat: -41.1, lon: 175.1 });
  const otherTrip = { from: other.home, to: other.lake, mode: "car", vehicle: { heightM: 3 } };
  const reach = () => Promise.all([trip, otherTrip].map((one) => codeOf(router.route(one))));

  test("needs no database, and a running router follows each new graph", async () => {
    await assert.rejects(router.route(trip), { status: 503, code: "routing_not_set_up" });

    const file = path.join(dataDir, "one lane, as XML.download");
    const ends = [trip.from, trip.to].map(
      ({ lat, lon }, at) => `<node id="${at + 1}" lat="${lat}" lon="${lon}"/>`,
    );
    const lane = '<way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="tertiary"/></way>';
    await writeFile(file, `<osm version="0.6">${ends.join("")}${lane}</osm>`);
    const { code, stdout } = await build(file);
    assert.equal(code, 0);
    assert.match(stdout, /Reading the roads\n.*Running servers use it/s);
    assert.deepEqual(await reach(), ["routed", "no_road_at_start"]);

    // Neighbouring extracts both hold the roads that cross their border.
    const halves = [other.roads.slice(0, 8), other.roads.slice(4)].map((roads) => {
      const nodes = roads.flatMap((road) => road.nodes).sort((a, b) => a.id - b.id);
      return writeOsmFile(dataDir, [...nodes, ...roads]);
    });
    assert.equal((await build(...(await Promise.all(halves)))).stderr, "");
    assert.deepEqual(await reach(), ["no_road_at_start", "routed"]);
    assert.equal((await router.route(otherTrip)).steps[1].exit, 2);
  });

  test("says why it failed, keeps the graph in use and leaves nothing else", async () => {
    const abandoned = path.join(home, "draft-of-a-killed-build");
    await mkdir(abandoned);
    await utimes(abandoned, 0, 0);
    const good = await writeOsmFile(dataDir, valley.roads);
    const cutShort = await writeAnyFile(dataDir, (await readFile(good)).subarray(0, -40));
    const cases = [
      [["nowhere.osm.pbf"], /nowhere.osm.pbf is missing/],
      [[good, await writeAnyFile(dataDir, "<html>Not found</html>")], /is not an .osm.pbf extract/],
      [[await writeAnyFile(dataDir, "")], /is not an .osm.pbf extract/],
      [[dataDir], /cannot be read/],
      [[cutShort], /Valhalla failed: PBF error/],
      [[good, cutShort], /is cut short or damaged/],
      [[await writeOsmFile(dataDir, [node(valley.home, { place: "town" })])], /no roads/],
    ];
    for (const [files, reason] of cases) {
      const { code, stderr } = await build(...files);
      assert.equal(code, 1);
      assert.match(stderr, reason);
      assert.match(stderr, /\nThe road graph was not changed.\n$/);
    }
    assert.deepEqual(await reach(), ["no_road_at_start", "routed"]);
    assert.equal((await readdir(home)).length, 1);
  });
});
