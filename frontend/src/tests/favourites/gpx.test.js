import { tidyText } from "@campfern/common/text";
import fc from "fast-check";

import { gpxFileName, writeGpx } from "../../utils/gpx";
import { readGpx } from "./readGpx";

const DECIMAL = /^-?\d+(\.\d+)?$/;
const link = "https://campfern.example/campsites/1?a=b&c=d";

const degrees = (max) =>
  fc.oneof(fc.double({ min: -max, max, noNaN: true }), fc.integer({ min: -max, max }));
const point = fc.tuple(degrees(90), degrees(180));
const awkward = fc.constantFrom("&", "<", "]]>", '"', "&amp;", "\0", "\r", "\ud800", "\uffff", "ل");
const text = fc.string({ unit: fc.oneof(awkward, fc.string({ unit: "binary", maxLength: 2 })) });

function expectAt({ attributes }, [lat, lon]) {
  expect([attributes.lat, attributes.lon]).toEqual(Array(2).fill(expect.stringMatching(DECIMAL)));
  expect(Number(attributes.lat)).toBeCloseTo(lat, 6);
  expect(Number(attributes.lon)).toBeLessThan(180);
  expect((Number(attributes.lon) - lon + 540) % 360).toBeCloseTo(180, 6);
}

test("any names and positions make a document that gives them back", () => {
  const places = fc.array(fc.tuple(text, point));
  const tracks = fc.array(fc.record({ name: text, points: fc.array(point) }));
  const property = fc.property(text, places, tracks, (title, given, lines) => {
    const waypoints = given.map(([name, [lat, lon]]) => ({ name, lat, lon, link }));
    const gpx = readGpx(writeGpx({ name: title, waypoints, tracks: lines }));

    const order = ["metadata", ...given.map(() => "wpt"), ...lines.map(() => "trk")];
    expect(gpx.children.map(({ name }) => name)).toEqual(order);
    gpx.all("wpt").forEach((waypoint, index) => {
      expect(waypoint.textOf("name")).toBe(tidyText(given[index][0]));
      expectAt(waypoint, given[index][1]);
    });
    gpx.all("trk").forEach((track, index) => {
      const points = track.all("trkseg")[0].all("trkpt");
      expect(points).toHaveLength(lines[index].points.length);
      points.forEach((each, at) => expectAt(each, lines[index].points[at]));
    });
  });
  fc.assert(property, { seed: 11, numRuns: 150 });
});

test("it is GPX 1.1, with a waypoint's elements in the schema's order", () => {
  const site = { name: "Fir & Fern <North>", description: "Water", lat: 1e-7, lon: 180, link };
  const gpx = readGpx(writeGpx({ name: "Summer", waypoints: [site], tracks: [] }));
  const [waypoint] = gpx.all("wpt");

  expect(gpx.attributes).toMatchObject({
    version: "1.1",
    xmlns: "http://www.topografix.com/GPX/1/1",
  });
  expect(waypoint.attributes).toEqual({ lat: "0.0000001", lon: "-180" });
  expect(waypoint.children.map(({ name }) => name)).toEqual(["name", "desc", "link", "sym"]);
  expect(waypoint.textOf("name")).toBe("Fir & Fern <North>");
});

test.each([
  ["Summer 26/27", "Campfern-Summer-26-27.gpx"],
  ["../..\\con: #1?", "Campfern-con-1.gpx"],
  ["رحلة الصيف", "Campfern-رحلة-الصيف.gpx"],
  ["⛺️", "Campfern.gpx"],
])("the collection %s gets a safe file name", (name, fileName) => {
  expect(gpxFileName(name)).toBe(fileName);
});
