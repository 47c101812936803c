import { tidyText } from "@campfern/common/text";

export const GPX_TYPE = "application/gpx+xml";

const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

const escaped = (text) => tidyText(text).replace(/[&<>"]/g, (sign) => ENTITIES[sign]);

const tag = (name, text) => (text ? `<${name}>${escaped(text)}</${name}>` : "");

/** The schema takes plain decimals, never `1e-7`, and longitudes from -180 up to but not 180. */
function at(lat, lon) {
  const [north, east] = [lat, lon].map((degrees) => degrees.toFixed(7).replace(/\.?0+$/, ""));
  return `lat="${north}" lon="${east === "180" ? "-180" : east}"`;
}

const waypoint = ({ lat, lon, name, description, link }) =>
  `<wpt ${at(lat, lon)}>${tag("name", name)}${tag("desc", description)}` +
  `<link href="${escaped(link)}"/><sym>Campground</sym></wpt>`;

const track = ({ name, points }) =>
  [
    `<trk>${tag("name", name)}<trkseg>`,
    points.map(([lat, lon]) => `<trkpt ${at(lat, lon)}/>`).join("\n"),
    "</trkseg></trk>",
  ].join("\n");

/** A GPX 1.1 document. The schema fixes the order of every element in it. */
export const writeGpx = ({ name, waypoints, tracks }) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Campfern" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${tag("name", name)}`,
    '<copyright author="OpenStreetMap contributors">',
    "<license>https://www.openstreetmap.org/copyright</license>",
    `</copyright>${tag("time", new Date().toISOString())}</metadata>`,
    ...waypoints.map(waypoint),
    ...tracks.map(track),
    "</gpx>\n",
  ].join("\n");

/** Only letters and digits, in any script. The prefix keeps it from being empty or reserved. */
export const gpxFileName = (name) =>
  `${["Campfern", ...(name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [])].join("-")}.gpx`;
